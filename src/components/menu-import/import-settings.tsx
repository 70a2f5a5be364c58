import { partition, xor } from 'es-toolkit/array';
import type { ReactNode } from 'react';

import { FieldFrame } from '@/src/components/form/field-frame';
import { Card } from '@/src/components/ui/card';
import { TextLink } from '@/src/components/ui/text-link';
import { Toggle } from '@/src/components/ui/toggle';
import { Typography } from '@/src/components/ui/typography';
import type { ParsedMenu, ParseOptions } from '@/src/lib/menu-import/parse-menu-csv';
import type { ChangeKind } from '@/src/lib/menu-import/plan/change-kinds';
import type { ImportPlan } from '@/src/lib/menu-import/plan/import-plan';
import type { Option } from '@/src/types/display';

import { ROLE_LABELS } from './column-assignment';

const CHANGE_KIND_OPTIONS: Option<ChangeKind>[] = [
  { value: 'newItem', label: 'New items' },
  { value: 'price', label: 'Prices' },
  { value: 'category', label: 'Categories' },
  { value: 'description', label: 'Descriptions' },
  { value: 'dietary', label: 'Allergens and tags' },
  { value: 'availability', label: 'Sold out and hidden' },
];

interface ColumnSummaryProps {
  parsedMenu: ParsedMenu;
  onChangeOptions(changes: ParseOptions): void;
  onChangeColumns(): void;
}

export function ColumnSummary({
  parsedMenu: { columns, rowOptions },
  onChangeOptions,
  onChangeColumns,
}: ColumnSummaryProps): ReactNode {
  const [ignoredColumns, usedColumns] = partition(
    columns.filter(({ sample }) => sample !== ''),
    ({ role }) => role === 'ignored',
  );
  const usedText = usedColumns
    .map(({ title, role }) =>
      title === ROLE_LABELS[role] ? title : `${title} → ${ROLE_LABELS[role]}`,
    )
    .join(' · ');

  return (
    <Card>
      <FieldFrame
        label="Columns"
        labelAccessory={
          <TextLink label="Change" accessibilityLabel="Change columns" onPress={onChangeColumns} />
        }
      >
        <Typography>{usedText}</Typography>
        {ignoredColumns.length > 0 && (
          <Typography
            variant="detail"
            numberOfLines={3}
          >{`${ignoredColumns.length} ignored: ${ignoredColumns.map(({ title }) => title).join(', ')}`}</Typography>
        )}
      </FieldFrame>
      {rowOptions.readsHeadings !== undefined && (
        <Toggle
          label="Rows without a price are categories"
          value={rowOptions.readsHeadings}
          onChange={(readsHeadings) => onChangeOptions({ readsHeadings })}
        />
      )}
      {rowOptions.copiesCategories !== undefined && (
        <Toggle
          label="Copy a blank category from the row above"
          value={rowOptions.copiesCategories}
          onChange={(copiesCategories) => onChangeOptions({ copiesCategories })}
        />
      )}
    </Card>
  );
}

interface ChangeKindTogglesProps {
  changeCounts: ImportPlan['changeCounts'];
  enabledKinds: ChangeKind[];
  onChange(enabledKinds: ChangeKind[]): void;
}

/** Renders nothing if the sheet would only add items, because there is then nothing to choose. */
export function ChangeKindToggles({
  changeCounts,
  enabledKinds,
  onChange,
}: ChangeKindTogglesProps): ReactNode {
  const options = CHANGE_KIND_OPTIONS.filter(({ value }) => changeCounts[value]);
  if (options.every(({ value }) => value === 'newItem')) return null;

  return (
    <Card>
      <FieldFrame label="What to take from this sheet">
        {options.map(({ value, label }) => (
          <Toggle
            key={value}
            label={`${label} (${changeCounts[value]})`}
            value={enabledKinds.includes(value)}
            onChange={() => onChange(xor(enabledKinds, [value]))}
          />
        ))}
      </FieldFrame>
    </Card>
  );
}
