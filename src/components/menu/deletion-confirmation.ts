import type { Catalog } from '@/src/hooks/queries/catalog';
import { listItemIds } from '@/src/lib/menu/dishes';
import { describeUnlinking } from '@/src/lib/promotions/item-links';
import { formatCount } from '@/src/lib/text';
import type { Confirmation } from '@/src/providers/feedback-store';
import type { Dish } from '@/src/types/menu';

export function createDeletionConfirmation(
  dishes: Dish[],
  { menu, promotions }: Catalog,
): Confirmation {
  const consequences = describeUnlinking(promotions, menu.items, listItemIds(dishes), new Date());
  return {
    title: `Delete ${dishes.length === 1 ? dishes[0]?.name : formatCount(dishes.length, 'item')}?`,
    message: [...consequences, 'This can’t be undone.'].join('\n'),
    confirmLabel: dishes.length > 1 ? `Delete ${formatCount(dishes.length, 'item')}` : 'Delete',
    isDestructive: true,
  };
}
