import type { ReactNode } from 'react';
import { TextInput } from 'react-native-paper';

import { formatPriceInput, getCurrencySymbol } from '@/src/lib/money/format-price';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';

import { TextField, type TextFieldProps } from './text-field';

export function PriceField(fieldProps: TextFieldProps): ReactNode {
  const moneySettings = useDisplaySettings();
  return (
    <TextField
      keyboardType="decimal-pad"
      selectTextOnFocus
      placeholder={formatPriceInput(0, moneySettings)}
      right={<TextInput.Affix text={getCurrencySymbol(moneySettings)} />}
      {...fieldProps}
    />
  );
}

export function PercentField(fieldProps: TextFieldProps): ReactNode {
  return (
    <TextField
      keyboardType="number-pad"
      selectTextOnFocus
      right={<TextInput.Affix text="%" />}
      {...fieldProps}
    />
  );
}
