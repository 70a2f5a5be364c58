import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';

import { colors } from '@/src/lib/palette';
import { commonStyles, radius, sizes } from '@/src/theme';

import type { IconName } from './icon';
import { useTapGuard } from './use-tap-guard';

const VARIANTS = {
  plain: { iconColor: colors.onSurfaceVariant },
  raised: { iconColor: colors.onSurface, containerColor: colors.surface },
  primary: { iconColor: colors.onPrimary, containerColor: colors.primary },
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
}: IconButtonProps): ReactNode {
  const handlePress = useTapGuard(onPress, label);
  // The shadow is on a wrapper, because Paper's button has `overflow: 'hidden'`.
  return (
    <View style={[styles.wrapper, variant !== 'plain' && commonStyles.shadow]}>
      <PaperIconButton
        {...VARIANTS[variant]}
        icon={icon}
        size={22}
        accessibilityLabel={label}
        onPress={handlePress}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  wrapper: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radius.capsule },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: 0,
    borderRadius: radius.capsule,
  },
});
