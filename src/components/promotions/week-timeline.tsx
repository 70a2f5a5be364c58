import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Card } from '@/src/components/ui/card';
import { Typography } from '@/src/components/ui/typography';
import { buildWeekTimeline, type TimelineBar } from '@/src/lib/promotions/week-timeline';
import {
  formatTime,
  formatTimeRange,
  getShortWeekdayName,
  getWeekdayName,
} from '@/src/lib/time/format';
import { useDisplaySettings, useRestaurant } from '@/src/providers/restaurant-provider';
import { colors, commonStyles, spacing } from '@/src/theme';
import type { HappyHour } from '@/src/types/promotion';

const DAY_LABEL_WIDTH = 40;
const BAR_HEIGHT = 14;

function Bars({ bars, style }: { bars: TimelineBar[]; style: ViewStyle }): ReactNode {
  return bars.map(({ offset, length }, index) => (
    <View
      key={index}
      style={[styles.bar, style, { left: `${offset * 100}%`, width: `${length * 100}%` }]}
    />
  ));
}

/** Draws `happyHours` over the opening hours. */
export function WeekTimeline({ happyHours }: { happyHours: HappyHour[] }): ReactNode {
  const displaySettings = useDisplaySettings();
  const { axisTimes, days } = buildWeekTimeline(useRestaurant().openingHours, happyHours);
  const describeBars = (bars: TimelineBar[]): string =>
    bars
      .map(({ startTime, endTime }) => formatTimeRange(startTime, endTime, displaySettings))
      .join(', ') || 'none';

  return (
    <View style={styles.container}>
      <Card icon="time-outline" title="Your week">
        <View style={styles.chart}>
          {days.map(({ weekday, openingBars, happyHourBars }) => (
            <View
              key={weekday}
              accessible
              aria-label={`${getWeekdayName(weekday)}. Opening hours: ${describeBars(openingBars)}. Happy hours: ${describeBars(happyHourBars)}.`}
              style={styles.day}
            >
              <Typography variant="caption" maxFontSizeMultiplier={1.3} style={styles.dayLabel}>
                {getShortWeekdayName(weekday)}
              </Typography>
              <View style={styles.track}>
                <Bars bars={openingBars} style={styles.opening} />
                <Bars bars={happyHourBars} style={styles.happyHour} />
              </View>
            </View>
          ))}
          <View aria-hidden style={styles.axis}>
            {axisTimes.map((time, index) => (
              <Typography key={index} variant="detail" maxFontSizeMultiplier={1.3}>
                {formatTime(time, displaySettings).replace(':00\u00a0', ' ')}
              </Typography>
            ))}
          </View>
        </View>
        <View aria-hidden style={commonStyles.wrappingRow}>
          <View style={[styles.swatch, styles.opening]} />
          <Typography variant="detail">Open</Typography>
          <View style={[styles.swatch, styles.happyHour]} />
          <Typography variant="detail">Happy hour</Typography>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.md },
  chart: { gap: spacing.xs },
  day: { flexDirection: 'row', alignItems: 'center' },
  dayLabel: { width: DAY_LABEL_WIDTH },
  track: { flex: 1, height: BAR_HEIGHT },
  bar: { position: 'absolute', height: BAR_HEIGHT, minWidth: spacing.xs, borderRadius: spacing.xs },
  opening: { backgroundColor: colors.track },
  happyHour: { backgroundColor: colors.primary },
  axis: { flexDirection: 'row', justifyContent: 'space-between', paddingLeft: DAY_LABEL_WIDTH },
  swatch: { width: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: spacing.xs },
});
