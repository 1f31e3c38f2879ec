// Each weight is a family of its own: Android falls back to the system font if a weight is asked of a loaded one.
import type { TextStyle } from 'react-native';

export const fonts = {
  regular: 'Nunito-Regular',
  semiBold: 'Nunito-SemiBold',
  bold: 'Nunito-Bold',
  serif: 'PlayfairDisplay-Bold',
  mono: 'JetBrainsMono-Medium',
} as const;

export const textStyles = {
  /** Playfair's digits differ in width, so `hero` and `display` are for figures that stand still. */
  hero: { fontFamily: fonts.serif, fontSize: 64, lineHeight: 76, fontVariant: ['lining-nums'] },
  display: { fontFamily: fonts.serif, fontSize: 36, lineHeight: 44, fontVariant: ['lining-nums'] },
  clock: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, fontVariant: ['tabular-nums'] },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.semiBold, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 15, letterSpacing: 0.2 },
  fieldName: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  figure: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
