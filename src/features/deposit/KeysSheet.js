import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { DateField, FormSheet, Notice, SwitchField } from '../../components';
import { getEarlier } from '../../domain/dates';
import { getDepositDeadline } from '../../domain/deposit';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { useZodForm } from '../../hooks/useZodForm';
import { selectIsHousingLease } from '../leases/leaseSelectors';
import { useLeaseFieldsSave } from '../letters/useLeaseFieldsSave';
import { keysSchema } from './schemas';
import { selectExitReport } from './selectors';

export function KeysSheet({ lease, onClosed }) {
  const { t } = useTranslation('deposit');
  const { formatDate } = useFormatters();
  const today = useToday();
  const report = useSelector((state) => selectExitReport(state, lease.id));
  const isHousing = useSelector((state) => selectIsHousingLease(state, lease.id));
  const saveFields = useLeaseFieldsSave(lease);
  const form = useZodForm(keysSchema, {
    keysReturnedOn:
      lease.keysReturnedOn ?? getEarlier(report?.date ?? lease.endDate ?? today, today),
    exitMatchesEntry: lease.exitMatchesEntry ?? false,
  });
  const values = useWatch({ control: form.control });

  function describeReport() {
    if (!report) return t('keys.noReport');
    if (report.entry?.isPaper) return t('keys.paperEntry');
    return report.worseCount > 0
      ? t('keys.worse', { count: report.worseCount })
      : t('keys.noneWorse');
  }

  function describeDeadline() {
    if (!isHousing) return t('keys.suggestedDeadline');
    return t(values.exitMatchesEntry ? 'keys.oneMonth' : 'keys.twoMonths');
  }

  return (
    <FormSheet form={form} title={t('keys.title')} onSubmit={saveFields} onClosed={onClosed}>
      <DateField
        name="keysReturnedOn"
        label={t('keys.date')}
        minimumDate={getEarlier(lease.startDate, today)}
        maximumDate={today}
      />
      <SwitchField
        name="exitMatchesEntry"
        label={t('keys.matches')}
        description={describeReport()}
      />
      <Notice
        icon="calendar-clock-outline"
        title={t('deadline', { date: formatDate(getDepositDeadline(values)) })}
        message={describeDeadline()}
      />
    </FormSheet>
  );
}
