import { useIsMutating } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { importMenu } from '@/src/api/menu/import-menu';
import { createRecordId } from '@/src/api/references';
import type { Catalog } from '@/src/hooks/queries/catalog';
import { useExclusiveMutation } from '@/src/hooks/use-exclusive-mutation';
import { usePriceContext } from '@/src/hooks/use-price-context';
import { planImport, type ImportPlan } from '@/src/lib/menu-csv/import-plan';
import { parseSheet } from '@/src/lib/menu-csv/parse-menu-csv';
import type { Sheet } from '@/src/lib/menu-csv/sheet';
import { formatCount } from '@/src/lib/text';
import { useApiClient } from '@/src/providers/account-provider';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import { useFeedback } from '@/src/providers/state-provider';

const IMPORT_MUTATION_KEY = ['menuImport'];

interface MenuImport {
  /** Also true for an import that continues after its preview was closed. */
  isImportRunning: boolean;
  /** Follows the live menu, so after an interruption it holds only what is still missing. */
  plan: ImportPlan;
  writeCount: number;
  progress: { savedCount: number; totalCount: number } | undefined;
  startImport(): void;
}

export function useMenuImport(sheet: Sheet, catalog: Catalog, onFinish: () => void): MenuImport {
  const { menu } = catalog;
  const client = useApiClient();
  const { showToast } = useFeedback();
  const isImportRunning = useIsMutating({ mutationKey: IMPORT_MUTATION_KEY }) > 0;
  const restaurantId = useRestaurant().id;
  const priceContext = usePriceContext(catalog);
  const [importId] = useState(() => createRecordId(client.firestore));
  const [progress, setProgress] = useState<MenuImport['progress']>();

  const parsedMenu = useMemo(
    () => parseSheet(sheet, priceContext.moneySettings),
    [sheet, priceContext.moneySettings],
  );
  const plan = useMemo(
    () => planImport(parsedMenu, { restaurantId, menu, importId }, priceContext),
    [parsedMenu, restaurantId, menu, importId, priceContext],
  );
  const writeCount = plan.newItems.length + plan.changedItems.length;

  const importMutation = useExclusiveMutation({
    mutationKey: IMPORT_MUTATION_KEY,
    async mutationFn() {
      const reportProgress = (savedCount: number): void =>
        setProgress({ savedCount, totalCount: writeCount });
      reportProgress(0);
      await importMenu(client, plan, reportProgress);
      showToast(`${formatCount(writeCount, 'item')} imported`);
    },
  });

  return {
    isImportRunning,
    plan,
    writeCount,
    progress: importMutation.isPending ? progress : undefined,
    startImport: () => importMutation.mutate(undefined, { onSuccess: onFinish }),
  };
}
