import { pick } from 'es-toolkit/object';
import { upperFirst } from 'es-toolkit/string';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { savePromotion } from '@/src/api/promotions';
import {
  useEditor,
  type Editor,
  type EditorExit,
  type Submission,
} from '@/src/hooks/forms/use-editor';
import { useItemsById } from '@/src/hooks/queries/menu';
import { useUnfinishedPromotions } from '@/src/hooks/queries/promotions';
import { usePendingPushes } from '@/src/hooks/queries/pushes';
import { FieldError, OverlapError } from '@/src/lib/errors';
import {
  previewPromotion,
  type PromotionFormDefinition,
} from '@/src/lib/promotions/forms/form-definition';
import { KIND_NAMES } from '@/src/lib/promotions/kinds';
import { isPublishedAndUnfinished } from '@/src/lib/promotions/status';
import { describeWeeklyTimes } from '@/src/lib/time/format';
import { useApiClient } from '@/src/providers/account-provider';
import { useDisplaySettings, useRestaurant } from '@/src/providers/restaurant-provider';
import type { Promotion, PromotionByKind, PromotionKind } from '@/src/types/promotion';

import { getComposerRoute } from './routes';

/** `save` keeps the status of a stored record, and makes a new record a draft. */
export type PromotionIntent = 'save' | 'publish' | 'publishAndPush';

export interface PromotionEditorState<TValues extends FieldValues> extends Editor<
  TValues,
  PromotionIntent
> {
  createPreview(values: TValues): Promotion | undefined;
}

/** `promotion` is undefined for a new record. */
export function usePromotionEditor<TKind extends PromotionKind, TValues extends FieldValues>(
  formDefinition: PromotionFormDefinition<TKind, TValues>,
  promotion: PromotionByKind[TKind] | undefined,
): PromotionEditorState<TValues> {
  const { kind } = formDefinition;
  const client = useApiClient();
  const restaurant = useRestaurant();
  const displaySettings = useDisplaySettings();
  const storedPromotions = useUnfinishedPromotions(kind) ?? [];
  const formContext = {
    displaySettings,
    itemsById: useItemsById(),
    restaurantAddress: restaurant.address,
  };
  const hasPendingPush = usePendingPushes(promotion?.id).length > 0;
  const [openedAt] = useState(() => new Date());

  async function saveValues({
    values,
    intent,
    newRecordId,
    baseRecord,
    shouldOverwrite,
  }: Submission<TValues, PromotionByKind[TKind], PromotionIntent>): Promise<EditorExit> {
    const id = promotion?.id ?? newRecordId;
    const fields = formDefinition.buildFields(values, formContext);
    const shouldPublish = intent !== 'save';
    const now = new Date();
    if (shouldPublish || (promotion && isPublishedAndUnfinished(promotion, now))) {
      formDefinition.assertFieldsPublishable(fields, now);
    }

    try {
      await savePromotion(
        client,
        { id, fields, basePromotion: baseRecord, shouldPublish, shouldOverwrite },
        pick(restaurant, ['currency', 'timeZone']),
      );
    } catch (error) {
      if (!(error instanceof OverlapError)) throw error;
      const happyHour = error.overlappingHappyHour;
      throw new FieldError(
        'endTime',
        `Overlaps “${happyHour.title}” (${describeWeeklyTimes(happyHour, displaySettings)})`,
      );
    }

    const kindName = upperFirst(KIND_NAMES[kind]);
    if (!shouldPublish && hasPendingPush) {
      return { message: `${kindName} saved. Its scheduled push keeps the old text and time.` };
    }
    if (!shouldPublish) return { message: promotion ? `${kindName} saved` : 'Draft saved' };
    return {
      message: `${kindName} published`,
      nextRoute: intent === 'publishAndPush' ? getComposerRoute(kind, id) : undefined,
    };
  }

  const editor = useEditor({
    draftKey: `${kind}/${promotion?.id ?? 'new'}`,
    record: promotion,
    createValues: (record) =>
      record
        ? formDefinition.createValues(record, formContext)
        : formDefinition.createEmptyValues(formContext, openedAt),
    createSchema: () => formDefinition.createSchema(formContext),
    isRecordStored: (newRecordId) => storedPromotions.some(({ id }) => id === newRecordId),
    saveValues,
  });
  return {
    ...editor,
    createPreview: (values) => previewPromotion(formDefinition, values, formContext),
  };
}
