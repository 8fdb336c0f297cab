/** @returns {'entry' | 'exit' | 'paper' | 'addendum'} what the user calls the inspection */
export function getReportType({ kind, format }) {
  return format === 'full' ? kind : format;
}
