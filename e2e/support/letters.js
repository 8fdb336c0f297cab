const { getButton } = require('./leaseActions');

const REVISABLE_LEASE = { startDate: '2026-05-01', revisionDate: '2027-05-01', revisionQuarter: 4 };
const ENDED_LEASE = {
  startDate: '2026-05-01',
  endDate: '2027-03-15',
  createdOn: '2027-03-01',
  depositCents: 80_000,
  depositReceivedOn: '2026-05-01',
};

/** Screens lower in the stack stay in the page, so only visible text counts. */
const getText = (page, text) => page.getByText(text).filter({ visible: true });

async function fillIndexes(page, previousIndex = '146,68', newIndex = '148,37') {
  await page.getByRole('textbox', { name: 'IRL Q4 2025' }).fill(previousIndex);
  await page.getByRole('textbox', { name: 'IRL Q4 2026' }).fill(newIndex);
}

async function applyRevision(page) {
  await fillIndexes(page);
  await getButton(page, 'Apply and create the letter').click();
  await page.getByTestId('pdf-page').first().waitFor();
}

/** Applies the revision of 1 May offline, then reconnects on 10 May. Ends in the letter's viewer. */
async function applyRevisionTooLate(page, app, landlord) {
  const { lease } = await landlord.createRental({ lease: REVISABLE_LEASE });
  await app.open(landlord);
  await app.goOffline();
  await app.navigate('RentRevision', { leaseId: lease.id });
  await applyRevision(page);
  await app.setClock('2027-05-10T10:00:00Z');
  await app.goOnline();
  await getText(page, /can’t be backdated/).waitFor();
  return lease;
}

/**
 * Deducts March's rent and 120.50 for cleaning offline, while another phone records 100.00 of that
 * rent, then reconnects. Ends in the refused statement's viewer.
 */
async function deductPaidRent(page, app, landlord) {
  const { lease, rentPeriod } = await landlord.createRental({
    lease: { ...ENDED_LEASE, keysReturnedOn: '2027-03-15' },
  });
  await app.open(landlord);
  await app.goOffline();
  await landlord.api.create('/payments', {
    rentPeriodId: rentPeriod.id,
    amountCents: 10_000,
    paidOn: '2027-03-20',
    method: 'transfer',
  });
  await app.navigate('DepositReturn', { leaseId: lease.id });
  await page.getByRole('checkbox', { name: /Unpaid rent, March 2027/ }).click();
  await getButton(page, 'Add a deduction').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Cleaning');
  await page.getByRole('textbox', { name: 'Amount deducted' }).fill('120,50');
  await getButton(page, 'Create the statement').click();
  await page.getByTestId('pdf-page').first().waitFor();
  await app.goOnline();
  await getText(page, /deducts more rent than is still unpaid/).waitFor();
}

/** Creates a rental whose February (400.00 paid) and March are late. Resolves to March. */
async function createArrears(landlord, overrides = {}) {
  const { lease } = await landlord.createRental({
    ...overrides,
    lease: { startDate: '2027-02-01', ...overrides.lease },
  });
  await landlord.api.post(`/leases/${lease.id}/earlier-periods`, {
    fromMonth: '2027-02',
    paid: false,
  });
  const periods = await landlord.getRecords('rentPeriods');
  const findPeriod = (month) => periods.find((period) => period.month === month);
  await landlord.api.create('/payments', {
    rentPeriodId: findPeriod('2027-02').id,
    amountCents: 40_000,
    paidOn: '2027-02-05',
    method: 'transfer',
  });
  return findPeriod('2027-03');
}

module.exports = {
  applyRevision,
  applyRevisionTooLate,
  createArrears,
  deductPaidRent,
  ENDED_LEASE,
  fillIndexes,
  getText,
  REVISABLE_LEASE,
};
