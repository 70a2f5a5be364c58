import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LoadingScreen } from '@/src/components/layout/loading-state';
import { MissingRecordScreen } from '@/src/components/layout/missing-record-screen';
import { ItemEditor } from '@/src/components/menu/item-editor';
import { useCatalog } from '@/src/hooks/use-catalog';
import { useLastDefined } from '@/src/hooks/use-last-defined';

export default function ItemRoute(): ReactNode {
  const { id, categoryId } = useLocalSearchParams<{ id?: string; categoryId?: string }>();
  const catalog = useCatalog();
  const liveItem = catalog?.menu.items.find((item) => item.id === id);
  const item = useLastDefined(liveItem);

  if (!catalog) return <LoadingScreen title="Menu item" />;
  if (id && !item) return <MissingRecordScreen recordName="item" />;
  return (
    <ItemEditor
      key={id}
      catalog={catalog}
      item={item}
      initialCategoryId={categoryId}
      isDeleted={item !== liveItem}
    />
  );
}
