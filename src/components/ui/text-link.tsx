import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/src/lib/palette';
import { spacing } from '@/src/theme';

import { Touchable } from './touchable';
import { Typography } from './typography';

interface TextLinkProps {
  label: string;
  accessibilityLabel?: string;
  onPress(): void;
}

/** Negative margins give this a full touch target while it takes only the height of its text. */
export function TextLink({ label, accessibilityLabel = label, onPress }: TextLinkProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.link}>
      <Typography variant="label" color={colors.onPrimaryContainer}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { padding: spacing.md, margin: -spacing.md },
});
