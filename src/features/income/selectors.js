import { createSelector } from '@reduxjs/toolkit';

import { getYear } from '../../domain/dates';
import { buildIncomeEntries, filterIncome, sumIncome, sumIncomeByMonth } from '../../domain/income';
import { selectRecords, selectRecordsById, selectToday } from '../../sync';
import { selectRentPeriods } from '../leases/periodSelectors';

const selectAllIncome = createSelector(
  [selectRentPeriods, (state) => selectRecords(state, 'payments')],
  (periods, payments) => {
    const paymentsByPeriodId = new Map(periods.map(({ id }) => [id, []]));
    for (const payment of payments) paymentsByPeriodId.get(payment.rentPeriodId)?.push(payment);
    const entries = periods.flatMap((period) =>
      buildIncomeEntries(period, paymentsByPeriodId.get(period.id)),
    );
    return { periods, entries };
  },
);

export const selectIncomeYearRange = createSelector(
  [selectAllIncome, selectToday],
  ({ periods, entries }, today) => {
    const dates = [
      today,
      ...periods.map((period) => period.month),
      ...entries.map((entry) => entry.payment.paidOn),
    ];
    const years = [...new Set(dates.map(getYear))];
    return { firstYear: Math.min(...years), lastYear: Math.max(...years) };
  },
);

function filterByProperty({ entries, periods }, leasesById, propertyId) {
  const isMatch = (period) => leasesById[period.leaseId].propertyId === propertyId;
  return {
    entries: entries.filter(({ period }) => isMatch(period)),
    periods: periods.filter(isMatch),
  };
}

/** Selects everything that Income shows for `filters`: `{year, basis, propertyId}`. */
export const selectIncomeReport = createSelector(
  [
    selectAllIncome,
    (state) => selectRecordsById(state, 'leases'),
    (state) => selectRecords(state, 'properties'),
    (state, filters) => filters,
  ],
  (allIncome, leasesById, properties, filters) => {
    const yearIncome = filterIncome(allIncome, filters);
    const income = filters.propertyId
      ? filterByProperty(yearIncome, leasesById, filters.propertyId)
      : yearIncome;
    const hasAmounts = (totals) => totals.collectedCents > 0 || totals.expectedCents > 0;
    const months = sumIncomeByMonth(income, filters);
    return {
      entries: income.entries,
      totals: sumIncome(income),
      months,
      monthsWithAmounts: months.filter(hasAmounts),
      properties: properties
        .map((property) => ({
          property,
          ...sumIncome(filterByProperty(income, leasesById, property.id)),
        }))
        .filter(hasAmounts)
        .sort((first, second) => second.collectedCents - first.collectedCents),
    };
  },
);
