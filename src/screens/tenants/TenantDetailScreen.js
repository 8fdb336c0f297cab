import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { MissingRecordScreen } from '../../components';
import { getTenantName } from '../../domain/tenants';
import { RecentDocuments } from '../../features/records/RecentDocuments';
import { RecordDetailScreen } from '../../features/records/RecordDetailScreen';
import { useRouteRecord } from '../../features/records/useRouteRecord';
import { TenantContacts } from '../../features/tenants/TenantContacts';
import { TenantSummaryCard } from '../../features/tenants/TenantSummaryCard';
import { selectRecordsBy } from '../../sync';

export function TenantDetailScreen({ route }) {
  const { tenantId } = route.params;
  const { t } = useTranslation('tenants');
  const tenant = useRouteRecord('tenants', tenantId);
  const documents = useSelector((state) =>
    selectRecordsBy(state, 'documents', 'tenantIds', tenantId),
  );

  if (!tenant) return <MissingRecordScreen title={t('detailTitle')} />;
  return (
    <RecordDetailScreen
      collection="tenants"
      record={tenant}
      title={getTenantName(tenant)}
      summary={
        <>
          <TenantSummaryCard tenant={tenant} />
          <TenantContacts tenant={tenant} />
        </>
      }
    >
      <RecentDocuments documents={documents} filter={{ tenantId }} />
    </RecordDetailScreen>
  );
}
