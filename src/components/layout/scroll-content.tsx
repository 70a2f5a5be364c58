import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  useState,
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

import { BottomActionBar } from './bottom-action-bar';

/** Room between the caret and the action bar for the rest of the input and its error. */
const CARET_CLEARANCE = 56;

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
  const [footerHeight, setFooterHeight] = useState(0);

  const revealView = useCallback((view: View | null) => {
    if (!content.current) return;
    view?.measureLayout(content.current, (_x, y) =>
      scrollView.current?.scrollTo({ y: Math.max(0, y - CARET_CLEARANCE) }),
    );
  }, []);

  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [pageIndex]);

  return (
    <RevealViewContext value={revealView}>
      <KeyboardAwareScrollView
        ref={scrollView}
        bottomOffset={footerHeight + CARET_CLEARANCE}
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
      {Boolean(footer) && (
        <BottomActionBar onHeightChange={setFooterHeight}>{footer}</BottomActionBar>
      )}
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
