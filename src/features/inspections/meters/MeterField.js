import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldFrame, Input } from '../../../components';
import { formatDecimalInput } from '../../../domain/fields';
import { setMeterReading } from '../../../domain/inspections/edits';
import { getPhotoUrls } from '../../../domain/inspections/photos';
import {
  getMeterReading,
  parseMeterReading,
  UNIT_BY_METER_KIND,
} from '../../../domain/inspections/readings';
import { useFormatters } from '../../../hooks/useFormatters';
import { EditablePhotoStrip } from '../photos/PhotoStrip';
import { useTypedText } from '../useTypedText';
import { MeterComparison } from './comparisons';

export function MeterField({ inspection, kind, entryReading, autoFocus, editDraft, photoImport }) {
  const { t } = useTranslation('inspections');
  const { language } = useFormatters();
  const label = t(`meters.kinds.${kind}`);
  const unit = UNIT_BY_METER_KIND[kind];
  const reading = getMeterReading(inspection, kind);
  const target = { meterKind: kind };
  // Unreadable text is saved as no reading, so that a truncated number is never signed.
  const textProps = useTypedText(formatDecimalInput(reading, language), (text) =>
    editDraft((draft) => setMeterReading(draft, kind, parseMeterReading(text, unit))),
  );
  const isInvalid =
    textProps.value.trim() !== '' && parseMeterReading(textProps.value, unit) === null;

  return (
    <FieldFrame label={label}>
      <View className="flex-row items-start gap-2.5">
        <Input
          {...textProps}
          className="flex-1"
          aria-label={label}
          error={isInvalid ? t('meters.invalid') : undefined}
          suffix={unit}
          inputMode="decimal"
          maxLength={20}
          autoFocus={autoFocus}
        />
        <EditablePhotoStrip
          inspectionId={inspection.id}
          target={target}
          title={label}
          size={50}
          photoUrls={getPhotoUrls(inspection, target)}
          isImporting={photoImport.importingTarget?.meterKind === kind}
          onAdd={photoImport.chooseSource}
        />
      </View>
      <MeterComparison reading={reading} entryReading={entryReading} unit={unit} />
    </FieldFrame>
  );
}
