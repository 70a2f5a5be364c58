import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { KIND_ICONS } from '@/src/components/promotions/appearance';
import { getEditorRoute } from '@/src/components/promotions/routes';
import { ListRow } from '@/src/components/ui/list-row';
import { RowGroup } from '@/src/components/ui/row-group';
import type { Catalog } from '@/src/hooks/queries/catalog';
import { isSoldOut } from '@/src/lib/menu/availability';
import { groupDishes } from '@/src/lib/menu/dishes';
import { formatCount, truncateText } from '@/src/lib/text';

const MAX_NAMES_LENGTH = 70;

export function HomePrompts({ catalog: { menu, promotions } }: { catalog: Catalog }): ReactNode {
  const router = useRouter();
  const soldOutNames = groupDishes(menu.items.filter(isSoldOut)).map(({ name }) => name);
  if (menu.items.length > 0 && promotions.length > 0 && soldOutNames.length === 0) return null;

  return (
    <RowGroup>
      {menu.items.length === 0 && (
        <ListRow
          icon="restaurant-outline"
          title="Add your first menu item"
          detail="Type it in, or import a spreadsheet"
          onPress={() => router.navigate('/menu')}
        />
      )}
      {soldOutNames.length > 0 && (
        <ListRow
          icon="close-circle-outline"
          tone="warning"
          title={`${formatCount(soldOutNames.length, 'item')} sold out`}
          detail={truncateText(soldOutNames.join(', '), MAX_NAMES_LENGTH)}
          onPress={() => router.navigate({ pathname: '/menu', params: { soldOut: 'true' } })}
        />
      )}
      {promotions.length === 0 && (
        <ListRow
          icon={KIND_ICONS.offer}
          title="Publish an offer"
          detail="Give diners a reason to come in"
          onPress={() => router.navigate(getEditorRoute('offer'))}
        />
      )}
    </RowGroup>
  );
}
