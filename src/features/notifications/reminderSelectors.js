import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { getTermOn } from '../../domain/leaseTerms';
import { listPeriodReminders, listReminderMonths } from '../../domain/reminders';
import { applyPayments, buildRentPeriodRecord } from '../../domain/rentPeriods';
import { listRevisionReminders } from '../../domain/rentRevision';
import { selectLandlord, selectRecords, selectRecordsById, selectToday } from '../../sync';
import { selectRentPeriods } from '../leases/periodSelectors';

// Both caches are keyed on records, so a payment recomputes only the reminders of its period.
const listProjectedPeriods = weakMapMemoize((lease, today) =>
  listReminderMonths(today)
    .filter((month) => month >= lease.firstMonth)
    .map((month) => buildRentPeriodRecord(lease, month))
    .filter(Boolean)
    .map((record) => applyPayments(record, [], today)),
);

const listRentReminders = weakMapMemoize((period, landlord) =>
  listPeriodReminders(period, landlord).map((reminder) => ({
    ...reminder,
    rentPeriodId: period.id,
    leaseId: period.leaseId,
    tenantIds: period.tenantIds,
    balanceCents: period.balanceCents,
  })),
);

const selectLeases = (state) => selectRecords(state, 'leases');

/** Selects the unpaid periods: those that exist, and those that the leases will create. */
const selectUnpaidPeriods = createSelector(
  [selectRentPeriods, selectLeases, selectToday],
  (periods, leases, today) => {
    const existingIds = new Set(periods.map((period) => period.id));
    const futurePeriods = leases
      .flatMap((lease) => listProjectedPeriods(lease, today))
      .filter((period) => !existingIds.has(period.id));
    return [...periods, ...futurePeriods].filter(
      (period) => period.balanceCents > 0 && !period.backfilled,
    );
  },
);

const selectRevisionReminders = createSelector(
  [
    (state) => selectRecordsById(state, 'leases'),
    (state) => selectRecordsById(state, 'properties'),
    selectToday,
  ],
  (leasesById, propertiesById, today) =>
    listRevisionReminders(Object.values(leasesById), propertiesById, today).map(
      ({ leaseId, reminderDate, revisionDate }) => ({
        date: reminderDate,
        kind: 'revisionDue',
        leaseId,
        tenantIds: getTermOn(leasesById[leaseId], reminderDate).tenantIds,
        revisionDate,
      }),
    ),
);

/** Selects every reminder of the account as `{date, kind, leaseId, tenantIds, ...}`, unordered. */
export const selectReminders = createSelector(
  [selectUnpaidPeriods, selectRevisionReminders, selectLandlord],
  (periods, revisionReminders, landlord) => [
    ...periods.flatMap((period) => listRentReminders(period, landlord)),
    ...revisionReminders,
  ],
);
