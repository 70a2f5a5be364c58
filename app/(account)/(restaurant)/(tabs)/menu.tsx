import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { LoadingState } from '@/src/components/layout/loading-state';
import { Screen } from '@/src/components/layout/screen';
import { EmptyMenu } from '@/src/components/menu/empty-menu';
import { MenuList } from '@/src/components/menu/menu-list';
import { MenuListFilters } from '@/src/components/menu/menu-list-filters';
import { useMenuFilter } from '@/src/components/menu/use-menu-filter';
import { Button } from '@/src/components/ui/button';
import { IconButton } from '@/src/components/ui/icon-button';
import { useMenu } from '@/src/hooks/queries/menu';

export default function MenuRoute(): ReactNode {
  const router = useRouter();
  const menu = useMenu();
  const { filter, changeFilter } = useMenuFilter(menu?.categories);

  const actions = (
    <>
      <Button
        label="Tools"
        accessibilityLabel="Menu tools"
        icon="construct-outline"
        variant="link"
        isCompact
        onPress={() => router.navigate('/menu/tools')}
      />
      <IconButton
        icon="add"
        label="Add item"
        variant="primary"
        onPress={() =>
          router.navigate({ pathname: '/menu/item', params: { categoryId: filter.categoryId } })
        }
      />
    </>
  );
  return (
    <Screen title="Menu" isTopLevel actions={actions}>
      {!menu && <LoadingState />}
      {menu?.items.length === 0 && <EmptyMenu />}
      {menu && menu.items.length > 0 && (
        <>
          <MenuListFilters
            {...filter}
            searchLabel="Search the menu"
            categories={menu.categories}
            hasSoldOutChip
            hasHiddenChip={menu.items.some(({ isHidden }) => isHidden)}
            onChange={changeFilter}
          />
          <MenuList menu={menu} filter={filter} />
        </>
      )}
    </Screen>
  );
}
