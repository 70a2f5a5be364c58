import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { colors } from '@/src/lib/palette';
import { fonts, radius, sizes, spacing } from '@/src/theme';

import type { IconName } from './icon';
import { useTapGuard } from './use-tap-guard';

const VARIANTS = {
  primary: { mode: 'contained', buttonColor: colors.primary, textColor: colors.onPrimary },
  destructive: { mode: 'contained', buttonColor: colors.error, textColor: colors.onPrimary },
  secondary: { mode: 'outlined', textColor: colors.onPrimaryContainer },
  link: { mode: 'text', textColor: colors.onPrimaryContainer },
  destructiveLink: { mode: 'text', textColor: colors.error },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  accessibilityLabel?: string;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** This sets `flexGrow`, so that the buttons of a `ButtonRow` fill its width. */
  isStretched?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isCompact,
  isLoading,
  isDisabled,
  isStretched,
}: ButtonProps): ReactNode {
  const handlePress = useTapGuard(onPress, label);
  const isSmall = isCompact || VARIANTS[variant].mode === 'text';
  return (
    <PaperButton
      {...VARIANTS[variant]}
      icon={icon}
      loading={isLoading}
      disabled={isDisabled}
      compact={isCompact}
      accessibilityLabel={accessibilityLabel}
      // Paper truncates the label to one line, so its font scale is limited.
      maxFontSizeMultiplier={1.5}
      onPress={handlePress}
      style={[styles.button, isStretched && styles.stretched]}
      contentStyle={isSmall ? styles.smallContent : styles.content}
      labelStyle={styles.label}
    >
      {label}
    </PaperButton>
  );
}

export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.control },
  stretched: { flexGrow: 1 },
  content: { minHeight: sizes.button },
  smallContent: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
  label: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 22 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
