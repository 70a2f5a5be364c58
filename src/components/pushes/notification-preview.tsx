import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Thumbnail } from '@/src/components/ui/thumbnail';
import { Typography } from '@/src/components/ui/typography';
import { colors } from '@/src/lib/palette';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import { commonStyles, radius, spacing } from '@/src/theme';
import type { PushMessage } from '@/src/types/push';

export function NotificationPreview({ title, body }: PushMessage): ReactNode {
  const { logoUrl, coverUrl } = useRestaurant();
  return (
    <View accessible aria-label={`Notification preview: ${title}. ${body}`} style={styles.backdrop}>
      <View style={styles.notification}>
        <Thumbnail uri={logoUrl ?? coverUrl} width={40} />
        <View style={commonStyles.fill}>
          <View style={commonStyles.row}>
            <Typography variant="rowTitle" numberOfLines={1} style={commonStyles.fill}>
              {title}
            </Typography>
            <Typography variant="detail">now</Typography>
          </View>
          <Typography numberOfLines={4}>{body}</Typography>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    padding: spacing.card,
    borderRadius: radius.group,
    backgroundColor: colors.primaryContainer,
  },
  notification: {
    ...commonStyles.shadow,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
});
