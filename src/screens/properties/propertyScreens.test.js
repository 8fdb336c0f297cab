import { screen } from '@testing-library/react-native';

import { buildLease, buildProperty, buildRental } from '../../../test/factories';
import { fillField, pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import { listQueuedBodies } from '../../../test/rentActions';

jest.useFakeTimers();

function renderForm(overrides, options) {
  const property = buildProperty(overrides);
  return renderApp({
    records: { properties: [property] },
    route: ['PropertyForm', { propertyId: property.id }],
    ...options,
  });
}

test('an edit sends only the changed field, read with a decimal comma', async () => {
  const { store } = await renderForm();
  fillField('Surface (optional)', '44,5');

  await pressButton('Save');

  expect(listQueuedBodies(store)).toEqual([{ surfaceM2: 44.5 }]);
});

test('saving an unchanged form in French queues nothing', async () => {
  const { store } = await renderForm({ surfaceM2: 44.5 }, { language: 'fr' });

  await pressButton('Enregistrer');

  expect(listQueuedBodies(store)).toEqual([]);
});

test('an error under the collapsed details opens them', async () => {
  await renderForm();
  await pressButton(/^More details/);
  fillField('Owner’s address', '3 rue Bouffard');
  await pressButton(/^More details/);

  await pressButton('Save');

  expect(screen.getByText('Enter the owner’s name, or clear their address.')).toBeOnTheScreen();
});

test('a property with two leases shows the sum of their rents', async () => {
  const { records, property, tenant, lease } = buildRental();
  const secondLease = buildLease({
    propertyId: property.id,
    tenantIds: [tenant.id],
    rentCents: 40_000,
  });

  await renderApp({ records: { ...records, leases: [lease, secondLease] }, route: ['Properties'] });

  expect(screen.getByText('€1,300.00')).toBeOnTheScreen();
});

test('an archived property is listed on request', async () => {
  await renderApp({
    records: { properties: [buildProperty({ archived: true })] },
    route: ['Properties'],
  });
  expect(screen.queryByText('Studio Croix-Rousse')).toBeNull();

  await pressButton('Show 1 archived property');

  expect(screen.getByText('Studio Croix-Rousse')).toBeOnTheScreen();
});

test.each([
  ['flat', 'From the energy certificate (DPE). The rent of an F or G home can’t be raised.'],
  ['other', 'From the energy certificate (DPE).'],
])('gives the energy class hint of the type %s', async (type, expectedHint) => {
  await renderForm({ type });

  await pressButton(/^More details/);

  expect(screen.getByText(expectedHint)).toBeOnTheScreen();
});
