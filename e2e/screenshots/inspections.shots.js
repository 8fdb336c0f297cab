const { expect, LONG_NAMES, MAIN_VARIANTS, test } = require('../support');
const { InspectionFlow } = require('../support/InspectionFlow');

test.describe.configure({ timeout: 300_000 });

test('inspections: entry and exit', async ({ page, app, landlord, capture }) => {
  const flow = new InspectionFlow(app);
  const { lease } = await landlord.createRental({ property: { label: 'T2 Saint-Michel' } });
  await app.open(landlord);
  await app.navigate('Inspections');
  await capture('inspections/tab-empty', ['fr-narrow']);
  await flow.press('New inspection');
  await capture('inspections/new', ['fr-narrow', 'dark']);
  await flow.press('Start the inspection');
  await capture('inspections/editor-entry');

  await flow.press('Electricity, Add');
  await page.getByRole('textbox', { name: 'Electricity' }).fill('12105');
  await page.getByRole('textbox', { name: 'Water' }).fill('198,5');
  await flow.addPhotos('Electricity', 1);
  await flow.press('One more: Front door');
  await flow.press('One more: Front door');
  await flow.press('One more: Letterbox');
  await capture('inspections/meters-entry');
  await flow.press('Done');
  await flow.getRow('Living room').click();
  await flow.getCondition('Walls', 'Good').click();
  await flow.getCondition('Ceiling', 'New').click();
  await flow.addComment('Floor', 'Varnished oak parquet.');
  await flow.addPhotos('Floor', 1);
  await capture('inspections/room-entry');
  await flow.press('Back');
  await flow.openSummary();
  await capture('inspections/summary-blocked', ['fr-narrow', 'dark']);
  await flow.press('Mark the rest good');
  await flow.press('Go to signatures');
  await capture('inspections/signature-blank', ['fr-narrow']);
  await flow.signAs('Claire Moreau');
  await flow.drawAndApprove();
  await capture('inspections/signature', ['fr', 'dark']);
  await flow.press('Sign and finish');
  await capture('inspections/signed', MAIN_VARIANTS);

  await app.setClock('2027-04-15T10:00:00Z');
  await app.navigate('NewInspection', { leaseId: lease.id });
  await capture('inspections/new-exit');
  await flow.press('Start the inspection');
  await flow.press('Electricity, Add');
  await page.getByRole('textbox', { name: 'Electricity' }).fill('18420');
  await page.getByRole('textbox', { name: 'Water' }).fill('31,4');
  await page.getByRole('textbox', { name: 'Gas' }).fill('1.2.3');
  await flow.press('One fewer: Front door');
  await capture('inspections/meters-exit', ['fr-narrow']);
  await page.getByRole('textbox', { name: 'Gas' }).clear();
  await flow.press('Done');
  await capture('inspections/meters-lower');
  await flow.press('Correct it');
  await page.getByRole('textbox', { name: 'Water' }).fill('312,4');
  await flow.press('Done');
  await flow.press('Continue with Entrance');
  await flow.press('Mark the rest unchanged');
  await flow.press('Next: Living room');
  await flow.getCondition('Walls', 'Good').click();
  await flow.getCondition('Floor', 'Poor').click();
  await page
    .getByRole('textbox', { name: 'Comment: Floor' })
    .fill('Deep scratch in the parquet by the window, about 40 cm.');
  await flow.addPhotos('Floor', 2);
  await capture('inspections/room-exit', MAIN_VARIANTS);
  await flow.press('Floor, photo 1');
  await capture('inspections/photo');
  await flow.press('Close');
  await flow.press('More actions: Door');
  await capture('inspections/item-menu', ['fr-narrow']);
  await flow.chooseAction('Mark as missing');
  await flow.press('Mark the rest unchanged');
  await flow.press('Back');
  await capture('inspections/editor-exit', [...MAIN_VARIANTS, 'tall']);
  await app.navigate('Inspections');
  await capture('inspections/tab', MAIN_VARIANTS);
  await flow.getRow('Move-out').click();
  await flow.openSummary();
  await flow.press('Mark the rest unchanged');
  await capture('inspections/summary-exit', ['tall', 'fr-narrow']);
  await flow.press('Go to signatures');
  await flow.signAsLandlordAndTenant();
  await flow.getText('Signed').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(page.getByText('SHA-256').filter({ visible: true })).toBeInViewport({
      timeout: 300,
    });
  }).toPass();
  await capture('inspections/signed-end', ['dark']);
});

test('inspections: furnished, long names and sheets', async ({ page, app, landlord, capture }) => {
  const flow = new InspectionFlow(app);
  await app.open(landlord);
  await app.navigate('NewInspection');
  await capture('inspections/new-no-lease');
  const property = { ...LONG_NAMES.property, furnished: true };
  const otherTenant = await landlord.createTenant();
  const tenant = await landlord.createTenant(LONG_NAMES.tenant);
  await landlord.createRental({ property, lease: { tenantIds: [tenant.id, otherTenant.id] } });
  await app.synchronize();
  await app.goOffline();
  await flow.press('Start the inspection');
  await flow.press('Add a room');
  await capture('inspections/add-room');
  await flow.chooseAction('Another room…');
  await page.getByRole('textbox', { name: 'Name' }).fill('Buanderie sous l’escalier côté jardin');
  await capture('inspections/name-sheet');
  await flow.press('Save');
  await capture('inspections/editor-long', ['fr-narrow']);
  await flow.getRow('Furniture inventory').click();
  await flow.addPhotos('Bedding with duvet or blanket', 5);
  await capture('inspections/inventory', ['fr-narrow']);
  await app.updateSettings({ isCameraDenied: true });
  await flow.press('Add a photo: Hob');
  await flow.chooseAction('Take a photo');
  await capture('inspections/camera-denied');
  await flow.press('Go on without a photo');
  await flow.press('Back');
  await flow.openSignatures();
  await flow.signAs('Claire Moreau');
  await capture('inspections/signature-long', ['fr-narrow']);
  await flow.press('Someone signs for Marie-Charlotte');
  await capture('inspections/representative');
  await app.restart();
  await app.navigate('Inspections');
  await capture('inspections/tab-offline', ['fr-narrow']);
  await flow.getRow('Move-in').click();
  await capture('inspections/editor-signing');
  await flow.getRow('Kitchen').click();
  await flow.getCondition('Walls', 'Poor').click();
  await capture('inspections/clear-signatures');
});

test('inspections: paper report and addendum', async ({ page, app, landlord, capture }) => {
  const flow = new InspectionFlow(app);
  const { lease } = await landlord.createRental();
  await app.open(landlord);
  await app.navigate('NewInspection', { leaseId: lease.id });
  await page.getByRole('radio', { name: 'Move-out' }).click();
  await capture('inspections/new-without-entry', ['fr-narrow']);
  await flow.getRow('Move-in done on paper?').click();
  await flow.addPhotos('Signed pages', 2);
  await capture('inspections/paper', ['fr-narrow']);
  await flow.press('Record the paper report');
  await flow.press('Record and lock');
  await capture('inspections/paper-signed');
  await flow.getRow('Add an addendum').click();
  await capture('inspections/addendum', ['fr-narrow']);
});

test('inspections: conflict', async ({ app, landlord, capture }) => {
  const flow = new InspectionFlow(app);
  const { lease } = await landlord.createRental();
  await app.open(landlord);
  await flow.start(lease);
  await flow.editOnBothPhones(landlord);
  await app.goOnline();
  await expect(flow.getText('This is a second draft')).toBeVisible();
  await capture('inspections/conflict', ['fr-narrow']);
  await app.navigate('Inspections');
  await capture('inspections/tab-conflict');
});
