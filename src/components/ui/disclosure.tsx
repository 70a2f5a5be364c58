import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStyles, sizes, spacing } from '@/src/theme';

import { Icon } from './icon';
import { Touchable } from './touchable';
import { Typography } from './typography';

interface DisclosureProps extends PropsWithChildren {
  title: string;
  summary: string;
  /** This expands the content, so that a validation error inside it is visible. */
  hasError?: boolean;
}

/** Renders one line with `summary`, and `children` below it once the owner has tapped it. */
export function Disclosure({ title, summary, hasError, children }: DisclosureProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) setIsExpanded(true);

  return (
    <View style={commonStyles.stack}>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        accessibilityHint={summary}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Typography variant="rowTitle">{title}</Typography>
        <Typography variant="detail" numberOfLines={2} style={styles.summary}>
          {summary}
        </Typography>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
      </Touchable>
      {isExpanded && children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...commonStyles.row, gap: spacing.sm, minHeight: sizes.touchTarget },
  summary: { ...commonStyles.fill, textAlign: 'right' },
});
