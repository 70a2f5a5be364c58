import { upperFirst } from 'es-toolkit/string';
import { useRouter, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/src/components/ui/icon';
import { Touchable } from '@/src/components/ui/touchable';
import { Typography } from '@/src/components/ui/typography';
import { useLastPush } from '@/src/hooks/queries/pushes';
import { isSoldOut } from '@/src/lib/menu/availability';
import { groupDishes } from '@/src/lib/menu/dishes';
import { colors, tones } from '@/src/lib/palette';
import { summarizeDelivery } from '@/src/lib/pushes/describe-delivery';
import { formatNames } from '@/src/lib/text';
import { formatInstant } from '@/src/lib/time/format';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import { commonStyles, radius, spacing, type Tone } from '@/src/theme';
import type { MenuItem } from '@/src/types/menu';

interface StatusTileProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  lines: string[];
  route: Href;
  style: ViewStyle;
}

function StatusTile({
  icon,
  tone = 'brand',
  title,
  lines,
  route,
  style,
}: StatusTileProps): ReactNode {
  const router = useRouter();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={lines.join('. ')}
      onPress={() => router.navigate(route)}
      style={[styles.tile, style]}
    >
      <View style={styles.titleRow}>
        <Icon name={icon} size={18} color={tones[tone].color} />
        <Typography variant="rowTitle" style={commonStyles.fill}>
          {title}
        </Typography>
      </View>
      {lines.map((line, index) => (
        <Typography key={index} variant="detail" numberOfLines={2}>
          {line}
        </Typography>
      ))}
    </Touchable>
  );
}

/** Renders the last push and, if there are any, the sold-out dishes. */
export function StatusTiles({ items, now }: { items: MenuItem[]; now: Date }): ReactNode {
  const displaySettings = useDisplaySettings();
  const lastPush = useLastPush();
  const soldOutNames = groupDishes(items.filter(isSoldOut)).map(({ name }) => name);
  const pushLines = lastPush
    ? [
        lastPush.title,
        upperFirst(formatInstant(lastPush.sentAt, now, displaySettings)),
        upperFirst(summarizeDelivery(lastPush, now)),
      ]
    : ['No pushes sent yet'];

  return (
    <View style={styles.row}>
      <StatusTile
        icon="notifications-outline"
        title="Last push"
        lines={pushLines}
        route="/pushes"
        style={styles.pushTile}
      />
      {soldOutNames.length > 0 && (
        <StatusTile
          icon="close-circle-outline"
          tone="warning"
          title={`${soldOutNames.length} sold out`}
          lines={[formatNames(soldOutNames)]}
          route={{ pathname: '/menu', params: { soldOut: 'true' } }}
          style={styles.soldOutTile}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { ...commonStyles.shadow, padding: spacing.md, borderRadius: radius.card },
  pushTile: { flexGrow: 8, flexBasis: 150, backgroundColor: colors.surface },
  soldOutTile: { flexGrow: 1, flexBasis: 126, backgroundColor: tones.warning.backgroundColor },
  titleRow: { ...commonStyles.row, gap: 6, paddingBottom: 2 },
});
