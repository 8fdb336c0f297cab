import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Notice } from '../../components';
import { synchronize } from '../../sync';
import { useDiscardAction } from './useDiscardAction';

/** Reports that `operation` repeatedly gets a 500 and blocks the queue, with Retry and Discard. */
export function FailureNotice({ operation }) {
  const { t } = useTranslation('sync');
  const dispatch = useDispatch();
  const discardAction = useDiscardAction(operation);
  const retryAction = { label: t('common:actions.retry'), onPress: () => dispatch(synchronize()) };

  return (
    <Notice
      tone="late"
      icon="cloud-alert-outline"
      title={t('failure.title')}
      message={t('failure.message')}
      actions={[retryAction, discardAction]}
    />
  );
}
