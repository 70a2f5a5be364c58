import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ColorValue } from 'react-native';

import { colors, tones } from '@/src/lib/palette';
import type { Tone } from '@/src/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const iconFontFiles = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorValue;
}

/** The icon has `aria-hidden`, because the enclosing control has the accessibility label. */
export function Icon({ name, size = 20, color = colors.onSurfaceVariant }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}

interface IconSquareProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function IconSquare({ name, size = 38, tone = 'brand' }: IconSquareProps): ReactNode {
  const { color, backgroundColor } = tones[tone];
  return (
    <View
      style={[
        styles.square,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={name} size={Math.round(size * 0.53)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});
