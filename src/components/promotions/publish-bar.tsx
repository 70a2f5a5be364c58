import { useState, type ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SubmitButton } from '@/src/components/form/write-buttons';
import { ButtonRow } from '@/src/components/ui/button';
import { Toggle } from '@/src/components/ui/toggle';
import { Typography } from '@/src/components/ui/typography';
import { describePublication, type SummaryContext } from '@/src/lib/promotions/summaries';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import type { PromotionStatus } from '@/src/types/promotion';

import type { PromotionEditorState } from './use-promotion-editor';

const BUTTON_LABELS: Record<PromotionStatus, { saveLabel?: string; publishLabel?: string }> = {
  draft: { saveLabel: 'Save draft', publishLabel: 'Publish' },
  archived: { saveLabel: 'Save', publishLabel: 'Publish' },
  paused: { saveLabel: 'Save', publishLabel: 'Resume' },
  expired: { publishLabel: 'Publish again' },
  ended: { publishLabel: 'Publish again' },
  scheduled: { saveLabel: 'Save' },
  upcoming: { saveLabel: 'Save' },
  active: { saveLabel: 'Save' },
  live: { saveLabel: 'Save' },
  cancelled: {},
};

interface PublishBarProps<TValues extends FieldValues> {
  editor: PromotionEditorState<TValues>;
  status: PromotionStatus;
  summaryContext: SummaryContext;
}

export function PublishBar<TValues extends FieldValues>({
  editor,
  status,
  summaryContext,
}: PublishBarProps<TValues>): ReactNode {
  const { savingIntent, submitForm } = editor;
  const restaurant = useRestaurant();
  const isRestaurantPublished = restaurant.status === 'published';
  const { saveLabel, publishLabel } = BUTTON_LABELS[status];
  const values = useWatch() as TValues;
  // `createPreview` validates the whole form at each keystroke, so it runs only with a `publishLabel`.
  const preview = publishLabel ? editor.createPreview(values) : undefined;
  const hasEventStarted =
    preview?.kind === 'event' && preview.startsAt <= summaryContext.now.getTime();
  const canPush = isRestaurantPublished && !hasEventStarted;
  // The toggle is hidden while `isKeyboardVisible`, because a small phone needs its height for the
  // form.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [shouldPush, setShouldPush] = useState(false);

  return (
    <>
      {publishLabel && preview && !isKeyboardVisible && (
        <Typography variant="detail" numberOfLines={2}>
          {describePublication(preview, summaryContext)}
        </Typography>
      )}
      {publishLabel && canPush && !isKeyboardVisible && (
        <Toggle label="Send push to followers" value={shouldPush} onChange={setShouldPush} />
      )}
      <ButtonRow>
        {saveLabel && (
          <SubmitButton
            label={saveLabel}
            isLoading={savingIntent === 'save'}
            variant={publishLabel ? 'secondary' : 'primary'}
            onPress={() => submitForm('save')}
          />
        )}
        {publishLabel && (
          <SubmitButton
            label={publishLabel}
            isLoading={savingIntent !== undefined && savingIntent !== 'save'}
            isDisabled={!isRestaurantPublished}
            onPress={() => submitForm(canPush && shouldPush ? 'publishAndPush' : 'publish')}
          />
        )}
      </ButtonRow>
    </>
  );
}
