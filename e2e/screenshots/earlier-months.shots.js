const { expect, test } = require('../support');
const { pressButton } = require('../support/forms');
const { getSnackbar } = require('../support/rent');

test('lease entered after its end', async ({ page, app, landlord, capture }) => {
  const { lease } = await landlord.createRental({
    lease: { startDate: '2026-09-01', endDate: '2027-01-15' },
  });
  await app.open(landlord);
  await capture('rent/home-ended-lease');
  await app.navigate('LeaseDetail', { leaseId: lease.id });
  await capture('leases/detail-no-period', ['fr-narrow']);

  await pressButton(page, 'Add earlier months');
  await capture('leases/earlier-months-ended');
  await pressButton(page, 'Add months');
  await expect(page.getByRole('button', { name: /January 2027/ })).toBeVisible();
  await capture('leases/detail-ended-earlier-months');
});

test('receipts of months added as paid', async ({ page, app, landlord, capture }) => {
  const { lease, tenant } = await landlord.createRental({ lease: { startDate: '2026-09-01' } });
  await landlord.api.post(`/leases/${lease.id}/earlier-periods`, {
    fromMonth: '2026-09',
    paid: true,
  });
  await app.open(landlord);
  await app.navigate('LeaseDetail', { leaseId: lease.id });
  await capture('leases/missing-receipts', ['fr-narrow']);

  await pressButton(page, 'Generate 3 receipts');
  await expect(getSnackbar(page)).toContainText('3 receipts');
  await capture('leases/receipts-created');
  await app.navigate('TenantDetail', { tenantId: tenant.id });
  await capture('tenants/detail-earlier-receipts', ['tall']);
});
