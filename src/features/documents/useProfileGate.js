import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useConfirm } from '../../components';
import { selectLandlord } from '../../sync';

/** Returns `ensureProfile()`: true when a document can name the landlord, else offers the form. */
export function useProfileGate() {
  const { t } = useTranslation('documents');
  const store = useStore();
  const navigation = useNavigation();
  const confirm = useConfirm();

  return useCallback(async () => {
    const { fullName, address } = selectLandlord(store.getState());
    if (fullName && address) return true;
    const isAccepted = await confirm({
      title: t('profileGate.title'),
      message: t('profileGate.message'),
      confirmLabel: t('profileGate.action'),
    });
    if (isAccepted) navigation.navigate('ProfileForm');
    return false;
  }, [confirm, navigation, store, t]);
}
