import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup, SectionHeader, Text } from '../../../components';
import { joinDetails } from '../../../domain/text';
import { useFormatters } from '../../../hooks/useFormatters';
import { KeyComparison, MeterComparison } from '../meters/comparisons';
import { PhotoStrip } from '../photos/PhotoStrip';
import { LabelledText } from './LabelledText';
import { ReportItem } from './ReportItem';

function MeasurementRow({ label, value, comparison, photoUrls = [] }) {
  return (
    <View className="flex-row items-center gap-3 py-2.5">
      <View className="flex-1">
        <Text weight="medium">{label}</Text>
        {comparison}
      </View>
      {photoUrls.length > 0 && <PhotoStrip title={label} photoUrls={photoUrls} size={44} />}
      <Text variant="label">{value}</Text>
    </View>
  );
}

function MeterReading({ meter, photos }) {
  const { t } = useTranslation('inspections');
  const { formatNumber } = useFormatters();
  const { kind, unit, reading, entryReading } = meter;
  return (
    <MeasurementRow
      label={t(`meters.kinds.${kind}`)}
      value={meter.hasReading ? `${formatNumber(reading)} ${unit}` : t('meters.notRead')}
      comparison={<MeterComparison reading={reading} entryReading={entryReading} unit={unit} />}
      photoUrls={photos.filter((photo) => photo.meterKind === kind).map((photo) => photo.url)}
    />
  );
}

/** What precedes the rooms: changes since the entry, the parties, meters and keys. */
export function ReportHeader({ content }) {
  const { t } = useTranslation('inspections');
  const { formatDate } = useFormatters();
  const { landlord, property, entry, meters, keys, changes, forwardingAddress } = content;
  const roomPhotos = content.rooms.flatMap((room) => room.photos);

  return (
    <>
      {changes.length > 0 && (
        <>
          <SectionHeader title={t('report.changes')} />
          <RowGroup>
            {changes.map((change, index) => (
              <ReportItem
                key={index}
                item={change}
                photos={roomPhotos}
                title={joinDetails([change.roomName, change.name])}
              />
            ))}
          </RowGroup>
        </>
      )}
      <SectionHeader title={t('report.parties')} />
      <RowGroup>
        <LabelledText label={t('report.property')} text={property.address} />
        <LabelledText label={t('report.landlord')} text={`${landlord.name}\n${landlord.address}`} />
        <LabelledText
          label={t('report.tenants', { count: content.tenants.length })}
          text={content.tenantNames.join('\n')}
        />
        {forwardingAddress && (
          <LabelledText label={t('details.forwardingAddress')} text={forwardingAddress} />
        )}
        {entry && <LabelledText label={t('types.entry')} text={formatDate(entry.date)} />}
      </RowGroup>
      {meters.length + keys.length > 0 && (
        <>
          <SectionHeader title={t('meters.title')} />
          <RowGroup>
            {meters.map((meter) => (
              <MeterReading key={meter.kind} meter={meter} photos={content.meterPhotos} />
            ))}
            {keys.map((key) => (
              <MeasurementRow
                key={key.kind}
                label={t('report.key', { kind: t(`keys.kinds.${key.kind}`) })}
                value={key.count}
                comparison={<KeyComparison count={key.count} entryCount={key.entryCount} />}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
