import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { SelectField } from '@/src/components/form/select-field';
import { ScrollContent } from '@/src/components/layout/scroll-content';
import { Button } from '@/src/components/ui/button';
import { Card } from '@/src/components/ui/card';
import { Notice } from '@/src/components/ui/notice';
import { useValidatedForm } from '@/src/hooks/forms/use-validated-form';
import {
  ASSIGNABLE_COLUMNS,
  assignColumns,
  columnFormSchema,
  createColumnValues,
  listColumnOptions,
} from '@/src/lib/menu-csv/column-form';
import type { Sheet } from '@/src/lib/menu-csv/sheet';

export function ColumnAssignment({
  sheet,
  onAssign,
}: {
  sheet: Sheet;
  onAssign(sheet: Sheet): void;
}): ReactNode {
  const form = useValidatedForm(() => columnFormSchema, {
    defaultValues: createColumnValues(sheet),
  });
  const options = listColumnOptions(sheet);
  const showPreview = form.handleSubmit((values) => onAssign(assignColumns(sheet, values)));

  return (
    <FormProvider {...form}>
      <ScrollContent footer={<Button label="Preview" onPress={showPreview} />}>
        <Card
          icon="grid-outline"
          title="Which column is which?"
          detail="Name and price are required"
        >
          {ASSIGNABLE_COLUMNS.map(({ value, label }) => (
            <SelectField key={value} name={value} label={label} options={options} />
          ))}
        </Card>
        {sheet.layout.headerCells && (
          <Notice
            message={`“${sheet.layout.headerCells.filter(Boolean).join(', ')}” is read as the header, not as an item.`}
          />
        )}
      </ScrollContent>
    </FormProvider>
  );
}
