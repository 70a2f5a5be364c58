import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { AnnouncedText } from '@/src/components/ui/announced-text';
import { ConfirmationDialog } from '@/src/components/ui/confirmation-dialog';
import { useStores } from '@/src/providers/state-provider';
import { colors, fonts, radius, sizes } from '@/src/theme';

import { useActionBarHeight } from './bottom-action-bar';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 7000;

/** Renders the toast and the confirmation dialog that `useFeedback` requests. */
export function FeedbackHost(): ReactNode {
  const { toast, isToastVisible, hideToast, confirmation, answerConfirmation } = useStore(
    useStores().feedbackStore,
  );
  const actionBarHeight = useActionBarHeight();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  useEffect(() => {
    if (answerConfirmation) Keyboard.dismiss();
  }, [answerConfirmation]);

  return (
    <>
      {toast && (
        <Snackbar
          key={toast.id}
          visible={isToastVisible}
          onDismiss={hideToast}
          duration={toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS}
          action={
            toast.action && {
              ...toast.action,
              labelStyle: styles.actionLabel,
              contentStyle: styles.action,
            }
          }
          wrapperStyle={{ bottom: keyboardHeight + Math.max(actionBarHeight, sizes.tabBar) }}
          style={styles.toast}
        >
          <AnnouncedText color={colors.surface}>{toast.message}</AnnouncedText>
        </Snackbar>
      )}
      {confirmation && (
        <ConfirmationDialog
          {...confirmation}
          isVisible={answerConfirmation !== null}
          onAnswer={(isConfirmed) => answerConfirmation?.(isConfirmed)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toast: { borderRadius: radius.control },
  action: { minHeight: sizes.touchTarget },
  actionLabel: { fontFamily: fonts.bold },
});
