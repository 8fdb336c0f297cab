import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button, Screen, Text } from '../../components';
import { hasPaidPlan } from '../../domain/subscription';
import { BenefitsCard } from '../../features/subscription/BenefitsCard';
import { OutcomeNotice } from '../../features/subscription/OutcomeNotice';
import { PaywallLinks } from '../../features/subscription/PaywallLinks';
import { PlanPicker } from '../../features/subscription/PlanPicker';
import { PlanSummaryCard } from '../../features/subscription/PlanSummaryCard';
import { PurchaseButton } from '../../features/subscription/PurchaseButton';
import { useStoreActions } from '../../features/subscription/useStoreActions';
import { useStorePlans } from '../../features/subscription/useStorePlans';
import { useSubscriptionSummary } from '../../features/subscription/useSubscriptionSummary';
import { useIsShortViewport } from '../../hooks/useIsShortViewport';
import { requestSync } from '../../sync';

function PaywallFrame({ title, ...screenProps }) {
  const heading = (
    <Text role="heading" variant="title" color="white">
      {title}
    </Text>
  );
  return <Screen overlap leading="close" headerContent={heading} {...screenProps} />;
}

function PlanConfirmation({ summary }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <PaywallFrame
      title={t('paywall.subscribed')}
      footer={<Button label={t('common:actions.continue')} onPress={() => navigation.goBack()} />}
    >
      <PlanSummaryCard summary={summary} />
      <BenefitsCard />
    </PaywallFrame>
  );
}

function PlanOffer({ state }) {
  const { t } = useTranslation('account');
  const storePlans = useStorePlans();
  const storeActions = useStoreActions();
  const { plans, hasFailed } = storePlans;
  const { outcome, hasPayment } = storeActions;
  const [pickedPlan, setPickedPlan] = useState(null);
  const selectedPlan = pickedPlan ?? plans?.[0].plan ?? 'yearly';
  // The price must be in view whenever the purchase button is.
  const arePlansFirst = useIsShortViewport() && !hasFailed && !hasPayment;

  const footer = (
    <>
      {!hasPayment && <OutcomeNotice outcome={outcome} />}
      <PurchaseButton plan={selectedPlan} storePlans={storePlans} storeActions={storeActions} />
      <PaywallLinks onRestore={storeActions.restore} />
    </>
  );
  return (
    <PaywallFrame title={t(`paywall.titles.${state}`)} footer={footer}>
      {!arePlansFirst && <BenefitsCard raised />}
      {hasPayment ? (
        <OutcomeNotice outcome={outcome} />
      ) : (
        <PlanPicker
          plans={plans}
          hasFailed={hasFailed}
          value={selectedPlan}
          onChange={setPickedPlan}
        />
      )}
      {arePlansFirst && <BenefitsCard />}
      <Text variant="secondary" className="px-4 pt-1 text-center">
        {t('paywall.documentsStay')}
      </Text>
      {plans && !hasPayment && (
        <Text variant="caption" className="px-4 text-center">
          {t('paywall.renewalTerms')}
        </Text>
      )}
    </PaywallFrame>
  );
}

export function PaywallScreen() {
  const dispatch = useDispatch();
  const summary = useSubscriptionSummary();

  // A renewal, or a plan bought on another phone, may not have been pulled yet.
  useEffect(() => {
    dispatch(requestSync());
  }, [dispatch]);

  if (summary && hasPaidPlan(summary)) return <PlanConfirmation summary={summary} />;
  return <PlanOffer state={summary?.state ?? 'trial'} />;
}
