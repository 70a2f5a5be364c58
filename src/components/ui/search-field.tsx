import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { colors, commonStyles, radius, sizes, spacing, typography } from '@/src/theme';

import { Icon } from './icon';
import { IconButton } from './icon-button';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
  isLoading?: boolean;
}

export function SearchField({ label, value, onChange, isLoading }: SearchFieldProps): ReactNode {
  return (
    <View style={styles.capsule}>
      {isLoading ? (
        <ActivityIndicator size={18} aria-label="Searching" />
      ) : (
        <Icon name="search" size={18} />
      )}
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.primary}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close-circle" label="Clear search" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    ...commonStyles.outlined,
    ...commonStyles.row,
    gap: spacing.sm,
    paddingLeft: spacing.card,
    borderColor: colors.track,
    borderRadius: radius.capsule,
  },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: 0,
  },
});
