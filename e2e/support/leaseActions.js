const { expect } = require('@playwright/test');

const { createPayment } = require('./rent');

const getButton = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });
const getSheet = (page, name) => page.getByRole('dialog', { name, exact: true });
const getRentField = (scope) => scope.getByRole('textbox', { name: 'Rent', exact: true });

async function openNewLeaseForm(app, landlord) {
  const property = await landlord.createProperty();
  const tenant = await landlord.createTenant();
  await app.open(landlord);
  await app.navigate('LeaseForm', { propertyId: property.id, tenantId: tenant.id });
}

async function openLease(app, landlord, lease) {
  await app.open(landlord);
  await app.navigate('LeaseDetail', { leaseId: lease.id });
}

async function changeRent({ app, page }, rent, effectiveDate) {
  await getButton(page, 'Change rent').click();
  const sheet = getSheet(page, 'Change the rent');
  await getRentField(sheet).fill(rent);
  await app.pickDate(getButton(sheet, /^Applies from/), effectiveDate);
  await getButton(sheet, 'Save').click();
  await expect(sheet).toBeHidden();
}

async function requestEndDate({ app, page }, endDate) {
  await getButton(page, 'End lease').click();
  const sheet = getSheet(page, 'End the lease');
  await app.pickDate(getButton(sheet, /^Last day/), endDate);
  await getButton(sheet, 'End lease').click();
}

async function issueReceipt(landlord, rentPeriod) {
  await createPayment(landlord, rentPeriod, { paidOn: rentPeriod.periodStart });
  return landlord.api.create('/documents', { kind: 'receipt', rentPeriodId: rentPeriod.id });
}

/** Polls the server's periods as `{month: field}`. */
function pollPeriods(landlord, field) {
  return expect.poll(async () => {
    const periods = await landlord.getRecords('rentPeriods');
    return Object.fromEntries(periods.map((period) => [period.month, period[field]]));
  });
}

const pollLease = (landlord, lease) => expect.poll(() => landlord.api.get(`/leases/${lease.id}`));

module.exports = {
  changeRent,
  getButton,
  getRentField,
  getSheet,
  issueReceipt,
  openLease,
  openNewLeaseForm,
  pollLease,
  pollPeriods,
  requestEndDate,
};
