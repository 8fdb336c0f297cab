import { useTranslation } from 'react-i18next';

import { showErrorSnackbar, useConfirm } from '../../components';
import { useLeaseFieldsSave } from '../letters/useLeaseFieldsSave';

const NO_KEYS = { keysReturnedOn: null, exitMatchesEntry: null };
const NO_DEPOSIT = { ...NO_KEYS, depositCents: null, depositReceivedOn: null };

/** Returns the entries of the Manage menu. `openSheet` takes `deposit` or `keys`. */
export function useDepositMenuActions(lease, openSheet) {
  const { t } = useTranslation('deposit');
  const confirm = useConfirm();
  const saveFields = useLeaseFieldsSave(lease);
  const saveOrShowError = (fields) => saveFields(fields).catch(showErrorSnackbar);

  async function confirmAndRemove() {
    const isConfirmed = await confirm({
      title: t('remove.title'),
      message: t('remove.message'),
      confirmLabel: t('remove.confirm'),
      destructive: true,
    });
    if (isConfirmed) await saveOrShowError(NO_DEPOSIT);
  }

  return [
    {
      label: t('section.editDeposit'),
      icon: 'pencil-outline',
      onPress: () => openSheet('deposit'),
    },
    {
      label: t(lease.keysReturnedOn ? 'keys.edit' : 'keys.record'),
      icon: 'key-outline',
      onPress: () => openSheet('keys'),
    },
    lease.keysReturnedOn && {
      label: t('keys.clear'),
      icon: 'undo',
      onPress: () => saveOrShowError(NO_KEYS),
    },
    {
      label: t('remove.action'),
      icon: 'trash-can-outline',
      destructive: true,
      onPress: confirmAndRemove,
    },
  ];
}
