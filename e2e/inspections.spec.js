const { expect } = require('./support');
const { test, waitForDocuments } = require('./support/InspectionFlow');

test.describe.configure({ timeout: 120_000 });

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
  expect(await server.countAttachmentImages(email)).toBe(62);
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
