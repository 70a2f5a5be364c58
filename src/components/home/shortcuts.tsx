import { useRouter, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { KIND_ICONS } from '@/src/components/promotions/appearance';
import { getEditorRoute } from '@/src/components/promotions/routes';
import { Icon, type IconName } from '@/src/components/ui/icon';
import { Touchable } from '@/src/components/ui/touchable';
import { Typography } from '@/src/components/ui/typography';
import { colors } from '@/src/lib/palette';
import { commonStyles, radius, spacing } from '@/src/theme';

const SHORTCUTS: { label: string; icon: IconName; route: Href }[] = [
  { label: 'Offer', icon: KIND_ICONS.offer, route: getEditorRoute('offer') },
  { label: 'Event', icon: KIND_ICONS.event, route: getEditorRoute('event') },
  { label: 'Happy hour', icon: KIND_ICONS.happyHour, route: getEditorRoute('happyHour') },
  { label: 'Menu item', icon: 'restaurant-outline', route: '/menu/item' },
];
const MIN_SHORTCUT_WIDTH = 64;

export function Shortcuts(): ReactNode {
  const router = useRouter();
  const flexBasis = MIN_SHORTCUT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.grid}>
      {SHORTCUTS.map(({ label, icon, route }) => (
        <Touchable
          key={label}
          aria-label={`Create ${label.toLowerCase()}`}
          onPress={() => router.navigate(route)}
          style={[styles.shortcut, { flexBasis }]}
        >
          <View style={styles.icons}>
            <Icon name="add" size={16} color={colors.onPrimaryContainer} />
            <Icon name={icon} size={22} color={colors.onPrimaryContainer} />
          </View>
          <Typography variant="caption" color={colors.onSurface} style={commonStyles.centeredText}>
            {label}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  icons: { flexDirection: 'row', alignItems: 'center' },
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.primaryContainer,
  },
});
