const { dragRight, expect, test } = require('./support');
const { createRentDocument } = require('./support/documents');
const { fillFields, pressButton } = require('./support/forms');
const { createPayment, getRentRow, getSnackbar, waitForEmailedPdfs } = require('./support/rent');

test('a swipe after a skipped profile leads to the form, then works', async ({
  page,
  app,
  server,
}) => {
  const landlord = await server.createLandlord({ profile: null });
  await landlord.createRental();
  await app.open(landlord);

  await dragRight(getRentRow(page));
  await pressButton(page, 'Complete my profile');
  await fillFields(page, { 'Full name': 'Claire Aubert', 'Postal address': '1 rue Neuve, Lyon' });
  await pressButton(page, 'Save');
  await expect(getSnackbar(page)).toContainText('Profile saved');
  await dragRight(getRentRow(page));

  await expect(getSnackbar(page)).toContainText('Q-2027-0001');
});

test('an upcoming rent can be paid before its lease starts', async ({ page, app, landlord }) => {
  await landlord.createRental({ lease: { startDate: '2028-02-29' } });
  await app.open(landlord);

  await dragRight(getRentRow(page));
  await pressButton(getSnackbar(page), 'Send');

  const [pdfText] = await waitForEmailedPdfs(landlord, 1);
  expect(pdfText).toContain('29 February 2028');
  expect(pdfText).toContain('€29.31');
});

test('a period deleted under its open payment sheet says so', async ({ page, app, landlord }) => {
  const { lease } = await landlord.createRental();
  await app.open(landlord);
  await getRentRow(page).click();
  await pressButton(page, 'Add payment');

  await landlord.api.delete(`/leases/${lease.id}`);

  await expect(page.getByText('This is no longer here')).toBeVisible();
  await pressButton(page, 'Go back');
  await expect(page.getByText('Set up your first lease')).toBeVisible();
});

test('an offline swipe on a lease deleted elsewhere can be discarded', async ({
  page,
  app,
  landlord,
}) => {
  const { lease } = await landlord.createRental({ lease: { dueDay: 1, noticeLeadDays: 15 } });
  await app.open(landlord);
  await app.goOffline();
  await landlord.api.delete(`/leases/${lease.id}`);
  // May's period exists only on the phone, so the swipe creates it.
  await app.setClock('2027-04-16T10:00:00Z');
  await dragRight(getRentRow(page, /Léa Fontaine.*Upcoming/));

  await app.goOnline();
  await pressButton(page, '1 change needs your attention');
  await pressButton(page, 'Discard');
  await pressButton(page.getByRole('dialog'), 'Discard');

  await expect(page.getByText('Nothing is waiting')).toBeVisible();
});

test('a payment on a month that another phone settled shows as an excess', async ({
  page,
  app,
  landlord,
}) => {
  const { rentPeriod } = await landlord.createRental();
  await app.open(landlord);
  await getRentRow(page).click();
  await pressButton(page, 'Add payment');

  await createPayment(landlord, rentPeriod);
  await app.synchronize();
  await pressButton(page, 'Save payment');

  await expect(page.getByText('€850.00 to refund').last()).toBeVisible();
});

test('extending an ended lease restores its archived tenant', async ({ page, app, landlord }) => {
  const { lease, tenant } = await landlord.createRental({
    lease: { startDate: '2027-03-01', endDate: '2027-03-31' },
  });
  await landlord.api.delete(`/tenants/${tenant.id}`);
  await app.open(landlord);
  await app.navigate('LeaseDetail', { leaseId: lease.id });

  await pressButton(page, 'Extend the lease');
  await pressButton(page.getByRole('dialog'), 'Extend lease');

  await expect.poll(() => landlord.getRecords('tenants')).toMatchObject([{ archived: false }]);
});

test('Fix on a send refused for a missing address opens the tenant', async ({
  page,
  app,
  landlord,
}) => {
  const { document, tenant } = await createRentDocument(landlord);
  await app.open(landlord);
  await app.navigate('DocumentViewer', { documentId: document.id });
  await app.goOffline();
  await pressButton(page, 'Send');
  await landlord.api.patch(`/tenants/${tenant.id}`, { email: null });
  await app.goOnline();

  await pressButton(page, 'Fix');

  await expect(page.getByRole('button', { name: /^Add an email/ })).toBeVisible();
});

test('the rows below a swiped one slide up', async ({ page, app, landlord }) => {
  await landlord.createRental();
  await landlord.createRental({ tenant: { firstName: 'Hugo' }, lease: { dueDay: 10 } });
  await app.open(landlord);
  const transition = page.evaluateHandle(
    () =>
      new Promise((resolve) =>
        document.addEventListener('transitionrun', ({ propertyName, target }) => {
          if (target.textContent.includes('Hugo')) resolve(propertyName);
        }),
      ),
  );

  await dragRight(getRentRow(page));

  expect(await (await transition).jsonValue()).toBe('top');
});
