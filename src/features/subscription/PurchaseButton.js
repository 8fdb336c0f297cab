import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';

/** The Paywall's main action, from the results of useStorePlans and useStoreActions. */
export function PurchaseButton({ plan, storePlans, storeActions }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { activeAction, hasPayment, purchase } = storeActions;

  if (hasPayment) {
    return <Button label={t('common:actions.continue')} onPress={() => navigation.goBack()} />;
  }
  if (storePlans.hasFailed) {
    return <Button label={t('common:actions.retry')} icon="refresh" onPress={storePlans.reload} />;
  }
  return (
    <Button
      label={t(activeAction === 'restore' ? 'paywall.restoring' : `paywall.subscribe.${plan}`)}
      loading={activeAction !== null}
      disabled={!storePlans.plans}
      onPress={() => purchase(plan)}
    />
  );
}
