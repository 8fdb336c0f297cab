import { screen } from '@testing-library/react-native';

import { buildErrorReply, createScriptedApi, LOST_REPLY } from '../../../test/createScriptedApi';
import { createTestStore } from '../../../test/createTestStore';
import { buildSubscription } from '../../../test/factories';
import { renderWithStore } from '../../../test/renderApp';
import { deleteAccount } from '../../features/accountData/deleteAccount';
import { selectSessionStatus } from '../../features/session';
import { DeleteAccountScreen } from './DeleteAccountScreen';

jest.useFakeTimers();

async function getSessionStatusAfterDeletion(reply) {
  const api = createScriptedApi();
  api.scriptReply('DELETE /landlord', reply);
  const { store } = createTestStore({ httpAdapter: api.httpAdapter });
  await Promise.allSettled([store.dispatch(deleteAccount())]);
  return selectSessionStatus(store.getState());
}

test('an offline phone cannot delete, and says why', async () => {
  await renderWithStore(<DeleteAccountScreen />);

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  expect(screen.getByText('Deleting your account needs a connection.')).toBeVisible();
});

test('a renewing plan is pointed to the store', async () => {
  const plan = { plan: 'yearly', expiresAt: '2028-04-01T00:00:00Z', willRenew: true };

  await renderWithStore(<DeleteAccountScreen />, {
    records: { subscriptions: [buildSubscription(plan)] },
  });

  expect(screen.getByRole('button', { name: /doesn’t stop the billing/ })).toBeVisible();
});

test.each([
  ['a confirmation', { status: 204 }, 'signedOut'],
  ['an account that is already deleted', buildErrorReply(401, 'account_deleted'), 'signedOut'],
  ['an expired session', buildErrorReply(401, 'unauthorized'), 'signedIn'],
  ['no reply', LOST_REPLY, 'signedIn'],
])('deletion with %s', async (_, reply, expectedStatus) => {
  expect(await getSessionStatusAfterDeletion(reply)).toBe(expectedStatus);
});
