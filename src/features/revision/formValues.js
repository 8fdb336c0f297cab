import { formatAmountInput } from '../../domain/money';
import { listIndexYears } from '../../domain/rentRevision';
import { i18n } from '../../i18n';
import { selectNextChangeDate } from '../leases/leaseSelectors';
import { selectLatestLetter } from '../letters/selectors';

const formatIndex = (hundredths) =>
  hundredths ? formatAmountInput(hundredths, i18n.language) : '';

/** Selects the likelier index year, with its previous index if last year's letter holds it. */
function selectKnownIndexes(state, lease, revisionDate) {
  const [indexYear] = listIndexYears(revisionDate, lease.revisionQuarter);
  const lastRevision = selectLatestLetter(state, lease.id, 'rentRevision')?.snapshot;
  const isConsecutive =
    lastRevision?.indexYear === indexYear - 1 &&
    lastRevision.indexQuarter === lease.revisionQuarter;
  return { indexYear, previousIndexHundredths: isConsecutive && lastRevision.newIndexHundredths };
}

/** Selects the form's initial values. The indexes of `rejectedOperation` are kept, if given. */
export function selectRevisionFormValues(state, { lease, revision, rejectedOperation }) {
  const { revisionDate, earliestDate } = revision;
  const indexes = rejectedOperation?.body ?? selectKnownIndexes(state, lease, revisionDate);
  return {
    indexYear: indexes.indexYear,
    previousIndexHundredths: formatIndex(indexes.previousIndexHundredths),
    newIndexHundredths: formatIndex(indexes.newIndexHundredths),
    effectiveDate:
      earliestDate === revisionDate ? revisionDate : selectNextChangeDate(state, lease),
  };
}
