const { expect } = require('@playwright/test');

const { fillFields, pressButton } = require('./forms');

/** Locates the Home rows whose accessible name matches `pattern`. */
function getRentRow(page, pattern = /Léa Fontaine/) {
  return page.getByRole('button', { name: pattern });
}

function getSnackbar(page) {
  return page.getByRole('status');
}

/** Records a transfer through the API. */
function createPayment(landlord, rentPeriod, fields = {}) {
  return landlord.api.create('/payments', {
    rentPeriodId: rentPeriod.id,
    amountCents: rentPeriod.totalCents,
    paidOn: '2027-04-02',
    method: 'transfer',
    ...fields,
  });
}

/** Fills the payment sheet of the open period and saves it. */
async function addPayment(app, amountText, { paidOn } = {}) {
  const { page } = app;
  await pressButton(page, 'Add payment');
  await fillFields(page, { Amount: amountText });
  if (paidOn) await app.pickDate(page.getByRole('button', { name: /^Received on/ }), paidOn);
  await page.getByRole('button', { name: /^Save (payment|over \d+ months)$/ }).click();
  await expect(page.getByRole('heading', { name: 'Add a payment' })).toBeHidden();
}

async function openAdjustmentSheet(page) {
  await pressButton(page, 'More actions');
  await page.getByRole('button', { name: /Adjust the charges/ }).click();
  await expect(page.getByRole('radio', { name: 'Reduction' })).toBeVisible();
}

/** Waits until exactly `count` emails were sent, and resolves to the text of their PDFs. */
async function waitForEmailedPdfs(landlord, count) {
  await expect.poll(() => landlord.getSentEmails()).toHaveLength(count);
  const emails = await landlord.getSentEmails();
  return Promise.all(emails.map((email) => landlord.server.getAttachmentText(email)));
}

module.exports = {
  addPayment,
  createPayment,
  getRentRow,
  getSnackbar,
  openAdjustmentSheet,
  waitForEmailedPdfs,
};
