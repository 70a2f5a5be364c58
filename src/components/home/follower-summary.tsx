import { compact } from 'es-toolkit/array';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sparkline } from '@/src/components/ui/sparkline';
import { Touchable } from '@/src/components/ui/touchable';
import { Typography } from '@/src/components/ui/typography';
import { useRestaurantStats } from '@/src/hooks/queries/account';
import { useFollowerCount } from '@/src/hooks/queries/pushes';
import { colors } from '@/src/lib/palette';
import { buildFollowerTrend } from '@/src/lib/restaurant/follower-trend';
import { convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import { commonStyles, spacing } from '@/src/theme';

/** Renders the follower count beside its trend or, before there is one, beside the step that brings followers. */
export function FollowerSummary({ now }: { now: Date }): ReactNode {
  const router = useRouter();
  const { date } = convertToLocalDateTime(now, useRestaurant().timeZone);
  const storedCounts = useRestaurantStats()?.followerCounts ?? [];
  const liveCount = useFollowerCount();
  const latestCount =
    typeof liveCount === 'number' ? { date, count: liveCount } : storedCounts.at(-1);
  const trend = latestCount && buildFollowerTrend(storedCounts, latestCount);
  const countText = latestCount?.count.toLocaleString('en') ?? '–';

  return (
    <Touchable
      aria-label={compact([`${countText} following`, trend?.changeText]).join(', ')}
      accessibilityHint="Opens Share your restaurant"
      onPress={() => router.navigate('/share')}
      style={styles.row}
    >
      <View>
        <Typography variant="label" color={colors.onPrimary}>
          Followers
        </Typography>
        <Typography variant="figure" color={colors.onPrimary}>
          {countText}
        </Typography>
      </View>
      <View style={commonStyles.fill}>
        {trend ? (
          <Sparkline points={trend.points} color={colors.onPrimary} />
        ) : (
          <Typography variant="detail" color={colors.onPrimary}>
            A QR code on your tables lets diners find you.
          </Typography>
        )}
        <View style={styles.captions}>
          {trend && (
            <Typography variant="detail" color={colors.onPrimary}>
              {trend.changeText}
            </Typography>
          )}
          <Typography variant="caption" color={colors.onPrimary}>
            {trend ? 'Share ›' : 'Share your restaurant ›'}
          </Typography>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...commonStyles.row, gap: spacing.xxl, minHeight: 62, marginTop: spacing.lg },
  captions: { ...commonStyles.wrappingRow, justifyContent: 'space-between' },
});
