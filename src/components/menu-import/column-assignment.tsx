import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { FieldFrame } from '@/src/components/form/field-frame';
import { Select } from '@/src/components/form/select-field';
import { BottomActionBar } from '@/src/components/layout/bottom-action-bar';
import { Button } from '@/src/components/ui/button';
import { LIST_PROPS } from '@/src/components/ui/list-props';
import { Notice } from '@/src/components/ui/notice';
import { assignRole, type ColumnRole } from '@/src/lib/menu-import/columns';
import type { SheetColumn } from '@/src/lib/menu-import/parse-menu-csv';
import { truncateText } from '@/src/lib/text';
import { commonStyles } from '@/src/theme';

export const ROLE_LABELS: Record<ColumnRole, string> = {
  ignored: 'Ignore',
  name: 'Name',
  price: 'Price',
  sizePrice: 'Price of this size',
  size: 'Size',
  category: 'Category',
  description: 'Description',
  allergens: 'Allergens',
  dietaryTags: 'Dietary tags',
  available: 'Available or sold out',
  shown: 'Shown to diners',
  hidden: 'Hidden from diners',
  skip: 'Skip the row if Yes',
};
const ROLE_OPTIONS = Object.entries(ROLE_LABELS).map(([value, label]) => ({ value, label }));
const MAX_SAMPLE_LENGTH = 60;

interface ColumnAssignmentProps {
  columns: SheetColumn[];
  errorMessage: string | undefined;
  onChange(roles: ColumnRole[]): void;
  onDone(): void;
}

export function ColumnAssignment({
  columns,
  errorMessage,
  onChange,
  onDone,
}: ColumnAssignmentProps): ReactNode {
  const roles = columns.map(({ role }) => role);

  return (
    <>
      <FlatList
        {...LIST_PROPS}
        contentContainerStyle={[LIST_PROPS.contentContainerStyle, commonStyles.stack]}
        data={columns}
        renderItem={({ item: { title, sample, role }, index }) => (
          <FieldFrame
            label={title}
            hint={
              sample
                ? `For example: ${truncateText(sample, MAX_SAMPLE_LENGTH)}`
                : 'This column is empty'
            }
          >
            <Select
              label={title}
              options={ROLE_OPTIONS}
              value={role}
              onChange={(newRole) => onChange(assignRole(roles, index, newRole as ColumnRole))}
            />
          </FieldFrame>
        )}
      />
      <BottomActionBar>
        {errorMessage !== undefined && <Notice message={errorMessage} />}
        <Button label="Preview" isDisabled={errorMessage !== undefined} onPress={onDone} />
      </BottomActionBar>
    </>
  );
}
