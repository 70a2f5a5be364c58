import { useRouter, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { KIND_ICONS } from '@/src/components/promotions/appearance';
import { getEditorRoute } from '@/src/components/promotions/routes';
import { IconSquare, type IconName } from '@/src/components/ui/icon';
import { Touchable } from '@/src/components/ui/touchable';
import { Typography } from '@/src/components/ui/typography';
import { colors } from '@/src/lib/palette';
import { commonStyles, radius } from '@/src/theme';

const SHORTCUTS: { label: string; icon: IconName; route: Href }[] = [
  { label: 'Offer', icon: KIND_ICONS.offer, route: getEditorRoute('offer') },
  { label: 'Event', icon: KIND_ICONS.event, route: getEditorRoute('event') },
  { label: 'Happy hour', icon: KIND_ICONS.happyHour, route: getEditorRoute('happyHour') },
  { label: 'Menu item', icon: 'restaurant-outline', route: '/menu/item' },
];
const MAX_TWO_COLUMN_FONT_SCALE = 1.4;

export function Shortcuts(): ReactNode {
  const router = useRouter();
  const flexBasis = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '40%';
  return (
    <View style={styles.grid}>
      {SHORTCUTS.map(({ label, icon, route }) => (
        <Touchable
          key={label}
          aria-label={`Create ${label.toLowerCase()}`}
          onPress={() => router.navigate(route)}
          style={[styles.shortcut, { flexBasis }]}
        >
          <IconSquare name={icon} tone="inverse" />
          <Typography variant="rowTitle" style={commonStyles.fill}>
            {label}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  shortcut: {
    ...commonStyles.row,
    flexGrow: 1,
    gap: 10,
    minHeight: 60,
    padding: 10,
    borderRadius: radius.card,
    backgroundColor: colors.primaryContainer,
  },
});
