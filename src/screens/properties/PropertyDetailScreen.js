import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { MissingRecordScreen } from '../../components';
import { InspectionList } from '../../features/inspections/InspectionList';
import { PropertySummaryCard } from '../../features/properties/PropertySummaryCard';
import { RecentDocuments } from '../../features/records/RecentDocuments';
import { RecordDetailScreen } from '../../features/records/RecordDetailScreen';
import { selectRecordLeases } from '../../features/records/selectors';
import { useRouteRecord } from '../../features/records/useRouteRecord';
import { selectRecordsBy } from '../../sync';

export function PropertyDetailScreen({ route }) {
  const { propertyId } = route.params;
  const { t } = useTranslation('properties');
  const property = useRouteRecord('properties', propertyId);
  const leases = useSelector((state) => selectRecordLeases(state, 'properties', propertyId));
  const documents = useSelector((state) =>
    selectRecordsBy(state, 'documents', 'propertyId', propertyId),
  );

  if (!property) return <MissingRecordScreen title={t('detailTitle')} />;
  return (
    <RecordDetailScreen
      collection="properties"
      record={property}
      title={property.label}
      summary={<PropertySummaryCard property={property} />}
    >
      {leases.length > 0 && (
        <InspectionList leaseIds={leases.map((lease) => lease.id)} propertyId={propertyId} />
      )}
      <RecentDocuments documents={documents} filter={{ propertyId }} />
    </RecordDetailScreen>
  );
}
