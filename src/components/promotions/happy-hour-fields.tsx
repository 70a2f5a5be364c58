import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { SegmentedField } from '@/src/components/form/choice-fields';
import { FieldFrame } from '@/src/components/form/field-frame';
import { PercentField, PriceField } from '@/src/components/form/number-fields';
import { TextField } from '@/src/components/form/text-field';
import { TimeWindowField } from '@/src/components/form/time-window-field';
import { TimeZoneNote } from '@/src/components/form/time-zone-note';
import { WeekdaysField } from '@/src/components/form/weekdays-field';
import { Card } from '@/src/components/ui/card';
import { useItemsById } from '@/src/hooks/queries/menu';
import { MAX_COUNT } from '@/src/lib/limits';
import { createSharedEntry } from '@/src/lib/promotions/forms/happy-hour-entry';
import type { HappyHourFormValues } from '@/src/lib/promotions/forms/happy-hour-form';
import type { Menu } from '@/src/types/menu';

import { HappyHourEntryRow } from './happy-hour-entry-row';
import { OpeningHoursWarning, ValidityCard } from './happy-hour-schedule-fields';
import { ItemPicker } from './item-picker';

const SHARED_MODE_OPTIONS = [
  { value: 'percent', label: 'Percent off' },
  { value: 'price', label: 'One price' },
];

function ItemsCard({ menu }: { menu: Menu }): ReactNode {
  const {
    field: { ref, onChange },
    fieldState,
  } = useController<HappyHourFormValues, 'entries'>({ name: 'entries' });
  // `useWatch` follows changes inside an entry, which the `value` of `useController` does not.
  const entries = useWatch<HappyHourFormValues, 'entries'>({ name: 'entries' });
  const sharedMode = useWatch<HappyHourFormValues, 'sharedMode'>({ name: 'sharedMode' });
  const itemsById = useItemsById();
  const selectedIds = entries.map(({ itemId }) => itemId).filter((itemId) => itemsById.has(itemId));

  function selectItems(itemIds: string[]): void {
    const entriesById = new Map(entries.map((entry) => [entry.itemId, entry]));
    onChange(itemIds.map((itemId) => entriesById.get(itemId) ?? createSharedEntry(itemId)));
  }

  return (
    <Card icon="restaurant-outline" title="Items and prices">
      <SegmentedField name="sharedMode" options={SHARED_MODE_OPTIONS} />
      {sharedMode === 'percent' && (
        <PercentField name="sharedPercent" label="Discount on all items" />
      )}
      {sharedMode === 'price' && <PriceField name="sharedPrice" label="Price of each item" />}
      <FieldFrame
        error={fieldState.error?.message ?? fieldState.error?.root?.message}
        focusRef={ref}
      >
        <ItemPicker menu={menu} selectedIds={selectedIds} onChange={selectItems} />
      </FieldFrame>
      {entries.slice(0, MAX_COUNT.promotionItems).map((entry, index) => {
        const item = itemsById.get(entry.itemId);
        return (
          item && (
            <HappyHourEntryRow key={`${index} ${item.id}`} item={item} index={index} {...entry} />
          )
        );
      })}
    </Card>
  );
}

export function HappyHourFields({ menu }: { menu: Menu }): ReactNode {
  return (
    <>
      <Card>
        <TextField name="title" label="Title" placeholder="After-work drinks" />
        <WeekdaysField />
        <TimeWindowField />
        <TimeZoneNote />
        <OpeningHoursWarning />
      </Card>
      <ItemsCard menu={menu} />
      <ValidityCard />
    </>
  );
}
