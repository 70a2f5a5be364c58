import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/src/components/layout/screen';
import { ScrollContent } from '@/src/components/layout/scroll-content';
import { Button, ButtonRow } from '@/src/components/ui/button';
import { EmptyState } from '@/src/components/ui/empty-state';
import type { IconName } from '@/src/components/ui/icon';
import { LabelledCount } from '@/src/components/ui/labelled-count';
import { ProgressBar } from '@/src/components/ui/progress-bar';
import { useNow } from '@/src/hooks/use-now';
import { describeDelivery } from '@/src/lib/pushes/describe-delivery';
import { getPushLogStatus } from '@/src/lib/pushes/push-log';
import { formatCount } from '@/src/lib/text';
import { commonStyles, spacing, type Tone } from '@/src/theme';
import type { PushLog, PushLogStatus } from '@/src/types/push';

import { NotificationPreview } from './notification-preview';

interface PushResultScreenProps {
  log: PushLog;
  followerCount: number | undefined;
  onRetry(): void;
}

function getAppearance(status: PushLogStatus, sentCount: number): { icon: IconName; tone: Tone } {
  if (status === 'sending') return { icon: 'paper-plane-outline', tone: 'brand' };
  if (status === 'sent' && sentCount > 0) {
    return { icon: 'checkmark-circle-outline', tone: 'success' };
  }
  return { icon: 'alert-circle-outline', tone: status === 'rejected' ? 'error' : 'warning' };
}

export function PushResultScreen({
  log,
  followerCount,
  onRetry,
}: PushResultScreenProps): ReactNode {
  const router = useRouter();
  const now = useNow();
  const status = getPushLogStatus(log, now);
  const processedCount = log.sentCount + log.failedCount;
  const footer = (
    <ButtonRow>
      <Button
        label="Done"
        variant={status === 'rejected' ? 'secondary' : 'primary'}
        isStretched
        onPress={router.back}
      />
      {status === 'rejected' && <Button label="Try again" isStretched onPress={onRetry} />}
    </ButtonRow>
  );

  return (
    <Screen title="Push result">
      <ScrollContent footer={footer}>
        <EmptyState {...getAppearance(status, log.sentCount)} {...describeDelivery(log, now)} />
        {status === 'sending' && followerCount !== undefined && (
          <ProgressBar
            label={`${processedCount.toLocaleString('en')} of ${formatCount(followerCount, 'follower')}`}
            fraction={processedCount / Math.max(1, followerCount)}
          />
        )}
        {status !== 'rejected' && (
          <View style={styles.counts}>
            <LabelledCount icon="checkmark" label="Sent" count={log.sentCount} />
            <LabelledCount icon="close" label="Failed" count={log.failedCount} />
          </View>
        )}
        <NotificationPreview title={log.title} body={log.body} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  counts: {
    ...commonStyles.wrappingRow,
    justifyContent: 'center',
    columnGap: spacing.xl,
    paddingBottom: spacing.md,
  },
});
