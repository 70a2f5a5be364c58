import { partition, uniqBy } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commitLargeMenuChange } from '@/src/api/menu/commit-menu-change';
import { WriteButton } from '@/src/components/form/write-buttons';
import { BottomActionBar } from '@/src/components/layout/bottom-action-bar';
import { ButtonRow } from '@/src/components/ui/button';
import { Typography } from '@/src/components/ui/typography';
import type { Catalog } from '@/src/hooks/queries/catalog';
import { useExclusiveMutation } from '@/src/hooks/use-exclusive-mutation';
import { AVAILABLE, HIDDEN, isSoldOut, SOLD_OUT } from '@/src/lib/menu/availability';
import { planAvailabilityChange, planDishMove } from '@/src/lib/menu/dish-changes';
import { getDishId, groupDishes, listItemIds } from '@/src/lib/menu/dishes';
import { buildMenuSections } from '@/src/lib/menu/sections';
import { formatCount } from '@/src/lib/text';
import { useApiClient } from '@/src/providers/account-provider';
import { useFeedback } from '@/src/providers/state-provider';
import { commonStyles, spacing } from '@/src/theme';
import type { Availability, MenuChange, MenuItem } from '@/src/types/menu';

import { createDeletionConfirmation } from './deletion-confirmation';
import { DishChecklist } from './dish-checklist';
import { MoveDialog } from './move-dialog';

const BUTTON_PROPS = { variant: 'secondary', isCompact: true, isStretched: true } as const;

export function MenuSelection({ catalog }: { catalog: Catalog }): ReactNode {
  const { menu } = catalog;
  const client = useApiClient();
  const { showToast, requestConfirmation } = useFeedback();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isMoveDialogOpen, setIsMoveDialogOpen] = useState(false);

  const selectedIdSet = new Set(selectedIds);
  const dishes = buildMenuSections(menu)
    .flatMap((section) => section.dishes)
    .filter(({ id }) => selectedIdSet.has(id));
  const [hiddenItems, shownItems] = partition(
    dishes.flatMap(({ items }) => items),
    ({ isHidden }) => isHidden,
  );
  const isAllSoldOut = shownItems.length > 0 && shownItems.every(isSoldOut);
  const isAllHidden = hiddenItems.length > 0 && shownItems.length === 0;

  const changeMutation = useExclusiveMutation({
    mutationKey: ['menuSelection'],
    mutationFn: ({ change }: { change: MenuChange; message: string }) =>
      commitLargeMenuChange(client, change, menu.items),
    onSuccess(_result, { message }) {
      showToast(message);
      setSelectedIds([]);
    },
  });
  const isDisabled = dishes.length === 0 || changeMutation.isPending;

  function saveAvailability(items: MenuItem[], availability: Availability, outcome: string): void {
    const message = `${formatCount(uniqBy(items, getDishId).length, 'item')} ${outcome}`;
    changeMutation.mutate({ change: planAvailabilityChange(items, availability), message });
  }

  function moveDishes(targetId: string | undefined): void {
    setIsMoveDialogOpen(false);
    if (!targetId) return;
    changeMutation.mutate({
      change: planDishMove(dishes, targetId, menu.items),
      message: `${formatCount(dishes.length, 'item')} moved`,
    });
  }

  async function deleteDishes(): Promise<void> {
    if (!(await requestConfirmation(createDeletionConfirmation(dishes, catalog)))) return;
    changeMutation.mutate({
      change: { deletedItemIds: listItemIds(dishes) },
      message: `${formatCount(dishes.length, 'item')} deleted`,
    });
  }

  return (
    <>
      <DishChecklist
        menu={menu}
        createDishes={groupDishes}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
      />
      <BottomActionBar>
        <View style={styles.summary}>
          <Typography variant="label" style={commonStyles.fill}>
            {changeMutation.isPending && 'Saving… '}
            {dishes.length > 0
              ? `${formatCount(dishes.length, 'item')} selected`
              : 'Tick items, or a whole category'}
          </Typography>
          <WriteButton
            label="Delete"
            accessibilityLabel="Delete selected items"
            variant="destructiveLink"
            isCompact
            isDisabled={isDisabled}
            onPress={deleteDishes}
          />
        </View>
        <ButtonRow>
          {isAllSoldOut ? (
            <WriteButton
              {...BUTTON_PROPS}
              label="Available"
              isDisabled={isDisabled}
              onPress={() => saveAvailability(shownItems, AVAILABLE, 'available')}
            />
          ) : (
            <WriteButton
              {...BUTTON_PROPS}
              label="Sold out"
              isDisabled={isDisabled || isAllHidden}
              onPress={() => saveAvailability(shownItems, SOLD_OUT, 'sold out')}
            />
          )}
          {isAllHidden ? (
            <WriteButton
              {...BUTTON_PROPS}
              label="Show"
              isDisabled={isDisabled}
              onPress={() => saveAvailability(hiddenItems, AVAILABLE, 'shown')}
            />
          ) : (
            <WriteButton
              {...BUTTON_PROPS}
              label="Hide"
              isDisabled={isDisabled}
              onPress={() => saveAvailability(shownItems, HIDDEN, 'hidden')}
            />
          )}
          <WriteButton
            {...BUTTON_PROPS}
            label="Move"
            isDisabled={isDisabled}
            onPress={() => setIsMoveDialogOpen(true)}
          />
        </ButtonRow>
      </BottomActionBar>
      <MoveDialog
        dishCount={dishes.length}
        categories={menu.categories}
        confirmLabel="Move there"
        isVisible={isMoveDialogOpen}
        onResolve={moveDishes}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { ...commonStyles.row, marginVertical: -spacing.sm },
});
