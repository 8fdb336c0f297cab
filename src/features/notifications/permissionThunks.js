import { addDaysToDate } from '../../domain/dates';
import { i18n } from '../../i18n';
import { selectToday } from '../../sync';
import { updatePreferences } from '../session';
import { permissionChanged, selectPermission } from './notificationsSlice';

const HINT_SNOOZE_DAY_COUNT = 30;

export const refreshPermission =
  () =>
  async (dispatch, getState, { adapters: { notifications } }) => {
    await notifications.setChannelName(i18n.t('notifications:channel'));
    dispatch(permissionChanged(await notifications.getPermission()));
  };

/** Shows the system's prompt, or opens the app's settings once the system no longer prompts. */
export const enableNotifications =
  () =>
  async (dispatch, getState, { adapters: { notifications } }) => {
    if (selectPermission(getState()) === 'blocked') {
      await notifications.openSettings();
      return;
    }
    const permission = await notifications.requestPermission();
    dispatch(permissionChanged(permission));
    // Android stays `requestable` after a first refusal, so the refusal is remembered here.
    await dispatch(updatePreferences({ hasRefusedNotifications: permission !== 'granted' }));
  };

export const snoozePermissionHint = () => (dispatch, getState) => {
  const snoozeEndDate = addDaysToDate(selectToday(getState()), HINT_SNOOZE_DAY_COUNT);
  return dispatch(updatePreferences({ notificationHintSnoozeEndDate: snoozeEndDate }));
};
