import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStyles, spacing, type Tone } from '@/src/theme';

import { IconSquare, type IconName } from './icon';
import { Typography } from './typography';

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
      <Typography variant="heading" role="heading" style={commonStyles.centeredText}>
        {title}
      </Typography>
      {message !== undefined && (
        <Typography style={commonStyles.centeredText}>{message}</Typography>
      )}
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
