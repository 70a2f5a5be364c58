import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { DateTimeInput } from '@/src/components/form/date-time-input';
import { FieldFrame } from '@/src/components/form/field-frame';
import { TimeZoneNote } from '@/src/components/form/time-zone-note';
import { Card } from '@/src/components/ui/card';
import { Chip } from '@/src/components/ui/chip';
import type { PushFormValues } from '@/src/lib/pushes/push-form';
import { isQuietTime } from '@/src/lib/pushes/scheduling';
import { convertToInstant, convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import { commonStyles } from '@/src/theme';
import type { Option } from '@/src/types/display';
import type { Instant } from '@/src/types/time';

/** Renders nothing while `sendTime` is null. */
export function SendTimeCard({ suggestions }: { suggestions: Option<Instant>[] }): ReactNode {
  const { timeZone } = useDisplaySettings();
  const {
    field: { ref, value: sendTime, onChange },
    fieldState,
  } = useController<PushFormValues, 'sendTime'>({ name: 'sendTime' });
  if (!sendTime) return null;

  return (
    <Card>
      <FieldFrame
        label="Send later"
        hint={
          isQuietTime(sendTime.time) ? 'A push at this time could wake your followers.' : undefined
        }
        error={fieldState.error?.message}
        focusRef={ref}
      >
        <View style={commonStyles.wrappingRow}>
          {suggestions.map(({ label, value }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={value === convertToInstant(sendTime, timeZone)}
              onPress={() => onChange(convertToLocalDateTime(value, timeZone))}
            />
          ))}
        </View>
        <DateTimeInput
          label="Send"
          value={sendTime}
          onChange={onChange}
          isInvalid={fieldState.invalid}
        />
        <TimeZoneNote />
      </FieldFrame>
    </Card>
  );
}
