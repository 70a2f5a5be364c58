import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/src/components/ui/icon';
import { Touchable } from '@/src/components/ui/touchable';
import { Typography } from '@/src/components/ui/typography';
import { colors } from '@/src/lib/palette';
import { commonStyles, radius, sizes, spacing } from '@/src/theme';

interface PickerButtonProps {
  label: string;
  valueText: string;
  icon?: IconName;
  isInvalid?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function PickerButton({
  label,
  valueText,
  icon,
  isInvalid,
  isDisabled,
  onPress,
}: PickerButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={valueText}
      disabled={isDisabled}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[pickerStyles.outline, pickerStyles.button, isInvalid && pickerStyles.invalid]}
    >
      <Typography variant="input" style={commonStyles.shrink}>
        {valueText}
      </Typography>
      {icon && <Icon name={icon} size={18} />}
    </Touchable>
  );
}

export const pickerStyles = StyleSheet.create({
  outline: {
    ...commonStyles.outlined,
    minHeight: sizes.touchTarget,
    overflow: 'hidden',
    borderColor: colors.track,
    borderRadius: radius.control,
  },
  button: {
    ...commonStyles.row,
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  invalid: { borderColor: colors.error },
});
