import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { showErrorSnackbar, showSnackbar, useConfirm } from '../../../components';
import { getLeaseStatus } from '../../../domain/leases';
import { useToday } from '../../../hooks/useToday';
import { selectHasLeaseHistory, selectMissingEarlierMonths } from '../leaseSelectors';
import { deleteLease } from '../leaseThunks';
import { ChangeRentSheet } from '../sheets/ChangeRentSheet';
import { ChangeTenantsSheet } from '../sheets/ChangeTenantsSheet';
import { EarlierMonthsSheet } from '../sheets/EarlierMonthsSheet';
import { EndLeaseSheet } from '../sheets/EndLeaseSheet';
import { ExtendLeaseSheet } from '../sheets/ExtendLeaseSheet';

const SHEETS = {
  changeRent: { icon: 'currency-eur', Sheet: ChangeRentSheet },
  changeTenants: { icon: 'account-switch-outline', Sheet: ChangeTenantsSheet },
  addEarlierMonths: { icon: 'history', Sheet: EarlierMonthsSheet },
  extend: { icon: 'calendar-arrow-right', Sheet: ExtendLeaseSheet },
  end: { icon: 'flag-checkered', Sheet: EndLeaseSheet },
};

function useDeleteAction(leaseId) {
  const { t } = useTranslation('leases');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const hasHistory = useSelector((state) => selectHasLeaseHistory(state, leaseId));

  async function confirmDelete() {
    const isConfirmed = await confirm({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    try {
      await dispatch(deleteLease(leaseId));
      showSnackbar({ title: t('delete.done'), tone: 'success' });
    } catch (error) {
      showErrorSnackbar(error, 'leases');
    }
  }

  return {
    label: t('actions.delete'),
    icon: 'trash-can-outline',
    description: hasHistory ? t('delete.blocked') : undefined,
    destructive: true,
    disabled: hasHistory,
    onPress: confirmDelete,
  };
}

/** Returns the actions of lease by name (undefined when one does not apply), and the open sheet. */
export function useLeaseActions(lease) {
  const { t } = useTranslation('leases');
  const navigation = useNavigation();
  const [sheetName, setSheetName] = useState(null);
  const isActive = getLeaseStatus(lease, useToday()) === 'active';
  const hasEarlierMonths = useSelector(
    (state) => selectMissingEarlierMonths(state, lease.id).length > 0,
  );
  const deleteAction = useDeleteAction(lease.id);

  function buildSheetAction(name, isAvailable) {
    if (!isAvailable) return undefined;
    return {
      label: t(`actions.${name}`),
      icon: SHEETS[name].icon,
      onPress: () => setSheetName(name),
    };
  }

  function closeSheet(isSaved) {
    if (isSaved) showSnackbar({ title: t(`saved.${sheetName}`), tone: 'success' });
    setSheetName(null);
  }

  const Sheet = SHEETS[sheetName]?.Sheet;
  return {
    actions: {
      edit: {
        label: t('actions.edit'),
        icon: 'pencil-outline',
        onPress: () => navigation.navigate('LeaseForm', { leaseId: lease.id }),
      },
      changeRent: buildSheetAction('changeRent', isActive),
      changeTenants: buildSheetAction('changeTenants', isActive),
      addEarlierMonths: buildSheetAction('addEarlierMonths', hasEarlierMonths),
      extend: buildSheetAction('extend', lease.endDate),
      end: buildSheetAction('end', isActive),
      delete: deleteAction,
    },
    sheet: Sheet && <Sheet lease={lease} onClosed={closeSheet} />,
  };
}
