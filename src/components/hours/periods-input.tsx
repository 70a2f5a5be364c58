import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WallClockInput } from '@/src/components/form/date-time-input';
import { Button } from '@/src/components/ui/button';
import { IconButton } from '@/src/components/ui/icon-button';
import { Typography } from '@/src/components/ui/typography';
import { MAX_COUNT } from '@/src/lib/limits';
import {
  ALL_DAY_PERIOD,
  createNextPeriod,
  isAllDayPeriod,
} from '@/src/lib/restaurant/opening-hours';
import { commonStyles, spacing } from '@/src/theme';
import type { TimePeriod } from '@/src/types/restaurant';

interface PeriodRowProps {
  label: string;
  period: TimePeriod;
  onChange(period: TimePeriod): void;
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
      {period.close <= period.open && (
        <Typography variant="detail">
          {period.close === period.open ? 'Closes after 24 hours' : 'Closes next day'}
        </Typography>
      )}
    </View>
  );
}

interface PeriodsInputProps extends PropsWithChildren {
  /** This starts the accessibility label of each control, as in "Monday opens". */
  dayName: string;
  periods: TimePeriod[];
  onChange(periods: TimePeriod[]): void;
}

/** `children` are further links below the periods. */
export function PeriodsInput({
  dayName,
  periods,
  onChange,
  children,
}: PeriodsInputProps): ReactNode {
  const isAllDay = periods.some(isAllDayPeriod);

  return (
    <View style={styles.container}>
      {periods.map((period, index) => (
        <PeriodRow
          key={index}
          label={periods.length > 1 ? `${dayName} period ${index + 1}` : dayName}
          period={period}
          onChange={(changedPeriod) =>
            onChange(
              periods.map((other, otherIndex) => (otherIndex === index ? changedPeriod : other)),
            )
          }
          onRemove={
            periods.length > 1
              ? () => onChange(periods.filter((_other, otherIndex) => otherIndex !== index))
              : undefined
          }
        />
      ))}
      <View style={styles.links}>
        {!isAllDay && periods.length < MAX_COUNT.periodsPerWeekday && (
          <Button
            label="Add hours"
            accessibilityLabel={`Add hours on ${dayName}`}
            variant="link"
            isCompact
            onPress={() => onChange([...periods, createNextPeriod(periods)])}
          />
        )}
        {!isAllDay && (
          <Button
            label="24 hours"
            accessibilityLabel={`24 hours on ${dayName}`}
            variant="link"
            isCompact
            onPress={() => onChange([ALL_DAY_PERIOD])}
          />
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  period: { ...commonStyles.row, gap: spacing.xs },
  removeButton: { marginLeft: -spacing.xs, marginRight: -spacing.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.md },
});
