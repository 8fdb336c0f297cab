const { expect, test } = require('./support');
const {
  getButton,
  getSheet,
  issueReceipt,
  openLease,
  pollLease,
  pollPeriods,
} = require('./support/leaseActions');
const {
  applyRevision,
  applyRevisionTooLate,
  createArrears,
  deductPaidRent,
  ENDED_LEASE,
  fillIndexes,
  getText,
  REVISABLE_LEASE,
} = require('./support/letters');

async function waitForOnlyEmail(landlord) {
  await expect.poll(() => landlord.getSentEmails()).toHaveLength(1);
  return (await landlord.getSentEmails())[0];
}

const pollDocuments = (landlord) => expect.poll(() => landlord.getRecords('documents'));

test.describe('rent revision', () => {
  test('is set up, applied offline from Home, and emailed', async ({
    page,
    app,
    server,
    landlord,
  }) => {
    const { lease } = await landlord.createRental({ lease: { startDate: '2026-05-01' } });
    await openLease(app, landlord, lease);
    await app.goOffline();

    await getButton(page, /Set the revision date/).click();
    await page.getByRole('radio', { name: 'Q4' }).click();
    await getButton(page, 'Save').click();
    await expect(getSheet(page, 'Rent revision')).toBeHidden();
    await getButton(page, 'Back').click();
    await getButton(page, /Rent revision on 1 May/).click();
    await applyRevision(page);
    await expect(page.getByTestId('pdf-page')).toContainText('809.22');
    await getButton(page, 'Send').click();
    await app.goOnline();

    const text = await server.getAttachmentText(await waitForOnlyEmail(landlord));
    expect(text).toContain('RV-2027-0001');
    expect(text).toContain('€809.22');
    await pollLease(landlord, lease).toMatchObject({
      rentCents: 80_922,
      revisionDate: '2028-05-01',
    });
    await getButton(page, 'Back').click();
    await expect(getText(page, /Rent revision on/)).toHaveCount(0);
  });

  test('inside a receipted month voids the receipt after a question', async ({
    page,
    app,
    landlord,
  }) => {
    const { lease, rentPeriod } = await landlord.createRental({
      lease: { ...REVISABLE_LEASE, revisionDate: '2027-04-16' },
    });
    const receipt = await issueReceipt(landlord, rentPeriod);
    await app.open(landlord);
    await app.navigate('RentRevision', { leaseId: lease.id });

    await fillIndexes(page);
    await getButton(page, 'Apply and create the letter').click();
    await getButton(page.getByRole('dialog').or(page.getByRole('alertdialog')), /^Void/).click();

    await pollPeriods(landlord, 'rentCents').toEqual({ '2027-04': 80_461 });
    expect((await landlord.api.get(`/documents/${receipt.id}`)).voidedAt).not.toBeNull();
  });

  test.describe('refused after its start date', () => {
    test.use({ now: '2027-04-28T10:00:00Z' });

    test('leaves the rent unchanged', async ({ page, app, landlord }) => {
      const lease = await applyRevisionTooLate(page, app, landlord);

      await pollLease(landlord, lease).toMatchObject({ rentCents: 80_000 });
    });

    test('is fixed without retyping its indexes', async ({ page, app, landlord }) => {
      const lease = await applyRevisionTooLate(page, app, landlord);

      await getButton(page, 'Fix').click();
      await getButton(page, 'Apply and create the letter').click();

      await pollDocuments(landlord).toMatchObject([
        { number: 'RV-2027-0001', snapshot: { newRentCents: 80_922, effectiveDate: '2027-06-01' } },
      ]);
      await pollLease(landlord, lease).toMatchObject({ revisionDate: '2028-05-01' });
      await expect(getText(page, 'RV-2027-0001').first()).toBeVisible();
    });
  });

  test('can be undone', async ({ page, app, landlord }) => {
    const { lease } = await landlord.createRental({ lease: REVISABLE_LEASE });
    await openLease(app, landlord, lease);
    await getButton(page, 'Revise the rent').click();
    await applyRevision(page);
    await getButton(page, 'Back').click();

    await getButton(page, 'Manage').click();
    await getButton(page, /Undo the last revision/).click();
    await getButton(page, 'Undo the revision').click();

    await pollDocuments(landlord).toMatchObject([{ voidedAt: expect.any(String) }]);
    await pollLease(landlord, lease).toMatchObject({
      rentCents: 80_000,
      revisionDate: '2027-05-01',
    });
  });

  test('can be skipped for a year', async ({ page, app, landlord }) => {
    const { lease } = await landlord.createRental({ lease: REVISABLE_LEASE });
    await app.open(landlord);
    await getButton(page, /Rent revision on 1 May/).click();

    await getButton(page, 'Skip this year').click();
    await getButton(page, 'Skip').click();

    await expect(getText(page, 'Next revision on 1 May 2028')).toBeVisible();
    await pollLease(landlord, lease).toMatchObject({
      rentCents: 80_000,
      revisionDate: '2028-05-01',
    });
  });
});

test.describe('deposit', () => {
  test('above one month’s rent is saved with a warning', async ({ page, app, landlord }) => {
    const { lease } = await landlord.createRental();
    await openLease(app, landlord, lease);

    await getButton(page, /Record the deposit/).click();
    await page.getByRole('textbox', { name: 'Amount' }).fill('850');
    await expect(getText(page, 'Above the legal cap of €800.00')).toBeVisible();
    await getButton(page, 'Save').click();

    await pollLease(landlord, lease).toMatchObject({
      depositCents: 85_000,
      depositReceivedOn: '2027-04-01',
    });
  });

  test('is settled offline from Home, and its statement emailed', async ({
    page,
    app,
    server,
    landlord,
  }) => {
    await landlord.createRental({ lease: ENDED_LEASE });
    await app.open(landlord);
    await app.goOffline();

    await getButton(page, /Deposit to return/).click();
    await getButton(page, 'Enter the date').click();
    await page.getByRole('switch', { name: /matches/ }).click();
    await getButton(page, 'Save').click();
    await expect(getSheet(page, 'Return of the keys')).toBeHidden();
    await getButton(page, 'Back').click();
    await getButton(page, /Deposit to return by 15 April/).click();
    await page.getByRole('checkbox', { name: /Unpaid rent, March 2027/ }).click();
    await getButton(page, 'Add a deduction').click();
    await page.getByRole('textbox', { name: 'Reason' }).fill('Cleaning');
    await page.getByRole('textbox', { name: 'Amount deducted' }).fill('120,50 €');
    await getButton(page, 'Create the statement').click();
    await getButton(page, 'Send').click();
    await app.goOnline();

    const text = await server.getAttachmentText(await waitForOnlyEmail(landlord));
    expect(text).toContain('DG-2027-0001');
    expect(text).toContain('€268.21 will be refunded to you by 15 April 2027');
    await pollPeriods(landlord, 'status').toEqual({ '2027-03': 'paid' });
    await getButton(page, 'Back').click();
    await expect(getText(page, /Deposit to return/)).toHaveCount(0);
  });

  test.describe('deducting rent that another phone recorded', () => {
    test('records no payment from the deposit', async ({ page, app, landlord }) => {
      await deductPaidRent(page, app, landlord);

      await app.synchronize();

      expect(await landlord.getRecords('payments')).toMatchObject([{ amountCents: 10_000 }]);
    });

    test('is fixed without retyping the other deductions', async ({ page, app, landlord }) => {
      await deductPaidRent(page, app, landlord);
      await app.synchronize();

      await getButton(page, 'Fix').click();
      await getButton(page, 'Create the statement').click();

      const deductions = [
        { month: '2027-03', amountCents: 31_129 },
        { label: 'Cleaning', amountCents: 12_050 },
      ];
      await pollDocuments(landlord).toMatchObject([
        { number: 'DG-2027-0001', snapshot: { deductions } },
      ]);
      await pollPeriods(landlord, 'status').toEqual({ '2027-03': 'paid' });
      await expect(getText(page, 'DG-2027-0001').first()).toBeVisible();
    });
  });

  test('suggests the exit report’s worse items, none selected', async ({ page, app, server }) => {
    await app.open(await server.createDemoLandlord());

    await getButton(page, /Deposit to return by/).click();

    await expect(page.getByRole('checkbox', { name: /Living room – Floor/ })).not.toBeChecked();
    await expect(page.getByRole('checkbox')).toHaveCount(2);
    await expect(getText(page, 'To refund: €700.00')).toBeVisible();
  });
});

test.describe('overdue reminder', () => {
  test('one tap offline emails each unpaid month', async ({ page, app, server, landlord }) => {
    const march = await createArrears(landlord);
    await app.open(landlord);
    await app.navigate('RentPeriodDetail', { rentPeriodId: march.id });
    await app.goOffline();

    await getButton(page, 'Send a reminder').click();
    await expect(getText(page, 'Today’s reminder')).toBeVisible();
    await app.goOnline();

    const email = await waitForOnlyEmail(landlord);
    expect(email.text).toContain('February 2027: €450.00');
    expect(email.text).toContain('March 2027: €850.00');
    expect(await server.getAttachmentText(email)).toContain('RL-2027-0001');
  });

  test('asks for a missing address, and reuses the reminder afterwards', async ({
    page,
    app,
    landlord,
  }) => {
    const march = await createArrears(landlord, { tenant: { email: null } });
    await app.open(landlord);
    await app.navigate('RentPeriodDetail', { rentPeriodId: march.id });

    await getButton(page, 'Send a reminder').click();
    await expect(page.getByRole('dialog').getByRole('textbox')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
    await getButton(page, 'Send a reminder').click();
    await expect(page.getByRole('dialog').getByRole('textbox')).toBeVisible();
    await app.synchronize();

    await pollDocuments(landlord).toMatchObject([{ number: 'RL-2027-0001' }]);
  });
});
