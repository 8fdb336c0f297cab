import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { Avatar, Card, Text } from '../../components';
import { getTenantInitials, getTenantName } from '../../domain/tenants';
import { RecordChip } from '../records/RecordChip';
import { RentSummaryRows } from '../records/RentSummaryRows';
import { selectRentSummary } from '../records/selectors';
import { selectRentedPropertyLabels } from './selectors';

export function TenantSummaryCard({ tenant }) {
  const { t } = useTranslation('records');
  const summary = useSelector(
    (state) => selectRentSummary(state, 'tenants', tenant.id),
    shallowEqual,
  );
  const propertyLabels = useSelector((state) => selectRentedPropertyLabels(state, tenant.id));
  return (
    <Card raised>
      <View className="flex-row items-center gap-3">
        <Avatar initials={getTenantInitials(tenant)} size={52} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="heading">
            {getTenantName(tenant)}
          </Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text variant="secondary" className="shrink">
              {propertyLabels || t('noCurrentLease')}
            </Text>
            <RecordChip record={tenant} rentStatus={summary.status} />
          </View>
        </View>
      </View>
      <RentSummaryRows summary={summary} />
    </Card>
  );
}
