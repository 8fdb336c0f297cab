import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Notice, showErrorSnackbar } from '../../components';
import { selectLandlord, selectRecords, selectToday } from '../../sync';
import { selectPreferences } from '../session';
import { REMINDER_FIELDS } from '../settings/reminderFields';
import { selectPermission } from './notificationsSlice';
import { enableNotifications, snoozePermissionHint } from './permissionThunks';

/** Explains why notifications are needed before the system's prompt, or that they were refused. */
export function PermissionNotice({ canSnooze = false }) {
  const { t } = useTranslation('notifications');
  const dispatch = useDispatch();
  const permission = useSelector(selectPermission);
  const { hasRefusedNotifications } = useSelector(selectPreferences);
  if (!permission || permission === 'granted') return null;

  const isRefused = permission === 'blocked' || hasRefusedNotifications;
  const textKey = isRefused ? 'permission.refused' : 'permission.invitation';
  const enableAction = {
    label: t(permission === 'blocked' ? 'permission.openSettings' : 'permission.enable'),
    onPress: () => dispatch(enableNotifications()).catch(showErrorSnackbar),
  };
  const snoozeAction = {
    label: t('permission.snooze'),
    onPress: () => dispatch(snoozePermissionHint()).catch(showErrorSnackbar),
  };
  return (
    <Notice
      tone={isRefused ? 'partial' : 'accent'}
      icon={isRefused ? 'bell-off-outline' : 'bell-ring-outline'}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      actions={canSnooze ? [enableAction, snoozeAction] : [enableAction]}
    />
  );
}

function selectIsHintRelevant(state) {
  const { notificationHintSnoozeEndDate: snoozeEndDate } = selectPreferences(state);
  if (snoozeEndDate && selectToday(state) < snoozeEndDate) return false;
  return (
    selectRecords(state, 'leases').length > 0 &&
    REMINDER_FIELDS.some((field) => selectLandlord(state)[field])
  );
}

/** Home's notice. It waits for the first lease, when there is a due date to be reminded of. */
export function PermissionHint() {
  return useSelector(selectIsHintRelevant) ? <PermissionNotice canSnooze /> : null;
}
