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

/** This offset keeps the title of a `Card` visible above the target of `scrollIntoView`. */
const SCROLL_INTO_VIEW_OFFSET = 56;

/** Scrolls a view inside the nearest `ScrollContent` to the top. */
export const ScrollIntoViewContext = createContext<((view: View | null) => void) | null>(null);

interface ScrollContentProps extends PropsWithChildren {
  /** This is rendered in a `BottomActionBar`. */
  footer?: ReactNode;
  /** A new `pageIndex` resets the scroll offset to 0. */
  pageIndex?: number;
}

/** Scrolls, and keeps the focused field and `footer` above the keyboard. */
export function ScrollContent({ footer, pageIndex, children }: ScrollContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const caretOffset = useCaretOffset();

  const scrollIntoView = useCallback((view: View | null) => {
    if (!content.current) return;
    view?.measureLayout(content.current, (_x, y) =>
      scrollView.current?.scrollTo({ y: Math.max(0, y - SCROLL_INTO_VIEW_OFFSET) }),
    );
  }, []);

  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [pageIndex]);

  return (
    <ScrollIntoViewContext value={scrollIntoView}>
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
    </ScrollIntoViewContext>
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
