import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/src/components/ui/bottom-sheet';
import { Button } from '@/src/components/ui/button';
import { colors } from '@/src/lib/palette';
import { commonStyles, sizes, spacing, typography } from '@/src/theme';
import type { Option } from '@/src/types/display';

import { FieldFrame } from './field-frame';
import { PickerButton, pickerStyles } from './picker-button';

interface SelectProps {
  value: string;
  onChange(value: string): void;
  label: string;
  options: Option[];
  isInvalid?: boolean;
  isDisabled?: boolean;
}

/**
 * `Picker` is a dropdown on Android, but a tall wheel on iOS, where it therefore opens in a sheet.
 */
export function Select({
  value,
  onChange,
  label,
  options,
  isInvalid,
  isDisabled,
}: SelectProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const selectedOption = options.find((option) => option.value === value) ?? {
    value,
    label: 'Choose…',
  };

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      enabled={!isDisabled}
      selectedValue={value}
      onValueChange={(newValue) => onChange(newValue)}
      dropdownIconColor={colors.onSurfaceVariant}
      itemStyle={styles.wheelItem}
      style={!isWheel && styles.dropdown}
    >
      {/* A picker whose value is not among its items would show the first one as selected. */}
      {[...new Set([...options, selectedOption])].map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <View
        style={[
          pickerStyles.outline,
          isInvalid && pickerStyles.invalid,
          isDisabled && commonStyles.disabled,
        ]}
      >
        {picker}
      </View>
    );
  }
  return (
    <>
      <PickerButton
        label={label}
        valueText={selectedOption.label}
        icon="chevron-down"
        isInvalid={isInvalid}
        isDisabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet title={label} isVisible={isSheetOpen} onDismiss={() => setIsSheetOpen(false)}>
        {picker}
        <Button label="Done" onPress={() => setIsSheetOpen(false)} />
      </BottomSheet>
    </>
  );
}

interface SelectFieldProps extends Pick<SelectProps, 'label' | 'options' | 'isDisabled'> {
  name: string;
  hint?: string;
}

export function SelectField({ name, hint, ...selectProps }: SelectFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<Record<string, string>>({ name });
  return (
    <FieldFrame
      label={selectProps.label}
      hint={hint}
      error={fieldState.error?.message}
      focusRef={ref}
    >
      <Select {...selectProps} value={value} onChange={onChange} isInvalid={fieldState.invalid} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  dropdown: {
    ...typography.input,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.sm,
    borderWidth: 0,
    backgroundColor: colors.surface,
  },
  wheelItem: { color: colors.onSurface },
});
