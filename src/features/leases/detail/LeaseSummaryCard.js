import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card, Divider, Text, ValueRow } from '../../../components';
import { joinTenantNames } from '../../../domain/tenants';
import { joinDetails } from '../../../domain/text';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectCurrentTenants, selectCurrentTerm } from '../leaseSelectors';
import { LeaseStatusChip } from '../LeaseStatusChip';

export function LeaseSummaryCard({ lease, property }) {
  const { t } = useTranslation('leases');
  const { formatCents, formatDate, formatDayOfMonth } = useFormatters();
  const term = useSelector((state) => selectCurrentTerm(state, lease.id));
  const tenants = useSelector((state) => selectCurrentTenants(state, lease.id));

  return (
    <Card raised>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="secondary" className="flex-1">
          {t('detail.monthlyTotal')}
        </Text>
        <LeaseStatusChip lease={lease} />
      </View>
      <Text variant="display">{formatCents(term.rentCents + term.chargesCents)}</Text>
      <Text variant="secondary">{joinDetails([joinTenantNames(tenants), property?.label])}</Text>
      <Divider className="mb-2 mt-3" />
      <ValueRow label={t('fields.rent')} value={formatCents(term.rentCents)} />
      <ValueRow label={t('fields.charges')} value={formatCents(term.chargesCents)} />
      <ValueRow
        label={t('fields.dueDay')}
        value={t('detail.dueDay', { day: formatDayOfMonth(lease.dueDay) })}
      />
      <ValueRow label={t('detail.start')} value={formatDate(lease.startDate)} />
      <ValueRow
        label={t('detail.end')}
        value={lease.endDate ? formatDate(lease.endDate) : t('noEndDate')}
      />
    </Card>
  );
}
