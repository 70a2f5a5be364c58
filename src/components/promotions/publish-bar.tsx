import { useState, type ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SubmitButton } from '@/src/components/form/editor-screen';
import { ButtonRow } from '@/src/components/ui/button';
import { Toggle } from '@/src/components/ui/toggle';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import type { PromotionStatus } from '@/src/types/promotion';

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
  status: PromotionStatus;
  onSave(): void;
  onPublish(shouldOpenComposer: boolean): void;
}

export function PublishBar({ status, onSave, onPublish }: PublishBarProps): ReactNode {
  const isRestaurantPublished = useRestaurant().status === 'published';
  // On a small phone, the form needs the toggle's room while the keyboard is up.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [shouldPush, setShouldPush] = useState(false);
  const { save, publish } = BUTTON_LABELS[status];

  return (
    <>
      {publish && isRestaurantPublished && !isKeyboardVisible && (
        <Toggle label="Send push to followers" value={shouldPush} onChange={setShouldPush} />
      )}
      <ButtonRow>
        {save && (
          <SubmitButton
            label={save}
            actionName="save"
            variant={publish ? 'secondary' : 'primary'}
            onPress={onSave}
          />
        )}
        {publish && (
          <SubmitButton
            label={publish}
            actionName="publish"
            isDisabled={!isRestaurantPublished}
            onPress={() => onPublish(shouldPush)}
          />
        )}
      </ButtonRow>
    </>
  );
}
