import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Choice } from '@/src/providers/feedback-store';
import { commonStyles, spacing } from '@/src/theme';

import { BottomSheet } from './bottom-sheet';
import { Button, ButtonRow } from './button';
import { Typography } from './typography';

interface ChoiceDialogProps extends Choice, PropsWithChildren {
  isVisible: boolean;
  /** `value` is undefined if the owner cancels. */
  onResolve(value: string | undefined): void;
}

export function ChoiceDialog({
  title,
  message,
  options,
  cancelLabel = 'Cancel',
  isVisible,
  onResolve,
  children,
}: ChoiceDialogProps): ReactNode {
  const isConfirmation = options.length === 1;
  const optionButtons = options.map(({ value, label, variant }) => (
    <Button
      key={value}
      label={label}
      variant={variant}
      isStretched
      onPress={() => onResolve(value)}
    />
  ));
  const cancelButton = (
    <Button
      label={cancelLabel}
      variant={isConfirmation ? 'secondary' : 'link'}
      isStretched
      onPress={() => onResolve(undefined)}
    />
  );

  return (
    <BottomSheet title={title} isVisible={isVisible} onDismiss={() => onResolve(undefined)}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={commonStyles.stack}>
        <Typography>{message}</Typography>
        {children}
      </ScrollView>
      {isConfirmation ? (
        <ButtonRow>
          {cancelButton}
          {optionButtons}
        </ButtonRow>
      ) : (
        <View style={styles.options}>
          {optionButtons}
          {cancelButton}
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
