import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStyles, spacing } from '@/src/theme';

import { Typography } from './typography';

interface SectionHeadingProps {
  title: string;
  count?: number;
  detail?: string;
  /** This adds vertical padding, because a virtualized list has no `gap` between its rows. */
  isInList?: boolean;
}

export function SectionHeading({ title, count, detail, isInList }: SectionHeadingProps): ReactNode {
  return (
    <View style={[styles.heading, isInList && styles.listHeading]}>
      <View style={styles.title}>
        <Typography variant="heading" role="heading" style={commonStyles.shrink}>
          {title}
        </Typography>
        {count !== undefined && <Typography variant="label">{count}</Typography>}
      </View>
      {Boolean(detail) && (
        <Typography variant="detail" style={styles.detail}>
          {detail}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingTop: spacing.sm,
  },
  title: { flexDirection: 'row', flexShrink: 1, alignItems: 'baseline', gap: spacing.sm },
  detail: { marginLeft: 'auto' },
  listHeading: { paddingTop: spacing.xl, paddingBottom: spacing.xs },
});
