import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { AnnouncedText } from '@/src/components/ui/announced-text';
import { ChoiceDialog } from '@/src/components/ui/choice-dialog';
import { useTapGuard } from '@/src/components/ui/use-tap-guard';
import { colors } from '@/src/lib/palette';
import { useStores } from '@/src/providers/state-provider';
import { fonts, radius, sizes } from '@/src/theme';

import { useActionBarHeight } from './bottom-action-bar';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 7000;

/** Renders the toast and the confirmation dialog that `useFeedback` requests. */
export function FeedbackHost(): ReactNode {
  const { toast, isToastVisible, hideToast, choice, resolveChoice } = useStore(
    useStores().feedbackStore,
  );
  const pressToastAction = useTapGuard(toast?.action?.onPress, String(toast?.id));
  const actionBarHeight = useActionBarHeight();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  useEffect(() => {
    if (resolveChoice) Keyboard.dismiss();
  }, [resolveChoice]);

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
              label: toast.action.label,
              onPress: pressToastAction,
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
      {choice && (
        <ChoiceDialog
          {...choice}
          isVisible={resolveChoice !== null}
          onResolve={(value) => resolveChoice?.(value)}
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
