import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { PeriodSwitch } from '../../../components';
import { addMonthsToMonth, formatMonthTitle } from '../../../domain/dates';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectFirstMonth, selectLastMonth } from './homeSelectors';

export function MonthSwitch({ month, onChange }) {
  const { t } = useTranslation('rent');
  const { language } = useFormatters();
  const firstMonth = useSelector(selectFirstMonth);
  const lastMonth = useSelector(selectLastMonth);

  return (
    <PeriodSwitch
      label={formatMonthTitle(month, language)}
      previous={{
        label: t('summary.previousMonth'),
        disabled: month <= firstMonth,
        onPress: () => onChange(addMonthsToMonth(month, -1)),
      }}
      next={{
        label: t('summary.nextMonth'),
        disabled: month >= lastMonth,
        onPress: () => onChange(addMonthsToMonth(month, 1)),
      }}
    />
  );
}
