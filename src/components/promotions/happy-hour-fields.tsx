import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { FieldFrame } from '@/src/components/form/field-frame';
import { PercentField } from '@/src/components/form/number-fields';
import { TextField } from '@/src/components/form/text-field';
import { Card } from '@/src/components/ui/card';
import { useItemsById } from '@/src/hooks/queries/menu';
import { MAX_COUNT } from '@/src/lib/limits';
import { createSharedEntry } from '@/src/lib/promotions/forms/happy-hour-entry';
import type { HappyHourFormValues } from '@/src/lib/promotions/forms/happy-hour-form';
import { formatTimeZone } from '@/src/lib/time/format';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import type { Menu } from '@/src/types/menu';

import { KIND_ICONS } from './appearance';
import { HappyHourEntryRow } from './happy-hour-entry-row';
import { TimeWindowField, ValidityCard } from './happy-hour-schedule-fields';
import { ItemPicker } from './item-picker';
import { WeekdaysField } from './weekdays-field';

function ItemsCard({ menu }: { menu: Menu }): ReactNode {
  const {
    field: { ref, onChange },
    fieldState,
  } = useController<HappyHourFormValues, 'entries'>({ name: 'entries' });
  // `useWatch` follows changes inside an entry, which the `value` of `useController` does not.
  const entries = useWatch<HappyHourFormValues, 'entries'>({ name: 'entries' });
  const itemsById = useItemsById();
  const selectedIds = entries.map(({ itemId }) => itemId).filter((itemId) => itemsById.has(itemId));

  function selectItems(itemIds: string[]): void {
    const entriesById = new Map(entries.map((entry) => [entry.itemId, entry]));
    onChange(itemIds.map((itemId) => entriesById.get(itemId) ?? createSharedEntry(itemId)));
  }

  return (
    <Card icon="restaurant-outline" title="Items and prices">
      <PercentField name="sharedPercent" label="Discount on all items" />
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
  const { timeZone } = useDisplaySettings();
  return (
    <>
      <Card icon={KIND_ICONS.happyHour} title="Happy hour" detail={formatTimeZone(timeZone)}>
        <TextField name="title" label="Title" placeholder="After-work drinks" />
        <WeekdaysField />
        <TimeWindowField />
      </Card>
      <ItemsCard menu={menu} />
      <ValidityCard />
    </>
  );
}
