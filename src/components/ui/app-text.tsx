import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { typography } from '@/src/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
}

export function AppText({ variant = 'body', color, style, ...textProps }: AppTextProps): ReactNode {
  return (
    <Text style={[typography[variant], color !== undefined && { color }, style]} {...textProps} />
  );
}
