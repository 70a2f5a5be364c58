import {
  use,
  useImperativeHandle,
  useRef,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollIntoViewContext } from '@/src/components/layout/scroll-content';
import { AnnouncedText } from '@/src/components/ui/announced-text';
import { Typography } from '@/src/components/ui/typography';
import { colors } from '@/src/lib/palette';
import { commonStyles, spacing } from '@/src/theme';

interface FieldFrameProps extends PropsWithChildren {
  label?: string;
  /** This is rendered at the end of the label's row. */
  labelAccessory?: ReactNode;
  hint?: string;
  error?: string;
  /** A field without a text input passes its `ref` here, so that `focus` scrolls it into view. */
  focusRef?: Ref<{ focus(): void }>;
}

export function FieldFrame({
  label,
  labelAccessory,
  hint,
  error,
  focusRef,
  children,
}: FieldFrameProps): ReactNode {
  const scrollIntoView = use(ScrollIntoViewContext);
  const frame = useRef<View>(null);
  useImperativeHandle(focusRef, () => ({ focus: () => scrollIntoView?.(frame.current) }), [
    scrollIntoView,
  ]);

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      {label !== undefined && (
        <View style={commonStyles.row}>
          <Typography variant="label" style={commonStyles.fill}>
            {label}
          </Typography>
          {labelAccessory}
        </View>
      )}
      {children}
      {error !== undefined && (
        <AnnouncedText variant="caption" role="alert" color={colors.error}>
          {error}
        </AnnouncedText>
      )}
      {error === undefined && hint !== undefined && (
        <Typography variant="detail">{hint}</Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
});
