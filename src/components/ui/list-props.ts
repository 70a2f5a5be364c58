import { commonStyles } from '@/src/theme';

/** What every virtualized list shares. */
export const LIST_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  initialNumToRender: 9, // One screen of menu rows.
  windowSize: 7,
  // The padding lets the last row scroll clear of a toast and the home indicator.
  contentContainerStyle: { ...commonStyles.gutter, paddingBottom: 96 },
} as const;
