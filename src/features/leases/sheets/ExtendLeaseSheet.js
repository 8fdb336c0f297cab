import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet, Notice } from '../../../components';
import { addDaysToDate, addMonthsToDate, getMonth } from '../../../domain/dates';
import { listScheduledMonths } from '../../../domain/leases';
import { applyLeaseChanges } from '../../../domain/leaseUpdates';
import { useToday } from '../../../hooks/useToday';
import { useZodForm } from '../../../hooks/useZodForm';
import { getChangedFields } from '../../../sync';
import { buildEndDateSchema } from '../form/leaseSchema';
import { OptionalEndDateField } from '../form/ScheduleFields';
import { useLeaseFormatters } from '../useLeaseFormatters';
import { useLeaseUpdate } from '../useLeaseUpdate';

const DEFAULT_EXTENSION_MONTH_COUNT = 12;

function ExtensionPreview({ lease }) {
  const { t } = useTranslation('leases');
  const { formatDate } = useLeaseFormatters();
  const today = useToday();
  const endDate = useWatch({ name: 'endDate' });
  const addedMonthCount = listScheduledMonths(
    applyLeaseChanges(lease, { endDate }, today),
    today,
  ).filter((month) => month > getMonth(lease.endDate)).length;

  return (
    <Notice
      icon="calendar-check-outline"
      title={endDate ? t('extend.until', { date: formatDate(endDate) }) : t('extend.openEnded')}
      message={
        addedMonthCount > 0
          ? t('extend.addedMonths', { count: addedMonthCount })
          : t('extend.sameTerms')
      }
    />
  );
}

export function ExtendLeaseSheet({ lease, onClosed }) {
  const { t } = useTranslation('leases');
  const saveLeaseChanges = useLeaseUpdate(lease.id);
  // The saved lease can lose its end date while the sheet is still closing.
  const [initialLease] = useState(lease);
  const resumeDate = addDaysToDate(initialLease.endDate, 1);
  const form = useZodForm(buildEndDateSchema(lease), {
    endDate: addDaysToDate(addMonthsToDate(resumeDate, DEFAULT_EXTENSION_MONTH_COUNT), -1),
  });

  return (
    <FormSheet
      form={form}
      title={t('actions.extend')}
      submitLabel={t('extend.submit')}
      errorNamespace="leases"
      onSubmit={(values, confirm) => saveLeaseChanges(getChangedFields(lease, values), confirm)}
      onClosed={onClosed}
    >
      <OptionalEndDateField label={t('extend.newEndDate')} minimumDate={resumeDate} />
      <ExtensionPreview lease={initialLease} />
    </FormSheet>
  );
}
