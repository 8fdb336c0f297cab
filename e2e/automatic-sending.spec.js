const { test, expect } = require('./support');
const { createRentDocument, sendDocument } = require('./support/documents');
const { pressButton } = require('./support/forms');
const {
  exhaustRetries,
  getBanner,
  getBell,
  openWithPush,
  runJobsAt,
} = require('./support/notifications');
const { createPayment, getRentRow, waitForEmailedPdfs } = require('./support/rent');

const getTab = (page, name) => page.getByRole('tab', { name });
const getReceiptStatus = (page, label) =>
  page.getByRole('button', { name: new RegExp(`Q-2027-0001.*${label}`) });

async function listSendStates(landlord) {
  return (await landlord.getRecords('sendLogs')).map((sendLog) => sendLog.state).sort();
}

async function sendFromViewer(app, document) {
  await app.navigate('DocumentViewer', { documentId: document.id });
  await pressButton(app.page, 'Send');
}

/** Issues a receipt to Léa, whose address works, and to Noé, whose address bounces late. */
async function createSharedReceipt(landlord) {
  const lea = await landlord.createTenant();
  const noe = await landlord.createTenant({
    firstName: 'Noé',
    lastName: 'Perrin',
    email: 'bounce@example.com',
  });
  const tenant = { firstName: 'Other' };
  return createRentDocument(landlord, { tenant, lease: { tenantIds: [lea.id, noe.id] } });
}

test('with lead time 5 and due day 10, the notice is sent on the 5th at 09:00', async ({
  page,
  app,
  landlord,
}) => {
  const { lease } = await landlord.createRental({
    lease: { dueDay: 10, noticeLeadDays: 5, autoSendNotice: true },
  });
  await app.open(landlord);
  await app.navigate('LeaseDetail', { leaseId: lease.id });
  await expect(page.getByText(/Next on 5 April.* at 09:00/)).toBeVisible();
  await app.navigate('Home');

  await runJobsAt(app, '2027-04-05T08:58:00+02:00');
  expect(await landlord.getSentEmails()).toEqual([]);
  await runJobsAt(app, '2027-04-05T09:00:00+02:00');

  const [pdfText] = await waitForEmailedPdfs(landlord, 1);
  expect(pdfText).toContain('A-2027-0001');
  expect((await landlord.getSentEmails())[0].to).toEqual(['lea.fontaine@example.com']);
  expect(await listSendStates(landlord)).toEqual(['sent']);
  await pressButton(page, 'Notifications, 1 unread');
  await page.getByRole('button', { name: /Sent automatically, Due notice A-2027-0001/ }).click();
  await expect(page.getByRole('button', { name: /A-2027-0001.*Sent$/ })).toBeVisible();
});

for (const [timing, email] of [
  ['an immediate', 'refuse@example.com'],
  ['a late', 'bounce@example.com'],
]) {
  test(`${timing} bounce is flagged on the document, on Home and in Tenants`, async ({
    page,
    app,
    landlord,
  }) => {
    const { document } = await createRentDocument(landlord, { tenant: { email } });
    await app.open(landlord);

    await sendFromViewer(app, document);

    await expect(page.getByText(`The address ${email} was refused.`)).toBeVisible();
    expect(await listSendStates(landlord)).toEqual(['bounced']);
    await pressButton(page, 'Back');
    await expect(page.getByText('Check Léa Fontaine’s email')).toBeVisible();
    await getTab(page, 'Tenants').click();
    await expect(page.getByText('Check the email address')).toBeVisible();
  });
}

test('of two tenants, only the one who bounced is flagged', async ({ page, app, landlord }) => {
  const { document } = await createSharedReceipt(landlord);
  await app.open(landlord);

  await sendDocument(landlord, document);

  await expect(page.getByText(/^Check .*’s email$/)).toHaveText(['Check Noé Perrin’s email']);
  await getTab(page, 'Tenants').click();
  await expect(page.getByText('Check the email address')).toHaveCount(1);
});

test('a bounce’s notification leads to the fix and the resend', async ({ page, app, landlord }) => {
  const { document } = await createSharedReceipt(landlord);
  await sendDocument(landlord, document);
  await app.open(landlord);

  await getBell(page).click();
  await page.getByRole('button', { name: /didn’t reach bounce@example.com/ }).click();
  await pressButton(page, 'Fix address');
  await page.getByLabel('Email of Noé Perrin').fill('noe@example.com');
  await pressButton(page, 'Save and send');

  await expect(getReceiptStatus(page, 'Sent$')).toBeVisible();
  expect((await landlord.getSentEmails()).at(-1).to).toContain('noe@example.com');
  await pressButton(page, 'Back');
  await expect(page.getByText('Now sent')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByText('Check Noé Perrin’s email')).toHaveCount(0);
});

test('a failed send is pushed, and Retry delivers it', async ({ page, app, landlord }) => {
  const { document, tenant } = await createRentDocument(landlord, {
    tenant: { email: 'defer@example.com' },
  });
  await openWithPush(app, landlord);
  await sendDocument(landlord, document);

  await exhaustRetries(app);
  await getBanner(page).filter({ hasText: 'Email not sent' }).click();
  await expect(page.getByText('The email couldn’t be sent')).toBeVisible();
  await landlord.api.patch(`/tenants/${tenant.id}`, { email: 'lea@example.com' });
  await page.getByRole('button', { name: /^(Retry|Try again)$/ }).click();

  await expect(getReceiptStatus(page, 'Sent$')).toBeVisible();
  expect(await listSendStates(landlord)).toEqual(['failed', 'sent']);
});

test('a notice blocked by a missing address leads to the tenant’s form', async ({
  page,
  app,
  landlord,
}) => {
  await landlord.createRental({
    tenant: { email: null },
    lease: { dueDay: 10, autoSendNotice: true },
  });
  await app.open(landlord);
  await runJobsAt(app, '2027-04-05T09:00:00+02:00');

  await getBell(page).click();
  await page.getByRole('button', { name: /Add the address$/ }).click();

  await expect(page.getByRole('textbox', { name: 'First name' })).toHaveValue('Léa');
});

test('a payment from another phone appears without a refresh', async ({ page, app, landlord }) => {
  const { rentPeriod } = await landlord.createRental();
  await app.open(landlord);
  await expect(getRentRow(page, /Léa Fontaine.*Due/)).toBeVisible();

  await createPayment(landlord, rentPeriod);

  await expect(getRentRow(page, /Léa Fontaine.*Paid/)).toBeVisible();
});
