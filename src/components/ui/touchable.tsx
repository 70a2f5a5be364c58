import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { commonStyles } from '@/src/theme';

import { useTapGuard } from './use-tap-guard';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactNode {
  const handlePress = useTapGuard(onPress);
  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && commonStyles.pressed,
        pressableProps.disabled && commonStyles.disabled,
      ]}
      {...pressableProps}
    />
  );
}
