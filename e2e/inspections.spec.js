const { expect } = require('./support');
const { addTenant, test } = require('./support/InspectionFlow');

test.describe.configure({ timeout: 120_000 });

/** Resolves to the documents of the server once it holds `count` of them. */
async function waitForDocuments(landlord, count = 1) {
  await expect
    .poll(() => landlord.getRecords('documents'), { timeout: 60_000 })
    .toHaveLength(count);
  return landlord.getRecords('documents');
}

/** Resolves to the number of images drawn in the PDF that `email` carries. */
async function countAttachmentImages(server, email) {
  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const response = await fetch(new URL(email.attachments[0].url, server.url));
  const pdf = await getDocument({ data: new Uint8Array(await response.arrayBuffer()) }).promise;
  let imageCount = 0;
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const { fnArray } = await (await pdf.getPage(pageNumber)).getOperatorList();
    imageCount += fnArray.filter((operator) => operator === OPS.paintImageXObject).length;
  }
  await pdf.destroy();
  return imageCount;
}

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

test('an exit report is prefilled beside the entry conditions', async ({ landlord, flow }) => {
  const lease = await flow.openRental(landlord, { property: { type: 'room' } });
  await flow.start(lease);
  await flow.getRow('Bedroom').click();
  await flow.getCondition('Floor', 'New').click();
  await flow.addComment('Floor', 'Laid last month');
  await flow.addPhotos('Floor', 1);
  await flow.press('Back');
  await flow.openSignatures();
  await flow.signAsLandlordAndTenant();

  await flow.start(lease);
  await flow.getRow('Bedroom').click();

  await expect(flow.getText('At move-in: New')).toHaveCount(1);
  await expect(flow.getText('At move-in: Good')).toHaveCount(6);
  await expect(flow.getText('Laid last month')).toBeVisible();
  await expect(flow.getButton('Floor, at move-in, photo 1')).toBeVisible();

  await flow.getCondition('Floor', 'Poor').click();
  await flow.addPhotos('Floor', 1);
  await flow.press('Back');
  await flow.openSignatures();
  await flow.signAsLandlordAndTenant();

  const documents = await waitForDocuments(landlord, 2);
  expect(documents.find(({ snapshot }) => snapshot.isExit).snapshot.changes).toMatchObject([
    {
      name: 'Floor',
      entryCondition: 'new',
      condition: 'poor',
      isWorse: true,
      photoNumbers: [1, 2],
    },
  ]);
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
  expect(await countAttachmentImages(server, email)).toBe(4);
});

test('a report made offline survives a restart and an interrupted upload', async ({
  page,
  app,
  landlord,
  flow,
}) => {
  const lease = await flow.openRental(landlord);
  await app.goOffline();
  await flow.start(lease);
  await flow.getRow('Kitchen').click();
  await flow.addComment('Worktop', 'Burn mark by the hob');
  await flow.addPhotos('Worktop', 3);
  await flow.press('Back');
  await flow.openSignatures();
  await flow.signAs('Claire Moreau');

  await app.restart();
  await app.navigate('Inspections');
  await flow.getRow('Move-in').click();
  await flow.press('Continue signing');
  await flow.signAs('Léa');
  await expect(flow.getText(/Number pending/)).toBeVisible();
  await app.restart();
  await app.navigate('Inspections');
  await expect(page.getByRole('button', { name: /^1 pending/ })).toBeVisible();
  await app.dropNextReply('POST', '/files');
  await app.goOnline();

  const [{ snapshot }] = await waitForDocuments(landlord);
  expect(snapshot.signatures).toHaveLength(2);
  expect(snapshot.rooms[2].items[5]).toMatchObject({
    comment: 'Burn mark by the hob',
    photoNumbers: [1, 2, 3],
  });
  expect(await landlord.getRecords('inspections')).toHaveLength(1);
});

test('a report with 60 photos, signed offline, has them all in its PDF', async ({
  app,
  server,
  landlord,
  flow,
}) => {
  test.setTimeout(400_000);
  const lease = await flow.openRental(landlord);
  await app.goOffline();
  await flow.start(lease);
  for (const roomName of ['Entrance', 'Living room', 'Kitchen', 'Bedroom']) {
    await flow.getRow(roomName).click();
    for (const itemName of ['Walls', 'Floor', 'Ceiling']) await flow.addPhotos(itemName, 5);
    await flow.press('Back');
  }
  await flow.openSignatures();
  await flow.signAsLandlordAndTenant();
  await flow.press('Send');

  await app.goOnline();

  await expect.poll(() => landlord.getSentEmails(), { timeout: 120_000 }).toHaveLength(1);
  const [email] = await landlord.getSentEmails();
  expect(await countAttachmentImages(server, email)).toBe(62);
});

test('a two-room flat reaches the signatures in 20 taps or fewer', async ({
  page,
  app,
  landlord,
  flow,
}) => {
  await flow.openRental(landlord);
  await app.navigate('Inspections');
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });

  await flow.press('New inspection');
  await flow.press('Start the inspection');
  await flow.press('Electricity, Add');
  await page.keyboard.type('12105');
  await flow.press('One more: Front door');
  await flow.press('Done');
  await flow.press('Continue with Entrance');
  for (const nextRoom of ['Living room', 'Kitchen', 'Bedroom', 'Bathroom', 'Toilet']) {
    await flow.press('Mark the rest good');
    await flow.press(`Next: ${nextRoom}`);
  }
  await flow.press('Mark the rest good');
  await flow.press('Review and sign');
  await flow.press('Go to signatures');

  await expect(page.getByTestId('signature-pad')).toBeVisible();
  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(20);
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

test('a paper entry report allows an exit report', async ({ app, landlord, flow }) => {
  const lease = await flow.openRental(landlord);
  await app.navigate('NewInspection', { leaseId: lease.id });
  await flow.getRow('Move-in done on paper?').click();
  await flow.addPhotos('Signed pages', 2);
  await flow.press('Record the paper report');
  await flow.press('Record and lock');

  await flow.getRow('Start the move-out inspection').click();
  await flow.press('Start the inspection');
  await flow.openSignatures();
  await flow.signAsLandlordAndTenant();

  const documents = await waitForDocuments(landlord, 2);
  const exitDocument = documents.find(({ snapshot }) => snapshot.isExit);
  expect(exitDocument.snapshot.entry).toEqual({ date: '2027-04-01', isPaper: true });
});

test('an addendum is signed as its own document', async ({ page, landlord, flow }) => {
  await flow.start(await flow.openRental(landlord));
  await flow.openSignatures();
  await flow.signAsLandlordAndTenant();

  await flow.getRow('Add an addendum').click();
  await page.getByRole('textbox', { name: 'What is added to the report' }).fill('The tap drips');
  await flow.press('Review and sign');
  await flow.press('Go to signatures');
  await flow.signAsLandlordAndTenant();

  const documents = await waitForDocuments(landlord, 2);
  expect(documents.map(({ number, snapshot }) => [number, snapshot.remarks]).sort()).toEqual([
    ['E-2027-0001', null],
    ['E-2027-0002', 'The tap drips'],
  ]);
});
