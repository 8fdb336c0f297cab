import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { AmountField, DateField, LinkButton, SegmentedField, Text } from '../../../components';
import { PAYMENT_METHODS } from '../../../domain/payments';
import { getTenantName } from '../../../domain/tenants';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useToday } from '../../../hooks/useToday';
import { selectTenants } from '../../tenants/selectors';
import { SuggestedTextField } from './SuggestedTextField';

const HOUSING_BENEFIT_OFFICE = 'CAF';

function PayerField({ period }) {
  const { t } = useTranslation('rent');
  const { getValues } = useFormContext();
  const [isShown, setIsShown] = useState(() => getValues('payerName') !== '');
  const tenants = useSelector((state) => selectTenants(state, period.tenantIds), shallowEqual);

  if (!isShown) {
    return (
      <View className="items-start">
        <LinkButton label={t('payment.addPayer')} onPress={() => setIsShown(true)} />
      </View>
    );
  }
  const coTenantNames = tenants.length > 1 ? [...new Set(tenants.map(getTenantName))] : [];
  return (
    <SuggestedTextField
      name="payerName"
      label={t('payment.payer')}
      autoCapitalize="words"
      suggestions={[
        ...coTenantNames.map((name) => ({ label: name, text: name })),
        { label: t('payment.housingBenefit'), text: HOUSING_BENEFIT_OFFICE },
      ]}
    />
  );
}

export function PaymentFields({ period, isFullBalance = false }) {
  const { t } = useTranslation('rent');
  const { formatDate } = useFormatters();
  const today = useToday();
  const isNarrow = useIsNarrow();
  const paidOn = useWatch({ name: 'paidOn' });

  return (
    <>
      <AmountField
        large
        selectTextOnFocus
        name="amountCents"
        label={t('payment.amount')}
        suffix={
          <>
            {isFullBalance && !isNarrow && (
              <Text variant="secondary">{t('payment.fullBalance')}</Text>
            )}
            <Text variant="heading" color="muted">
              €
            </Text>
          </>
        }
      />
      <DateField
        name="paidOn"
        label={t('payment.receivedOn')}
        maximumDate={today}
        text={
          paidOn === today
            ? t('payment.today', { date: formatDate(paidOn, 'dayMonth') })
            : formatDate(paidOn)
        }
      />
      <SegmentedField
        name="method"
        label={t('payment.method')}
        options={PAYMENT_METHODS.map((value) => ({ value, label: t(`methods.${value}`) }))}
      />
      <PayerField period={period} />
    </>
  );
}
