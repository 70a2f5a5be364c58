import { upperFirst } from 'es-toolkit/string';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { WriteButton } from '@/src/components/form/write-buttons';
import { Badge } from '@/src/components/ui/badge';
import { ButtonRow } from '@/src/components/ui/button';
import { Typography } from '@/src/components/ui/typography';
import { KIND_NAMES } from '@/src/lib/promotions/kinds';
import {
  getPromotionStatus,
  isPublishedAndUnfinished,
  isPushable,
} from '@/src/lib/promotions/status';
import { formatInstant } from '@/src/lib/time/format';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import { commonStyles, spacing } from '@/src/theme';
import type { Promotion } from '@/src/types/promotion';

import { STATUS_TONES } from './appearance';
import { getComposerRoute } from './routes';
import { useDeleteAction, useDuplicateAction } from './use-promotion-actions';
import type { PromotionEditorState } from './use-promotion-editor';
import { useWithdrawAction } from './use-withdraw-action';

const WITHDRAW_LABELS = { offer: 'Archive', event: 'Cancel event', happyHour: 'Pause' };
const BUTTON_STYLE = { variant: 'secondary', isCompact: true, isStretched: true } as const;

interface ActionProps<TValues extends FieldValues> {
  editor: PromotionEditorState<TValues>;
  promotion: Promotion;
}

export function PromotionActions<TValues extends FieldValues>({
  editor,
  promotion,
  now,
}: ActionProps<TValues> & { now: Date }): ReactNode {
  const router = useRouter();
  const displaySettings = useDisplaySettings();
  const duplicateAction = useDuplicateAction(editor, promotion);
  const withdrawAction = useWithdrawAction(editor, promotion);
  const { isDirty } = editor.form.formState;
  const { kind } = promotion;
  const status = getPromotionStatus(promotion, now);
  const lastPushLabel =
    promotion.pushedAt === null
      ? ''
      : `Pushed ${formatInstant(promotion.pushedAt, now, displaySettings)}`;

  return (
    <View style={styles.actions}>
      <View style={commonStyles.wrappingRow}>
        <Badge label={upperFirst(status)} tone={STATUS_TONES[status]} />
        <Typography variant="detail">{isDirty ? 'Unsaved changes' : lastPushLabel}</Typography>
      </View>
      <ButtonRow>
        {isPushable(promotion, now) && (
          <WriteButton
            {...BUTTON_STYLE}
            label="Promote"
            isDisabled={isDirty}
            onPress={() => router.navigate(getComposerRoute(kind, promotion.id))}
          />
        )}
        <WriteButton
          {...BUTTON_STYLE}
          label="Duplicate"
          isLoading={duplicateAction.isPending}
          isDisabled={isDirty && status !== 'cancelled'}
          onPress={duplicateAction.start}
        />
        {(isPublishedAndUnfinished(promotion, now) || status === 'expired') && (
          <WriteButton
            {...BUTTON_STYLE}
            label={WITHDRAW_LABELS[kind]}
            isLoading={withdrawAction.isPending}
            onPress={withdrawAction.start}
          />
        )}
      </ButtonRow>
    </View>
  );
}

export function DeletePromotionButton<TValues extends FieldValues>({
  editor,
  promotion,
}: ActionProps<TValues>): ReactNode {
  const deleteAction = useDeleteAction(editor, promotion);
  return (
    <WriteButton
      label={`Delete ${KIND_NAMES[promotion.kind]}`}
      variant="destructiveLink"
      isLoading={deleteAction.isPending}
      onPress={deleteAction.start}
    />
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
