import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { showErrorSnackbar, showSnackbar, useConfirm } from '../../components';
import { deleteOrArchiveRecord, restoreRecord } from './recordThunks';
import { selectActiveLeases, selectRemovalMode } from './selectors';

/** Returns the remove and restore actions of a property or a tenant, in ActionMenu's shape. */
export function useRecordActions({ collection, id, title }) {
  const { t } = useTranslation(collection);
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const mode = useSelector((state) => selectRemovalMode(state, collection, id));
  const [activeLease] = useSelector((state) => selectActiveLeases(state, collection, id));

  async function restoreArchivedRecord() {
    try {
      await dispatch(restoreRecord({ collection, id, title }));
      showSnackbar({ title: t('restored'), message: title });
    } catch (error) {
      showErrorSnackbar(error);
    }
  }

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t(`removal.${mode}.title`, { title }),
      message: t(`removal.${mode}.message`, { title }),
      confirmLabel: t(`records:removalLabel.${mode}`),
      destructive: mode === 'delete',
    });
    if (!isConfirmed) return;
    if (mode === 'blocked') {
      navigation.navigate('LeaseDetail', { leaseId: activeLease.id });
      return;
    }
    try {
      await dispatch(deleteOrArchiveRecord({ collection, id, title }));
      navigation.goBack();
      const actions =
        mode === 'archive'
          ? [{ label: t('common:actions.undo'), onPress: restoreArchivedRecord }]
          : [];
      showSnackbar({ title: t(`removal.${mode}.done`), message: title, actions });
    } catch (error) {
      showErrorSnackbar(error);
    }
  }

  const removeAction =
    mode === 'archive'
      ? {
          label: t('records:removalLabel.archive'),
          icon: 'archive-outline',
          onPress: confirmRemoval,
        }
      : {
          label: t('common:actions.delete'),
          icon: 'trash-can-outline',
          destructive: true,
          onPress: confirmRemoval,
        };
  const restoreAction = {
    label: t('common:actions.restore'),
    icon: 'archive-arrow-up-outline',
    onPress: restoreArchivedRecord,
  };
  return { removeAction, restoreAction };
}
