const { expect } = require('./support');
const { addTenant, test } = require('./support/InspectionFlow');
const { AFTER_TRIAL } = require('./support/store');

const ONE_ROOM = { property: { type: 'room' } };

test('a tenant added after the first signature makes everyone sign again', async ({
  app,
  landlord,
  flow,
}) => {
  const lease = await flow.openRental(landlord, ONE_ROOM);
  await flow.start(lease);
  await flow.openSignatures();
  await flow.signAs('Claire Moreau');

  await addTenant(landlord, lease);
  await app.synchronize();

  await expect(flow.getText('Everyone needs to sign again')).toBeVisible();
  for (const name of ['Claire Moreau', 'Léa', 'Hugo']) await flow.signAs(name);
  await expect(flow.getText(/E-2027-0001/)).toBeVisible();
});

test('a visit that outlasts the trial is signed and sent', async ({ app, landlord, flow }) => {
  const lease = await flow.openRental(landlord, ONE_ROOM);
  await app.goOffline();
  await flow.start(lease);

  await app.setClock(AFTER_TRIAL);
  await flow.openSignatures();
  await flow.signAsLandlordAndTenant();
  await flow.press('Send');
  await app.goOnline();

  await expect.poll(() => landlord.getSentEmails(), { timeout: 60_000 }).toHaveLength(1);
});

test.describe('a signing rejected for a missing tenant', () => {
  let lease;

  test.beforeEach(async ({ landlord, flow }) => {
    lease = await flow.openRental(landlord, ONE_ROOM);
    await flow.start(lease);
    await flow.signWhileTenantIsAdded(landlord, lease);
  });

  const restoreTenants = (landlord) =>
    landlord.api.patch(`/leases/${lease.id}`, {
      tenantIds: lease.tenantIds,
      effectiveDate: lease.startDate,
    });

  test('still names only the tenant who signed', async ({ app, flow }) => {
    await app.synchronize();

    await expect(flow.getText(/^Léa Fontaine · 3/)).toBeVisible();
  });

  test('is accepted once the lease is corrected', async ({ landlord, flow }) => {
    await restoreTenants(landlord);

    await flow.press('Try again');

    await expect(flow.getText(/E-2027-0001/)).toBeVisible();
  });

  test('can be discarded and signed by all', async ({ flow }) => {
    await flow.discardRejectedSigning();

    await flow.press('Continue signing');
    for (const name of ['Claire Moreau', 'Léa', 'Hugo']) await flow.signAs(name);

    await expect(flow.getText(/E-2027-0001/)).toBeVisible();
  });

  test('keeps its signatures after being discarded', async ({ app, landlord, flow }) => {
    await flow.discardRejectedSigning();
    await restoreTenants(landlord);
    await app.synchronize();

    await flow.press('Continue signing');
    await flow.press('Finish the report');

    await expect(flow.getText(/E-2027-0001/)).toBeVisible();
  });
});

test.describe('a second phone', () => {
  let lease;

  test.beforeEach(async ({ landlord, flow }) => {
    lease = await flow.openRental(landlord, ONE_ROOM);
    await flow.signEntryWithPhoto(lease);
  });

  test('downloads the entry photos ahead of the end of the lease', async ({
    page,
    app,
    landlord,
    flow,
  }) => {
    await landlord.api.patch(`/leases/${lease.id}`, { endDate: '2027-05-31' });
    const download = page.waitForEvent('requestfinished', (request) =>
      request.url().endsWith('.jpg'),
    );
    await flow.switchPhone(landlord);
    await download;
    await app.goOffline();

    await flow.start(lease);
    await flow.getRow('Bedroom').click();

    await expect(flow.getButton('Floor, at move-in, photo 1').locator('img')).toBeVisible();
  });

  test('signs and prints an exit offline without the entry photos', async ({
    page,
    app,
    landlord,
    flow,
  }) => {
    await flow.switchPhone(landlord);
    await app.goOffline();
    await flow.start(lease);
    await flow.getRow('Bedroom').click();
    await flow.getCondition('Floor', 'Poor').click();
    await flow.press('Back');
    await flow.openSignatures();
    await flow.signAsLandlordAndTenant();

    expect(await flow.readPdf()).toContain('Photo not available offline');

    await app.goOnline();

    const pages = page.getByTestId('pdf-page');
    await expect(pages.first()).toContainText('E-2027-0002', { timeout: 60_000 });
    expect((await pages.allTextContents()).join()).not.toContain('Photo not available');
  });
});
