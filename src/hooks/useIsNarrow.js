import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/** True on a small phone or with large text, where a row's text needs the room of its icon. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
