const { createEmailAddress, drawSignature, expect, test } = require('./support');
const { fillFields, pressButton } = require('./support/forms');
const { signInByEmail } = require('./support/signIn');

const PROFILE = {
  'Full name': 'Claire Aubert',
  'Postal address': '8 rue Judaïque\n33000 Bordeaux',
};
const TENANT = { 'First name': 'Léa', 'Last name': 'Fontaine' };

const expectHeading = (page, name) => expect(page.getByRole('heading', { name })).toBeVisible();

test('the three steps lead to one period of 850 € marked Due', async ({ page, app, server }) => {
  const email = createEmailAddress();
  await app.open();
  await signInByEmail(page, server, email);

  await fillFields(page, PROFILE);
  await pressButton(page, 'Continue');
  await fillFields(page, { ...TENANT, 'Email (optional)': 'lea@example.com' });
  await pressButton(page, 'Continue');
  await fillFields(page, { Name: 'T2 Saint-Michel', Address: '14 rue des Faures, Bordeaux' });
  await pressButton(page, 'Continue');
  await fillFields(page, { Rent: '800', Charges: '50' });
  await expect(page.getByRole('button', { name: 'Due day, 5th' })).toBeVisible();
  await pressButton(page, 'Finish');

  const rentRow = page.getByRole('button', { name: /Léa Fontaine/ });
  await expect(rentRow).toContainText('€850.00');
  await expect(rentRow).toContainText('Due');
  await expect(page.getByText('Get ready for your first receipt')).toBeHidden();
  const landlord = await server.createLandlord({ email, profile: null });
  await expect
    .poll(() => landlord.getRecords('rentPeriods'))
    .toMatchObject([{ month: '2027-04', totalCents: 85_000, status: 'due' }]);
});

test('skipped steps are resumed from the checklist on Home', async ({ page, app, server }) => {
  await app.open();
  await signInByEmail(page, server, createEmailAddress());
  for (const step of [1, 2, 3]) {
    await expectHeading(page, `Step ${step} of 3`);
    await pressButton(page, 'Skip');
  }
  await expect(page.getByText('0 of 3')).toBeVisible();

  await pressButton(page, 'Your first tenant');
  await fillFields(page, TENANT);
  await pressButton(page, 'Continue');
  await expectHeading(page, 'Step 3 of 3');
  await pressButton(page, 'Back');

  await expect(page.getByText('1 of 3')).toBeVisible();
});

test('going back a step edits the tenant instead of adding another', async ({
  page,
  app,
  server,
}) => {
  const email = createEmailAddress();
  await app.open();
  await signInByEmail(page, server, email);
  await pressButton(page, 'Skip');
  await fillFields(page, TENANT);
  await pressButton(page, 'Continue');
  await expectHeading(page, 'Step 3 of 3');

  await pressButton(page, 'Back');
  await fillFields(page, { 'Last name': 'Roux' });
  await pressButton(page, 'Continue');

  const landlord = await server.createLandlord({ email, profile: null });
  await expect
    .poll(() => landlord.getRecords('tenants'))
    .toMatchObject([{ firstName: 'Léa', lastName: 'Roux' }]);
});

test('skipping a step with typed text asks first', async ({ page, app, server }) => {
  await app.open();
  await signInByEmail(page, server, createEmailAddress());
  await fillFields(page, { 'Full name': 'Claire' });

  await pressButton(page, 'Skip');
  await pressButton(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Full name' })).toHaveValue('Claire');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Skip');
  await pressButton(page, 'Discard');

  await expectHeading(page, 'Step 2 of 3');
});

test('a cancelled skip of the last step keeps the back arrow', async ({ page, app, server }) => {
  await app.open();
  await signInByEmail(page, server, createEmailAddress());
  for (const step of [2, 3]) {
    await pressButton(page, 'Skip');
    await expectHeading(page, `Step ${step} of 3`);
  }
  await page.getByRole('textbox').first().fill('Studio');

  await pressButton(page, 'Skip');
  await pressButton(page, 'Keep editing');

  await expect(page.getByRole('button', { name: 'Back', exact: true })).toBeVisible();
});

test('a signature drawn in dark mode reaches the server in dark ink', async ({
  page,
  app,
  server,
  landlord,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.open(landlord);
  await app.navigate('ProfileForm');

  await page.getByRole('button', { name: /^Add your signature/ }).click();
  await drawSignature(page.getByTestId('signature-pad'));
  await pressButton(page, 'Use this signature');
  await pressButton(page, 'Save');

  const getSignatureUrl = async () => (await landlord.api.get('/landlord')).signatureUrl;
  await expect.poll(getSignatureUrl).toMatch(/\.png$/);
  const opaqueColor = await page.evaluate(
    async ({ url, token }) => {
      const reply = await fetch(url, { headers: { Authorization: `Bearer ${token}` } });
      const image = await window.createImageBitmap(await reply.blob());
      const context = new window.OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.width, image.height);
      const alphaIndex = data.findIndex((value, index) => index % 4 === 3 && value === 255);
      return [...data.slice(alphaIndex - 3, alphaIndex)];
    },
    { url: server.url + (await getSignatureUrl()), token: landlord.session.token },
  );
  expect(opaqueColor).toEqual([27, 37, 89]);
});
