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

/** Splits fromDate to toDate (inclusive) into one { term, startDate, endDate } per term in force. */
export function splitByTerm(lease, fromDate, toDate) {
  return getTerms(lease)
    .map((term, index, terms) => {
      const nextTerm = terms[index + 1];
      const termEndDate = nextTerm ? addDaysToDate(nextTerm.effectiveDate, -1) : toDate;
      return {
        term,
        startDate: getLater(term.effectiveDate, fromDate),
        endDate: getEarlier(termEndDate, toDate),
      };
    })
    .filter((part) => part.startDate <= part.endDate);
}

/** Returns the fields of values that differ from term. Absent fields are left out. */
export function getTermChanges(term, values) {
  const changedFields = TERM_FIELDS.filter(
    (field) => field in values && JSON.stringify(values[field]) !== JSON.stringify(term[field]),
  );
  return Object.fromEntries(changedFields.map((field) => [field, values[field]]));
}

/**
 * Adds or replaces the term that starts on effectiveDate. A later term keeps the fields that it
 * changed itself and inherits the others, so a new rent survives a planned change of tenants.
 */
export function applyTermChanges(terms, effectiveDate, changes) {
  const updatedTerms = terms.filter((term) => term.effectiveDate < effectiveDate);
  updatedTerms.push({ ...getTermOn({ terms }, effectiveDate), ...changes, effectiveDate });

  terms.forEach((term, index) => {
    if (term.effectiveDate <= effectiveDate) return;
    updatedTerms.push({
      ...updatedTerms[updatedTerms.length - 1],
      ...getTermChanges(terms[index - 1], term),
      effectiveDate: term.effectiveDate,
    });
  });
  return updatedTerms;
}

/** Makes the term in force on startDate the first term, starting on that date. */
export function moveTermsStart(terms, startDate) {
  const firstTerm = { ...getTermOn({ terms }, startDate), effectiveDate: startDate };
  return [firstTerm, ...terms.slice(1).filter((term) => term.effectiveDate > startDate)];
}
