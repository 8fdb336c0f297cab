import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  Divider,
  Illustration,
  ProgressBar,
  Skeleton,
  Text,
  useChangeAnnouncement,
  ValueRow,
} from '../../components';
import { formatTime, toDateString } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';

const ILLUSTRATIONS = {
  none: 'documents',
  building: 'documents',
  downloading: 'documents',
  ready: 'done',
  failed: 'offline',
  unavailable: 'offline',
};
const SIZE_UNITS = [
  { name: 'gigabytes', byteCount: 1e9 },
  { name: 'megabytes', byteCount: 1e6 },
];

function ArchiveFacts({ latestExport }) {
  const { t } = useTranslation('accountData');
  const { formatDate, formatNumber } = useFormatters();
  const { byteCount, documentCount, photoCount } = latestExport;
  const createdAt = new Date(latestExport.createdAt);
  const unit = SIZE_UNITS.find((candidate) => byteCount >= candidate.byteCount) ?? SIZE_UNITS[1];
  const size = formatNumber(Math.ceil((10 * byteCount) / unit.byteCount) / 10);
  return (
    <View>
      <Divider className="mb-2.5" />
      <ValueRow label={t('export.facts.documents')} value={formatNumber(documentCount)} />
      <ValueRow label={t('export.facts.photos')} value={formatNumber(photoCount)} />
      <ValueRow label={t('export.facts.size')} value={t(`export.facts.${unit.name}`, { size })} />
      <ValueRow
        label={t('export.facts.created')}
        value={`${formatDate(toDateString(createdAt), 'medium')}, ${formatTime(createdAt)}`}
      />
    </View>
  );
}

function LoadingCard() {
  return (
    <Card raised className="items-center gap-3 py-6">
      <Skeleton className="h-28 w-36" />
      <Skeleton className="h-5 w-48" />
      <Skeleton className="h-10 w-60" />
    </Card>
  );
}

/** `phase` is `loading` or a key of ILLUSTRATIONS. A `progress` from 0 to 1 adds a bar. */
export function ExportStatusCard({ phase, latestExport, progress }) {
  const { t } = useTranslation('accountData');
  const { formatDate } = useFormatters();
  const title = phase === 'loading' ? null : t(`export.${phase}.title`);
  useChangeAnnouncement(title);
  if (phase === 'loading') return <LoadingCard />;

  const expiresAt = latestExport?.expiresAt;
  const expiryDate = expiresAt && formatDate(toDateString(new Date(expiresAt)), 'dayMonth');
  return (
    <Card raised className="gap-4">
      <View className="items-center gap-1.5 pb-1">
        <Illustration name={ILLUSTRATIONS[phase]} width={160} />
        <Text role="heading" variant="heading" className="mt-1.5 text-center">
          {title}
        </Text>
        <Text color="muted" className="text-center">
          {t(`export.${phase}.message`, { expiryDate })}
        </Text>
      </View>
      {progress !== undefined && (
        <View className="flex-row items-center gap-3">
          <ProgressBar value={progress} label={title} className="flex-1" />
          <Text variant="label" className="min-w-11 text-right">
            {t('export.percent', { percent: Math.round(progress * 100) })}
          </Text>
        </View>
      )}
      {phase === 'ready' && <ArchiveFacts latestExport={latestExport} />}
    </Card>
  );
}
