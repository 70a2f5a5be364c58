import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RecordLoader } from '@/src/components/layout/record-loader';
import { ItemEditor } from '@/src/components/menu-item/item-editor';
import { useMenuItems } from '@/src/hooks/queries/menu';
import { findDish } from '@/src/lib/menu/dishes';

export default function ItemRoute(): ReactNode {
  const { id, categoryId, duplicatedDishId } = useLocalSearchParams<{
    id?: string;
    categoryId?: string;
    duplicatedDishId?: string;
  }>();
  const items = useMenuItems();

  return (
    <RecordLoader
      title="Menu item"
      recordName="item"
      id={id}
      liveRecord={items && (findDish(items, id) ?? null)}
    >
      {({ record, isDeleted, catalog }) => (
        <ItemEditor
          catalog={catalog}
          dish={record}
          initialCategoryId={categoryId}
          duplicatedDishId={duplicatedDishId}
          isDeleted={isDeleted}
        />
      )}
    </RecordLoader>
  );
}
