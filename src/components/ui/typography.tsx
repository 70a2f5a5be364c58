import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { typography } from '@/src/theme';

interface TypographyProps extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
}

export function Typography({
  variant = 'body',
  color,
  style,
  ...textProps
}: TypographyProps): ReactNode {
  return (
    <Text style={[typography[variant], color !== undefined && { color }, style]} {...textProps} />
  );
}
