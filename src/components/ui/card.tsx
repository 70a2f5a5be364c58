import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStyles, radius, spacing } from '@/src/theme';

import { IconSquare, type IconName } from './icon';
import { Typography } from './typography';

interface CardProps extends PropsWithChildren {
  /** A card without `icon` and `title` has no heading. */
  icon?: IconName;
  title?: string;
  detail?: string;
}

export function Card({ icon, title, detail, children }: CardProps): ReactNode {
  return (
    <View style={styles.card}>
      {icon && (
        <View style={commonStyles.row}>
          <IconSquare name={icon} size={32} />
          <View style={commonStyles.fill}>
            <Typography variant="cardTitle" role="heading">
              {title}
            </Typography>
            {detail !== undefined && <Typography variant="detail">{detail}</Typography>}
          </View>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...commonStyles.outlined,
    borderRadius: radius.card,
    padding: spacing.card,
    gap: spacing.md,
  },
});
