import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStyles, radius } from '@/src/theme';

export function RowGroup({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View style={styles.group}>
      {Children.map(rows, (row, index) => (
        <View style={index < rows.length - 1 && commonStyles.divided}>{row}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { ...commonStyles.outlined, borderRadius: radius.group, overflow: 'hidden' },
});
