import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildRental, buildTenant } from '../../../test/factories';
import { fillField, pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import { saveTenant } from '../../features/tenants';
import { selectOperations, selectRecord } from '../../sync';

jest.useFakeTimers();

const getRequests = (store) =>
  selectOperations(store.getState()).map(({ method, url, body }) => ({ method, url, body }));

function renderTenant(routeName, overrides) {
  const tenant = buildTenant({ id: 'lea', ...overrides });
  return renderApp({ records: { tenants: [tenant] }, route: [routeName, { tenantId: 'lea' }] });
}

describe('the form', () => {
  test('queues a new tenant with cleaned values', async () => {
    const { store } = await renderApp({ route: ['TenantForm'] });
    fillField('First name', ' Zoé ');
    fillField('Last name', 'D’Haëne-Œuvray');
    fillField('Email (optional)', 'Zoe@Example.com ');

    await pressButton('Save');

    expect(getRequests(store)).toMatchObject([
      {
        method: 'POST',
        url: '/tenants',
        body: {
          firstName: 'Zoé',
          lastName: 'D’Haëne-Œuvray',
          email: 'zoe@example.com',
          phone: null,
        },
      },
    ]);
  });

  test('queues one tenant on a double tap', async () => {
    const { store } = await renderApp({ route: ['TenantForm'] });
    fillField('First name', 'Zoé');
    fillField('Last name', 'Martin');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(getRequests(store)).toHaveLength(1);
  });

  test('does not overwrite a field that changed elsewhere while it was open', async () => {
    const { store } = await renderTenant('TenantForm');
    await act(() => store.dispatch(saveTenant({ tenantId: 'lea', values: { lastName: 'Roux' } })));
    fillField('Phone (optional)', '06 12 34 56 78');

    await pressButton('Save');

    expect(selectRecord(store.getState(), 'tenants', 'lea')).toMatchObject({
      lastName: 'Roux',
      phone: '06 12 34 56 78',
    });
  });

  test('shows a storage failure and keeps the input', async () => {
    const { adapters } = await renderTenant('TenantForm');
    adapters.storage.multiSet = adapters.storage.setItem = () =>
      Promise.reject(new Error('Disk full'));
    fillField('Last name', 'Roux');

    await pressButton('Save');

    expect(screen.getByText(/couldn’t be saved on your phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Roux');
  });
});

describe('a bounced address', () => {
  test('is confirmed from the tenant’s page', async () => {
    const { store } = await renderTenant('TenantDetail', { emailSuspect: true });

    await pressButton('It’s correct');

    expect(getRequests(store)).toEqual([
      { method: 'PATCH', url: '/tenants/lea', body: { emailSuspect: false } },
    ]);
  });

  test.each([
    ['Email (optional)', 'lea@example.org', false],
    ['Last name', 'Roux', true],
  ])('after editing "%s" to %s has emailSuspect %s', async (label, text, expected) => {
    const { store } = await renderTenant('TenantForm', { emailSuspect: true });
    fillField(label, text);

    await pressButton('Save');

    expect(selectRecord(store.getState(), 'tenants', 'lea').emailSuspect).toBe(expected);
  });
});

test('Call dials the number without its separators or trunk prefix', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderTenant('TenantDetail', { phone: '+33 (0)6 12.34.56.78' });

  await pressButton(/^Call/);

  expect(openUrl).toHaveBeenCalledWith('tel:+33612345678');
});

test('the tenant’s page shows what is still due', async () => {
  const { tenant, records } = buildRental({
    lease: { startDate: '2027-03-01', createdOn: '2027-03-01' },
  });

  await renderApp({ records, route: ['TenantDetail', { tenantId: tenant.id }] });

  expect(screen.getByText('€1,700.00')).toBeOnTheScreen();
});

describe('the list', () => {
  test('has no search box while it is short', async () => {
    await renderTenant('Tenants');

    expect(screen.queryByLabelText(/^Search/)).toBeNull();
  });

  test.each(['06.39.98', '063998'])('finds a phone number searched as %s', async (query) => {
    const otherTenants = Array.from({ length: 7 }, () => buildTenant({ phone: null }));
    const tenants = [...otherTenants, buildTenant({ firstName: 'Zoé', phone: '06.39.98.12.45' })];
    await renderApp({ records: { tenants }, route: ['Tenants'] });

    fillField(/^Search/, query);

    expect(screen.getByText('Zoé Fontaine')).toBeOnTheScreen();
  });

  test('finds an archived tenant without accents once it is long', async () => {
    const otherTenants = Array.from({ length: 7 }, () => buildTenant());
    const tenants = [...otherTenants, buildTenant({ firstName: 'Zoé', archived: true })];
    await renderApp({ records: { tenants }, route: ['Tenants'] });

    fillField(/^Search/, 'zoe');

    expect(screen.getByText('Zoé Fontaine')).toBeOnTheScreen();
    expect(screen.queryByText('Léa Fontaine')).toBeNull();
  });
});
