import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Notice, showErrorSnackbar } from '../../components';
import { acknowledgeLostOperations, synchronize } from '../../sync';
import { BLOCKER_ICONS } from './PendingBanner';
import { selectSyncBlocker } from './selectors';

/** Explains why the phone is not syncing, with the action that helps. */
export function SyncBlockerNotice() {
  const { t } = useTranslation('sync');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const blocker = useSelector(selectSyncBlocker);
  if (!blocker) return null;

  const retryAction = { label: t('common:actions.retry'), onPress: () => dispatch(synchronize()) };
  const actionsByBlocker = {
    lostOperations: [
      {
        label: t('acknowledge'),
        onPress: () => dispatch(acknowledgeLostOperations()).catch(showErrorSnackbar),
      },
    ],
    sessionExpired: [
      { label: t('signInAgain'), onPress: () => navigation.navigate('EmailSignIn') },
    ],
    storageFull: [retryAction],
    unreachable: [retryAction],
  };

  return (
    <Notice
      tone="partial"
      icon={BLOCKER_ICONS[blocker]}
      title={t(`blockers.${blocker}.title`)}
      message={t(`blockers.${blocker}.message`)}
      actions={actionsByBlocker[blocker]}
    />
  );
}
