import {
  use,
  useImperativeHandle,
  useRef,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { RevealViewContext } from '@/src/components/layout/scroll-content';
import { AnnouncedText } from '@/src/components/ui/announced-text';
import { AppText } from '@/src/components/ui/app-text';
import { colors, commonStyles, spacing } from '@/src/theme';

interface FieldFrameProps extends PropsWithChildren {
  label?: string;
  /** Shown opposite the label. */
  counter?: ReactNode;
  hint?: string;
  error?: string;
  /** For a field without a text input: "focusing" it scrolls it into view. */
  focusRef?: Ref<{ focus(): void }>;
}

export function FieldFrame({
  label,
  counter,
  hint,
  error,
  focusRef,
  children,
}: FieldFrameProps): ReactNode {
  const revealView = use(RevealViewContext);
  const frame = useRef<View>(null);
  useImperativeHandle(focusRef, () => ({ focus: () => revealView?.(frame.current) }), [revealView]);

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      {label !== undefined && (
        <View style={commonStyles.row}>
          <AppText variant="label" style={commonStyles.fill}>
            {label}
          </AppText>
          {counter}
        </View>
      )}
      {children}
      {error !== undefined && (
        <AnnouncedText variant="caption" role="alert" color={colors.error}>
          {error}
        </AnnouncedText>
      )}
      {error === undefined && hint !== undefined && <AppText variant="detail">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
});
