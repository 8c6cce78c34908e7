import type {TextStyle} from 'react-native';

// Each weight is its own family, named so that Android's file name equals iOS's PostScript name.
export const fonts = {
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

export const typography = {
  display: {fontFamily: fonts.extraBold, fontSize: 38, lineHeight: 46, letterSpacing: -1},
  title: {fontFamily: fonts.extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6},
  subtitle: {fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4},
  heading: {fontFamily: fonts.bold, fontSize: 18, lineHeight: 23, letterSpacing: -0.2},
  figureLarge: {
    fontFamily: fonts.extraBold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.6,
    fontVariant: ['tabular-nums'],
  },
  figure: {
    fontFamily: fonts.extraBold,
    fontSize: 18,
    lineHeight: 23,
    fontVariant: ['tabular-nums'],
  },
  button: {fontFamily: fonts.bold, fontSize: 16, lineHeight: 21},
  bodyStrong: {fontFamily: fonts.bold, fontSize: 15, lineHeight: 20},
  body: {fontFamily: fonts.medium, fontSize: 15, lineHeight: 22},
  secondaryStrong: {fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18},
  secondary: {fontFamily: fonts.medium, fontSize: 13, lineHeight: 18},
  label: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  badge: {fontFamily: fonts.bold, fontSize: 12, lineHeight: 16},
  caption: {fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The largest system text scale that layouts follow. */
export const MAX_FONT_SCALE = 1.6;
