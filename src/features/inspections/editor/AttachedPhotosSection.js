import { useTranslation } from 'react-i18next';

import { ActionMenu, Card, SectionHeader, Text } from '../../../components';
import { EditablePhotoStrip } from '../photos/PhotoStrip';
import { usePhotoImport } from '../photos/usePhotoImport';

const REPORT_TARGET = {};

/** The pages of a paper report, or the photos of an addendum. */
export function AttachedPhotosSection({ inspection }) {
  const { t } = useTranslation('inspections');
  const photoImport = usePhotoImport(inspection.id);
  const title = t(`${inspection.format}.photos`);

  return (
    <>
      <SectionHeader title={title} />
      <Card className="gap-3">
        <Text variant="secondary">{t(`${inspection.format}.photosHint`)}</Text>
        <EditablePhotoStrip
          inspectionId={inspection.id}
          target={REPORT_TARGET}
          title={title}
          size={72}
          photoUrls={inspection.photoUrls}
          isImporting={photoImport.importingTarget !== null}
          onAdd={photoImport.chooseSource}
        />
      </Card>
      <ActionMenu {...photoImport.menuProps} />
    </>
  );
}
