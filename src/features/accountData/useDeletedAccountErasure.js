import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { showErrorSnackbar, showSnackbar } from '../../components';
import { i18n } from '../../i18n';
import { selectSyncErrorCode } from '../../sync';
import { signOut } from '../session';
import { ACCOUNT_DELETED } from './deleteAccount';

function showDeletionSnackbar() {
  showSnackbar({
    tone: 'info',
    title: i18n.t('accountData:deletion.done'),
    message: i18n.t('accountData:deletion.erased'),
  });
}

/** Signs out, which erases the phone's copy, once a sync finds that the account was deleted. */
export function useDeletedAccountErasure() {
  const dispatch = useDispatch();
  const isDeleted = useSelector(selectSyncErrorCode) === ACCOUNT_DELETED;

  useEffect(() => {
    if (isDeleted) dispatch(signOut()).then(showDeletionSnackbar, showErrorSnackbar);
  }, [dispatch, isDeleted]);
}
