import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { LoadingState } from '@/src/components/layout/loading-state';
import { Screen } from '@/src/components/layout/screen';
import { CategoryList } from '@/src/components/menu-categories/category-list';
import { IconButton } from '@/src/components/ui/icon-button';
import { useMenu } from '@/src/hooks/queries/menu';

export default function CategoriesRoute(): ReactNode {
  const router = useRouter();
  const menu = useMenu();
  return (
    <Screen
      title="Categories"
      actions={
        <IconButton
          icon="add"
          label="Add category"
          variant="primary"
          onPress={() => router.navigate('/menu/category')}
        />
      }
    >
      {menu ? <CategoryList menu={menu} /> : <LoadingState />}
    </Screen>
  );
}
