import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Chip, RentStatusChip } from '../../components';
import { selectRecordSyncState } from '../../sync';

/** The most important state of a property or a tenant. `fallback` shows when it has none. */
export function RecordChip({ record, rentStatus, fallback = null }) {
  const { t } = useTranslation('records');
  const syncState = useSelector((state) => selectRecordSyncState(state, record.id));
  if (syncState === 'rejected')
    return <Chip tone="late" icon="cloud-alert" label={t('chips.rejected')} />;
  if (record.archived) return <Chip icon="archive-outline" label={t('chips.archived')} />;
  if (rentStatus) return <RentStatusChip status={rentStatus} />;
  if (syncState === 'pending')
    return <Chip tone="partial" icon="cloud-upload-outline" label={t('chips.pending')} />;
  return fallback;
}
