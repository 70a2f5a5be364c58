import type { ReactNode } from 'react';

import { EditorScreen, SubmitButton } from '@/src/components/form/editor-screen';
import { TextField } from '@/src/components/form/text-field';
import { Card } from '@/src/components/ui/card';
import { CountTile, CountTileRow } from '@/src/components/ui/count-tile';
import { Notice } from '@/src/components/ui/notice';
import { usePushComposer } from '@/src/hooks/pushes/use-push-composer';
import { MAX_COUNT, MAX_LENGTH } from '@/src/lib/limits';
import type { Promotion } from '@/src/types/promotion';

import { NotificationPreview } from './notification-preview';
import { PushResultScreen } from './push-result-screen';

export function PushComposer({
  promotion,
  isDeleted,
}: {
  promotion: Promotion;
  isDeleted: boolean;
}): ReactNode {
  const { editor, status, problem, result, sendPush } = usePushComposer(promotion);
  if (result) return <PushResultScreen result={result} />;

  const footer = (
    <>
      {problem !== undefined && <Notice tone="warning" message={problem} />}
      <SubmitButton
        label="Send"
        icon="paper-plane-outline"
        actionName="send"
        isDisabled={!status || problem !== undefined}
        onPress={sendPush}
      />
    </>
  );
  return (
    <EditorScreen title="Send a push" editor={editor} isDeleted={isDeleted} footer={footer}>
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
