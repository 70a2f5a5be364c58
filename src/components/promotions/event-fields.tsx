import type { ReactNode } from 'react';

import { SelectField } from '@/src/components/form/select-field';
import { TextField } from '@/src/components/form/text-field';
import { Card } from '@/src/components/ui/card';
import type { Option } from '@/src/types/display';
import type { EventCategory } from '@/src/types/promotion';

import { DateRangeCard, DescriptionCard } from './dated-fields';

const CATEGORY_OPTIONS: Option<EventCategory>[] = [
  { value: 'gathering', label: 'Gathering' },
  { value: 'workshop', label: 'Workshop' },
  { value: 'sale', label: 'Sale' },
  { value: 'opening', label: 'Opening' },
  { value: 'other', label: 'Other' },
];

export function EventFields(): ReactNode {
  return (
    <>
      <Card>
        <TextField name="title" label="Title" placeholder="Wine tasting evening" />
        <SelectField name="category" label="Category" options={CATEGORY_OPTIONS} />
        <TextField name="venue" label="Venue" />
      </Card>
      <DateRangeCard />
      <DescriptionCard kind="event">
        <TextField
          name="capacity"
          label="Capacity"
          keyboardType="number-pad"
          placeholder="No limit"
        />
      </DescriptionCard>
    </>
  );
}
