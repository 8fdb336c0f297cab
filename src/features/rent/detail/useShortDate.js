import { getYear } from '../../../domain/dates';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';

/** Returns `formatShortDate(date)`, which prints the year only when it is not the current one. */
export function useShortDate() {
  const { formatDate } = useFormatters();
  const today = useToday();
  return (date) => formatDate(date, getYear(date) === getYear(today) ? 'dayMonth' : 'long');
}
