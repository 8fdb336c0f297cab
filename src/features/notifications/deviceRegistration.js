import { getAccountKeyPrefix, selectIsSessionExpired, selectLandlordId } from '../../sync';
import { selectServerConfig } from '../session';
import { selectPermission } from './notificationsSlice';

// The key is one of the account's, so sign-out erases it. The server deletes the Device record
// with the session.
const getDeviceIdKey = (landlordId) => `${getAccountKeyPrefix(landlordId)}deviceId`;

/**
 * Resolves to whether the server pushes the reminders to this device. The answer is stored, so a
 * start without a network does not schedule the same reminders locally.
 */
export const checkPushRegistration =
  () =>
  async (dispatch, getState, { adapters: { storage } }) => {
    if (selectIsSessionExpired(getState())) return false;
    return (await storage.getItem(getDeviceIdKey(selectLandlordId(getState())))) !== null;
  };

const deleteDevice =
  (deviceId) =>
  async (dispatch, getState, { api }) => {
    try {
      await api.delete(`/devices/${deviceId}`);
    } catch (error) {
      if (error.status !== 404) throw error;
    }
  };

/** Registers the device if a push can reach it, and otherwise removes its registration. */
export const updatePushRegistration =
  () =>
  async (dispatch, getState, { adapters: { crypto, push, storage }, api }) => {
    const landlordId = selectLandlordId(getState());
    const hasSignedOut = () => selectLandlordId(getState()) !== landlordId;
    const storageKey = getDeviceIdKey(landlordId);
    const storedDeviceId = await storage.getItem(storageKey);
    const canPush =
      selectServerConfig(getState()).pushEnabled && selectPermission(getState()) === 'granted';
    const registration = canPush ? await push.register() : null;
    if (hasSignedOut()) return;

    if (registration) {
      const id = storedDeviceId ?? crypto.createUuid();
      await api.post('/devices', { id, ...registration });
      if (!hasSignedOut()) await storage.setItem(storageKey, id);
    } else if (storedDeviceId) {
      await dispatch(deleteDevice(storedDeviceId));
      await storage.removeItem(storageKey);
    }
  };
