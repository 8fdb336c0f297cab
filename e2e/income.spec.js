const { readFile } = require('node:fs/promises');

const { parse } = require('papaparse');

const { expect, test } = require('./support');
const { pressButton } = require('./support/forms');

async function exportCsv(page, formatName) {
  await pressButton(page, 'Export payments');
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: formatName }).click();
  return readFile(await (await downloadPromise).path(), 'utf8');
}

test.describe('with December’s rent and part of January’s received in January', () => {
  test.use({ now: '2026-12-03T10:00:00Z' });

  test.beforeEach(async ({ page, app, landlord }) => {
    const { lease, rentPeriod } = await landlord.createRental({
      property: { label: '=2+2; T2' },
      lease: { startDate: '2026-12-01' },
    });
    await app.setClock('2027-01-20T10:00:00Z');
    const january = await landlord.api.post('/rent-periods', {
      leaseId: lease.id,
      month: '2027-01',
    });
    for (const payment of [
      { rentPeriodId: rentPeriod.id, amountCents: 85_000, paidOn: '2027-01-04' },
      { rentPeriodId: january.id, amountCents: 51_230, paidOn: '2027-01-12' },
    ]) {
      await landlord.api.create('/payments', { ...payment, method: 'transfer' });
    }
    await app.open(landlord);
    await app.goOffline();
    await expect(page.getByText('€512.30', { exact: true })).toBeVisible();
    await page.getByTestId('open-income').click();
  });

  test('Income collects what Home shows', async ({ page }) => {
    await expect(page.getByTestId('income-total')).toHaveText('€512.30');
  });

  test('the tax view counts both payments in January’s year', async ({ page }) => {
    await pressButton(page, 'Tax view');

    await expect(page.getByTestId('income-total')).toHaveText('€1,362.30');
  });

  test('the French CSV lists the tax view’s payments, with no formula', async ({ page }) => {
    await pressButton(page, 'Tax view');

    const csv = await exportCsv(page, 'For Excel in French');

    expect(csv.split('\r\n')).toEqual([
      '\ufeffReçu le;Mois;Bien;Locataires;Versé par;Mode;Loyer (€);Charges (€);Total (€);Quittance',
      `2027-01-04;Décembre 2026;"'=2+2; T2";Léa Fontaine;;Virement;800,00;50,00;850,00;`,
      `2027-01-12;Janvier 2027;"'=2+2; T2";Léa Fontaine;;Virement;482,16;30,14;512,30;`,
      '',
    ]);
  });
});

test('the demo account’s CSV adds up to the total on screen', async ({ page, app, server }) => {
  await app.open(await server.createDemoLandlord());
  await app.navigate('Income');
  const totalText = await page.getByTestId('income-total').textContent();

  const csv = await exportCsv(page, 'For Excel in English');

  const { data: rows } = parse(csv, { header: true, skipEmptyLines: true });
  const toCents = (text) => Number(text.replace(/\D/g, ''));
  expect(rows.reduce((sum, row) => sum + toCents(row['Total (€)']), 0)).toBe(toCents(totalText));
});
