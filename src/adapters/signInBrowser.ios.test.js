import { loadSignInBrowser } from '../../test/loadSignInBrowser';

const URLS = ['https://accounts.example/authorize', 'quitus://auth/google'];

const openAuthSessionAsync = jest.fn();
const signInBrowser = loadSignInBrowser({ openAuthSessionAsync });

test('resolves to the URL that ended the authentication session', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: 'quitus://auth/google?code=a' });

  expect(await signInBrowser.openSession(...URLS)).toBe('quitus://auth/google?code=a');
  expect(openAuthSessionAsync).toHaveBeenCalledWith(...URLS, expect.anything());
});

test('resolves to null when the user cancels', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel', url: null });

  expect(await signInBrowser.openSession(...URLS)).toBeNull();
});
