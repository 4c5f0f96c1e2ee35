import type { ReactNode } from 'react';

/** A generous mean advance of a letter or digit, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;
/** An amount contains only no-break spaces and a true minus sign, so it counts as one word. */
const LINE_BREAK_OPPORTUNITY = /[ \n-]/;

function getLongestWordLength(content: ReactNode): number {
  if (Array.isArray(content)) return Math.max(0, ...content.map(getLongestWordLength));
  if (typeof content !== 'string') return 0;
  return Math.max(...content.split(LINE_BREAK_OPPORTUNITY).map(word => word.length));
}

/** The largest scale, of at least 1, at which each word of `content` fits in `lineWidth` points. */
export function getMaxFontScale(content: ReactNode, fontSize: number, lineWidth: number): number {
  const wordWidth = getLongestWordLength(content) * fontSize * CHARACTER_WIDTH_RATIO;
  return Math.max(1, lineWidth / wordWidth);
}
