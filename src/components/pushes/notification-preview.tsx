import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui/app-text';
import { Thumbnail } from '@/src/components/ui/thumbnail';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import { colors, commonStyles, radius, spacing } from '@/src/theme';
import type { PushMessage } from '@/src/types/push';

export function NotificationPreview(): ReactNode {
  const { logoUrl, coverUrl } = useRestaurant();
  const { title, body } = useWatch<PushMessage>();
  return (
    <View accessible aria-label={`Notification preview: ${title}. ${body}`} style={styles.backdrop}>
      <View style={styles.notification}>
        <Thumbnail uri={logoUrl ?? coverUrl} width={40} />
        <View style={commonStyles.fill}>
          <View style={commonStyles.row}>
            <AppText variant="rowTitle" numberOfLines={1} style={commonStyles.fill}>
              {title}
            </AppText>
            <AppText variant="detail">now</AppText>
          </View>
          <AppText numberOfLines={4}>{body}</AppText>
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
