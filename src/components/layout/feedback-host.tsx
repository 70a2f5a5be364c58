import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, Platform, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { ConfirmationDialog } from '@/src/components/ui/confirmation-dialog';
import { useStores } from '@/src/providers/state-provider';
import { fonts, radius, sizes } from '@/src/theme';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 7000;
/** Keeps a toast above the tab bar and the bottom action bar. */
const TOAST_BOTTOM_OFFSET = 76;

/** Renders the toast and the confirmation dialog that `useFeedback` requests. */
export function FeedbackHost(): ReactNode {
  const { toast, isToastVisible, hideToast, confirmation, answerConfirmation } = useStore(
    useStores().feedbackStore,
  );
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  useEffect(() => {
    // The Snackbar is a live region, which only Android announces.
    if (toast && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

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
          wrapperStyle={{ bottom: keyboardHeight + TOAST_BOTTOM_OFFSET }}
          style={styles.toast}
        >
          {toast.message}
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
