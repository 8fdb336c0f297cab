import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createScriptedApi } from '../../../test/createScriptedApi';
import { buildLandlord, buildSubscription } from '../../../test/factories';
import { pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import { listQueuedBodies } from '../../../test/rentActions';
import { selectPreferences, selectSessionStatus } from '../../features/session';

jest.useFakeTimers();

const renderSettings = (options) => renderApp({ route: ['Settings'], ...options });

async function chooseOption(rowName, optionName) {
  await pressButton(rowName);
  const option = await screen.findByRole('radio', { name: optionName });
  await act(async () => fireEvent.press(option));
}

test('the document language is the only field queued', async () => {
  const { store } = await renderSettings();

  await chooseOption(/Document language/, 'Français');

  expect(listQueuedBodies(store)).toEqual([{ documentLanguage: 'fr' }]);
});

test('the appearance stays on the phone', async () => {
  const { store } = await renderSettings();

  await chooseOption(/Appearance/, 'Dark');

  expect(selectPreferences(store.getState()).appearance).toBe('dark');
  expect(listQueuedBodies(store)).toEqual([]);
});

test('following the phone sends its language to the server', async () => {
  const { store } = await renderSettings({
    records: { landlords: [buildLandlord({ appLanguage: 'fr' })] },
  });

  await chooseOption(/App language/, 'Same as the phone');

  expect(listQueuedBodies(store)).toEqual([{ appLanguage: 'en' }]);
});

test('a time zone outside the common ones is shown by its city', async () => {
  await renderSettings({
    records: { landlords: [buildLandlord({ timeZone: 'America/Argentina/Buenos_Aires' })] },
  });

  expect(screen.getByRole('button', { name: /Time zone/ })).toHaveTextContent(/Buenos Aires/);
});

test('a setting that cannot be stored is reported', async () => {
  const { adapters } = await renderSettings();
  adapters.storage.setItem.mockRejectedValueOnce(new Error('Disk full'));

  await chooseOption(/Appearance/, 'Dark');

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
});

test('a paid plan shows its renewal date', async () => {
  const subscription = buildSubscription({
    plan: 'yearly',
    expiresAt: '2028-04-03T10:00:00Z',
    willRenew: true,
  });

  await renderSettings({ records: { subscriptions: [subscription] } });

  expect(screen.getByText('Yearly plan · renews on 3 Apr 2028')).toBeOnTheScreen();
});

test('signing out warns about a pending item', async () => {
  await renderSettings();
  await chooseOption(/Document language/, 'Français');

  await pressButton('Sign out');

  expect(await screen.findByText('1 item hasn’t been sent')).toBeOnTheScreen();
});

test('signing out clears the cached copies', async () => {
  const { store, adapters } = await renderSettings({
    httpAdapter: createScriptedApi().httpAdapter,
  });
  await chooseOption(/Document language/, 'Français');

  await pressButton('Sign out');
  await pressButton('Sign out anyway');

  await waitFor(() => expect(adapters.files.clearCache).toHaveBeenCalled(), { timeout: 5000 });
  expect(selectSessionStatus(store.getState())).toBe('signedOut');
});

test('Sign out stays available before the first pull', async () => {
  await renderSettings({ records: { landlords: [], subscriptions: [] } });

  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});
