import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStyles, spacing } from '@/src/theme';

import { Typography } from './typography';

interface SectionHeadingProps {
  title: string;
  count?: number;
  /** This adds vertical padding, because a virtualized list has no `gap` between its rows. */
  isInList?: boolean;
}

export function SectionHeading({ title, count, isInList }: SectionHeadingProps): ReactNode {
  return (
    <View style={[styles.heading, isInList && styles.listHeading]}>
      <Typography variant="heading" role="heading" style={commonStyles.shrink}>
        {title}
      </Typography>
      {count !== undefined && <Typography variant="label">{count}</Typography>}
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
