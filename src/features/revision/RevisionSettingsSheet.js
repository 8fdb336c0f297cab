import { useTranslation } from 'react-i18next';

import { DateField, FormSheet, SegmentedField, Text } from '../../components';
import { getCurrentRevisionDate, getNextAnniversary } from '../../domain/rentRevision';
import { useToday } from '../../hooks/useToday';
import { useZodForm } from '../../hooks/useZodForm';
import { useLeaseFieldsSave } from '../letters/useLeaseFieldsSave';
import { revisionSettingsSchema } from './schemas';

const QUARTERS = [1, 2, 3, 4];

export function RevisionSettingsSheet({ lease, onClosed }) {
  const { t } = useTranslation('revision');
  const today = useToday();
  const saveFields = useLeaseFieldsSave(lease);
  const form = useZodForm(revisionSettingsSchema, {
    revisionDate: lease.revisionDate
      ? getCurrentRevisionDate(lease.revisionDate, today)
      : getNextAnniversary(lease.startDate, today),
    revisionQuarter: lease.revisionQuarter,
  });

  return (
    <FormSheet form={form} title={t('title')} onSubmit={saveFields} onClosed={onClosed}>
      <Text color="muted">{t('settings.introduction')}</Text>
      <DateField
        name="revisionDate"
        label={t('settings.date')}
        hint={t('settings.dateHint')}
        minimumDate={lease.startDate}
      />
      <SegmentedField
        name="revisionQuarter"
        label={t('settings.quarter')}
        hint={t('settings.quarterHint')}
        options={QUARTERS.map((quarter) => ({ value: quarter, label: t('quarter', { quarter }) }))}
      />
    </FormSheet>
  );
}
