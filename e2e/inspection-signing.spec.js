const { expect } = require('./support');
const { addTenant, test, waitForDocuments } = require('./support/InspectionFlow');

test.describe.configure({ timeout: 120_000 });

test('an entry report locks only once the tenant has signed too', async ({
  page,
  app,
  landlord,
  flow,
}) => {
  await flow.start(await flow.openRental(landlord, { property: { type: 'room' } }));
  await flow.press('Add a room');
  await flow.chooseAction('Bathroom');
  await flow.getRow('Bedroom').click();
  await flow.addComment('Walls', 'Two nail holes');
  await flow.addPhotos('Walls', 2);
  await flow.press('Back');
  await flow.openSignatures();

  await flow.signAs('Claire Moreau');

  await expect(flow.getButton('Sign and finish')).toBeDisabled();
  await app.synchronize();
  expect(await landlord.getRecords('inspections')).toMatchObject([{ status: 'draft' }]);

  await flow.signAs('Léa');

  await expect(flow.getText(/E-2027-0001/)).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  const [inspection] = await landlord.getRecords('inspections');
  expect(inspection).toMatchObject({ status: 'signed', rooms: [{}, {}] });
  expect(await flow.readPdf()).toContain('Two nail holes');
});

test('three tenants must all sign, and all are on the emailed PDF', async ({
  server,
  landlord,
  flow,
}) => {
  const tenants = [
    await landlord.createTenant(),
    await landlord.createTenant({
      firstName: 'Hugo',
      lastName: 'Marchand',
      email: 'hugo@example.com',
    }),
    await landlord.createTenant({
      firstName: 'Zoé',
      lastName: "D'Haëne-Œuvray",
      email: 'zoe@example.com',
    }),
  ];
  const tenantIds = tenants.map(({ id }) => id);
  await flow.start(await flow.openRental(landlord, { lease: { tenantIds } }));
  await flow.openSignatures();
  for (const name of ['Claire Moreau', 'Léa', 'Hugo']) await flow.signAs(name);

  await expect(flow.getButton('Sign and finish')).toBeDisabled();

  await flow.signAs('Zoé');
  await flow.press('Send');

  await expect.poll(() => landlord.getSentEmails(), { timeout: 30_000 }).toHaveLength(1);
  const [email] = await landlord.getSentEmails();
  const pdfText = await server.getAttachmentText(email);
  for (const name of ['Léa Fontaine', 'Hugo Marchand', "Zoé D'Haëne-Œuvray"]) {
    expect(pdfText).toContain(name);
  }
  expect(await server.countAttachmentImages(email)).toBe(4);
});

test('a tenant can sign ahead of the landlord', async ({ page, landlord, app, flow }) => {
  const lease = await flow.openRental(landlord);
  await addTenant(landlord, lease);
  await app.synchronize();
  await flow.start(lease);
  await flow.openSignatures();

  await flow.press('Change signer');
  await page.getByRole('dialog').getByText('Hugo Marchand').click();
  await flow.signAs('Hugo');

  await expect(flow.getText('1 of 3 has signed')).toBeVisible();
});

test('a dot is not a signature', async ({ page, landlord, flow }) => {
  await flow.start(await flow.openRental(landlord));
  await flow.openSignatures();

  await page.getByTestId('signature-pad').click();
  await page.getByRole('checkbox', { name: 'Read and approved' }).click();

  await expect(flow.getButton('Sign and pass the phone')).toBeDisabled();
});

test('a representative signs for an absent tenant', async ({ page, landlord, flow }) => {
  await flow.start(await flow.openRental(landlord));
  await flow.openSignatures();
  await flow.signAs('Claire Moreau');

  await flow.press('Someone signs for Léa');
  await page.getByRole('textbox', { name: 'Representative’s full name' }).fill('Marc Fontaine');
  await page.getByRole('textbox', { name: 'Representative’s address' }).fill('3 rue Neuve, Lyon');
  await flow.press('Save');
  await flow.signAs('Marc Fontaine');

  const [{ snapshot }] = await waitForDocuments(landlord);
  expect(snapshot.signatures[1]).toMatchObject({
    name: 'Léa Fontaine',
    representative: { name: 'Marc Fontaine', address: '3 rue Neuve, Lyon' },
  });
});
