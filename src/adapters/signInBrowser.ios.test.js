import { requireNativeModule } from 'expo';

import { signInBrowser } from './signInBrowser';

const URLS = ['https://accounts.example/authorize', 'quitus://auth/google'];

function stubAuthSession(result) {
  const openAuthSessionAsync = jest.fn(async () => result);
  Object.assign(requireNativeModule('ExpoWebBrowser'), { openAuthSessionAsync });
  return openAuthSessionAsync;
}

test('resolves to the URL that ended the authentication session', async () => {
  const openAuthSession = stubAuthSession({ type: 'success', url: 'quitus://auth/google?code=a' });

  expect(await signInBrowser.openSession(...URLS)).toBe('quitus://auth/google?code=a');
  expect(openAuthSession).toHaveBeenCalledWith(...URLS, expect.anything());
});

test('resolves to null when the user cancels', async () => {
  stubAuthSession({ type: 'cancel', url: null });

  expect(await signInBrowser.openSession(...URLS)).toBeNull();
});
