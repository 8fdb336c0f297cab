// Renders each screen with the stylesheet that a phone gets, under the iOS and Android presets.
import { act, screen } from '@testing-library/react-native';

import { updatePreferences } from '../src/features/session';
import { signedInScreens, tabs } from '../src/navigation/routes';
import { buildReceiptedRental } from './documentFactories';
import { pressButton } from './formActions';
import { buildTestInspection } from './inspectionFactories';
import { loadNativeStyles } from './loadNativeStyles';
import { listNativeProblems } from './nativeTree';
import { renderApp } from './renderApp';

const { lease, property, receipt, rentPeriod, tenant, ...rental } = buildReceiptedRental();
const inspection = buildTestInspection({ leaseId: lease.id });
const records = { ...rental.records, inspections: [inspection] };

// Each stack screen reads the params that it needs.
const STACK_PARAMS = {
  documentId: receipt.id,
  inspectionId: inspection.id,
  leaseId: lease.id,
  propertyId: property.id,
  rentPeriodId: rentPeriod.id,
  roomId: inspection.rooms[0].id,
  tenantId: tenant.id,
  title: 'Walls',
  photoUrls: ['/files/photo.jpg'],
  index: 0,
};

async function openScreen(routeName) {
  const params = routeName in tabs ? undefined : STACK_PARAMS;
  const context = await renderApp({ records, route: [routeName, params] });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return context;
}

const chooseDarkMode = (store) =>
  act(() => store.dispatch(updatePreferences({ appearance: 'dark' })));

beforeAll(loadNativeStyles);
beforeEach(() => jest.useFakeTimers());

test.each(Object.keys({ ...tabs, ...signedInScreens }))(
  '%s follows the rules of a native tree',
  async (routeName) => {
    await openScreen(routeName);

    expect(listNativeProblems(screen.toJSON())).toEqual([]);
  },
);

test('classes resolve to the sizes and colours of the design tokens', async () => {
  await openScreen('TenantForm');

  expect(screen.getByRole('button', { name: 'Save' })).toHaveStyle({
    backgroundColor: '#D6421A',
    borderRadius: 12,
    paddingLeft: 16,
  });
});

test('dark mode recolours a screen that is already open', async () => {
  const { store } = await openScreen('Home');

  await chooseDarkMode(store);

  expect(screen.getByRole('button', { name: /Léa Fontaine/ })).toHaveStyle({
    backgroundColor: '#1A1D24',
  });
});

test('colour variables reach the content of a modal', async () => {
  const { store } = await openScreen('Settings');
  await chooseDarkMode(store);

  await pressButton('Sign out');

  expect(screen.getByRole('button', { name: 'Cancel' })).toHaveStyle({
    backgroundColor: '#1A1D24',
  });
});
