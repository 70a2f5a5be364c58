import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStyles, spacing } from '@/src/theme';

import { AppText } from './app-text';

interface SectionHeadingProps {
  title: string;
  count?: number;
  /** A virtualized list has no gap between its children, so the heading brings its own. */
  isInList?: boolean;
}

export function SectionHeading({ title, count, isInList }: SectionHeadingProps): ReactNode {
  return (
    <View style={[styles.heading, isInList && styles.listHeading]}>
      <AppText variant="heading" role="heading" style={commonStyles.shrink}>
        {title}
      </AppText>
      {count !== undefined && <AppText variant="label">{count}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
  listHeading: { paddingTop: spacing.xl, paddingBottom: spacing.xs },
});
