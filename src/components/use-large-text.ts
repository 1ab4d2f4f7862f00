import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_FOR_COLUMNS = 290;

/** Whether the text is so large for this screen that columns must stack. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_COLUMNS;
}
