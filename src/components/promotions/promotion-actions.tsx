import { upperFirst } from 'es-toolkit/string';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { WriteButton } from '@/src/components/form/editor-screen';
import { AppText } from '@/src/components/ui/app-text';
import { Badge } from '@/src/components/ui/badge';
import { ButtonRow } from '@/src/components/ui/button';
import type { Editor } from '@/src/hooks/forms/use-editor';
import { getComposerRoute } from '@/src/hooks/promotions/routes';
import { usePromotionActions } from '@/src/hooks/promotions/use-promotion-actions';
import { getPromotionKind } from '@/src/lib/promotions/kinds';
import { KIND_NAMES } from '@/src/lib/promotions/labels';
import { getPromotionStatus, isAdvertised, isPushable } from '@/src/lib/promotions/status';
import { formatInstant } from '@/src/lib/time/format';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import { commonStyles, spacing } from '@/src/theme';
import type { Promotion } from '@/src/types/promotion';

import { STATUS_TONES } from './appearance';

const WITHDRAW_LABELS = { offer: 'Archive', event: 'Cancel event', happyHour: 'Pause' };
const BUTTON_STYLE = { variant: 'secondary', isCompact: true, isStretched: true } as const;

interface ActionProps<TValues extends FieldValues> {
  editor: Editor<TValues>;
  promotion: Promotion;
}

/** The status of a stored promotion, and what can be done with it besides editing. */
export function PromotionActions<TValues extends FieldValues>({
  editor,
  promotion,
  now,
}: ActionProps<TValues> & { now: Date }): ReactNode {
  const router = useRouter();
  const display = useDisplaySettings();
  const { duplicateRecord, withdrawRecord } = usePromotionActions(editor, promotion);
  const kind = getPromotionKind(promotion);
  const status = getPromotionStatus(promotion, now);
  const pushNote =
    promotion.pushedAt === null ? '' : `Pushed ${formatInstant(promotion.pushedAt, now, display)}`;

  return (
    <View style={styles.actions}>
      <View style={commonStyles.wrappingRow}>
        <Badge label={upperFirst(status)} tone={STATUS_TONES[status]} />
        <AppText variant="detail">{editor.hasChanges ? 'Unsaved changes' : pushNote}</AppText>
      </View>
      <ButtonRow>
        {isPushable(promotion, now) && (
          <WriteButton
            {...BUTTON_STYLE}
            label="Promote"
            actionName="promote"
            isDisabled={editor.hasChanges}
            onPress={() => router.navigate(getComposerRoute(kind, promotion.id))}
          />
        )}
        <WriteButton
          {...BUTTON_STYLE}
          label="Duplicate"
          actionName="duplicate"
          isDisabled={editor.hasChanges && status !== 'cancelled'}
          onPress={duplicateRecord}
        />
        {(isAdvertised(promotion, now) || status === 'expired') && (
          <WriteButton
            {...BUTTON_STYLE}
            label={WITHDRAW_LABELS[kind]}
            actionName="withdraw"
            onPress={withdrawRecord}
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
  const { deleteRecord } = usePromotionActions(editor, promotion);
  return (
    <WriteButton
      label={`Delete ${KIND_NAMES[getPromotionKind(promotion)]}`}
      variant="destructiveLink"
      actionName="delete"
      onPress={deleteRecord}
    />
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
