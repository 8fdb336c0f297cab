import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ActionMenu, Button, FormCard, Screen, SectionHeader } from '../../components';
import { getMeterReading, MAIN_METER_KINDS, METER_KINDS } from '../../domain/inspections/readings';
import { KeysSection } from '../../features/inspections/meters/KeysSection';
import { MeterField } from '../../features/inspections/meters/MeterField';
import { useConfirmLowerMeters } from '../../features/inspections/meters/useConfirmLowerMeters';
import { usePhotoImport } from '../../features/inspections/photos/usePhotoImport';
import { selectReferencedEntry } from '../../features/inspections/selectors';
import { useDraftEdit } from '../../features/inspections/useDraftEdit';
import { withDraft } from '../../features/inspections/withDraft';

function InspectionMeters({ inspection, navigation, route }) {
  const { t } = useTranslation('inspections');
  const entry = useSelector((state) => selectReferencedEntry(state, inspection));
  const editDraft = useDraftEdit(inspection.id);
  const photoImport = usePhotoImport(inspection.id);
  const confirmLowerMeters = useConfirmLowerMeters(inspection);
  const [shownKinds, setShownKinds] = useState(() =>
    METER_KINDS.filter(
      (kind) =>
        MAIN_METER_KINDS.includes(kind) ||
        (getMeterReading(inspection, kind) ?? getMeterReading(entry, kind)) !== null ||
        kind in inspection.meterPhotoUrls,
    ),
  );

  async function finishReadings() {
    if (await confirmLowerMeters()) navigation.goBack();
  }

  return (
    <Screen
      title={t('meters.title')}
      footer={<Button label={t('common:actions.done')} onPress={finishReadings} />}
    >
      <SectionHeader
        title={t('meters.section')}
        actionLabel={shownKinds.length < METER_KINDS.length ? t('meters.more') : undefined}
        onAction={() => setShownKinds(METER_KINDS)}
      />
      <FormCard>
        {shownKinds.map((kind) => (
          <MeterField
            key={kind}
            inspection={inspection}
            kind={kind}
            entryReading={getMeterReading(entry, kind)}
            autoFocus={route.params.field === kind}
            editDraft={editDraft}
            photoImport={photoImport}
          />
        ))}
      </FormCard>
      <KeysSection
        keys={inspection.keys}
        entryKeys={entry?.keys ?? []}
        isExit={inspection.kind === 'exit'}
        editDraft={editDraft}
      />
      <ActionMenu {...photoImport.menuProps} />
    </Screen>
  );
}

export const InspectionMetersScreen = withDraft(InspectionMeters);
