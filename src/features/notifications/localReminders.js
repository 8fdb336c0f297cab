import { v5 as createUuidV5 } from 'uuid';

import { groupRemindersByDay } from '../../domain/reminders';
import { selectLandlord, selectRecordsById } from '../../sync';
import { selectSessionStatus } from '../session';
import { checkPushRegistration } from './deviceRegistration';
import { selectPermission } from './notificationsSlice';
import { buildReminderMessage } from './reminderMessages';
import { selectReminders } from './reminderSelectors';

/** A request's id is the hash of its content, so the ids alone tell which requests have changed. */
function buildRequests(state, now) {
  const landlord = selectLandlord(state);
  const tenantsById = selectRecordsById(state, 'tenants');
  const days = groupRemindersByDay(selectReminders(state), landlord.reminderTime, now);
  return days.map(({ fireAt, reminders }) => {
    const request = { fireAt, ...buildReminderMessage(reminders, tenantsById) };
    return { id: createUuidV5(JSON.stringify(request), createUuidV5.URL), ...request };
  });
}

async function replaceScheduledRequests(notifications, requests) {
  const scheduledIds = await notifications.listScheduledIds();
  const obsoleteIds = scheduledIds.filter((id) => !requests.some((request) => request.id === id));
  const newRequests = requests.filter((request) => !scheduledIds.includes(request.id));
  // Cancelling first keeps the count under the system's limit.
  await Promise.all(obsoleteIds.map((id) => notifications.cancel(id)));
  await Promise.all(newRequests.map((request) => notifications.schedule(request)));
}

/** Makes the system's scheduled notifications match the account. Runs must not overlap. */
export const updateLocalReminders =
  () =>
  async (dispatch, getState, { adapters: { clock, notifications } }) => {
    if (selectSessionStatus(getState()) === 'signedOut') {
      await notifications.clear();
      return;
    }
    const isPushRegistered = await dispatch(checkPushRegistration());
    const state = getState();
    const permission = selectPermission(state);
    // Until both are known, the requests of the previous run are the best available.
    if (!selectLandlord(state) || !permission) return;

    const isLocalSource = permission === 'granted' && !isPushRegistered;
    await replaceScheduledRequests(
      notifications,
      isLocalSource ? buildRequests(state, clock.now()) : [],
    );
  };
