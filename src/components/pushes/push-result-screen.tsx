import { useRouter } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { Screen } from '@/src/components/layout/screen';
import { ScrollContent } from '@/src/components/layout/scroll-content';
import { Button } from '@/src/components/ui/button';
import { CountTile, CountTileRow } from '@/src/components/ui/count-tile';
import { EmptyState } from '@/src/components/ui/empty-state';
import type { PushResult } from '@/src/types/push';

function describeResult({ sent, failed }: PushResult): ComponentProps<typeof EmptyState> {
  if (sent > 0) {
    const message =
      failed > 0 ? 'Some followers could not be reached.' : 'It went to all of your followers.';
    return { icon: 'checkmark-circle-outline', tone: 'success', title: 'Push sent', message };
  }
  if (failed > 0) {
    const message = 'No follower could be reached. Your promotion is still published.';
    return { icon: 'alert-circle-outline', tone: 'error', title: 'Push not delivered', message };
  }
  return {
    icon: 'time-outline',
    title: 'Still sending',
    message: 'The result will appear in your push history.',
  };
}

export function PushResultScreen({ result }: { result: PushResult }): ReactNode {
  const router = useRouter();
  return (
    <Screen title="Push result">
      <ScrollContent footer={<Button label="Done" onPress={router.back} />}>
        <EmptyState {...describeResult(result)} />
        <CountTileRow>
          <CountTile icon="checkmark" tone="success" label="Sent" count={result.sent} />
          <CountTile
            icon="close"
            tone={result.failed > 0 ? 'error' : 'neutral'}
            label="Failed"
            count={result.failed}
          />
        </CountTileRow>
      </ScrollContent>
    </Screen>
  );
}
