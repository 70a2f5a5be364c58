import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/src/components/ui/card';
import { Icon } from '@/src/components/ui/icon';
import { TimelineAxisLabels, TimelineTrack } from '@/src/components/ui/timeline';
import { Typography } from '@/src/components/ui/typography';
import { colors } from '@/src/lib/palette';
import { buildWeekTimeline } from '@/src/lib/promotions/timeline';
import { describePeriods } from '@/src/lib/restaurant/opening-hours';
import { listPeriodsOnDate } from '@/src/lib/restaurant/opening-state';
import { getWeekday } from '@/src/lib/time/calendar';
import { formatTimeRange, getShortWeekdayName, getWeekdayName } from '@/src/lib/time/format';
import { convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import { useDisplaySettings, useRestaurant } from '@/src/providers/restaurant-provider';
import { commonStyles, spacing } from '@/src/theme';
import type { HappyHour } from '@/src/types/promotion';

const DAY_LABEL_WIDTH = 56;

/** Draws `happyHours` over the opening hours of the week that contains `now`. */
export function WeekTimeline({
  happyHours,
  now,
}: {
  happyHours: HappyHour[];
  now: Date;
}): ReactNode {
  const restaurant = useRestaurant();
  const displaySettings = useDisplaySettings();
  const today = convertToLocalDateTime(now, restaurant.timeZone).date;
  const { axisTimes, days } = buildWeekTimeline(restaurant, happyHours, today);

  function describeDay({ date, happyHours: dayHappyHours }: (typeof days)[number]): string {
    const windows = dayHappyHours.map(({ startTime, endTime }) =>
      formatTimeRange(startTime, endTime, displaySettings),
    );
    return `${getWeekdayName(getWeekday(date))}: ${describePeriods(listPeriodsOnDate(restaurant, date), displaySettings)}. Happy hours: ${windows.join(', ') || 'none'}.`;
  }

  return (
    <View style={styles.container}>
      <Card>
        <View style={commonStyles.wrappingRow}>
          <Typography variant="cardTitle" role="heading" style={styles.title}>
            This week
          </Typography>
          <Icon name="square" size={12} color={colors.track} />
          <Typography variant="detail">Open</Typography>
          <Icon name="square" size={12} color={colors.primary} />
          <Typography variant="detail">Happy hour</Typography>
        </View>
        <View>
          {days.map((day) => (
            <View
              key={day.date}
              accessible
              aria-label={describeDay(day)}
              style={[styles.day, day.date === today && styles.today]}
            >
              <Typography
                variant={day.date === today ? 'caption' : 'detail'}
                maxFontSizeMultiplier={1.15}
                style={styles.dayLabel}
              >
                {day.date === today
                  ? 'Today'
                  : `${getShortWeekdayName(getWeekday(day.date))} ${Number(day.date.slice(8))}`}
              </Typography>
              <TimelineTrack {...day} />
            </View>
          ))}
          <View style={styles.axis}>
            <TimelineAxisLabels times={axisTimes} />
          </View>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.md },
  title: { flexGrow: 1 },
  day: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 3,
    paddingHorizontal: 6,
    marginHorizontal: -6,
    borderRadius: spacing.sm,
  },
  today: { backgroundColor: colors.primaryContainer },
  dayLabel: { width: DAY_LABEL_WIDTH },
  axis: { paddingLeft: DAY_LABEL_WIDTH },
});
