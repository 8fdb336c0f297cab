import { enqueueOperations, selectRecord, synchronize, upsertRecord } from '../../sync';
import { selectUnreadIds } from './selectors';

// One subject for every read, so that the pending banner counts them as one item.
const READ_SUBJECT = { collection: 'notifications', id: 'notifications', title: '' };

export const markNotificationsRead =
  (notificationIds) =>
  (dispatch, getState, { adapters: { clock } }) =>
    dispatch(
      enqueueOperations((state) => {
        const unreadIds = new Set(selectUnreadIds(state));
        const ids = notificationIds.filter((id) => unreadIds.has(id));
        if (ids.length === 0) return null;

        const readAt = clock.now().toISOString();
        const changes = ids.map((id) => upsertRecord('notifications', { id, readAt }));
        const operation = { method: 'POST', url: '/notifications/read', body: { ids }, changes };
        return { subject: READ_SUBJECT, operations: [operation] };
      }),
    );

/** Pulls when a push has arrived before its notification record. */
export const ensureNotification = (notificationId) => async (dispatch, getState) => {
  if (notificationId && !selectRecord(getState(), 'notifications', notificationId)) {
    await dispatch(synchronize());
  }
};
