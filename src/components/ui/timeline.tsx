import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/src/lib/palette';
import type { TimelineBar, TimelineRow } from '@/src/lib/promotions/timeline';
import { formatTime } from '@/src/lib/time/format';
import { useClockSettings } from '@/src/providers/restaurant-provider';
import { radius, spacing } from '@/src/theme';
import type { LocalTime } from '@/src/types/time';

import { Typography } from './typography';

const BAR_HEIGHT = 14;

function Bars({ bars, color }: { bars: TimelineBar[]; color: string }): ReactNode {
  return bars.map(({ offset, length }, index) => (
    <View
      key={index}
      style={[
        styles.bar,
        { backgroundColor: color, left: `${offset * 100}%`, width: `${length * 100}%` },
      ]}
    />
  ));
}

/** `nowOffset` is the fraction of the axis at which a marker is drawn. */
export function TimelineTrack({
  openingBars,
  promotionBars,
  nowOffset,
}: TimelineRow & { nowOffset?: number }): ReactNode {
  return (
    <View style={styles.track}>
      <Bars bars={openingBars} color={colors.track} />
      <Bars bars={promotionBars} color={colors.primary} />
      {nowOffset !== undefined && <View style={[styles.marker, { left: `${nowOffset * 100}%` }]} />}
    </View>
  );
}

export function TimelineAxisLabels({ times }: { times: LocalTime[] }): ReactNode {
  const clockSettings = useClockSettings();

  return (
    <View aria-hidden style={styles.axis}>
      {times.map((time, index) => (
        <Typography key={index} variant="detail" maxFontSizeMultiplier={1.3}>
          {formatTime(time, clockSettings).replace(':00\u00a0', ' ')}
        </Typography>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 1, height: BAR_HEIGHT },
  bar: { position: 'absolute', height: BAR_HEIGHT, minWidth: spacing.xs, borderRadius: spacing.xs },
  marker: {
    position: 'absolute',
    top: -spacing.xs,
    bottom: -spacing.xs,
    width: 5,
    marginLeft: -2,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radius.capsule,
    backgroundColor: colors.onSurface,
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
