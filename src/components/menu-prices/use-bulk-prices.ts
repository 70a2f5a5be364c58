import { useMemo } from 'react';

import { commitMenuChange } from '@/src/api/menu/commit-menu-change';
import type { Catalog } from '@/src/hooks/queries/catalog';
import { useExclusiveMutation } from '@/src/hooks/use-exclusive-mutation';
import { usePriceContext } from '@/src/hooks/use-price-context';
import {
  createPriceMenuChange,
  planPriceChanges,
  planPriceUndo,
  validateAdjustment,
  type PriceAdjustment,
  type PriceChange,
} from '@/src/lib/menu/bulk-prices';
import { formatCount } from '@/src/lib/text';
import { useApiClient } from '@/src/providers/account-provider';
import { useFeedback } from '@/src/providers/state-provider';

export interface BulkPrices {
  /** These are the planned changes or, from the start of `applyChanges`, the submitted ones. */
  changes: PriceChange[];
  validCount: number;
  isApplied: boolean;
  isSaving: boolean;
  applyChanges(): void;
  undoChanges(): void;
}

const MUTATION_KEY = ['bulkPrices'];

export function useBulkPrices(catalog: Catalog, adjustment: PriceAdjustment): BulkPrices {
  const client = useApiClient();
  const { showToast } = useFeedback();
  const priceContext = usePriceContext(catalog);
  const savePrices = (priceChanges: PriceChange[]): Promise<void> =>
    commitMenuChange(client, createPriceMenuChange(priceChanges));

  const applyMutation = useExclusiveMutation({ mutationKey: MUTATION_KEY, mutationFn: savePrices });
  const submittedChanges = applyMutation.isError ? undefined : applyMutation.variables;
  const plannedChanges = useMemo(
    () =>
      validateAdjustment(adjustment, priceContext.moneySettings)
        ? []
        : planPriceChanges(catalog.menu, adjustment, priceContext),
    [catalog.menu, adjustment, priceContext],
  );
  const changes = submittedChanges ?? plannedChanges;
  const validChanges = changes.filter(({ errorMessage }) => !errorMessage);

  const undoMutation = useExclusiveMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: savePrices,
    onSuccess(_result, reversals) {
      const skippedCount = validChanges.length - reversals.length;
      const skippedSuffix =
        skippedCount > 0 ? `; ${skippedCount} kept because of later changes` : '';
      showToast(`${formatCount(reversals.length, 'price')} restored${skippedSuffix}`);
      applyMutation.reset();
    },
  });

  return {
    changes,
    validCount: validChanges.length,
    isApplied: applyMutation.isSuccess,
    isSaving: applyMutation.isPending || undoMutation.isPending,
    applyChanges: () => applyMutation.mutate(validChanges),
    undoChanges: () => undoMutation.mutate(planPriceUndo(validChanges, priceContext)),
  };
}
