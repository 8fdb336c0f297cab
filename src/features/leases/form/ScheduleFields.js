import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, FieldRow } from '../../../components';
import { addDaysToDate } from '../../../domain/dates';
import { MAX_DUE_DAY, MIN_DUE_DAY } from '../../../domain/leases';
import { useFormatters } from '../../../hooks/useFormatters';
import { DayField } from './DayField';

export function ScheduleFields() {
  const { t } = useTranslation('leases');
  const { formatDayOfMonth } = useFormatters();
  return (
    <FieldRow hasWideFirstField>
      <DateField name="startDate" label={t('fields.startDate')} />
      <DayField
        name="dueDay"
        label={t('fields.dueDay')}
        description={t('fields.dueDayDescription')}
        min={MIN_DUE_DAY}
        max={MAX_DUE_DAY}
        formatDay={(day) => t('fields.dueDayValue', { day: formatDayOfMonth(day) })}
      />
    </FieldRow>
  );
}

export function OptionalEndDateField({ label, minimumDate }) {
  const { t } = useTranslation('leases');
  const startDate = useWatch({ name: 'startDate' });
  return (
    <DateField
      name="endDate"
      label={label ?? t('fields.endDate')}
      placeholder={t('noEndDate')}
      hint={t('fields.endDateHint')}
      minimumDate={minimumDate ?? addDaysToDate(startDate, 1)}
      clearable
    />
  );
}

/** The date of a change of rent or tenants, within the lease. */
export function EffectiveDateField({ lease, hint }) {
  const { t } = useTranslation('leases');
  return (
    <DateField
      name="effectiveDate"
      label={t('fields.effectiveDate')}
      hint={hint}
      minimumDate={lease.startDate}
      maximumDate={lease.endDate ?? undefined}
    />
  );
}
