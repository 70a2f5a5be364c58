import type { ReactNode } from 'react';

import { LoadingState } from '@/src/components/layout/loading-state';
import { Screen } from '@/src/components/layout/screen';
import { BulkPriceEditor } from '@/src/components/menu-prices/bulk-price-editor';
import { useCatalog } from '@/src/hooks/queries/catalog';

export default function PricesRoute(): ReactNode {
  const catalog = useCatalog();
  return (
    <Screen title="Change prices">
      {catalog ? <BulkPriceEditor catalog={catalog} /> : <LoadingState />}
    </Screen>
  );
}
