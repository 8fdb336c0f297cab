import { createHash } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { createScriptedApi, LOST_REPLY } from '../../../test/createScriptedApi';
import { renderWithStore } from '../../../test/renderApp';
import { fetchServerConfig, selectToken } from '../session';
import { GoogleSignInButton } from './GoogleSignInButton';

const ATTEMPT = { authorizationUrl: 'https://google.test', redirectUrl: 'quitus://auth/google' };
const SESSION = { token: 'google-token', landlordId: 'new-landlord', isNewAccount: true };

async function renderButton({ redirect = null, startReply = { data: ATTEMPT } } = {}) {
  const api = createScriptedApi();
  api.scriptReply('POST /auth/google/start', startReply);
  api.scriptReply('POST /auth/google', { data: SESSION });
  const { store, adapters } = await renderWithStore(<GoogleSignInButton />, {
    httpAdapter: api.httpAdapter,
    signInBrowser: { openSession: jest.fn(async () => redirect) },
  });
  return { api, store, adapters };
}

const getButton = () => screen.getByRole('button', { name: 'Continue with Google' });
const pressButton = () => act(async () => fireEvent.press(getButton()));

test('the redirect’s code starts the session', async () => {
  const { api, store } = await renderButton({ redirect: 'quitus://auth/google?code=abc#' });

  await pressButton();

  expect(api.getWrites()[1].body).toMatchObject({ code: 'abc', timeZone: 'Europe/Paris' });
  expect(selectToken(store.getState())).toBe('google-token');
});

test('the challenge is the S256 hash of the verifier', async () => {
  const { api } = await renderButton({ redirect: 'quitus://auth/google?code=abc' });

  await pressButton();

  const [{ codeChallenge }, { codeVerifier }] = api.getWrites().map(({ body }) => body);
  expect(codeChallenge).toBe(createHash('sha256').update(codeVerifier).digest('base64url'));
});

test.each([null, 'quitus://auth/google?error=cancelled'])(
  'cancelling with the result %s shows no error',
  async (redirect) => {
    const { api } = await renderButton({ redirect });

    await pressButton();

    expect(api.getWrites()).toHaveLength(1);
    expect(screen.queryByText(/again|email/)).toBeNull();
    expect(getButton()).toBeEnabled();
  },
);

test('an unverified address is pointed to email sign-in', async () => {
  await renderButton({ redirect: 'quitus://auth/google?error=google_email_unverified' });

  await pressButton();

  expect(screen.getByText(/Continue with email to get a code/)).toBeVisible();
});

test('the browser stays closed when the server is unreachable', async () => {
  const { adapters } = await renderButton({ startReply: LOST_REPLY });

  await pressButton();

  expect(screen.getByText(/Quitus can’t be reached/)).toBeVisible();
  expect(adapters.signInBrowser.openSession).not.toHaveBeenCalled();
});

test('a double tap opens one browser', async () => {
  const { adapters } = await renderButton();

  await act(async () => {
    fireEvent.press(getButton());
    fireEvent.press(getButton());
  });

  expect(adapters.signInBrowser.openSession).toHaveBeenCalledTimes(1);
});

test('a server without Google sign-in hides the button', async () => {
  const { api, store } = await renderButton();
  api.scriptReply('GET /config', { data: { googleSignInEnabled: false } });

  await act(() => store.dispatch(fetchServerConfig()));

  expect(screen.queryByRole('button')).toBeNull();
});
