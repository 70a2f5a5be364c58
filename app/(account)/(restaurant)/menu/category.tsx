import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RecordLoader } from '@/src/components/layout/record-loader';
import { CategoryEditor } from '@/src/components/menu-categories/category-editor';
import { useCategories } from '@/src/hooks/queries/menu';

export default function CategoryRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const categories = useCategories();

  return (
    <RecordLoader
      title="Category"
      recordName="category"
      id={id}
      liveRecord={categories && (categories.find((category) => category.id === id) ?? null)}
    >
      {({ record, isDeleted, catalog }) => (
        <CategoryEditor catalog={catalog} category={record} isDeleted={isDeleted} />
      )}
    </RecordLoader>
  );
}
