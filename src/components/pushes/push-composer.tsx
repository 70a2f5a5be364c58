import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { EditorScreen } from '@/src/components/form/editor-screen';
import { TextField } from '@/src/components/form/text-field';
import { SubmitButton } from '@/src/components/form/write-buttons';
import { getShareRoute } from '@/src/components/promotions/routes';
import { Button, ButtonRow } from '@/src/components/ui/button';
import { LabelledCount } from '@/src/components/ui/labelled-count';
import { Notice } from '@/src/components/ui/notice';
import { Typography } from '@/src/components/ui/typography';
import { SHOULD_DIRTY } from '@/src/hooks/forms/use-validated-form';
import { useNow } from '@/src/hooks/use-now';
import { MAX_COUNT, MAX_LENGTH } from '@/src/lib/limits';
import { suggestSendTimes } from '@/src/lib/pushes/scheduling';
import { convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import { commonStyles, spacing } from '@/src/theme';
import type { Promotion } from '@/src/types/promotion';
import type { ScheduledPush } from '@/src/types/push';

import { NotificationPreview } from './notification-preview';
import { PushResultScreen } from './push-result-screen';
import { SendTimeCard } from './send-time-card';
import { usePushComposer } from './use-push-composer';

const OUTDATED_TEXT_CONFLICT = {
  message: 'The promotion has changed since you wrote this, so your text may be out of date.',
  loadLabel: 'Use a new text',
  overwriteLabel: 'Send mine',
};

interface PushComposerProps {
  promotion: Promotion;
  editedPush: ScheduledPush | undefined;
  isDeleted: boolean;
}

export function PushComposer({ promotion, editedPush, isDeleted }: PushComposerProps): ReactNode {
  const router = useRouter();
  const restaurant = useRestaurant();
  const now = useNow();
  const { editor, status, blockedMessage, rejectionReason, log, composeAgain } = usePushComposer(
    promotion,
    editedPush,
  );
  const [title, body, sendTime] = useWatch({
    control: editor.form.control,
    name: ['title', 'body', 'sendTime'],
  });
  const isScheduling = sendTime !== null;
  if (log) {
    return (
      <PushResultScreen log={log} followerCount={status?.followerCount} onRetry={composeAgain} />
    );
  }

  const suggestions = suggestSendTimes(promotion, now, restaurant);
  // The limit and sold-out items block only a push that is sent now.
  const canSchedule =
    status !== undefined && [undefined, 'push-limit-reached'].includes(rejectionReason);
  const isBlocked = isScheduling ? !canSchedule : !status || blockedMessage !== undefined;

  function toggleScheduling(): void {
    const suggestedTime = convertToLocalDateTime(suggestions[0]?.value ?? now, restaurant.timeZone);
    editor.form.setValue('sendTime', isScheduling ? null : suggestedTime, SHOULD_DIRTY);
  }

  const footer = (
    <>
      {isBlocked && blockedMessage !== undefined && (
        <Notice tone="warning" message={blockedMessage}>
          {rejectionReason === 'no-followers' && (
            <Button
              label="Share your restaurant"
              isCompact
              isStretched
              onPress={() => router.navigate(getShareRoute(promotion))}
            />
          )}
        </Notice>
      )}
      <ButtonRow>
        <Button
          label={isScheduling ? 'Don’t schedule' : 'Send later'}
          variant="secondary"
          isStretched
          isDisabled={!isScheduling && !canSchedule}
          onPress={toggleScheduling}
        />
        <SubmitButton
          label={isScheduling ? 'Schedule' : 'Send'}
          isLoading={editor.isSaving}
          isDisabled={isBlocked || log === undefined}
          onPress={editor.submitForm}
        />
      </ButtonRow>
    </>
  );

  return (
    <EditorScreen
      title={editedPush ? 'Edit push' : 'Send a push'}
      editor={editor}
      isDeleted={isDeleted}
      conflictTexts={editedPush ? undefined : OUTDATED_TEXT_CONFLICT}
      pageIndex={Number(isScheduling)}
      footer={footer}
    >
      <SendTimeCard suggestions={suggestions} />
      <NotificationPreview title={title} body={body} />
      <TextField name="title" label="Title" counterLimit={MAX_LENGTH.pushTitle} />
      <TextField name="body" label="Message" multiline counterLimit={MAX_LENGTH.pushBody} />
      <View style={styles.counts}>
        <LabelledCount icon="people-outline" label="Followers" count={status?.followerCount} />
        <LabelledCount
          icon="notifications-outline"
          label="Pushes left"
          count={status?.remainingCount}
        />
      </View>
      <Typography variant="detail">{`You can send ${MAX_COUNT.pushesPerDay} in any 24 hours.`}</Typography>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  counts: { ...commonStyles.wrappingRow, columnGap: spacing.xl, marginBottom: -spacing.sm },
});
