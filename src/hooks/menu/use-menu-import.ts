import { useIsMutating } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useMemo, useState } from 'react';

import { importMenu } from '@/src/api/menu-items';
import { createRecordId } from '@/src/api/references';
import { useAction } from '@/src/hooks/use-action';
import type { Catalog } from '@/src/hooks/use-catalog';
import { useFocusRef } from '@/src/hooks/use-focus-ref';
import { planImport, type ImportPlan } from '@/src/lib/menu-csv/import-plan';
import { parseSheet } from '@/src/lib/menu-csv/parse-menu-csv';
import type { Sheet } from '@/src/lib/menu-csv/sheet';
import { formatCount } from '@/src/lib/text';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import { useFirebase } from '@/src/providers/services-provider';
import { useFeedback } from '@/src/providers/state-provider';

import { usePriceContext } from './use-price-context';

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

export function useMenuImport(sheet: Sheet, catalog: Catalog): MenuImport {
  const { menu } = catalog;
  const router = useRouter();
  const isFocused = useFocusRef();
  const { firestore } = useFirebase();
  const { showToast } = useFeedback();
  const { pendingAction, runAction } = useAction(IMPORT_MUTATION_KEY);
  const isImportRunning = useIsMutating({ mutationKey: IMPORT_MUTATION_KEY }) > 0;
  const restaurantId = useRestaurant().id;
  const priceContext = usePriceContext(catalog);
  const [importId] = useState(() => createRecordId(firestore));
  const [progress, setProgress] = useState<MenuImport['progress']>();

  const parsedMenu = useMemo(
    () => parseSheet(sheet, priceContext.money),
    [sheet, priceContext.money],
  );
  const plan = useMemo(
    () => planImport(parsedMenu, { restaurantId, menu, importId }, priceContext),
    [parsedMenu, restaurantId, menu, importId, priceContext],
  );
  const writeCount = plan.newItems.length + plan.changedItems.length;

  function startImport(): void {
    runAction('import', async () => {
      const reportProgress = (savedCount: number): void =>
        setProgress({ savedCount, totalCount: writeCount });
      reportProgress(0);
      await importMenu(firestore, plan, reportProgress);
      showToast(`${formatCount(writeCount, 'item')} imported`);
      if (isFocused.current) router.dismissTo('/menu');
    });
  }

  return {
    isImportRunning,
    plan,
    writeCount,
    progress: pendingAction ? progress : undefined,
    startImport,
  };
}
