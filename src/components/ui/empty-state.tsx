import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStyles, spacing, type Tone } from '@/src/theme';

import { AppText } from './app-text';
import { IconSquare, type IconName } from './icon';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
}

/** `children` are its buttons. */
export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconSquare name={icon} size={52} tone={tone} />
      <AppText variant="heading" role="heading" style={commonStyles.centeredText}>
        {title}
      </AppText>
      {message !== undefined && <AppText style={commonStyles.centeredText}>{message}</AppText>}
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: 48,
    paddingHorizontal: spacing.lg,
  },
  buttons: { gap: spacing.sm, paddingTop: spacing.sm },
});
