import type { ReactNode } from 'react';

import { LoadingState } from '@/src/components/layout/loading-state';
import { Screen } from '@/src/components/layout/screen';
import { DinerPreview } from '@/src/components/preview/diner-preview';
import { useCatalog } from '@/src/hooks/queries/catalog';

export default function PreviewRoute(): ReactNode {
  const catalog = useCatalog();
  return (
    <Screen title="Diner preview">
      {catalog ? <DinerPreview catalog={catalog} /> : <LoadingState />}
    </Screen>
  );
}
