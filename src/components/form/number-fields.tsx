import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Typography } from '@/src/components/ui/typography';
import {
  formatPriceInput,
  getCurrencySymbol,
  isSymbolBeforeAmount,
} from '@/src/lib/money/format-price';
import { colors } from '@/src/lib/palette';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import { commonStyles, spacing } from '@/src/theme';

import { TextField, type TextFieldProps } from './text-field';

interface UnitFieldProps extends TextFieldProps {
  unit: string;
  isUnitFirst?: boolean;
}

/** This draws `unit` itself, because Paper's `TextInput.Affix` is invisible while the field is empty. */
function UnitField({ unit, isUnitFirst, ...fieldProps }: UnitFieldProps): ReactNode {
  return (
    <TextField
      selectTextOnFocus
      render={({ style, ...inputProps }) => (
        <View style={[styles.row, !isUnitFirst && styles.reversedRow]}>
          <Typography variant="input" color={colors.onSurfaceVariant}>
            {unit}
          </Typography>
          <TextInput {...inputProps} style={[style, styles.input]} />
        </View>
      )}
      {...fieldProps}
    />
  );
}

export function PriceField(fieldProps: TextFieldProps): ReactNode {
  const moneySettings = useDisplaySettings();

  return (
    <UnitField
      unit={getCurrencySymbol(moneySettings)}
      isUnitFirst={isSymbolBeforeAmount(moneySettings)}
      keyboardType="decimal-pad"
      placeholder={formatPriceInput(0, moneySettings)}
      {...fieldProps}
    />
  );
}

export function PercentField(fieldProps: TextFieldProps): ReactNode {
  return <UnitField unit="%" keyboardType="number-pad" {...fieldProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.md },
  reversedRow: { flexDirection: 'row-reverse' },
  input: { ...commonStyles.fill, paddingHorizontal: spacing.xs },
});
