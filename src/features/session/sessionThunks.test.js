import { buildErrorReply, LOST_REPLY } from '../../../test/createScriptedApi';
import { buildTenant, LANDLORD_ID } from '../../../test/factories';
import { queueCreate } from '../../../test/queueActions';
import { startPhone } from '../../../test/startPhone';
import {
  ensureFile,
  ensureLocalFile,
  getAccountFilePath,
  saveImageFile,
  saveSignatureFile,
  selectPendingItems,
  selectRecords,
  synchronize,
} from '../../sync';
import {
  renewSession,
  revokeEndedSession,
  selectPreferences,
  selectSessionStatus,
  signOut,
  startSession,
  updatePreferences,
} from '.';

const tenant = buildTenant();
let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startPhone();
});

test('a renewed token is used after a restart', async () => {
  phone.api.scriptReply('POST /auth/renew', { data: { token: 'renewed-token' } });
  await phone.dispatch(renewSession());
  await phone.restart();

  await phone.dispatch(synchronize());

  expect(phone.api.requests.at(-1).headers.Authorization).toBe('Bearer renewed-token');
});

test('preferences survive a restart', async () => {
  await phone.dispatch(updatePreferences({ language: 'fr' }));

  await phone.restart();

  expect(phone.select(selectPreferences)).toEqual({ language: 'fr', appearance: 'system' });
});

test('unreadable storage fails the start instead of signing out', async () => {
  phone.adapters.storage.getAllKeys.mockRejectedValue(new Error('I/O error'));

  await phone.restart();

  expect(phone.select(selectSessionStatus)).toBe('failed');
});

describe('after the token expired', () => {
  beforeEach(async () => {
    phone.api.scriptReply('POST /tenants', buildErrorReply(401, 'unauthorized'));
    await phone.dispatch(queueCreate('tenants', tenant));
    await phone.dispatch(synchronize());
  });

  test('the same landlord sends the queue with the new token', async () => {
    await phone.dispatch(startSession({ token: 'second-token', landlordId: LANDLORD_ID }));

    await phone.dispatch(synchronize());

    expect(phone.api.getWrites().at(-1)).toMatchObject({
      route: 'POST /tenants',
      headers: { Authorization: 'Bearer second-token' },
    });
  });

  test('another landlord sees nothing of the queue', async () => {
    await phone.dispatch(startSession({ token: 'other-token', landlordId: 'other-landlord' }));

    expect(phone.select(selectRecords, 'tenants')).toEqual([]);
  });

  test('the queue waits for its landlord while another is signed in', async () => {
    await phone.dispatch(startSession({ token: 'other-token', landlordId: 'other-landlord' }));

    await phone.dispatch(startSession({ token: 'second-token', landlordId: LANDLORD_ID }));

    expect(phone.select(selectPendingItems)).toHaveLength(1);
  });
});

describe('signOut', () => {
  test('leaves no stored value', async () => {
    await phone.dispatch(synchronize());
    await phone.dispatch(queueCreate('tenants', tenant));

    await phone.dispatch(signOut());

    expect(await phone.adapters.storage.getAllKeys()).toEqual([]);
    expect(await phone.adapters.secureStore.getAllKeys()).toEqual([]);
  });

  test('leaves no file', async () => {
    const fileUrl = await phone.dispatch(saveSignatureFile('c2lnbmF0dXJl'));
    const path = fileUrl.replace('/files', `accounts/${LANDLORD_ID}`);
    expect(await phone.adapters.files.exists(path)).toBe(true);

    await phone.dispatch(signOut());

    expect(await phone.adapters.files.exists(path)).toBe(false);
  });

  test('aborts a download', async () => {
    phone.dispatch(ensureLocalFile('/files/photo.jpg'));
    await jest.advanceTimersByTimeAsync(0);
    const [, , , { signal }] = phone.adapters.files.download.mock.lastCall;

    await phone.dispatch(signOut());

    expect(signal.aborted).toBe(true);
  });

  test('erases a file whose rendering was in progress', async () => {
    const { files } = phone.adapters;
    const path = phone.select(getAccountFilePath, 'receipt.pdf');
    async function renderSlowly() {
      await new Promise((resolve) => setTimeout(resolve, 5000));
      await files.writeText(path, 'receipt');
    }
    phone.dispatch(ensureFile(path, renderSlowly));

    await Promise.all([phone.dispatch(signOut()), jest.advanceTimersByTimeAsync(5000)]);

    expect(await files.exists(path)).toBe(false);
  });

  test('refuses a later file write', async () => {
    await phone.dispatch(signOut());

    await expect(phone.dispatch(saveImageFile('photo.jpg'))).rejects.toThrow('open account');
  });

  describe('interrupted before the erasure', () => {
    beforeEach(async () => {
      await phone.dispatch(queueCreate('tenants', tenant));
      await phone.dispatch(saveSignatureFile('c2lnbmF0dXJl'));
      phone.adapters.storage.getAllKeys.mockRejectedValueOnce(new Error('killed'));
      await expect(phone.dispatch(signOut())).rejects.toThrow('killed');
    });

    test('erases the account at the next start', async () => {
      await phone.restart();

      expect(await phone.adapters.storage.getAllKeys()).toEqual([]);
      expect(phone.adapters.files.contentsByPath.size).toBe(0);
    });

    test('does not erase the work of a later sign-in', async () => {
      await phone.dispatch(startSession({ token: 'second-token', landlordId: LANDLORD_ID }));
      await phone.dispatch(queueCreate('tenants', buildTenant({ id: 'later-tenant' })));

      await phone.restart();

      expect(phone.select(selectRecords, 'tenants')).toMatchObject([{ id: 'later-tenant' }]);
    });
  });

  test('a cache that cannot be cleared does not prevent the next start', async () => {
    phone.adapters.files.clearCache.mockRejectedValue(new Error('I/O error'));
    await expect(phone.dispatch(signOut())).rejects.toThrow('I/O error');

    await phone.restart();

    expect(phone.select(selectSessionStatus)).toBe('signedOut');
  });

  test('revokes the token later when the API is unreachable', async () => {
    phone.api.scriptReply('POST /auth/sign-out', LOST_REPLY);
    await phone.dispatch(signOut());

    await phone.dispatch(revokeEndedSession());

    expect(phone.api.getWrites().map(({ headers }) => headers.Authorization)).toEqual([
      'Bearer first-token',
      'Bearer first-token',
    ]);
  });
});
