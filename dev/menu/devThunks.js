import { updatePushRegistration } from '../../src/features/notifications/deviceRegistration';
import { updateLocalReminders } from '../../src/features/notifications/localReminders';
import { refreshToday, synchronize } from '../../src/sync';

export const runJobs =
  () =>
  async (dispatch, getState, { api }) => {
    await api.post('/dev/jobs/run');
    await dispatch(synchronize());
  };

/** Moves the server's clock and the phone's to the Date `now`; null restores real time. */
export const setClocks =
  (now) =>
  async (dispatch, getState, { adapters: { devSettings }, api }) => {
    await api.put('/dev/clock', { now: now?.toISOString() ?? null });
    await devSettings.update({ clockOffsetMs: now ? now - Date.now() : 0 });
    dispatch(refreshToday());
    await dispatch(updateLocalReminders());
    await dispatch(runJobs());
  };

export const setOffline =
  (isOffline) =>
  async (dispatch, getState, { adapters: { devSettings } }) => {
    await devSettings.update({ isOffline });
  };

export const setPushEnabled =
  (isEnabled) =>
  async (dispatch, getState, { adapters: { devSettings } }) => {
    await devSettings.update({ isPushDisabled: !isEnabled });
    await dispatch(updatePushRegistration());
    await dispatch(updateLocalReminders());
  };
