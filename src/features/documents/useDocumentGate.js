import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useConfirm } from '../../components';
import { hasCompleteProfile } from '../../domain/landlords';
import { useSubscriptionGate } from '../../hooks/useSubscriptionGate';
import { selectLandlord } from '../../sync';

/** Returns `ensureCanIssue()`, which resolves to false after showing what blocks a new document. */
export function useDocumentGate() {
  const { t } = useTranslation('documents');
  const store = useStore();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const ensureSubscription = useSubscriptionGate();

  return async function ensureCanIssue() {
    if (!ensureSubscription()) return false;
    if (hasCompleteProfile(selectLandlord(store.getState()))) return true;
    const isAccepted = await confirm({
      title: t('profileGate.title'),
      message: t('profileGate.message'),
      confirmLabel: t('profileGate.action'),
    });
    if (isAccepted) navigation.navigate('ProfileForm');
    return false;
  };
}
