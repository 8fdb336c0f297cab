import { useWindowDimensions } from 'react-native';

// Below this width, in points of text, a trailing chip would squeeze the text of its row.
const MIN_WIDE_ROW_WIDTH = 360;

export function useHasWideRows() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WIDE_ROW_WIDTH;
}
