import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button, Row, RowGroup, Screen, SectionHeader, Text } from '../../components';
import { hasPaidPlan } from '../../domain/subscription';
import { BenefitsCard } from '../../features/subscription/BenefitsCard';
import { OutcomeNotice } from '../../features/subscription/OutcomeNotice';
import { PlanSummaryCard } from '../../features/subscription/PlanSummaryCard';
import { useStoreActions } from '../../features/subscription/useStoreActions';
import { useSubscriptionSummary } from '../../features/subscription/useSubscriptionSummary';
import { synchronize } from '../../sync';
import { useColors } from '../../theme/ThemeProvider';

export function SubscriptionScreen() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const colors = useColors();
  const summary = useSubscriptionSummary();
  const { activeAction, outcome, restore, manage } = useStoreActions();
  const isPaid = hasPaidPlan(summary);

  return (
    <Screen
      overlap
      title={t('subscription.title')}
      onRefresh={() => dispatch(synchronize())}
      footer={
        !isPaid && (
          <Button
            label={t('subscription.seePlans')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )
      }
    >
      <PlanSummaryCard summary={summary} />
      <OutcomeNotice outcome={outcome} />
      <RowGroup>
        {isPaid && (
          <Row
            icon="open-in-new"
            title={t(`subscription.manage.${summary.state}`)}
            subtitle={t(`subscription.stores.${summary.store ?? 'unknown'}`)}
            chevron
            onPress={() => manage(summary.store)}
          />
        )}
        <Row
          icon="restore"
          title={t('subscription.restore')}
          subtitle={t('subscription.restoreHint')}
          trailing={
            activeAction === 'restore' && <ActivityIndicator aria-hidden color={colors.accent} />
          }
          aria-busy={activeAction === 'restore'}
          onPress={restore}
        />
      </RowGroup>
      <SectionHeader title={t('subscription.included')} />
      <BenefitsCard />
      <Text variant="secondary" className="px-4 pt-1 text-center">
        {t('paywall.documentsStay')}
      </Text>
    </Screen>
  );
}
