import { useFormatters } from '../../hooks/useFormatters';

/** Returns a `formatDate` for running text: its result never wraps across two lines. */
export function useInlineDate() {
  const { formatDate } = useFormatters();
  return (date, style) => formatDate(date, style).replaceAll(' ', '\u00a0');
}
