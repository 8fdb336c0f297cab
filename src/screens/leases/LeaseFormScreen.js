import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { MissingRecordScreen } from '../../components';
import { EditLeaseForm } from '../../features/leases/form/EditLeaseForm';
import { NewLeaseForm } from '../../features/leases/form/NewLeaseForm';
import { selectLease } from '../../features/leases/leaseSelectors';

export function LeaseFormScreen({ route }) {
  const { t } = useTranslation('leases');
  const { leaseId, propertyId, tenantId } = route.params ?? {};
  const lease = useSelector((state) => selectLease(state, leaseId));

  if (!leaseId) return <NewLeaseForm propertyId={propertyId} tenantId={tenantId} />;
  return lease ? (
    <EditLeaseForm lease={lease} />
  ) : (
    <MissingRecordScreen title={t('form.editTitle')} />
  );
}
