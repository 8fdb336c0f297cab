import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Notice, showErrorSnackbar, useConfirm } from '../../components';
import { discardOperation, retryOperation, selectRecord } from '../../sync';
import { getFixRoute } from './fixRoutes';
import { getRejectionMessage } from './rejectionMessage';

/**
 * The reason why the server refused `operation`, with Fix, Retry and Discard.
 * `onFix` replaces the default Fix, which opens the record's screen.
 */
export function RejectionNotice({ operation, onFix }) {
  const { t } = useTranslation('sync');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const route = useRoute();
  const confirm = useConfirm();
  const { subject, rejection } = operation;
  const subjectRecord = useSelector((state) => selectRecord(state, subject.collection, subject.id));
  const fixRoute = getFixRoute(operation, subjectRecord);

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
  if (onFix || (fixRoute && fixRoute[0] !== route.name)) {
    const onPress = onFix ?? (() => navigation.navigate(...fixRoute));
    actions.unshift({ label: t('rejection.fix'), onPress });
  }

  return (
    <Notice
      tone="late"
      icon="alert-circle-outline"
      title={t('rejection.title')}
      message={getRejectionMessage(rejection)}
      actions={actions}
    />
  );
}
