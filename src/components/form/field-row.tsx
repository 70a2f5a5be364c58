import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/src/theme';

/** Places its children side by side, or one below the other if their `minWidths` do not fit. */
export function FieldRow({
  minWidths,
  children,
}: PropsWithChildren<{ minWidths: number[] }>): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, (child, index) => (
        <View style={[styles.cell, { flexBasis: (minWidths[index] ?? 0) * fontScale }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
