import type { ReactNode } from 'react';

/** Generous advances in Inter Bold, as fractions of the font size. */
const NARROW_CHARACTER_WIDTH = 0.35;
const CHARACTER_WIDTH = 0.64;
const WIDE_CHARACTER_WIDTH = 1;
const WIDE_CHARACTERS = /[@mwMW]/g;
const NARROW_CHARACTERS = /[.,:fijlrt\u00a0]/g;
/** An amount contains only no-break spaces and a true minus sign, so it counts as one word. */
const LINE_BREAK_OPPORTUNITY = /[ \n-]/;
/** Above any amount. A longer word, such as an address, splits rather than keep its paragraph small. */
const MAX_WORD_LENGTH = 24;

function estimateWordWidth(word: string): number {
  const narrowCount = word.match(NARROW_CHARACTERS)?.length ?? 0;
  const wideCount = word.match(WIDE_CHARACTERS)?.length ?? 0;
  return (
    narrowCount * NARROW_CHARACTER_WIDTH +
    wideCount * WIDE_CHARACTER_WIDTH +
    (word.length - narrowCount - wideCount) * CHARACTER_WIDTH
  );
}

/** The width of the longest word of `content`, as a multiple of the font size. */
export function estimateMaxWordWidth(content: ReactNode): number {
  if (Array.isArray(content)) return Math.max(0, ...content.map(estimateMaxWordWidth));
  if (typeof content !== 'string') return 0;
  const words = content
    .split(LINE_BREAK_OPPORTUNITY)
    .filter(word => word.length <= MAX_WORD_LENGTH);
  return Math.max(0, ...words.map(estimateWordWidth));
}

/** The largest scale, of at least 1, at which each word of `content` fits in `lineWidth` points. */
export function getMaxFontScale(content: ReactNode, fontSize: number, lineWidth: number): number {
  return Math.max(1, lineWidth / (estimateMaxWordWidth(content) * fontSize));
}
