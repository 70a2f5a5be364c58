import { xor } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/src/components/ui/chip';
import { commonStyles } from '@/src/theme';
import type { Option } from '@/src/types/display';

import { FieldFrame } from './field-frame';

interface ChipsFieldProps {
  name: string;
  label: string;
  options: Option[];
}

/** A selected value that is not among `options` gets its own chip, so that it can be removed. */
export function ChipsField({ name, label, options }: ChipsFieldProps): ReactNode {
  const {
    field: { ref, value: selectedValues, onChange },
    fieldState,
  } = useController<Record<string, string[]>, string>({ name });
  const extraOptions = selectedValues
    .filter((value) => !options.some((option) => option.value === value))
    .map((value) => ({ value, label: value }));

  return (
    <FieldFrame label={label} error={fieldState.error?.message} focusRef={ref}>
      <View style={commonStyles.wrappingRow}>
        {[...options, ...extraOptions].map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => onChange(xor(selectedValues, [option.value]))}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
