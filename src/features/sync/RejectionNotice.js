import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { Notice, showErrorSnackbar } from '../../components';
import { retryOperation } from '../../sync';
import { selectFixRoute } from './fixRoutes';
import { getRejectionMessage } from './rejectionMessage';
import { useDiscardAction } from './useDiscardAction';

/**
 * The reason why the server refused `operation`, with Fix, Retry and Discard.
 * `onFix` replaces the default Fix, which opens the record's screen.
 */
export function RejectionNotice({ operation, onFix }) {
  const { t } = useTranslation('sync');
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const route = useRoute();
  const discardAction = useDiscardAction(operation);
  const fixRouteName = useSelector((state) => selectFixRoute(state, operation)?.[0]);

  const actions = [
    {
      label: t('common:actions.retry'),
      onPress: () => dispatch(retryOperation(operation.id)).catch(showErrorSnackbar),
    },
    discardAction,
  ];
  if (onFix || (fixRouteName && fixRouteName !== route.name)) {
    const openFixRoute = () => navigation.navigate(...selectFixRoute(store.getState(), operation));
    actions.unshift({ label: t('rejection.fix'), onPress: onFix ?? openFixRoute });
  }

  return (
    <Notice
      tone="late"
      icon="alert-circle-outline"
      title={t(operation.url.endsWith('/send') ? 'rejection.sendTitle' : 'rejection.title')}
      message={getRejectionMessage(operation.rejection)}
      actions={actions}
    />
  );
}
