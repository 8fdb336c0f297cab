import { ApiError } from '../../api/ApiError';
import { selectAppLanguage, startSession } from '../session';

/** Returns a verifier and its S256 challenge, as RFC 7636 defines them. */
async function createPkcePair(crypto) {
  // Two version 4 UUIDs hold 244 random bits.
  const codeVerifier = crypto.createUuid() + crypto.createUuid();
  const hexBytes = (await crypto.hashText(codeVerifier)).match(/../g);
  const base64 = btoa(String.fromCharCode(...hexBytes.map((hexByte) => parseInt(hexByte, 16))));
  const codeChallenge = base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
  return { codeVerifier, codeChallenge };
}

/** Starts a session, or resolves without one if the user cancels. */
export const signInWithGoogle =
  () =>
  async (dispatch, getState, { adapters: { crypto, locale, signInBrowser }, api }) => {
    const language = selectAppLanguage(getState(), locale);
    const { codeVerifier, codeChallenge } = await createPkcePair(crypto);
    const { data: attempt } = await api.post('/auth/google/start', { codeChallenge, language });

    const url = await signInBrowser.openSession(attempt.authorizationUrl, attempt.redirectUrl);
    if (url === null) return;
    const parameters = new URL(url).searchParams;
    if (parameters.get('error') === 'cancelled') return;
    if (parameters.has('error')) throw new ApiError({ code: parameters.get('error') });

    const { data: session } = await api.post('/auth/google', {
      code: parameters.get('code'),
      codeVerifier,
      language,
      timeZone: locale.getTimeZone(),
    });
    await dispatch(startSession(session));
  };
