import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { Row, RowGroup, SectionHeader } from '../../components';
import { InspectionRow } from './InspectionRow';
import { selectLeaseInspections, sortInspections } from './selectors';
import { useFocusedSelector } from './useFocusedSelector';
import { useOpenNewInspection } from './useOpenNewInspection';

/** The inspections section of a property or a lease. It renders nothing without a lease. */
export function InspectionList({ leaseIds, propertyId }) {
  const { t } = useTranslation('inspections');
  const openNewInspection = useOpenNewInspection();
  const inspections = useFocusedSelector(
    (state) => sortInspections(leaseIds.flatMap((id) => selectLeaseInspections(state, id))),
    shallowEqual,
  );
  if (leaseIds.length === 0) return null;

  const hasInspections = inspections.length > 0;
  const startInspection = () =>
    openNewInspection({ propertyId, leaseId: leaseIds.length === 1 ? leaseIds[0] : undefined });

  return (
    <>
      <SectionHeader
        title={t('tab.title')}
        actionLabel={hasInspections ? t('list.add') : undefined}
        onAction={startInspection}
      />
      <RowGroup>
        {inspections.map((inspection) => (
          <InspectionRow key={inspection.id} inspection={inspection} />
        ))}
        {!hasInspections && (
          <Row
            icon="clipboard-plus-outline"
            title={t('new.title')}
            subtitle={t('list.empty')}
            chevron
            onPress={startInspection}
          />
        )}
      </RowGroup>
    </>
  );
}
