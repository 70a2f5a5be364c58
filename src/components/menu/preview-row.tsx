import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui/app-text';
import { colors, commonStyles, spacing } from '@/src/theme';

export interface PreviewRowProps extends PropsWithChildren {
  title: string;
  detail?: string;
  problem?: string;
}

/** A read-only row in a preview of changes. `children` is its price. */
export function PreviewRow({ title, detail, problem, children }: PreviewRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={commonStyles.row}>
        <AppText variant="rowTitle" style={commonStyles.fill}>
          {title}
        </AppText>
        {children}
      </View>
      {Boolean(detail) && <AppText variant="detail">{detail}</AppText>}
      {problem !== undefined && (
        <AppText variant="detail" color={colors.error}>
          {problem}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...commonStyles.divided, paddingVertical: spacing.md },
});
