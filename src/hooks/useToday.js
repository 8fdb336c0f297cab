import { useSelector } from 'react-redux';

import { selectToday } from '../sync';

/** Returns the device's date as `YYYY-MM-DD`, and re-renders when it changes. */
export function useToday() {
  return useSelector(selectToday);
}
