import { useState, type ReactNode } from 'react';
import { Modal } from 'react-native';

import { BottomActionBar } from '@/src/components/layout/bottom-action-bar';
import { Screen } from '@/src/components/layout/screen';
import { DishChecklist, type SelectionProps } from '@/src/components/menu/dish-checklist';
import { Button } from '@/src/components/ui/button';
import { Notice } from '@/src/components/ui/notice';
import { MAX_COUNT } from '@/src/lib/limits';
import { separateSizes } from '@/src/lib/menu/dishes';
import { formatCount } from '@/src/lib/text';
import type { Menu } from '@/src/types/menu';

export function ItemPicker({
  menu,
  ...selectionProps
}: SelectionProps & { menu: Menu }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = (): void => setIsOpen(false);
  const selectedCount = selectionProps.selectedIds.length;

  return (
    <>
      <Button
        label={selectedCount > 0 ? 'Change items' : 'Choose items'}
        variant="secondary"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      <Modal
        visible={isOpen}
        animationType="slide"
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={closePicker}
      >
        <Screen title="Choose items" onBack={closePicker}>
          <DishChecklist menu={menu} createDishes={separateSizes} {...selectionProps} />
          <BottomActionBar>
            {selectedCount > MAX_COUNT.promotionItems && (
              <Notice
                tone="error"
                message={`A promotion can have up to ${MAX_COUNT.promotionItems} items.`}
              />
            )}
            <Button
              label={selectedCount > 0 ? `Done · ${formatCount(selectedCount, 'item')}` : 'Done'}
              onPress={closePicker}
            />
          </BottomActionBar>
        </Screen>
      </Modal>
    </>
  );
}
