import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { colors } from '@/src/lib/palette';
import { commonStyles, sizes, typography } from '@/src/theme';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
  isLoading?: boolean;
}

export function SearchField({ label, value, onChange, isLoading }: SearchFieldProps): ReactNode {
  return (
    <Searchbar
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.placeholder}
      icon="search"
      clearIcon="close-circle"
      clearAccessibilityLabel="Clear search"
      loading={isLoading}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      style={styles.bar}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  bar: { ...commonStyles.outlined, height: 46, borderColor: colors.track },
  input: { ...typography.input, minHeight: sizes.touchTarget, paddingVertical: 0 },
});
