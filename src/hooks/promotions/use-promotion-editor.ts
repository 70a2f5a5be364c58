import { upperFirst } from 'es-toolkit/string';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { savePromotion } from '@/src/api/promotions';
import { useEditor, type Editor } from '@/src/hooks/forms/use-editor';
import { useItemsById } from '@/src/hooks/use-catalog';
import type { PromotionFormDefinition } from '@/src/lib/promotions/forms/form-definition';
import { KIND_NAMES } from '@/src/lib/promotions/labels';
import { discountsWholeMenu } from '@/src/lib/promotions/pricing';
import { isAdvertised } from '@/src/lib/promotions/status';
import { useDisplaySettings, useRestaurant } from '@/src/providers/restaurant-provider';
import { useFirebase } from '@/src/providers/services-provider';
import { useFeedback } from '@/src/providers/state-provider';
import type { PromotionByKind, PromotionFields, PromotionKind } from '@/src/types/promotion';

import { getComposerRoute } from './routes';

export interface PromotionEditor<TValues extends FieldValues> {
  editor: Editor<TValues>;

  /** Saves without publishing. A published record stays published. */
  saveChanges(): void;
  publishPromotion(shouldOpenComposer: boolean): void;
}

/** `promotion` is undefined for a new one. */
export function usePromotionEditor<TKind extends PromotionKind, TValues extends FieldValues>(
  definition: PromotionFormDefinition<TKind, TValues>,
  promotion: PromotionByKind[TKind] | undefined,
): PromotionEditor<TValues> {
  const { kind } = definition;
  const { firestore } = useFirebase();
  const { requestConfirmation } = useFeedback();
  const restaurant = useRestaurant();
  const display = useDisplaySettings();
  const itemsById = useItemsById();
  const context = { display, itemsById, restaurantAddress: restaurant.address };
  const [emptyValues] = useState(() => definition.createEmptyValues(context, new Date()));

  const editor = useEditor({
    draftKey: `${kind}/${promotion?.id ?? 'new'}`,
    savedValues: promotion ? definition.createValues(promotion, context) : emptyValues,
    createSchema: () => definition.createSchema(context),
  });
  const id = promotion?.id ?? editor.newRecordId;
  const kindName = upperFirst(KIND_NAMES[kind]);

  /** A stored offer without items may have lost its only item, rather than never having had any. */
  async function confirmScope(values: TValues): Promise<boolean> {
    if (!promotion) return true;
    const edited = { ...promotion, ...definition.buildFields(values, context) };
    if (!discountsWholeMenu(promotion) || !discountsWholeMenu(edited)) return true;
    return requestConfirmation({
      title: 'Discount the whole menu?',
      message: 'This offer has no items chosen, so it applies to every item.',
      confirmLabel: 'Yes, publish',
    });
  }

  async function saveValues(values: TValues, shouldPublish: boolean): Promise<void> {
    const fields = definition.buildFields(values, context);
    const now = new Date();
    const willBeAdvertised = shouldPublish || (promotion && isAdvertised(promotion, now));
    if (willBeAdvertised) definition.assertPublishable(fields, now);
    const edit = {
      kind,
      id,
      restaurantId: restaurant.id,
      originalFields: promotion,
      shouldPublish,
    };
    await savePromotion(firestore, { ...edit, fields: fields as PromotionFields }, display);
  }

  return {
    editor,

    saveChanges: () =>
      editor.submitForm('save', async (values) => {
        await saveValues(values, false);
        editor.closeEditor(promotion ? `${kindName} saved` : 'Draft saved');
      }),
    publishPromotion: (shouldOpenComposer) =>
      editor.submitForm('publish', async (values) => {
        if (!(await confirmScope(values))) return;
        await saveValues(values, true);
        editor.closeEditor(
          `${kindName} published`,
          shouldOpenComposer ? getComposerRoute(kind, id) : undefined,
        );
      }),
  };
}
