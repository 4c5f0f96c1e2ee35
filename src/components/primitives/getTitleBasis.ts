/** In points at the normal text size. */
const AVERAGE_LETTER_WIDTH = 7.6;
const MIN_WIDTH_WITH_SUBTITLE = 84;

/**
 * The `flexBasis` of a row's title, in a wrapping line that it shares with a value. The title wraps
 * beside the value, which moves below it only when less than this width is left. `isAlone` is false
 * when the subtitle needs the same width.
 */
export function getTitleBasis(title: string, fontScale: number, isAlone: boolean): number | 'auto' {
  const wordLengths = title.split(' ').map(word => word.length);
  if (isAlone && wordLengths.length === 1) return 'auto';
  const lineCount = isAlone ? 2 : 3;
  const width = Math.max(title.length / lineCount, ...wordLengths) * AVERAGE_LETTER_WIDTH;
  return Math.max(width, isAlone ? 0 : MIN_WIDTH_WITH_SUBTITLE) * fontScale;
}
