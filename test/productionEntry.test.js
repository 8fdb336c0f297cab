import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getItemAsync } from 'expo-secure-store';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import '../index';
import { LANDLORD_ID } from './factories';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { extra: { apiUrl: 'https://api.quitus.test' } } },
}));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener(listener) {
    listener({ isConnected: false });
    return () => {};
  },
}));

jest.useFakeTimers();

const [App] = registerRootComponent.mock.lastCall;

beforeEach(() => getItemAsync.mockResolvedValue(null));
afterEach(() => AsyncStorage.clear());

test('a first start shows Welcome and hides the splash screen', async () => {
  render(<App />);

  expect(await screen.findByRole('button', { name: /email/i })).toBeOnTheScreen();
  expect(hideSplashScreen).toHaveBeenCalled();
});

test('Welcome has no test login', async () => {
  render(<App />);
  await screen.findByRole('button', { name: /email/i });

  expect(screen.queryByText(/demo/i)).toBeNull();
});

test.each(['Home', 'Properties', 'Tenants', 'Inspections', 'Documents'])(
  'a stored session opens the %s tab offline',
  async (tabName) => {
    const session = JSON.stringify({ token: 'token', landlordId: LANDLORD_ID });
    getItemAsync.mockImplementation(async (key) => (key === 'session' ? session : null));
    render(<App />);

    fireEvent.press(await screen.findByRole('tab', { name: tabName }));

    expect(screen.getByRole('tab', { name: tabName })).toBeSelected();
  },
);

test('a keychain that cannot be read at first opens the app on Try again', async () => {
  getItemAsync.mockRejectedValueOnce(new Error('The keychain is locked'));
  render(<App />);
  await screen.findByText('Quitus couldn’t open your data');

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('button', { name: /email/i })).toBeOnTheScreen();
});
