import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSelector } from 'react-redux';

import { FilterPill, OptionSheet } from '../../components';
import { INCOME_BASES } from '../../domain/income';
import { sortByText } from '../../domain/search';
import { selectRecords } from '../../sync';
import { getPropertyIcon } from '../properties';

export function IncomeFilters({ filters, onChange }) {
  const { t } = useTranslation('income');
  const [isPropertySheetOpen, setIsPropertySheetOpen] = useState(false);
  const properties = useSelector((state) => selectRecords(state, 'properties'));
  const selectedProperty = properties.find(({ id }) => id === filters.propertyId);
  const propertyOptions = sortByText(properties, ({ label }) => label).map((property) => ({
    value: property.id,
    label: property.label,
    icon: getPropertyIcon(property.type),
  }));

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 -my-1 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {INCOME_BASES.map((basis) => (
        <FilterPill
          key={basis}
          label={t(`bases.${basis}.label`)}
          selected={filters.basis === basis}
          chevron={false}
          onPress={() => onChange({ basis })}
        />
      ))}
      {properties.length > 1 && (
        <FilterPill
          label={selectedProperty?.label ?? t('property')}
          selected={Boolean(selectedProperty)}
          onPress={() => setIsPropertySheetOpen(true)}
          onClear={() => onChange({ propertyId: null })}
        />
      )}
      <OptionSheet
        visible={isPropertySheetOpen}
        title={t('property')}
        options={propertyOptions}
        value={filters.propertyId}
        onSelect={(propertyId) => onChange({ propertyId })}
        onClose={() => setIsPropertySheetOpen(false)}
      />
    </ScrollView>
  );
}
