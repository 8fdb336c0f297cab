// The yearly rent revision (loi 89-462, art. 17-1). contract/letter-rules.json binds the server.
// An index is held in hundredths, so that 148.37 is the integer 14837.
import {
  addMonthsToDate,
  addMonthsToMonth,
  getDateInMonth,
  getLater,
  getMonth,
  getYear,
} from './dates';
import { prorateCents } from './money';
import { isHousing } from './properties';

export const MIN_INDEX_HUNDREDTHS = 10_000;
export const MAX_INDEX_HUNDREDTHS = 99_999;

const FROZEN_RENT_ENERGY_CLASSES = ['F', 'G'];
// INSEE publishes a quarter's index around the middle of the month that follows it.
const INDEX_PUBLICATION_DAY = 15;

/** Returns rentCents x new index / previous index, rounded half up. */
export function calculateRevisedRent(rentCents, { previousIndexHundredths, newIndexHundredths }) {
  return prorateCents(rentCents, newIndexHundredths, previousIndexHundredths);
}

export function hasFrozenRent(property) {
  return FROZEN_RENT_ENERGY_CLASSES.includes(property?.energyClass) && isHousing(property);
}

export function addYearsToDate(date, yearCount) {
  return addMonthsToDate(date, 12 * yearCount);
}

export function getRevisionOpeningDate(revisionDate) {
  return addMonthsToDate(revisionDate, -1);
}

/** Returns the latest anniversary of storedDate that has opened, else storedDate. */
export function getCurrentRevisionDate(storedDate, today) {
  let yearCount = 0;
  while (getRevisionOpeningDate(addYearsToDate(storedDate, yearCount + 1)) <= today) yearCount += 1;
  return addYearsToDate(storedDate, yearCount);
}

/** Returns the first anniversary of startDate, or the first one after it that is not past. */
export function getNextAnniversary(startDate, today) {
  const yearCount = Math.max(getYear(today) - getYear(startDate), 1);
  const anniversary = addYearsToDate(startDate, yearCount);
  return anniversary >= today ? anniversary : addYearsToDate(startDate, yearCount + 1);
}

/**
 * Describes the lease's next revision. earliestDate is the first day that a new rent can apply.
 * @returns {{status: 'unset'|'ended'|'frozen'|'scheduled'|'open', revisionDate?: string, earliestDate?: string}}
 */
export function getRevision(lease, property, today) {
  const revisionDate = lease.revisionDate && getCurrentRevisionDate(lease.revisionDate, today);
  const earliestDate = getLater(revisionDate ?? today, today);
  if (lease.endDate && lease.endDate < earliestDate) return { status: 'ended' };
  if (hasFrozenRent(property)) return { status: 'frozen' };
  if (!revisionDate) return { status: 'unset' };

  const status = getRevisionOpeningDate(revisionDate) <= today ? 'open' : 'scheduled';
  return { status, revisionDate, earliestDate };
}

/** Lists each lease's next reminder, today's included, as { leaseId, reminderDate, revisionDate }. */
export function listRevisionReminders(leases, propertiesById, today) {
  return leases
    .flatMap((lease) => {
      const currentDate = getRevision(lease, propertiesById[lease.propertyId], today).revisionDate;
      if (!currentDate) return [];
      const isReminderPast = getRevisionOpeningDate(currentDate) < today;
      const revisionDate = isReminderPast ? addYearsToDate(currentDate, 1) : currentDate;
      if (lease.endDate && lease.endDate < revisionDate) return [];
      return {
        leaseId: lease.id,
        reminderDate: getRevisionOpeningDate(revisionDate),
        revisionDate,
      };
    })
    .sort((first, second) => first.reminderDate.localeCompare(second.reminderDate));
}

/**
 * Lists the years whose index of quarter can be the latest one published on revisionDate, the
 * likelier first. There are two in the month of publication, whose exact day varies.
 */
export function listIndexYears(revisionDate, quarter) {
  const getPublicationMonth = (year) => addMonthsToMonth(`${year}-01`, 3 * quarter);
  const revisionMonth = getMonth(revisionDate);
  let year = getYear(revisionDate);
  while (getPublicationMonth(year) > revisionMonth) year -= 1;

  if (getPublicationMonth(year) < revisionMonth) return [year];
  const isPublished = revisionDate > getDateInMonth(revisionMonth, INDEX_PUBLICATION_DAY);
  return isPublished ? [year, year - 1] : [year - 1, year];
}

/**
 * Returns the year of `listIndexYears` that continues `lastRevision` by one index a year, so that
 * no increase is repeated or left out. Without such a year, returns the likelier one.
 */
export function getDefaultIndexYear(revisionDate, quarter, lastRevision) {
  const indexYears = listIndexYears(revisionDate, quarter);
  if (!lastRevision) return indexYears[0];

  const elapsedYearCount = getYear(revisionDate) - getYear(lastRevision.revisionDate);
  const continuedYear = lastRevision.indexYear + elapsedYearCount;
  return indexYears.includes(continuedYear) ? continuedYear : indexYears[0];
}
