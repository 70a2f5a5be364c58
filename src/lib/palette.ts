// The app's theme and the public page's style sheet both use these colours.

export const colors = {
  primary: '#C2410C',
  primaryDark: '#9A3412',
  onPrimary: '#FFFFFF',
  primaryContainer: '#FFF4E8',
  onPrimaryContainer: '#AC3A0B',
  background: '#FFFFFF',
  surface: '#FFFFFF',
  onSurface: '#21130C',
  onBackground: '#3F2A20',
  onSurfaceVariant: '#6B4636',
  placeholder: '#8A6E5F',
  outline: '#B96E3F',
  outlineVariant: '#EFE7DF',
  track: '#E4D8CD',
  skeleton: '#F3ECE5',
  error: '#B91C1C',
  inversePrimary: '#FDBA74',
};

export const tones = {
  brand: { color: colors.onPrimaryContainer, backgroundColor: colors.primaryContainer },
  success: { color: '#047857', backgroundColor: '#ECFDF5' },
  info: { color: '#0369A1', backgroundColor: '#E0F2FE' },
  warning: { color: '#B45309', backgroundColor: '#FEF3C7' },
  error: { color: colors.error, backgroundColor: '#FEF2F2' },
  neutral: { color: '#475569', backgroundColor: '#F1F5F9' },
};
