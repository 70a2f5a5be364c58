import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, commonStyles, radius, sizes } from '@/src/theme';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const ICON_COLORS = {
  plain: colors.onSurfaceVariant,
  raised: colors.onSurface,
  primary: colors.onPrimary,
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof ICON_COLORS;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.plain, styles[variant]]}>
      <Icon name={icon} size={22} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  plain: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.capsule,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { ...commonStyles.shadow, backgroundColor: colors.surface },
  primary: { ...commonStyles.shadow, backgroundColor: colors.primary },
});
