import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SubmitButton } from '@/src/components/form/write-buttons';
import { ButtonRow } from '@/src/components/ui/button';
import { Toggle } from '@/src/components/ui/toggle';
import { useNow } from '@/src/hooks/use-now';
import type { DatedFormValues } from '@/src/lib/promotions/forms/dated-form';
import { convertToInstant } from '@/src/lib/time/zoned-time';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import type { PromotionKind, PromotionStatus } from '@/src/types/promotion';

import type { PromotionIntent } from './use-promotion-editor';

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
  // The toggle is hidden while `isKeyboardVisible`, because a small phone needs its height for the
  // form.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [shouldPush, setShouldPush] = useState(false);
  const { saveLabel, publishLabel } = BUTTON_LABELS[status];

  return (
    <>
      {publishLabel && canPush && !isKeyboardVisible && (
        <Toggle label="Send push to followers" value={shouldPush} onChange={setShouldPush} />
      )}
      <ButtonRow>
        {saveLabel && (
          <SubmitButton
            label={saveLabel}
            isLoading={savingIntent === 'save'}
            variant={publishLabel ? 'secondary' : 'primary'}
            onPress={() => onSubmit('save')}
          />
        )}
        {publishLabel && (
          <SubmitButton
            label={publishLabel}
            isLoading={savingIntent !== undefined && savingIntent !== 'save'}
            isDisabled={!isRestaurantPublished}
            onPress={() => onSubmit(canPush && shouldPush ? 'publishAndPush' : 'publish')}
          />
        )}
      </ButtonRow>
    </>
  );
}
