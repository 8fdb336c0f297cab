import { addDaysToDate, getEarlier, getLater } from './dates';

export const TERM_FIELDS = ['rentCents', 'chargesCents', 'tenantIds'];

/** Returns lease.terms, or the single term of a lease that has not been saved yet. */
export function getTerms(lease) {
  const { startDate, rentCents, chargesCents, tenantIds = [] } = lease;
  return lease.terms ?? [{ effectiveDate: startDate, rentCents, chargesCents, tenantIds }];
}

/** Returns the term in force on date, or the first term when date precedes the lease. */
export function getTermOn(lease, date) {
  const terms = getTerms(lease);
  return terms.filter((term) => term.effectiveDate <= date).pop() ?? terms[0];
}

/** Keeps the first term and each term in which one of fields differs from the previous term. */
function removeRepeatedTerms(terms, fields) {
  return terms.filter(
    (term, index) =>
      index === 0 || fields.some((field) => field in getTermChanges(terms[index - 1], term)),
  );
}

/** Splits fromDate to toDate (inclusive) into one { value, startDate, endDate } per run of field. */
export function splitByTermField(lease, field, fromDate, toDate) {
  return removeRepeatedTerms(getTerms(lease), [field])
    .map((term, index, terms) => {
      const nextTerm = terms[index + 1];
      const runEndDate = nextTerm ? addDaysToDate(nextTerm.effectiveDate, -1) : toDate;
      return {
        value: term[field],
        startDate: getLater(term.effectiveDate, fromDate),
        endDate: getEarlier(runEndDate, toDate),
      };
    })
    .filter((run) => run.startDate <= run.endDate);
}

/** Returns the fields of values that differ from term. Absent fields are left out. */
export function getTermChanges(term, values) {
  const changedFields = TERM_FIELDS.filter(
    (field) => field in values && JSON.stringify(values[field]) !== JSON.stringify(term[field]),
  );
  return Object.fromEntries(changedFields.map((field) => [field, values[field]]));
}

/** Returns the request fields that turn term into values on values.effectiveDate; {} if none differs. */
export function buildTermChange(term, values) {
  const changes = getTermChanges(term, values);
  return Object.keys(changes).length > 0 ? { ...changes, effectiveDate: values.effectiveDate } : {};
}

/**
 * Adds or replaces the term that starts on change.effectiveDate. A later term keeps the fields that
 * it changed itself and inherits the others, so a new rent survives a planned change of tenants.
 */
export function applyTermChange(terms, change) {
  const effectiveDate = getLater(change.effectiveDate, terms[0].effectiveDate);
  const currentTerm = getTermOn({ terms }, effectiveDate);
  const updatedTerms = terms.filter((term) => term.effectiveDate < effectiveDate);
  updatedTerms.push({ ...currentTerm, ...getTermChanges(currentTerm, change), effectiveDate });

  terms.forEach((term, index) => {
    if (term.effectiveDate <= effectiveDate) return;
    updatedTerms.push({
      ...updatedTerms[updatedTerms.length - 1],
      ...getTermChanges(terms[index - 1], term),
      effectiveDate: term.effectiveDate,
    });
  });
  return removeRepeatedTerms(updatedTerms, TERM_FIELDS);
}

/** Whether the rent, the charges or the tenants change on or before date. */
export function hasTermChangeBy(terms, date) {
  return terms.length > 1 && terms[1].effectiveDate <= date;
}

/**
 * Starts the first term on startDate, unless that would put it on or after the second. No term is
 * ever dropped, so moving the start back restores the history.
 */
export function moveTermsStart(terms, startDate) {
  if (hasTermChangeBy(terms, startDate)) return terms;
  const [firstTerm, ...laterTerms] = terms;
  return [{ ...firstTerm, effectiveDate: startDate }, ...laterTerms];
}
