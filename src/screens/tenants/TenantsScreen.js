import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { StatsCard } from '../../components';
import { RecordListScreen } from '../../features/records/RecordListScreen';
import { selectSortedTenants, selectTenantTotals } from '../../features/tenants/selectors';
import { TenantCard } from '../../features/tenants/TenantCard';
import { useFormatters } from '../../hooks/useFormatters';

const getSearchTexts = ({ firstName, lastName, email, phone }) => [
  firstName,
  lastName,
  email,
  phone,
  phone?.replace(/\D/g, ''),
];

function TenantTotals() {
  const { t } = useTranslation('tenants');
  const { formatCents } = useFormatters();
  const { tenantCount, activeCount, owedCents } = useSelector(selectTenantTotals, shallowEqual);
  return (
    <StatsCard
      stats={[
        { value: tenantCount, label: t('totals.tenants', { count: tenantCount }) },
        { value: activeCount, label: t('totals.active') },
        { value: formatCents(owedCents, { omitZeroCents: true }), label: t('totals.owed') },
      ]}
    />
  );
}

export function TenantsScreen({ navigation }) {
  return (
    <RecordListScreen
      collection="tenants"
      records={useSelector(selectSortedTenants)}
      getSearchTexts={getSearchTexts}
      illustration="tenants"
      summary={<TenantTotals />}
      RecordCard={TenantCard}
      onAdd={() => navigation.navigate('TenantForm')}
    />
  );
}
