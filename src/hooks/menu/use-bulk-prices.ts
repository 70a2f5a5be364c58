import { useMemo, useState } from 'react';

import { updateMenuItems } from '@/src/api/menu-items';
import { useAction } from '@/src/hooks/use-action';
import type { Catalog } from '@/src/hooks/use-catalog';
import {
  findAdjustmentProblem,
  planPriceChanges,
  planPriceUndo,
  revertPriceChanges,
  type PriceAdjustment,
  type PriceChange,
} from '@/src/lib/menu/bulk-prices';
import { formatCount } from '@/src/lib/text';
import { useFirebase } from '@/src/providers/services-provider';
import { useFeedback } from '@/src/providers/state-provider';

import { usePriceContext } from './use-price-context';

export interface BulkPrices {
  /** The preview, or after `applyChanges` what was saved. */
  changes: PriceChange[];
  validCount: number;
  isApplied: boolean;
  isSaving: boolean;
  applyChanges(): void;
  undoChanges(): void;
}

export function useBulkPrices(catalog: Catalog, adjustment: PriceAdjustment): BulkPrices {
  const { firestore } = useFirebase();
  const { showToast } = useFeedback();
  const { pendingAction, runAction } = useAction();
  const priceContext = usePriceContext(catalog);
  const [appliedChanges, setAppliedChanges] = useState<PriceChange[]>();
  // A timed-out attempt may have been stored. A retry must start from the prices before it.
  const [attemptedChanges, setAttemptedChanges] = useState<PriceChange[]>([]);
  const menu = useMemo(
    () => revertPriceChanges(catalog.menu, attemptedChanges),
    [catalog.menu, attemptedChanges],
  );

  const plannedChanges = useMemo(
    () =>
      findAdjustmentProblem(adjustment, priceContext.money)
        ? []
        : planPriceChanges(menu, adjustment, priceContext),
    [menu, adjustment, priceContext],
  );
  const changes = appliedChanges ?? plannedChanges;
  const validChanges = changes.filter(({ problem }) => !problem);

  function savePrices(priceChanges: PriceChange[]): Promise<void> {
    const updates = priceChanges.map(({ item, newPriceCents }) => ({
      id: item.id,
      changes: { priceCents: newPriceCents },
    }));
    return updateMenuItems(firestore, updates);
  }

  function applyChanges(): void {
    runAction('apply', async () => {
      setAttemptedChanges(validChanges);
      await savePrices(validChanges);
      setAppliedChanges(validChanges);
    });
  }

  function undoChanges(): void {
    runAction('undo', async () => {
      const reversals = planPriceUndo(validChanges, priceContext);
      await savePrices(reversals);
      const keptCount = validChanges.length - reversals.length;
      const keptNote = keptCount > 0 ? `; ${keptCount} kept because of later changes` : '';
      showToast(`${formatCount(reversals.length, 'price')} restored${keptNote}`);
      setAppliedChanges(undefined);
      setAttemptedChanges([]);
    });
  }

  return {
    changes,
    validCount: validChanges.length,
    isApplied: appliedChanges !== undefined,
    isSaving: pendingAction !== undefined,
    applyChanges,
    undoChanges,
  };
}
