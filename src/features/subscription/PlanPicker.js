import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Chip, Icon, Notice, SkeletonList, Text } from '../../components';
import { getYearlySavingPercent } from '../../domain/subscription';
import { useFormatters } from '../../hooks/useFormatters';

function PlanOption({ offer, savingPercent, isSelected, onPress }) {
  const { t } = useTranslation('account');
  const { language } = useFormatters();
  const { plan, price, currencyCode } = offer;
  const priceFormat = new Intl.NumberFormat(language, {
    style: 'currency',
    currency: currencyCode,
  });
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-card border-2 bg-surface p-3.5 active:opacity-80 ${isSelected ? 'border-brand' : 'border-surface'}`}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'accent' : 'muted'}
      />
      <View className="flex-1 gap-px">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="row">{t(`paywall.plans.${plan}.name`)}</Text>
          {savingPercent > 0 && (
            <Chip tone="paid" icon="tag" label={t('paywall.saving', { percent: savingPercent })} />
          )}
        </View>
        <Text variant="secondary">
          {plan === 'yearly'
            ? t('paywall.monthlyEquivalent', { price: priceFormat.format(price / 12) })
            : t('paywall.cancelAnyTime')}
        </Text>
      </View>
      <View className="items-end">
        <Text variant="row" weight="bold">
          {priceFormat.format(price)}
        </Text>
        <Text variant="caption">{t(`paywall.plans.${plan}.period`)}</Text>
      </View>
    </Pressable>
  );
}

/** `plans` is null while the store's prices load, and when they failed to. */
export function PlanPicker({ plans, hasFailed, value, onChange }) {
  const { t } = useTranslation('account');
  if (hasFailed) {
    return (
      <Notice
        tone="partial"
        icon="store-alert-outline"
        title={t('paywall.unavailable')}
        message={t('paywall.unavailableHint')}
      />
    );
  }
  if (!plans) return <SkeletonList rowCount={2} />;

  const { monthly, yearly } = Object.fromEntries(plans.map(({ plan, price }) => [plan, price]));
  const savingPercent = monthly && yearly ? getYearlySavingPercent(monthly, yearly) : 0;
  return (
    <View role="radiogroup" aria-label={t('paywall.titles.trial')} className="gap-2.5 pt-1.5">
      {plans.map((offer) => (
        <PlanOption
          key={offer.plan}
          offer={offer}
          savingPercent={offer.plan === 'yearly' ? savingPercent : 0}
          isSelected={offer.plan === value}
          onPress={() => onChange(offer.plan)}
        />
      ))}
    </View>
  );
}
