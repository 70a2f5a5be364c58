import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonStyles, spacing } from '@/src/theme';

import { BottomActionBar, useCaretOffset } from './bottom-action-bar';

/** Leaves the title of a card visible above a revealed field. */
const REVEAL_MARGIN = 56;

/** Scrolls a view inside the nearest `ScrollContent` to the top. */
export const RevealViewContext = createContext<((view: View | null) => void) | null>(null);

interface ScrollContentProps extends PropsWithChildren {
  /** The content of a `BottomActionBar`. */
  footer?: ReactNode;
  /** A change scrolls back to the top. */
  pageIndex?: number;
}

/** Scrolls, and keeps the focused field and `footer` above the keyboard. */
export function ScrollContent({ footer, pageIndex, children }: ScrollContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const caretOffset = useCaretOffset();

  const revealView = useCallback((view: View | null) => {
    if (!content.current) return;
    view?.measureLayout(content.current, (_x, y) =>
      scrollView.current?.scrollTo({ y: Math.max(0, y - REVEAL_MARGIN) }),
    );
  }, []);

  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [pageIndex]);

  return (
    <RevealViewContext value={revealView}>
      <KeyboardAwareScrollView
        ref={scrollView}
        bottomOffset={caretOffset}
        disableScrollOnKeyboardHide
        keyboardShouldPersistTaps="handled"
        style={commonStyles.fill}
      >
        <View
          ref={content}
          collapsable={false}
          style={[styles.content, !footer && { marginBottom: insets.bottom }]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {Boolean(footer) && <BottomActionBar>{footer}</BottomActionBar>}
    </RevealViewContext>
  );
}

const styles = StyleSheet.create({
  content: {
    ...commonStyles.gutter,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
});
