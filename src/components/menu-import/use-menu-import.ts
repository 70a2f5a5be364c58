import type { UseMutationResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { commitLargeMenuChange } from '@/src/api/menu/commit-menu-change';
import { createRecordId } from '@/src/api/references';
import type { Catalog } from '@/src/hooks/queries/catalog';
import { useExclusiveMutation } from '@/src/hooks/use-exclusive-mutation';
import { usePriceContext } from '@/src/hooks/use-price-context';
import type { ParsedMenu } from '@/src/lib/menu-import/parse-menu-csv';
import { DEFAULT_CHANGE_KINDS, type ChangeKind } from '@/src/lib/menu-import/plan/change-kinds';
import { planImportUndo } from '@/src/lib/menu-import/plan/import-change';
import { planImport, type ImportPlan } from '@/src/lib/menu-import/plan/import-plan';
import { formatCount } from '@/src/lib/text';
import { useApiClient } from '@/src/providers/account-provider';
import { useFeedback } from '@/src/providers/state-provider';

const MUTATION_KEY = ['menuImport'];

interface MenuImport {
  /** This follows the live menu, so after an interruption it has only the missing writes. */
  plan: ImportPlan;
  enabledKinds: ChangeKind[];
  setEnabledKinds(enabledKinds: ChangeKind[]): void;
  /** This runs from 0 to 1 while `importMutation` is pending. */
  progress: number;
  importMutation: UseMutationResult<void, Error, ImportPlan>;
  undoMutation: UseMutationResult<void, Error, ImportPlan>;
}

export function useMenuImport(parsedMenu: ParsedMenu, catalog: Catalog): MenuImport {
  const { menu } = catalog;
  const client = useApiClient();
  const { showToast } = useFeedback();
  const priceContext = usePriceContext(catalog);
  const [importId] = useState(() => createRecordId(client.firestore));
  const [enabledKinds, setEnabledKinds] = useState(DEFAULT_CHANGE_KINDS);
  const [progress, setProgress] = useState(0);

  const plan = useMemo(
    () =>
      planImport(
        parsedMenu,
        { restaurantId: client.restaurantId, menu, importId },
        priceContext,
        enabledKinds,
      ),
    [parsedMenu, client, menu, importId, priceContext, enabledKinds],
  );

  const importMutation = useExclusiveMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: ({ change }: ImportPlan) =>
      commitLargeMenuChange(client, change, menu.items, setProgress),
  });

  const undoMutation = useExclusiveMutation({
    mutationKey: MUTATION_KEY,
    async mutationFn(importedPlan: ImportPlan) {
      const { change, skippedCount } = planImportUndo(importedPlan.change, menu);
      await commitLargeMenuChange(client, change, menu.items);
      showToast(
        skippedCount > 0
          ? `Import undone, except ${formatCount(skippedCount, 'item')} edited since`
          : 'Import undone',
      );
      importMutation.reset();
    },
  });

  return { plan, enabledKinds, setEnabledKinds, progress, importMutation, undoMutation };
}
