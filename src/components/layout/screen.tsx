import { useRouter } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/src/components/ui/icon-button';
import { Typography } from '@/src/components/ui/typography';
import { colors } from '@/src/lib/palette';
import { commonStyles, sizes, spacing } from '@/src/theme';

import { ConnectionBanner } from './connection-banner';

export interface ScreenProps extends PropsWithChildren {
  title: string;
  /** A top-level screen has no back button. */
  isTopLevel?: boolean;
  /** This replaces the default, `router.back`. */
  onBack?(): void;
  actions?: ReactNode;
}

export function Screen({ title, isTopLevel, onBack, actions, children }: ScreenProps): ReactNode {
  const router = useRouter();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        {!isTopLevel && (
          <IconButton
            icon="chevron-back"
            label="Back"
            variant="raised"
            onPress={onBack ?? router.back}
          />
        )}
        <Typography
          variant="screenTitle"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={[commonStyles.fill, !isTopLevel && commonStyles.centeredText]}
        >
          {title}
        </Typography>
        <View style={styles.actions}>{actions}</View>
      </View>
      <ConnectionBanner />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    ...commonStyles.gutter,
    ...commonStyles.row,
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  actions: {
    flexDirection: 'row',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
