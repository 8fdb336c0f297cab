import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { Notice, showErrorSnackbar, useConfirm } from '../../components';
import { discardOperation, retryOperation } from '../../sync';
import { selectFixRoute } from './fixRoutes';
import { getRejectionMessage } from './rejectionMessage';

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
  const confirm = useConfirm();
  const { subject, rejection } = operation;
  const fixRouteName = useSelector((state) => selectFixRoute(state, operation)?.[0]);

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t('discard.title'),
      message: t(subject.collection === 'inspections' ? 'discard.inspection' : 'discard.message'),
      confirmLabel: t('discard.confirm'),
      destructive: true,
    });
    if (isConfirmed) await dispatch(discardOperation(operation.id)).catch(showErrorSnackbar);
  }

  const actions = [
    {
      label: t('common:actions.retry'),
      onPress: () => dispatch(retryOperation(operation.id)).catch(showErrorSnackbar),
    },
    { label: t('discard.confirm'), onPress: confirmDiscard },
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
      message={getRejectionMessage(rejection)}
      actions={actions}
    />
  );
}
