const { expect, test } = require('./support');
const { fillFields, pressButton } = require('./support/forms');
const {
  addFailingTenant,
  addRefusedTenant,
  payRefusedAdjustment,
} = require('./support/rejections');
const { waitForEmailedPdfs } = require('./support/rent');

test.describe('a refused tenant', () => {
  test.beforeEach(async ({ page, app, landlord }) => {
    await app.open(landlord);
    await addRefusedTenant(page, app);
    await app.navigate('Home');
    await pressButton(page, '1 change needs your attention');
  });

  test('a rejected change names the field that the server refused', async ({ page }) => {
    await expect(page.getByRole('alert')).toContainText('Email: Enter an address like');
  });

  test('Fix opens the kept input, and saving it syncs the record', async ({ page, landlord }) => {
    await pressButton(page, 'Fix');
    await expect(page.getByRole('textbox', { name: 'Last name' })).toHaveValue('Marchand');

    await fillFields(page, { 'Email (optional)': 'hugo@example.com' });
    await pressButton(page, 'Save');

    await expect(page.getByText('Nothing is waiting')).toBeVisible();
    expect(await landlord.getRecords('tenants')).toMatchObject([
      { lastName: 'Marchand', email: 'hugo@example.com' },
    ]);
  });

  test('Discard removes the rejected record after a confirmation', async ({ page, app }) => {
    await pressButton(page, 'Discard');
    await pressButton(page.getByRole('dialog'), 'Discard');

    await expect(page.getByText('Nothing is waiting')).toBeVisible();
    await app.navigate('Tenants');
    await expect(page.getByText('Add your first tenant')).toBeVisible();
  });
});

test('a receipt waits for a refused adjustment, and includes it after Fix', async ({
  page,
  app,
  landlord,
}) => {
  await payRefusedAdjustment(page, app, landlord);

  await pressButton(page, 'Fix');
  await pressButton(page, 'Void and save');

  expect(await waitForEmailedPdfs(landlord, 1)).toEqual([expect.stringContaining('900.00')]);
});

test('a change that always gets a 500 can be discarded', async ({ page, app, landlord }) => {
  await app.open(landlord);
  await addFailingTenant(page, app);
  await app.navigate('Home');
  await pressButton(page, '1 change needs your attention');

  await pressButton(page, 'Discard');
  await pressButton(page.getByRole('dialog'), 'Discard');

  await expect(page.getByText('Nothing is waiting')).toBeVisible();
});
