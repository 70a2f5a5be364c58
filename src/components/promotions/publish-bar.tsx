import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SubmitButton } from '@/src/components/form/write-buttons';
import { ButtonRow } from '@/src/components/ui/button';
import { Toggle } from '@/src/components/ui/toggle';
import type { PromotionIntent } from '@/src/hooks/promotions/use-promotion-editor';
import { useNow } from '@/src/hooks/use-now';
import type { DatedFormValues } from '@/src/lib/promotions/forms/dated-form';
import { convertToInstant } from '@/src/lib/time/zoned-time';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import type { PromotionKind, PromotionStatus } from '@/src/types/promotion';

const BUTTON_LABELS: Record<PromotionStatus, { save?: string; publish?: string }> = {
  draft: { save: 'Save draft', publish: 'Publish' },
  archived: { save: 'Save', publish: 'Publish' },
  paused: { save: 'Save', publish: 'Resume' },
  expired: { publish: 'Publish again' },
  ended: { publish: 'Publish again' },
  scheduled: { save: 'Save' },
  upcoming: { save: 'Save' },
  active: { save: 'Save' },
  live: { save: 'Save' },
  cancelled: {},
};

interface PublishBarProps {
  kind: PromotionKind;
  status: PromotionStatus;
  savingIntent: PromotionIntent | undefined;
  onSubmit(intent: PromotionIntent): void;
}

export function PublishBar({ kind, status, savingIntent, onSubmit }: PublishBarProps): ReactNode {
  const restaurant = useRestaurant();
  const isRestaurantPublished = restaurant.status === 'published';
  const now = useNow();
  const start = useWatch<DatedFormValues, 'start'>({ name: 'start' });
  const hasEventStarted =
    kind === 'event' && convertToInstant(start, restaurant.timeZone) <= now.getTime();
  const canPush = isRestaurantPublished && !hasEventStarted;
  // On a small phone, the form needs the toggle's room while the keyboard is up.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [shouldPush, setShouldPush] = useState(false);
  const { save, publish } = BUTTON_LABELS[status];

  return (
    <>
      {publish && canPush && !isKeyboardVisible && (
        <Toggle label="Send push to followers" value={shouldPush} onChange={setShouldPush} />
      )}
      <ButtonRow>
        {save && (
          <SubmitButton
            label={save}
            isLoading={savingIntent === 'save'}
            variant={publish ? 'secondary' : 'primary'}
            onPress={() => onSubmit('save')}
          />
        )}
        {publish && (
          <SubmitButton
            label={publish}
            isLoading={savingIntent !== undefined && savingIntent !== 'save'}
            isDisabled={!isRestaurantPublished}
            onPress={() => onSubmit(canPush && shouldPush ? 'publishAndPush' : 'publish')}
          />
        )}
      </ButtonRow>
    </>
  );
}
