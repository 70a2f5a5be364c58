import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReactNativeModal } from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/src/lib/palette';
import { commonStyles, radius, spacing } from '@/src/theme';

import { Typography } from './typography';

const TRANSITION_MS = 240;

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  isVisible: boolean;
  onDismiss(): void;
}

export function BottomSheet({
  title,
  isVisible,
  onDismiss,
  children,
}: BottomSheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <ReactNativeModal
      isVisible={isVisible}
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={TRANSITION_MS}
      animationOutTiming={TRANSITION_MS}
      backdropColor={colors.onSurface}
      backdropOpacity={0.45}
      // A backdrop whose transition is longer than `animationOutTiming` flickers on Android.
      backdropTransitionOutTiming={1}
      style={styles.modal}
    >
      <View
        onAccessibilityEscape={onDismiss}
        style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <Typography variant="heading" role="heading">
          {title}
        </Typography>
        {children}
      </View>
    </ReactNativeModal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', margin: 0 },
  sheet: {
    ...commonStyles.gutter,
    maxHeight: '85%',
    gap: spacing.md,
    paddingTop: spacing.xxl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
});
