import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Row, Text } from '../../components';
import { summarizeTenantNames } from '../../domain/tenants';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { selectRecord } from '../../sync';
import { selectCurrentTenants, selectCurrentTerm, selectLease } from './leaseSelectors';
import { LeaseStatusChip } from './LeaseStatusChip';
import { useLeaseFormatters } from './useLeaseFormatters';

/** A row for a RowGroup that opens the lease. title is "tenants" or "property". */
export function LeaseRow({ leaseId, title = 'tenants' }) {
  const navigation = useNavigation();
  const { formatCents, formatLeaseDates } = useLeaseFormatters();
  const isNarrow = useIsNarrow();
  const lease = useSelector((state) => selectLease(state, leaseId));
  const term = useSelector((state) => selectCurrentTerm(state, leaseId));
  const tenants = useSelector((state) => selectCurrentTenants(state, leaseId));
  const property = useSelector((state) => selectRecord(state, 'properties', lease?.propertyId));
  if (!lease) return null;

  return (
    <Row
      icon={isNarrow ? undefined : 'file-sign'}
      title={title === 'property' ? property?.label : summarizeTenantNames(tenants)}
      subtitle={formatLeaseDates(lease)}
      trailing={
        <View className="items-end gap-1">
          <Text variant="row" weight="bold">
            {formatCents(term.rentCents + term.chargesCents)}
          </Text>
          <LeaseStatusChip lease={lease} />
        </View>
      }
      onPress={() => navigation.navigate('LeaseDetail', { leaseId })}
    />
  );
}
