import { createContext } from 'react';
import type { TextStyle } from 'react-native';

/** Each weight is its own family, because Android does not select a bundled font by `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
};

const { regular, medium, semiBold, bold, extraBold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  hero: { fontFamily: extraBold, fontSize: 48, lineHeight: 58, letterSpacing: -1.5 },
  display: { fontFamily: extraBold, fontSize: 30, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 31, letterSpacing: -0.4 },
  figure: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  row: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  amount: { fontFamily: semiBold, fontSize: 15, lineHeight: 20, fontVariant: ['tabular-nums'] },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: regular, fontSize: 13, lineHeight: 19 },
  link: { fontFamily: semiBold, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 17 },
  badge: { fontFamily: semiBold, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: semiBold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: medium, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

type TextStyles = Record<TextVariant, TextStyle & { fontSize: number }>;

const FONT_WEIGHTS: Record<string, TextStyle['fontWeight']> = {
  [regular]: '400',
  [medium]: '500',
  [semiBold]: '600',
  [bold]: '700',
  [extraBold]: '800',
};

/** Leaves room for the vowel signs above and below the letters. */
const DEVANAGARI_LINE_HEIGHT_RATIO = 1.5;

function adaptToDevanagari({ fontFamily, ...style }: (typeof TEXT_STYLES)[TextVariant]): TextStyle {
  return {
    ...style,
    fontWeight: FONT_WEIGHTS[fontFamily],
    lineHeight: Math.ceil(style.fontSize * DEVANAGARI_LINE_HEIGHT_RATIO),
    // Letter spacing breaks the line that joins the letters of a word.
    letterSpacing: 0,
  };
}

/**
 * Inter has no Devanagari, and a fallback font cannot infer a weight from a family name, so these
 * styles use the system font. `hero` shows only numbers and keeps Inter.
 */
export const DEVANAGARI_TEXT_STYLES = Object.fromEntries(
  Object.entries(TEXT_STYLES).map(([variant, style]) => [
    variant,
    variant === 'hero' ? style : adaptToDevanagari(style),
  ]),
) as TextStyles;

export const TextStylesContext = createContext<TextStyles>(TEXT_STYLES);
