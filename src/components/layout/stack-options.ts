import { colors } from '@/src/lib/palette';

/** `headerShown` is false because `Screen` renders the header. */
export const STACK_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.background },
};
