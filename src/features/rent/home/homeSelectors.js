import { createSelector } from '@reduxjs/toolkit';

import { getEarlier, getLater } from '../../../domain/dates';
import { sumCents } from '../../../domain/money';
import { summarizePeriods } from '../../../domain/payments';
import { hasAmounts } from '../../../domain/rentPeriods';
import { getTenantName } from '../../../domain/tenants';
import { selectRecordsBy, selectRecordsById } from '../../../sync';
import { selectLiveReceipt } from '../../documents/selectors';
import { selectMonthPeriods, selectRentPeriods } from '../../leases/periodSelectors';
import { selectCurrentMonth, selectReceiptState } from '../selectors';

const NO_PERIODS = [];

const selectVisiblePeriods = createSelector([selectMonthPeriods], (periods) =>
  periods.filter(hasAmounts),
);

const selectOtherMonths = createSelector(
  [selectRentPeriods, selectCurrentMonth],
  (periods, currentMonth) => ({
    overduePeriods: periods.filter(
      ({ month, balanceCents }) => month < currentMonth && balanceCents > 0,
    ),
    upcomingPeriods: periods.filter((period) => period.month > currentMonth && hasAmounts(period)),
    firstMonth: periods.reduce((first, { month }) => getEarlier(first, month), currentMonth),
    lastMonth: periods.reduce((last, { month }) => getLater(last, month), currentMonth),
  }),
);

// Other months' periods accompany the current month only.
const selectOverduePeriods = (state, month) =>
  month === selectCurrentMonth(state) ? selectOtherMonths(state).overduePeriods : NO_PERIODS;
const selectUpcomingPeriods = (state, month) =>
  month === selectCurrentMonth(state) ? selectOtherMonths(state).upcomingPeriods : NO_PERIODS;

export const selectFirstMonth = (state) => selectOtherMonths(state).firstMonth;
export const selectLastMonth = (state) => selectOtherMonths(state).lastMonth;

export const selectMonthSummary = createSelector(
  [selectVisiblePeriods, selectOverduePeriods],
  (periods, overduePeriods) => ({
    ...summarizePeriods(periods),
    overdueCents: sumCents(overduePeriods, 'balanceCents'),
  }),
);

/** Selects the ids of the month's live receipts that were never sent. */
export function selectUnsentReceiptIds(state, month) {
  return selectVisiblePeriods(state, month)
    .filter((period) => selectReceiptState(state, period) === 'unsent')
    .map((period) => selectLiveReceipt(state, period.id).id);
}

export function selectHasIssuedReceipt(state) {
  return selectRecordsBy(state, 'documents', 'kind', 'receipt').length > 0;
}

function buildSectionItems(section, periods, tenantsById) {
  if (periods.length === 0) return [];
  const getName = ({ tenantIds: [tenantId] }) =>
    tenantsById[tenantId] ? getTenantName(tenantsById[tenantId]) : '';
  const orderedPeriods = [...periods].sort(
    (first, second) =>
      first.dueDate.localeCompare(second.dueDate) ||
      getName(first).localeCompare(getName(second)) ||
      first.id.localeCompare(second.id),
  );
  return [
    { type: 'header', id: section },
    ...orderedPeriods.map(({ id }) => ({ type: 'period', id })),
  ];
}

/** Selects the list of Home: `{type: 'header', id: section}` and `{type: 'period', id}` items. */
export const selectHomeItems = createSelector(
  [
    selectVisiblePeriods,
    selectOverduePeriods,
    selectUpcomingPeriods,
    (state) => selectRecordsById(state, 'tenants'),
  ],
  (periods, overduePeriods, upcomingPeriods, tenantsById) =>
    Object.entries({
      toCollect: periods.filter(({ status }) => status !== 'paid'),
      overdue: overduePeriods,
      paid: periods.filter(({ status }) => status === 'paid'),
      upcoming: upcomingPeriods,
    }).flatMap(([section, sectionPeriods]) =>
      buildSectionItems(section, sectionPeriods, tenantsById),
    ),
);
