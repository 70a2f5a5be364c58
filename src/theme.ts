import { Kanit_400Regular } from '@expo-google-fonts/kanit/400Regular';
import { Kanit_600SemiBold } from '@expo-google-fonts/kanit/600SemiBold';
import { Kanit_700Bold } from '@expo-google-fonts/kanit/700Bold';
import { StyleSheet } from 'react-native';
import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { colors, tones } from '@/src/lib/palette';

export { colors, tones };

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, card: 14, lg: 16, xl: 20, xxl: 24 };
export const radius = { control: 12, card: 18, group: 20, sheet: 28, capsule: 999 };
export const sizes = {
  touchTarget: 44,
  button: 52,
  row: 56,
  tabBar: 60,
  thumbnail: 56,
  contentWidth: 620,
};

/** The public page crops the cover photo to this ratio. */
export const COVER_ASPECT_RATIO = 5 / 2;

export const fontFiles = { Kanit_400Regular, Kanit_600SemiBold, Kanit_700Bold };
export const fonts = {
  regular: 'Kanit_400Regular',
  semiBold: 'Kanit_600SemiBold',
  bold: 'Kanit_700Bold',
};

export const typography = StyleSheet.create({
  screenTitle: {
    fontFamily: fonts.semiBold,
    fontSize: 22,
    lineHeight: 30,
    color: colors.onSurface,
  },
  figure: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40, color: colors.onSurface },
  heading: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 26, color: colors.onSurface },
  cardTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 25, color: colors.onSurface },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22, color: colors.onSurface },
  price: {
    fontFamily: fonts.semiBold,
    fontSize: 15,
    lineHeight: 22,
    color: colors.onBackground,
    fontVariant: ['tabular-nums'],
  },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22, color: colors.onBackground },
  input: { fontFamily: fonts.regular, fontSize: 16, color: colors.onSurface },
  label: {
    fontFamily: fonts.semiBold,
    fontSize: 14,
    lineHeight: 20,
    color: colors.onSurfaceVariant,
  },
  detail: {
    fontFamily: fonts.regular,
    fontSize: 13,
    lineHeight: 18,
    color: colors.onSurfaceVariant,
  },
  caption: {
    fontFamily: fonts.semiBold,
    fontSize: 13,
    lineHeight: 18,
    color: colors.onSurfaceVariant,
  },
});

export const commonStyles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  stack: { gap: spacing.md },
  centeredText: { textAlign: 'center' },
  struckText: { textDecorationLine: 'line-through' },
  gutter: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  outlined: { borderWidth: 1, borderColor: colors.outlineVariant, backgroundColor: colors.surface },
  divided: { borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
  shadow: { boxShadow: '0 0 2px rgba(61, 43, 31, 0.07), 0 0 16px rgba(61, 43, 31, 0.11)' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.48 },
  hidden: { display: 'none' },
});

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({
    config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3LightTheme.colors,
    ...colors,
    secondaryContainer: colors.surface,
    onSecondaryContainer: colors.onSurface,
    surfaceVariant: colors.track,
    inverseSurface: colors.onSurface,
    inverseOnSurface: colors.surface,
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  },
};
