import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import { FilterPill, OptionSheet } from '../../components';
import { sortByText } from '../../domain/search';
import { getTenantName } from '../../domain/tenants';
import { selectRecords } from '../../sync';
import { spacing } from '../../theme/tokens';
import { listDocumentYears, selectSortedDocuments } from './history';
import { DOCUMENT_KINDS, getKindIcon } from './kinds';

function buildRecordOptions(records, getLabel, archivedLabel) {
  return sortByText(records, getLabel).map((record) => ({
    value: record.id,
    label: getLabel(record),
    description: record.archived ? archivedLabel : undefined,
  }));
}

function useFilterOptions() {
  const { t } = useTranslation('documents');
  const documents = useSelector(selectSortedDocuments);
  const properties = useSelector((state) => selectRecords(state, 'properties'));
  const tenants = useSelector((state) => selectRecords(state, 'tenants'));

  return useMemo(
    () => ({
      year: listDocumentYears(documents).map((year) => ({ value: year, label: String(year) })),
      kind: DOCUMENT_KINDS.map((kind) => ({
        value: kind,
        label: t(`kinds.${kind}`),
        icon: getKindIcon(kind),
      })),
      propertyId: buildRecordOptions(properties, ({ label }) => label, t('filters.archived')),
      tenantId: buildRecordOptions(tenants, getTenantName, t('filters.archived')),
    }),
    [documents, properties, t, tenants],
  );
}

function Filter({ name, options, value, onChange, onLayout }) {
  const { t } = useTranslation('documents');
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <View onLayout={onLayout}>
      <FilterPill
        label={selectedOption?.label ?? t(`filters.${name}`)}
        selected={value !== null}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      <OptionSheet
        visible={isOpen}
        title={t(`filters.${name}`)}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

export function DocumentFilters({ filters, onChange }) {
  const optionsByName = useFilterOptions();
  const scrollRef = useRef(null);
  const { width: windowWidth } = useWindowDimensions();

  // A filter that another screen has set must not hide beyond the edge.
  function revealIfSelected(name, { x, width }) {
    const overflow = x + width + spacing.gutter - windowWidth;
    if (filters[name] !== null && overflow > 0) scrollRef.current.scrollTo({ x: overflow });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -my-1"
      contentContainerClassName="gap-2 px-4"
    >
      {Object.entries(optionsByName).map(([name, options]) => (
        <Filter
          key={name}
          name={name}
          options={options}
          value={filters[name]}
          onChange={(value) => onChange({ [name]: value })}
          onLayout={({ nativeEvent }) => revealIfSelected(name, nativeEvent.layout)}
        />
      ))}
    </ScrollView>
  );
}
