import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildRental } from '../../test/factories';
import { renderApp } from '../../test/renderApp';
import { saveTenant } from '../features/tenants';

jest.useFakeTimers();

async function openTab(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
  // react-native-screens freezes the previous tab in a timer.
  await act(() => jest.advanceTimersByTimeAsync(0));
}

async function renameTenantOnAnotherTab() {
  const { records, tenant } = buildRental();
  const { store } = await renderApp({ records });
  await openTab('Inspections');
  await act(() =>
    store.dispatch(saveTenant({ tenantId: tenant.id, values: { firstName: 'Zoé' } })),
  );
}

test('a hidden tab does not render a write', async () => {
  await renameTenantOnAnotherTab();

  expect(screen.queryByText('Zoé Fontaine', { includeHiddenElements: true })).toBeNull();
});

test('a hidden tab shows the write when it is opened again', async () => {
  await renameTenantOnAnotherTab();

  await openTab('Home');

  expect(screen.getByText('Zoé Fontaine')).toBeOnTheScreen();
});
