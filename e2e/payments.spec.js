const { dragRight, expect, test } = require('./support');
const { createRentDocument } = require('./support/documents');
const { fillFields, pressButton } = require('./support/forms');
const {
  addPayment,
  createPayment,
  getRentRow,
  getSnackbar,
  openAdjustmentSheet,
  waitForEmailedPdfs,
} = require('./support/rent');

async function openPeriod(app, landlord, rentPeriod) {
  await app.open(landlord);
  await app.navigate('RentPeriodDetail', { rentPeriodId: rentPeriod.id });
}

async function openNewRental(app, landlord, overrides) {
  const rental = await landlord.createRental(overrides);
  await openPeriod(app, landlord, rental.rentPeriod);
  return rental;
}

async function generateAndSendReceipt(page) {
  await pressButton(page, 'Generate receipt');
  await pressButton(page, 'Send receipt');
}

async function generateAndSendNotice(page) {
  await pressButton(page, 'New document');
  await page.getByRole('button', { name: /Generate due notice/ }).click();
  await pressButton(page, 'Send: Due notice');
}

async function choosePaymentAction(page, name) {
  await page.getByRole('button', { name: /^Transfer/ }).click();
  await pressButton(page, name);
}

async function listPaidCentsByMonth(landlord) {
  const periods = await landlord.getRecords('rentPeriods');
  return Object.fromEntries(periods.map(({ month, paidCents }) => [month, paidCents]));
}

test('a partial payment gives an acknowledgment of 450 € due', async ({ page, app, landlord }) => {
  await landlord.createRental();
  await app.open(landlord);
  await getRentRow(page).click();

  await addPayment(app, '400');
  await pressButton(page, 'Create acknowledgment');
  await pressButton(page, 'Send: Acknowledgment');

  await expect(page.getByText('Partial', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Generate receipt' })).toBeDisabled();
  const [pdfText] = await waitForEmailedPdfs(landlord, 1);
  expect(pdfText).toContain('€450.00 is still due');
});

test('a receipt prints the dates of both payments', async ({ page, app, landlord }) => {
  await openNewRental(app, landlord, { lease: { rentCents: 80_020 } });

  await addPayment(app, '512,30', { paidOn: '2027-03-03' });
  await pressButton(page, 'Not now');
  await addPayment(app, '337,90', { paidOn: '2027-03-12' });
  await generateAndSendReceipt(page);

  const [pdfText] = await waitForEmailedPdfs(landlord, 1);
  expect(pdfText).toMatch(/3 March 2027.*€512\.30.*12 March 2027.*€337\.90/);
});

test('2,550 € at once pays three months, with receipts and no notices', async ({
  app,
  landlord,
}) => {
  await openNewRental(app, landlord, {
    lease: { autoSendNotice: true, dueDay: 1, noticeLeadDays: 15 },
  });

  await addPayment(app, '2 550');

  await expect.poll(() => landlord.getRecords('documents')).toHaveLength(3);
  expect(await listPaidCentsByMonth(landlord)).toEqual({
    '2027-04': 85_000,
    '2027-05': 85_000,
    '2027-06': 85_000,
  });
  // May's notice is due at this instant, which is still within the trial.
  await app.setClock('2027-04-16T08:00:00Z');
  await landlord.server.runJobs();
  const documents = await landlord.getRecords('documents');
  expect(documents.map(({ kind }) => kind)).toEqual(['receipt', 'receipt', 'receipt']);
});

test('105 € on a 100 € rent leaves 95 € to pay the next month', async ({ page, app, landlord }) => {
  await openNewRental(app, landlord, { lease: { rentCents: 10_000, chargesCents: 0 } });
  await addPayment(app, '105');
  await pressButton(page, 'Back');
  await getRentRow(page, /May · €95\.00 left/).click();

  await generateAndSendNotice(page);
  const [noticeText] = await waitForEmailedPdfs(landlord, 1);
  await addPayment(app, '95');

  expect(noticeText).toContain('€95.00');
  await expect
    .poll(() => listPaidCentsByMonth(landlord))
    .toEqual({ '2027-04': 10_000, '2027-05': 10_000 });
});

test('correcting a payment voids its receipt and issues the next', async ({
  page,
  app,
  landlord,
}) => {
  const { rentPeriod } = await createRentDocument(landlord);
  await openPeriod(app, landlord, rentPeriod);

  await choosePaymentAction(page, 'Correct payment');
  await page.getByRole('radio', { name: 'Cheque' }).click();
  await pressButton(page, 'Save correction');

  await expect(page.getByRole('button', { name: /Q-2027-0001/ })).toContainText('Void');
  await pressButton(page, 'Send receipt');
  const [pdfText] = await waitForEmailedPdfs(landlord, 1);
  expect(pdfText).toMatch(/Q-2027-0002.*Cheque/i);
});

test('deleting a payment voids its receipt and reopens the rent', async ({
  page,
  app,
  landlord,
}) => {
  const { rentPeriod } = await createRentDocument(landlord);
  await openPeriod(app, landlord, rentPeriod);

  await choosePaymentAction(page, 'Delete payment');
  await pressButton(page, 'Delete');

  await expect(page.getByText('Still due')).toBeVisible();
  await expect
    .poll(() => landlord.getRecords('documents'))
    .toMatchObject([{ voidedAt: expect.any(String) }]);
});

test('an adjustment is printed on the notice and the receipt', async ({ page, app, landlord }) => {
  await openNewRental(app, landlord);

  await openAdjustmentSheet(page);
  await fillFields(page, { Label: 'Waste tax 2026', Amount: '96,40' });
  await pressButton(page, 'Save adjustment');
  await generateAndSendNotice(page);
  await waitForEmailedPdfs(landlord, 1);
  await pressButton(page, 'Mark paid');
  await pressButton(page, 'Send receipt');

  for (const pdfText of await waitForEmailedPdfs(landlord, 2)) {
    expect(pdfText).toMatch(/Waste tax 2026.*€96\.40.*€946\.40/);
  }
});

test('a receipt names the property’s other owner', async ({ page, app, landlord }) => {
  const property = { ownerName: 'SCI des Tanneurs', ownerAddress: '2 quai Fulchiron' };
  await openNewRental(app, landlord, { property });

  await pressButton(page, 'Mark paid');
  await pressButton(page, 'Send receipt');

  const [pdfText] = await waitForEmailedPdfs(landlord, 1);
  expect(pdfText).toMatch(/SCI des Tanneurs.*2 quai Fulchiron/);
});

test('a receipt names the payer of a payment', async ({ page, app, landlord }) => {
  await openNewRental(app, landlord);

  await pressButton(page, 'Add payment');
  await pressButton(page, 'Name who paid');
  await pressButton(page, 'Housing benefit (CAF)');
  await pressButton(page, 'Save payment');
  await generateAndSendReceipt(page);

  const [pdfText] = await waitForEmailedPdfs(landlord, 1);
  expect(pdfText).toContain('CAF');
});

test('Home adds up periods paid 850, 400 and 0 €', async ({ page, app, landlord }) => {
  await createRentDocument(landlord);
  await createPayment(landlord, (await landlord.createRental()).rentPeriod, {
    amountCents: 40_000,
  });
  await landlord.createRental();

  await app.open(landlord);

  await expect(page.getByText('€1,250.00', { exact: true })).toBeVisible();
  await expect(page.getByText('€1,300.00 to collect')).toBeVisible();
});

test.describe('in January, with December unpaid', () => {
  test.use({ now: '2026-12-02T10:00:00Z' });

  test('Home shows the arrears and no all-paid message', async ({ page, app, landlord }) => {
    const { lease } = await landlord.createRental({ lease: { startDate: '2026-12-01' } });
    await app.setClock('2027-01-10T10:00:00Z');
    const january = await landlord.api.post('/rent-periods', {
      leaseId: lease.id,
      month: '2027-01',
    });
    await createPayment(landlord, january, { paidOn: '2027-01-04' });

    await app.open(landlord);

    await expect(page.getByText('€850.00 overdue from earlier months')).toBeVisible();
    await expect(getRentRow(page, /Late, Dec 2026/)).toBeVisible();
    await expect(page.getByText('All paid')).toBeHidden();
  });
});

test.describe('on 15 June, with a lease that ended on 31 May', () => {
  test.use({ now: '2027-06-15T10:00:00Z' });

  test('the unpaid 450 € is payable, and June has no period', async ({ page, app, landlord }) => {
    const { rentPeriod } = await landlord.createRental({
      lease: { startDate: '2027-05-01', endDate: '2027-05-31', createdOn: '2027-05-01' },
    });
    await createPayment(landlord, rentPeriod, { amountCents: 40_000, paidOn: '2027-05-04' });
    await app.open(landlord);

    await dragRight(getRentRow(page, /May · €450\.00 left/));

    await expect(getSnackbar(page)).toContainText('Q-2027-0001');
    expect(await listPaidCentsByMonth(landlord)).toEqual({ '2027-05': 85_000 });
  });
});

test.describe('with a lease from 2024 entered in January 2027', () => {
  test.use({ now: '2027-01-11T10:00:00Z' });

  test('months added as paid give receipts on request and no email', async ({
    page,
    app,
    landlord,
  }) => {
    const { lease } = await landlord.createRental({
      lease: { startDate: '2024-01-01', autoSendReceipt: true },
    });
    await landlord.api.post(`/leases/${lease.id}/earlier-periods`, {
      fromMonth: '2026-10',
      paid: true,
    });
    await app.open(landlord);
    await expect(getRentRow(page)).toHaveCount(1);

    await app.navigate('LeaseDetail', { leaseId: lease.id });
    await pressButton(page, 'Generate 3 receipts');

    await expect
      .poll(async () => {
        const receipts = await landlord.getRecords('documents');
        return Object.fromEntries(
          receipts.map(({ number, snapshot }) => [number, snapshot.period.month]),
        );
      })
      .toEqual({ 'Q-2027-0001': '2026-10', 'Q-2027-0002': '2026-11', 'Q-2027-0003': '2026-12' });
    expect(await landlord.getSentEmails()).toEqual([]);
  });
});
