import { AppState, Linking } from 'react-native';

import { loadSignInBrowser } from '../../test/loadSignInBrowser';

const URLS = ['https://accounts.example/authorize', 'quitus://auth/google'];

const emitLink = (url) => Linking.addEventListener.mock.lastCall[1]({ url });
const returnToApp = () => AppState.addEventListener.mock.lastCall[1]('active');

const openBrowserAsync = jest.fn();
const signInBrowser = loadSignInBrowser({ openBrowserAsync });

beforeEach(() => {
  jest.spyOn(Linking, 'addEventListener').mockReturnValue({ remove() {} });
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
  openBrowserAsync.mockResolvedValue({ type: 'opened' });
});

test('resolves to the link that brought the app back', async () => {
  const session = signInBrowser.openSession(...URLS);

  emitLink('quitus://auth/google?code=a');
  returnToApp();

  expect(await session).toBe('quitus://auth/google?code=a');
});

test('resolves to null when the user returns without the redirect', async () => {
  const session = signInBrowser.openSession(...URLS);

  emitLink('quitus://unrelated');
  returnToApp();

  expect(await session).toBeNull();
});

test('rejects when no browser is installed', async () => {
  openBrowserAsync.mockRejectedValue(new Error('No matching browser activity found'));

  await expect(signInBrowser.openSession(...URLS)).rejects.toThrow('No matching browser');
});
