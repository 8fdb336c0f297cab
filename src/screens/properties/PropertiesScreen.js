import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { StatsCard } from '../../components';
import { PropertyCard } from '../../features/properties/PropertyCard';
import { selectPropertyTotals, selectSortedProperties } from '../../features/properties/selectors';
import { RecordListScreen } from '../../features/records/RecordListScreen';
import { useFormatters } from '../../hooks/useFormatters';

const getSearchTexts = ({ label, address, ownerName }) => [label, address, ownerName];

function PropertyTotals() {
  const { t } = useTranslation('properties');
  const { formatCents } = useFormatters();
  const { propertyCount, rentedCount, monthlyCents } = useSelector(
    selectPropertyTotals,
    shallowEqual,
  );
  return (
    <StatsCard
      stats={[
        { value: propertyCount, label: t('totals.properties', { count: propertyCount }) },
        { value: rentedCount, label: t('totals.rented', { count: rentedCount }) },
        { value: formatCents(monthlyCents, { omitZeroCents: true }), label: t('totals.monthly') },
      ]}
    />
  );
}

export function PropertiesScreen({ navigation }) {
  return (
    <RecordListScreen
      collection="properties"
      records={useSelector(selectSortedProperties)}
      getSearchTexts={getSearchTexts}
      illustration="property"
      summary={<PropertyTotals />}
      RecordCard={PropertyCard}
      onAdd={() => navigation.navigate('PropertyForm')}
    />
  );
}
