import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RecordLoader } from '@/src/components/layout/record-loader';
import { ItemEditor } from '@/src/components/menu-item/item-editor';
import { useMenuItems } from '@/src/hooks/queries/menu';

export default function ItemRoute(): ReactNode {
  const { id, categoryId } = useLocalSearchParams<{ id?: string; categoryId?: string }>();
  const items = useMenuItems();

  return (
    <RecordLoader
      title="Menu item"
      recordName="item"
      id={id}
      liveRecord={items && (items.find((item) => item.id === id) ?? null)}
    >
      {({ record, isDeleted, catalog }) => (
        <ItemEditor
          catalog={catalog}
          item={record}
          initialCategoryId={categoryId}
          isDeleted={isDeleted}
        />
      )}
    </RecordLoader>
  );
}
