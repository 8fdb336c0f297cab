import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Notice } from '../../components';
import { lostOperationsAcknowledged, synchronize } from '../../sync';
import { OBSTACLE_ICONS } from './PendingBanner';
import { selectSyncObstacle } from './selectors';

/** Explains why the phone is not syncing, with the action that helps. */
export function ObstacleNotice() {
  const { t } = useTranslation('sync');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const obstacle = useSelector(selectSyncObstacle);
  if (!obstacle) return null;

  const retryAction = { label: t('common:actions.retry'), onPress: () => dispatch(synchronize()) };
  const actionsByObstacle = {
    lostOperations: [
      { label: t('acknowledge'), onPress: () => dispatch(lostOperationsAcknowledged()) },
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
      icon={OBSTACLE_ICONS[obstacle]}
      title={t(`obstacles.${obstacle}.title`)}
      message={t(`obstacles.${obstacle}.message`)}
      actions={actionsByObstacle[obstacle]}
    />
  );
}
