import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card, Divider, ProgressBar, RentStatusChip, Text, ValueRow } from '../../../components';
import { sumCents } from '../../../domain/money';
import { isWholeMonth, sumLineCents } from '../../../domain/rentPeriods';
import { joinTenantNames } from '../../../domain/tenants';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNearDate } from '../../../hooks/useNearDate';
import { selectTenants } from '../../tenants/selectors';
import { selectDisplayStatus, selectPeriodPropertyLabel } from '../selectors';

export function AmountsCard({ period }) {
  const { t } = useTranslation('rent');
  const { formatCents, formatDate } = useFormatters();
  const formatNearDate = useNearDate();
  const status = useSelector((state) => selectDisplayStatus(state, period));
  const names = useSelector((state) => joinTenantNames(selectTenants(state, period.tenantIds)));
  const propertyLabel = useSelector((state) => selectPeriodPropertyLabel(state, period));
  const { periodStart, periodEnd, adjustments, totalCents, paidCents } = period;
  const unusedReductionCents = totalCents - sumLineCents(period);
  const isPaid = period.status === 'paid';

  return (
    <Card raised>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="secondary">{t(isPaid ? 'detail.received' : 'detail.stillDue')}</Text>
        <RentStatusChip status={status} />
      </View>
      <Text variant="display">{formatCents(isPaid ? paidCents : period.balanceCents)}</Text>
      <View className="mt-2 gap-2.5">
        <ProgressBar value={isPaid ? 1 : paidCents / totalCents} label={t('summary.progress')} />
        <Text variant="secondary">
          {names} · {propertyLabel}
        </Text>
        <Divider />
        <View>
          {!isWholeMonth(period) && (
            <ValueRow
              label={t('detail.period')}
              value={`${formatDate(periodStart, 'short')} – ${formatDate(periodEnd, 'short')}`}
            />
          )}
          <ValueRow label={t('detail.rent')} value={formatCents(period.rentCents)} />
          <ValueRow label={t('detail.charges')} value={formatCents(period.chargesCents)} />
          {adjustments.length > 0 && (
            <ValueRow
              label={t('detail.adjustmentTotal', { count: adjustments.length })}
              value={formatCents(sumCents(adjustments, 'amountCents'))}
            />
          )}
          {unusedReductionCents > 0 && (
            <ValueRow
              label={t('detail.unusedReduction')}
              value={formatCents(unusedReductionCents)}
            />
          )}
          <ValueRow label={t('detail.total')} value={formatCents(totalCents)} />
          <ValueRow
            label={t('detail.dueDate')}
            value={formatNearDate(period.dueDate)}
            color={status === 'late' ? 'late' : undefined}
          />
        </View>
      </View>
    </Card>
  );
}
