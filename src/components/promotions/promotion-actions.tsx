import { upperFirst } from 'es-toolkit/string';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { WriteButton } from '@/src/components/form/write-buttons';
import { Badge } from '@/src/components/ui/badge';
import { tones } from '@/src/lib/palette';
import { KIND_NAMES } from '@/src/lib/promotions/kinds';
import { getPromotionStatus, isPublishedAndUnfinished } from '@/src/lib/promotions/status';
import { commonStyles, radius, spacing } from '@/src/theme';
import type { Promotion } from '@/src/types/promotion';

import { STATUS_TONES } from './appearance';
import { useDeleteAction, useDuplicateAction } from './use-promotion-actions';
import type { PromotionEditorState } from './use-promotion-editor';
import { useWithdrawAction } from './use-withdraw-action';

const WITHDRAW_LABELS = { offer: 'Archive', event: 'Cancel event', happyHour: 'Pause' };

interface ActionProps<TValues extends FieldValues> {
  editor: PromotionEditorState<TValues>;
  promotion: Promotion;
  now: Date;
}

/** Renders nothing if `promotion` has a status from which it cannot be withdrawn. */
function WithdrawButton<TValues extends FieldValues>({
  editor,
  promotion,
  now,
}: ActionProps<TValues>): ReactNode {
  const { isPending, start } = useWithdrawAction(editor, promotion);
  if (
    !isPublishedAndUnfinished(promotion, now) &&
    getPromotionStatus(promotion, now) !== 'expired'
  ) {
    return null;
  }
  return (
    <WriteButton
      label={WITHDRAW_LABELS[promotion.kind]}
      variant={promotion.kind === 'event' ? 'destructiveLink' : 'link'}
      isCompact
      isLoading={isPending}
      onPress={start}
    />
  );
}

/** Renders the status and the actions that the owner can reverse. */
export function PromotionActions<TValues extends FieldValues>(
  props: ActionProps<TValues>,
): ReactNode {
  const { editor, promotion, now } = props;
  const duplicateAction = useDuplicateAction(editor, promotion);
  const status = getPromotionStatus(promotion, now);

  return (
    <View style={styles.statusRow}>
      <View style={styles.status}>
        <Badge label={upperFirst(status)} tone={STATUS_TONES[status]} />
      </View>
      <WriteButton
        label="Duplicate"
        variant="link"
        isCompact
        isLoading={duplicateAction.isPending}
        isDisabled={editor.form.formState.isDirty && status !== 'cancelled'}
        onPress={duplicateAction.start}
      />
      {promotion.kind !== 'event' && <WithdrawButton {...props} />}
    </View>
  );
}

export function DestructiveActions<TValues extends FieldValues>(
  props: ActionProps<TValues>,
): ReactNode {
  const { editor, promotion } = props;
  const deleteAction = useDeleteAction(editor, promotion);

  return (
    <View style={styles.destructiveActions}>
      {promotion.kind === 'event' && <WithdrawButton {...props} />}
      <WriteButton
        label={`Delete ${KIND_NAMES[promotion.kind]}`}
        variant="destructiveLink"
        isLoading={deleteAction.isPending}
        onPress={deleteAction.start}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  statusRow: {
    ...commonStyles.wrappingRow,
    columnGap: 0,
    marginVertical: -spacing.sm,
    marginRight: -spacing.md,
  },
  status: { flexGrow: 1 },
  destructiveActions: {
    marginTop: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: tones.error.backgroundColor,
  },
});
