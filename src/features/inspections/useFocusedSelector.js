import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

/**
 * Like useSelector, but keeps its last value while the screen is covered. A keystroke in a room
 * then does not render the editor and the lists that stay mounted beneath it.
 */
export function useFocusedSelector(selector, isEqual = Object.is) {
  const isFocused = useIsFocused();
  return useSelector(selector, (previous, next) => !isFocused || isEqual(previous, next));
}
