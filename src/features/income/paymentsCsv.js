import { buildCsv } from '../../domain/csv';
import { formatMonthTitle } from '../../domain/dates';
import { formatAmountInput } from '../../domain/money';
import { joinTenantNames } from '../../domain/tenants';
import { i18n } from '../../i18n';
import { getAccountFilePath, runFileWrite, selectRecord } from '../../sync';
import { selectLiveReceipt } from '../documents/selectors';
import { selectTenants } from '../tenants/selectors';
import { selectIncomeReport } from './selectors';

const COLUMNS = [
  'paidOn',
  'month',
  'property',
  'tenants',
  'payer',
  'method',
  'rent',
  'charges',
  'total',
  'receipt',
];

function buildCells(state, { period, payment, rentCents, chargesCents, amountCents }, language) {
  const lease = selectRecord(state, 'leases', period.leaseId);
  return {
    // Excel reads an ISO date in every region, whereas 04/05 is April or May.
    paidOn: payment.paidOn,
    month: formatMonthTitle(period.month, language),
    property: selectRecord(state, 'properties', lease.propertyId).label,
    tenants: joinTenantNames(selectTenants(state, period.tenantIds)),
    payer: payment.payerName,
    method: i18n.t(`rent:methods.${payment.method}`, { lng: language }),
    rent: formatAmountInput(rentCents, language),
    charges: formatAmountInput(chargesCents, language),
    total: formatAmountInput(amountCents, language),
    receipt: selectLiveReceipt(state, period.id)?.number,
  };
}

/** Shares the payments that Income counts for `filters`, as a CSV for Excel in `language`. */
export const sharePaymentsCsv =
  (filters, language) =>
  async (dispatch, getState, { adapters: { files, sharing } }) => {
    const state = getState();
    const t = i18n.getFixedT(language, 'income');
    const rows = selectIncomeReport(state, filters)
      .entries.map((entry) => buildCells(state, entry, language))
      .sort((first, second) => first.paidOn.localeCompare(second.paidOn))
      .map((cells) => COLUMNS.map((column) => cells[column]));
    const header = COLUMNS.map((column) => t(`csv.columns.${column}`));

    const path = getAccountFilePath(state, 'payments.csv');
    const csv = buildCsv([header, ...rows], language);
    await dispatch(runFileWrite(path, () => files.writeText(path, csv)));
    const fileName = t(`csv.fileNames.${filters.basis}`, { year: filters.year });
    await sharing.shareFile(path, { fileName, mimeType: 'text/csv' });
  };
