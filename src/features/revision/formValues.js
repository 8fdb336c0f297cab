import { formatAmountInput } from '../../domain/money';
import { getDefaultIndexYear } from '../../domain/rentRevision';
import { i18n } from '../../i18n';
import { omitRejectedOperation } from '../../sync';
import { selectNextChangeDate } from '../leases/leaseSelectors';
import { selectLatestLetter } from '../letters/selectors';

const formatIndex = (hundredths) =>
  hundredths ? formatAmountInput(hundredths, i18n.language) : '';

/** Selects the snapshot of the lease's last revision, if it used the current reference quarter. */
export function selectLastRevision(currentState, lease, rejectedOperation) {
  const state = omitRejectedOperation(currentState, rejectedOperation?.id);
  const snapshot = selectLatestLetter(state, lease.id, 'rentRevision')?.snapshot;
  return snapshot?.indexQuarter === lease.revisionQuarter ? snapshot : undefined;
}

/** Returns the default index year, with its previous index if `lastRevision` holds it. */
function getKnownIndexes(lease, revisionDate, lastRevision) {
  const indexYear = getDefaultIndexYear(revisionDate, lease.revisionQuarter, lastRevision);
  const isConsecutive = lastRevision?.indexYear === indexYear - 1;
  return { indexYear, previousIndexHundredths: isConsecutive && lastRevision.newIndexHundredths };
}

/** Selects the form's initial values. The indexes of `rejectedOperation` are kept, if given. */
export function selectRevisionFormValues(state, { lease, revision, rejectedOperation }) {
  const { revisionDate, earliestDate } = revision;
  const indexes =
    rejectedOperation?.body ??
    getKnownIndexes(lease, revisionDate, selectLastRevision(state, lease));
  return {
    indexYear: indexes.indexYear,
    previousIndexHundredths: formatIndex(indexes.previousIndexHundredths),
    newIndexHundredths: formatIndex(indexes.newIndexHundredths),
    effectiveDate:
      earliestDate === revisionDate ? revisionDate : selectNextChangeDate(state, lease),
  };
}
