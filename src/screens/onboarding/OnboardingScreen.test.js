import { act, screen } from '@testing-library/react-native';

import { buildProperty, buildTenant } from '../../../test/factories';
import { fillField, pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import { saveTenant } from '../../features/tenants';
import { selectRecords } from '../../sync';

jest.useFakeTimers();

const TENANT_STEP = ['Onboarding', { step: 2 }];

/** Changes the store as a pull of another phone's tenant would. */
const addTenantNamedHugo = (store) =>
  act(() => store.dispatch(saveTenant({ values: { firstName: 'Hugo', lastName: 'Marchand' } })));

const listFirstNames = (store) =>
  selectRecords(store.getState(), 'tenants')
    .map((tenant) => tenant.firstName)
    .sort();

async function submitTenantNamedZoe() {
  fillField('First name', 'Zoé');
  fillField('Last name', 'Martin');
  await pressButton('Continue');
}

test('the tenant step does not overwrite a tenant that arrives while it is open', async () => {
  const { store } = await renderApp({ route: TENANT_STEP });
  await addTenantNamedHugo(store);

  await submitTenantNamedZoe();

  expect(listFirstNames(store)).toEqual(['Hugo', 'Zoé']);
});

test('the tenant step still edits its tenant after a second one arrives', async () => {
  const { store } = await renderApp({ records: { tenants: [buildTenant()] }, route: TENANT_STEP });
  await addTenantNamedHugo(store);

  await submitTenantNamedZoe();

  expect(listFirstNames(store)).toEqual(['Hugo', 'Zoé']);
});

test('with several properties, the tenant step leads to the lease form', async () => {
  const properties = [buildProperty(), buildProperty()];
  await renderApp({ records: { properties }, route: TENANT_STEP });

  await submitTenantNamedZoe();

  expect(await screen.findByText('New lease')).toBeOnTheScreen();
});
