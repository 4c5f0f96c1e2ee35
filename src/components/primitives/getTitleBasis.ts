import { TEXT_STYLES } from '../../theme/typography';
import { estimateMaxWordWidth } from './getMaxFontScale';

/** In points at the normal text size. */
const AVERAGE_LETTER_WIDTH = 7.6;
const MIN_WIDTH_WITH_SUBTITLE = 84;

/**
 * The `flexBasis` of a row's title, in a wrapping line that it shares with a value. The title wraps
 * beside the value, which moves below it only when less than this width is left. `isAlone` is false
 * when the subtitle needs the same width.
 */
export function getTitleBasis(title: string, fontScale: number, isAlone: boolean): number | 'auto' {
  if (isAlone && !title.includes(' ')) return 'auto';
  const lineWidth = (title.length * AVERAGE_LETTER_WIDTH) / (isAlone ? 2 : 3);
  const wordWidth = estimateMaxWordWidth(title) * TEXT_STYLES.label.fontSize;
  return Math.max(lineWidth, wordWidth, isAlone ? 0 : MIN_WIDTH_WITH_SUBTITLE) * fontScale;
}
