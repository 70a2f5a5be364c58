import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/src/components/layout/screen';
import { ScrollContent } from '@/src/components/layout/scroll-content';
import { useMenuExport } from '@/src/components/menu-import/use-menu-export';
import { ListRow } from '@/src/components/ui/list-row';
import { Notice } from '@/src/components/ui/notice';
import { RowGroup } from '@/src/components/ui/row-group';
import { useMenu } from '@/src/hooks/queries/menu';

export default function MenuToolsRoute(): ReactNode {
  const router = useRouter();
  const menu = useMenu();
  const exportMenu = useMenuExport();
  const isEmpty = !menu?.items.length;
  return (
    <Screen title="Menu tools">
      <ScrollContent>
        <RowGroup>
          <ListRow
            icon="checkbox-outline"
            title="Select several"
            detail="Mark sold out, hide, move or delete"
            isDisabled={isEmpty}
            onPress={() => router.navigate('/menu/select')}
          />
          <ListRow
            icon="albums-outline"
            title="Categories"
            detail="Names, order and serving hours"
            onPress={() => router.navigate('/menu/categories')}
          />
          <ListRow
            icon="pricetags-outline"
            title="Change prices"
            detail="A category or the whole menu at once"
            isDisabled={isEmpty}
            onPress={() => router.navigate('/menu/prices')}
          />
          <ListRow
            icon="eye-outline"
            title="Preview as a diner"
            detail="With the prices that apply at any time"
            onPress={() => router.navigate('/preview')}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon="download-outline"
            title="Import a spreadsheet"
            detail="From your till, Excel or a note"
            onPress={() => router.navigate('/menu/import')}
          />
          <ListRow
            icon="share-outline"
            title="Export as CSV"
            detail="Edit it anywhere, then import it again"
            isDisabled={isEmpty}
            onPress={() => menu && exportMenu(menu)}
          />
        </RowGroup>
        <Notice message="To reorder dishes, hold one on the Menu tab and drag it." />
      </ScrollContent>
    </Screen>
  );
}
