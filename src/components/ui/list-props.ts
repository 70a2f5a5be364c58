import { commonStyles } from '@/src/theme';

export const LIST_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  // Fourteen rows without photos fill one screen.
  initialNumToRender: 14,
  windowSize: 7,
  // `paddingBottom` lets the last row scroll above a toast and the home indicator.
  contentContainerStyle: { ...commonStyles.gutter, paddingBottom: 96 },
} as const;
