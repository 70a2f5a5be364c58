import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WallClockInput } from '@/src/components/form/date-time-input';
import { Button } from '@/src/components/ui/button';
import { IconButton } from '@/src/components/ui/icon-button';
import { Toggle } from '@/src/components/ui/toggle';
import { Typography } from '@/src/components/ui/typography';
import { MAX_COUNT } from '@/src/lib/limits';
import { createNextPeriod, listOpenPeriods } from '@/src/lib/restaurant/opening-hours';
import { getWeekdayName } from '@/src/lib/time/format';
import { isOvernight } from '@/src/lib/time/weekly-window';
import { colors, commonStyles, spacing } from '@/src/theme';
import type { OpeningPeriod } from '@/src/types/restaurant';

interface PeriodRowProps {
  label: string;
  period: OpeningPeriod;
  onChange(period: OpeningPeriod): void;
  onRemove: (() => void) | undefined;
}

function PeriodRow({ label, period, onChange, onRemove }: PeriodRowProps): ReactNode {
  return (
    <View>
      <View style={styles.period}>
        <View style={commonStyles.fill}>
          <WallClockInput
            mode="time"
            label={`${label} opens`}
            value={period.open}
            onChange={(open) => onChange({ ...period, open })}
          />
        </View>
        <Typography variant="detail">to</Typography>
        <View style={commonStyles.fill}>
          <WallClockInput
            mode="time"
            label={`${label} closes`}
            value={period.close}
            onChange={(close) => onChange({ ...period, close })}
          />
        </View>
        {onRemove && (
          <View style={styles.removeButton}>
            <IconButton icon="close" label={`Remove ${label}`} onPress={onRemove} />
          </View>
        )}
      </View>
      {isOvernight(period.open, period.close) && (
        <Typography variant="detail">Closes next day</Typography>
      )}
    </View>
  );
}

interface DayHoursProps {
  weekday: number;
  periods: OpeningPeriod[];
  onChange(periods: OpeningPeriod[]): void;
  /** This is undefined if copying would change no other day. */
  onCopy: (() => void) | undefined;
}

export function DayHours({ weekday, periods, onChange, onCopy }: DayHoursProps): ReactNode {
  const dayName = getWeekdayName(weekday);
  const openPeriods = listOpenPeriods(periods);
  const isDayOpen = openPeriods.length > 0;

  return (
    <View style={styles.day}>
      {/* Closing a day only sets `closed`, so that its times are kept for reopening. */}
      <Toggle
        label={dayName}
        value={isDayOpen}
        onChange={(isOpen) => onChange(periods.map((period) => ({ ...period, closed: !isOpen })))}
      />
      {openPeriods.map((period, index) => (
        <PeriodRow
          key={index}
          label={openPeriods.length > 1 ? `${dayName} period ${index + 1}` : dayName}
          period={period}
          onChange={(changedPeriod) =>
            onChange(periods.map((other) => (other === period ? changedPeriod : other)))
          }
          onRemove={
            openPeriods.length > 1
              ? () => onChange(periods.filter((other) => other !== period))
              : undefined
          }
        />
      ))}
      {isDayOpen ? (
        <View style={styles.actions}>
          {periods.length < MAX_COUNT.periodsPerWeekday && (
            <Button
              label="Add hours"
              accessibilityLabel={`Add hours on ${dayName}`}
              variant="link"
              isCompact
              onPress={() => onChange([...periods, createNextPeriod(weekday, periods)])}
            />
          )}
          {onCopy && (
            <Button
              label="Copy to open days"
              accessibilityLabel={`Copy ${dayName} to all open days`}
              variant="link"
              isCompact
              onPress={onCopy}
            />
          )}
        </View>
      ) : (
        <Typography variant="detail">Closed</Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    gap: spacing.xs,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  period: { ...commonStyles.row, gap: spacing.xs },
  removeButton: { marginLeft: -spacing.xs, marginRight: -spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.sm,
  },
});
