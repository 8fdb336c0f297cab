import { addDaysToDate } from '../../../domain/dates';
import { selectIsOnline, selectRecords, selectSyncErrorCode, selectToday } from '../../../sync';
import { selectLeaseInspections, selectSignedEntry } from '../selectors';

// A tenant gives one to three months' notice.
const EXIT_WINDOW_DAYS = 92;

export function selectCanDownload(state) {
  return selectIsOnline(state) && selectSyncErrorCode(state) === null;
}

function selectIsExitExpected(state, lease) {
  const inspections = selectLeaseInspections(state, lease.id);
  if (inspections.length === 0) return false;
  const exits = inspections.filter(({ kind }) => kind === 'exit');
  if (exits.length > 0) return exits.every(({ status }) => status === 'draft');
  if (!lease.endDate) return false;
  const today = selectToday(state);
  return (
    lease.endDate >= addDaysToDate(today, -EXIT_WINDOW_DAYS) &&
    lease.endDate <= addDaysToDate(today, EXIT_WINDOW_DAYS)
  );
}

/** Lists the signed entry report of each lease whose exit is drafted, or whose end date is near. */
export function selectEntriesAwaitingExit(state) {
  return selectRecords(state, 'leases')
    .filter((lease) => selectIsExitExpected(state, lease))
    .map((lease) => selectSignedEntry(state, lease.id))
    .filter(Boolean);
}
