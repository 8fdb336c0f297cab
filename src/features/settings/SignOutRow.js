import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Row, showErrorSnackbar, useConfirm } from '../../components';
import { selectPendingItems } from '../../sync';
import { signOut } from '../session';

export function SignOutRow() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const pendingCount = useSelector((state) => selectPendingItems(state).length);

  async function confirmSignOut() {
    const dialog =
      pendingCount > 0
        ? {
            title: t('signOut.pendingTitle', { count: pendingCount }),
            message: t('signOut.pendingMessage', { count: pendingCount }),
            confirmLabel: t('signOut.pendingConfirm'),
            cancelLabel: t('signOut.pendingCancel'),
            destructive: true,
          }
        : {
            title: t('signOut.title'),
            message: t('signOut.message'),
            confirmLabel: t('signOut.action'),
          };
    if (await confirm(dialog)) await dispatch(signOut()).catch((error) => showErrorSnackbar(error));
  }

  return <Row icon="logout" title={t('signOut.action')} onPress={confirmSignOut} />;
}
