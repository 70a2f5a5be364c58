import type { ReactNode } from 'react';

import { EditorScreen } from '@/src/components/form/editor-screen';
import { TextField } from '@/src/components/form/text-field';
import { SubmitButton } from '@/src/components/form/write-buttons';
import { Card } from '@/src/components/ui/card';
import { CountTile, CountTileRow } from '@/src/components/ui/count-tile';
import { Notice } from '@/src/components/ui/notice';
import { MAX_COUNT, MAX_LENGTH } from '@/src/lib/limits';
import type { Promotion } from '@/src/types/promotion';

import { NotificationPreview } from './notification-preview';
import { PushResultScreen } from './push-result-screen';
import { usePushComposer } from './use-push-composer';

const CONFLICT_TEXTS = {
  message: 'The promotion has changed since you wrote this, so your text may be out of date.',
  loadLabel: 'Use a new text',
  overwriteLabel: 'Send mine',
};

export function PushComposer({
  promotion,
  isDeleted,
}: {
  promotion: Promotion;
  isDeleted: boolean;
}): ReactNode {
  const { editor, status, blockedMessage, log, composeAgain } = usePushComposer(promotion);

  if (log)
    return (
      <PushResultScreen log={log} followerCount={status?.followerCount} onRetry={composeAgain} />
    );

  const footer = (
    <>
      {blockedMessage !== undefined && <Notice tone="warning" message={blockedMessage} />}
      <SubmitButton
        label="Send"
        icon="paper-plane-outline"
        isLoading={editor.isSaving}
        isDisabled={!status || log === undefined || blockedMessage !== undefined}
        onPress={editor.submitForm}
      />
    </>
  );
  return (
    <EditorScreen
      title="Send a push"
      editor={editor}
      isDeleted={isDeleted}
      conflictTexts={CONFLICT_TEXTS}
      footer={footer}
    >
      <NotificationPreview />
      <CountTileRow>
        <CountTile icon="people-outline" label="Followers" count={status?.followerCount} />
        <CountTile
          icon="notifications-outline"
          label="Pushes left"
          count={status?.remainingCount}
        />
      </CountTileRow>
      <Card
        icon="chatbubble-outline"
        title="Your push"
        detail={`You can send ${MAX_COUNT.pushesPerDay} in any 24 hours`}
      >
        <TextField name="title" label="Title" counterLimit={MAX_LENGTH.pushTitle} />
        <TextField name="body" label="Message" multiline counterLimit={MAX_LENGTH.pushBody} />
      </Card>
    </EditorScreen>
  );
}
