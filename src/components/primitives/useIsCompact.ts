import { useWindowDimensions } from 'react-native';

/** In points at the normal text size. */
const MIN_REGULAR_WIDTH = 375;

/** Whether the window is narrow for its text: a small phone, or a large text setting. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
