import { getYear } from '../domain/dates';
import { useFormatters } from './useFormatters';
import { useToday } from './useToday';

/** Returns `formatNearDate(date)`, which prints the year only when it is not the current one. */
export function useNearDate() {
  const { formatDate } = useFormatters();
  const today = useToday();
  return (date) => formatDate(date, getYear(date) === getYear(today) ? 'dayMonth' : 'long');
}
