import { act } from '@testing-library/react-native';

import { buildErrorReply, createScriptedApi } from '../../../test/createScriptedApi';
import { queueCreate } from '../../../test/queueActions';
import { renderWithStore } from '../../../test/renderApp';
import { synchronize } from '../../sync';
import { useDeletedAccountErasure } from './useDeletedAccountErasure';

jest.useFakeTimers();

function Erasure() {
  useDeletedAccountErasure();
  return null;
}

/** Queues a tenant, has the server answer it with a 401 of `code`, and lists the stored keys. */
async function listKeysAfterRefusal(code) {
  const api = createScriptedApi();
  api.scriptReply('POST /tenants', buildErrorReply(401, code));
  const { store, adapters } = await renderWithStore(<Erasure />, { httpAdapter: api.httpAdapter });
  await act(() => store.dispatch(queueCreate('tenants', { id: 'tenant-1' })));
  await act(() => store.dispatch(synchronize()));
  return adapters.storage.getAllKeys();
}

test('a deleted account is erased from the phone', async () => {
  expect(await listKeysAfterRefusal('account_deleted')).toEqual([]);
});

test('an expired session keeps its queue', async () => {
  expect(await listKeysAfterRefusal('unauthorized')).not.toEqual([]);
});
