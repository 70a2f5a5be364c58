import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LoadingScreen } from '@/src/components/layout/loading-state';
import { MissingRecordScreen } from '@/src/components/layout/missing-record-screen';
import { CategoryEditor } from '@/src/components/menu/category-editor';
import { useMenu } from '@/src/hooks/use-catalog';
import { useLastDefined } from '@/src/hooks/use-last-defined';

export default function CategoryRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const menu = useMenu();
  const liveCategory = menu?.categories.find((category) => category.id === id);
  const category = useLastDefined(liveCategory);

  if (!menu) return <LoadingScreen title="Category" />;
  if (id && !category) return <MissingRecordScreen recordName="category" />;
  return (
    <CategoryEditor
      key={id}
      menu={menu}
      category={category}
      isDeleted={category !== liveCategory}
    />
  );
}
