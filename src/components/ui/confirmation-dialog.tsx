import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { Confirmation } from '@/src/storage/feedback-store';
import { commonStyles } from '@/src/theme';

import { AppText } from './app-text';
import { BottomSheet } from './bottom-sheet';
import { Button, ButtonRow } from './button';

interface ConfirmationDialogProps extends Confirmation, PropsWithChildren {
  isVisible: boolean;
  onAnswer(isConfirmed: boolean): void;
}

/** Sits at the bottom of the screen, within reach of the thumb. */
export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isVisible,
  onAnswer,
  children,
}: ConfirmationDialogProps): ReactNode {
  return (
    <BottomSheet title={title} isVisible={isVisible} onDismiss={() => onAnswer(false)}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={commonStyles.stack}>
        <AppText>{message}</AppText>
        {children}
      </ScrollView>
      <ButtonRow>
        <Button
          label={cancelLabel}
          variant="secondary"
          isStretched
          onPress={() => onAnswer(false)}
        />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isStretched
          onPress={() => onAnswer(true)}
        />
      </ButtonRow>
    </BottomSheet>
  );
}
