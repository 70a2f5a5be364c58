import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStyles, radius, spacing } from '@/src/theme';

import { AppText } from './app-text';
import { IconSquare, type IconName } from './icon';

interface CardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  detail?: string;
}

export function Card({ icon, title, detail, children }: CardProps): ReactNode {
  return (
    <View style={styles.card}>
      <View style={commonStyles.row}>
        <IconSquare name={icon} size={32} />
        <View style={commonStyles.fill}>
          <AppText variant="cardTitle" role="heading">
            {title}
          </AppText>
          {detail !== undefined && <AppText variant="detail">{detail}</AppText>}
        </View>
      </View>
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
