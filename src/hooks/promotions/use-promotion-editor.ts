import { upperFirst } from 'es-toolkit/string';
import { useMemo, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { savePromotion } from '@/src/api/promotions';
import { useEditor, type Editor } from '@/src/hooks/forms/use-editor';
import type { PromotionFormDefinition } from '@/src/lib/promotions/forms/form-definition';
import { KIND_NAMES } from '@/src/lib/promotions/labels';
import { isAdvertised } from '@/src/lib/promotions/status';
import { useDisplaySettings, useRestaurant } from '@/src/providers/restaurant-provider';
import { useFirebase } from '@/src/providers/services-provider';
import type { Menu } from '@/src/types/menu';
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
  menu: Menu,
): PromotionEditor<TValues> {
  const { kind } = definition;
  const { firestore } = useFirebase();
  const restaurant = useRestaurant();
  const display = useDisplaySettings();
  const itemsById = useMemo(() => new Map(menu.items.map((item) => [item.id, item])), [menu.items]);
  const context = { display, itemsById, restaurantAddress: restaurant.address };
  const [emptyValues] = useState(() => definition.createEmptyValues(context, new Date()));

  const editor = useEditor({
    draftKey: `${kind}/${promotion?.id ?? 'new'}`,
    savedValues: promotion ? definition.createValues(promotion, context) : emptyValues,
    createSchema: () => definition.createSchema(context),
  });
  const id = promotion?.id ?? editor.newRecordId;
  const kindName = upperFirst(KIND_NAMES[kind]);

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
        await saveValues(values, true);
        editor.closeEditor(
          `${kindName} published`,
          shouldOpenComposer ? getComposerRoute(kind, id) : undefined,
        );
      }),
  };
}
