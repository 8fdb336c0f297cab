const fs = require('node:fs/promises');

const { expect, extractPdfText, test } = require('./support');
const { createRentDocument, sendDocument } = require('./support/documents');
const { chooseMenuAction, pressButton } = require('./support/forms');

const getPdfPage = (page) => page.getByTestId('pdf-page');

async function openViewer(app, landlord, document) {
  await app.open(landlord);
  await app.navigate('DocumentViewer', { documentId: document.id });
}

async function reissueInViewer(page) {
  await chooseMenuAction(page, /Void and reissue/);
  await expect(page.getByText('Void and reissue?')).toBeVisible();
  await pressButton(page, 'Void and reissue');
}

async function sharePdf(page) {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Share');
  const download = await downloadPromise;
  const text = await extractPdfText(await fs.readFile(await download.path()));
  return { fileName: download.suggestedFilename(), text };
}

test('search and a filter lead to a document and its PDF', async ({ page, app, landlord }) => {
  const hugo = { firstName: 'Hugo', lastName: 'Marchand' };
  await createRentDocument(landlord);
  await createRentDocument(landlord, { tenant: hugo });
  await createRentDocument(landlord, { tenant: hugo, kind: 'acknowledgment', paidCents: 40_000 });
  await app.open(landlord);
  const rows = page.getByRole('button', { name: /-2027-/ });

  await page.getByRole('tab', { name: 'Documents' }).click();
  await page.getByPlaceholder('Search by tenant or number').fill('MARCH');
  await expect(rows).toHaveCount(2);
  await pressButton(page, 'Type');
  await page.getByRole('radio', { name: 'Payment acknowledgment' }).click();
  await expect(rows).toHaveCount(1);
  await rows.click();

  await expect(getPdfPage(page)).toContainText('€450.00 is still due');
});

test('scrolling reaches the oldest document', async ({ page, app, server }) => {
  await app.open(await server.createDemoLandlord({ size: 'small' }));
  await app.navigate('Documents');
  await page.getByText('March 2027', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Q-2026-0001')).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [100] });
});

test('the tab opens filtered, with its filter in view', async ({ page, app, landlord }) => {
  const { tenant } = await createRentDocument(landlord);
  await createRentDocument(landlord, { tenant: { firstName: 'Hugo' } });
  await app.open(landlord);

  await app.navigate('Documents', { tenantId: tenant.id });

  await expect(page.getByRole('button', { name: /Q-2027-/ })).toHaveText([/Léa Fontaine/]);
  const pill = page.getByRole('button', { name: 'Remove filter: Léa Fontaine' });
  await expect(pill).toBeInViewport({ ratio: 1 });
});

test('a resend is confirmed, and gives a second email', async ({ page, app, landlord }) => {
  const { document } = await createRentDocument(landlord);
  await sendDocument(landlord, document);
  await openViewer(app, landlord, document);

  await pressButton(page, 'Resend');
  await expect(page.getByText('Send it again?')).toBeVisible();
  await page.getByRole('button', { name: 'Resend' }).last().click();

  await expect.poll(() => landlord.getSentEmails()).toHaveLength(2);
});

test('a bounced address is corrected and the document resent', async ({ page, app, landlord }) => {
  const tenant = { email: 'refuse@example.com' };
  const { document } = await createRentDocument(landlord, { tenant });
  await sendDocument(landlord, document);
  await openViewer(app, landlord, document);
  await expect(page.getByText('The address refuse@example.com was refused.')).toBeVisible();

  await pressButton(page, 'Fix address');
  await page.getByLabel('Email of Léa Fontaine').fill('lea@example.com');
  await pressButton(page, 'Save and send');

  await expect(page.getByRole('button', { name: /Q-2027-0001.*Sent/ })).toBeVisible();
  expect((await landlord.getSentEmails()).at(-1).to).toEqual(['lea@example.com']);
});

test('a void document keeps its number and shows the mark', async ({ page, app, landlord }) => {
  const { document } = await createRentDocument(landlord);
  await openViewer(app, landlord, document);

  await chooseMenuAction(page, 'Void this document');
  await pressButton(page, 'Void');

  await expect(getPdfPage(page)).toContainText(/Q-2027-0001[^]*has been voided/);
  await expect
    .poll(() => landlord.getRecords('documents'))
    .toMatchObject([{ voidedAt: expect.any(String) }]);
});

test('a PDF keeps the old name until it is reissued', async ({ page, app, landlord }) => {
  const { document, tenant } = await createRentDocument(landlord);
  await landlord.api.patch(`/tenants/${tenant.id}`, { lastName: 'Garnier' });
  await openViewer(app, landlord, document);
  await expect(getPdfPage(page)).toContainText('Léa Fontaine');

  await reissueInViewer(page);

  await expect(getPdfPage(page)).toContainText(/Q-2027-0002[^]*Léa Garnier/);
});

test('a receipt issued offline is numbered and uploaded later', async ({ page, app, landlord }) => {
  const { document } = await createRentDocument(landlord);
  await openViewer(app, landlord, document);
  await app.goOffline();

  await reissueInViewer(page);
  await expect(getPdfPage(page)).toContainText('Number pending');
  await app.goOnline();

  await expect(getPdfPage(page)).toContainText('Q-2027-0002');
  await expect
    .poll(() => landlord.getRecords('documents'))
    .toContainEqual(expect.objectContaining({ number: 'Q-2027-0002', pdfUrl: expect.any(String) }));
});

test('a PDF never downloaded opens offline after a restart', async ({ page, app, landlord }) => {
  const { document } = await createRentDocument(landlord);
  await sendDocument(landlord, document);
  await app.open(landlord);
  await app.goOffline();
  await app.restart();

  await app.navigate('DocumentViewer', { documentId: document.id });

  await expect(getPdfPage(page)).toContainText('Q-2027-0001');
});

test('four tenants and six payments fit one page on the phone', async ({ page, app, landlord }) => {
  const tenantIds = [];
  for (const firstName of ['Marie-Charlotte', 'Jean-Baptiste', 'Anne-Sophie', 'Pierre-Yves']) {
    tenantIds.push((await landlord.createTenant({ firstName, lastName: 'de La Tour' })).id);
  }
  const { rentPeriod } = await landlord.createRental({ lease: { tenantIds } });
  const payment = { rentPeriodId: rentPeriod.id, paidOn: '2027-04-02', method: 'cheque' };
  for (const amountCents of [10_000, 10_000, 10_000, 10_000, 20_000, 25_000]) {
    await landlord.api.create('/payments', { ...payment, amountCents });
  }
  const request = { kind: 'receipt', rentPeriodId: rentPeriod.id };

  await openViewer(app, landlord, await landlord.api.create('/documents', request));

  await expect(getPdfPage(page)).toHaveText([/Total paid[^]*Made with Quitus/]);
});

test('names with markup stay exact in the app, the PDFs and the email', async ({
  page,
  app,
  server,
}) => {
  const texts = ["Zoé D'Haëne-Œuvray", 'T2 / RDC', 'SCI Dupont & Fils <b>'];
  const fileName = 'Q-2027-0001_Rent-receipt_2027-04_Zoe-D-Haene-Oeuvray.pdf';
  const landlord = await server.createLandlord({ profile: { fullName: texts[2] } });
  const { document } = await createRentDocument(landlord, {
    tenant: { firstName: 'Zoé', lastName: "D'Haëne-Œuvray" },
    property: { label: texts[1] },
  });
  await openViewer(app, landlord, document);

  const sharedPdf = await sharePdf(page);
  await pressButton(page, 'Send');
  await expect.poll(() => landlord.getSentEmails()).toHaveLength(1);

  const [email] = await landlord.getSentEmails();
  await expect(page.getByRole('button', { name: /Zoé D'Haëne-Œuvray Q-2027/ })).toBeVisible();
  expect([sharedPdf.fileName, email.attachments[0].filename]).toEqual([fileName, fileName]);
  for (const output of [sharedPdf.text, email.text, await server.getAttachmentText(email)]) {
    expect(texts.filter((text) => !output.includes(text))).toEqual([]);
  }
});
