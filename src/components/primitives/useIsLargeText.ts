import { useWindowDimensions } from 'react-native';

/** In points at the normal text size. */
const MIN_SIDE_BY_SIDE_WIDTH = 240;

/** Whether text is so large that it needs the window's whole width, with no decoration beside it. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
