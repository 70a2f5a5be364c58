import type { ReactNode } from 'react';

import { LoadingState } from '@/src/components/layout/loading-state';
import { Screen } from '@/src/components/layout/screen';
import { MenuSelection } from '@/src/components/menu/menu-selection';
import { useCatalog } from '@/src/hooks/queries/catalog';

export default function SelectItemsRoute(): ReactNode {
  const catalog = useCatalog();
  return (
    <Screen title="Select items">
      {catalog ? <MenuSelection catalog={catalog} /> : <LoadingState />}
    </Screen>
  );
}
