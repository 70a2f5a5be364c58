import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SpecialHoursEditor } from '@/src/components/hours/special-hours-editor';
import { RecordLoader } from '@/src/components/layout/record-loader';
import { useRestaurant } from '@/src/providers/restaurant-provider';

export default function EditSpecialHoursRoute(): ReactNode {
  const { startDate } = useLocalSearchParams<{ startDate?: string }>();
  const entry = useRestaurant().specialHours.find(
    (specialHours) => specialHours.startDate === startDate,
  );

  return (
    <RecordLoader
      title="Special hours"
      recordName="entry"
      id={startDate}
      liveRecord={entry ?? null}
    >
      {({ record, isDeleted }) => <SpecialHoursEditor entry={record} isDeleted={isDeleted} />}
    </RecordLoader>
  );
}
