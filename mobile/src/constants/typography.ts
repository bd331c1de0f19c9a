import type { TextStyle } from 'react-native';

/** One family per weight: Android ignores `fontWeight` on a font that is loaded at run time. */
export const FONT_FAMILY = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
} as const;

export type FontWeightName = keyof typeof FONT_FAMILY;

export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILY.bold, fontSize: 36, lineHeight: 44 },
  headline: { fontFamily: FONT_FAMILY.bold, fontSize: 26, lineHeight: 34 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 20, lineHeight: 28 },
  section: { fontFamily: FONT_FAMILY.bold, fontSize: 17, lineHeight: 24 },
  row: { fontFamily: FONT_FAMILY.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILY.semibold, fontSize: 14, lineHeight: 20 },
  hint: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Text scale limit for bars whose labels share one line, such as the tab bar. */
export const BAR_MAX_FONT_SCALE = 1.3;
