import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { IconButton, Text } from '../../../components';
import { addMonthsToMonth, formatMonthTitle } from '../../../domain/dates';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectFirstMonth, selectLastMonth } from './homeSelectors';

export function MonthSwitch({ month, onChange }) {
  const { t } = useTranslation('rent');
  const { language } = useFormatters();
  const firstMonth = useSelector(selectFirstMonth);
  const lastMonth = useSelector(selectLastMonth);

  return (
    <View className="-my-3 -mr-3.5 ml-auto flex-row items-center">
      <IconButton
        icon="chevron-left"
        color="accent"
        label={t('summary.previousMonth')}
        disabled={month <= firstMonth}
        onPress={() => onChange(addMonthsToMonth(month, -1))}
      />
      <Text
        variant="label"
        color="accent"
        className="-mx-2"
        aria-live="polite"
        pointerEvents="none"
      >
        {formatMonthTitle(month, language)}
      </Text>
      <IconButton
        icon="chevron-right"
        color="accent"
        label={t('summary.nextMonth')}
        disabled={month >= lastMonth}
        onPress={() => onChange(addMonthsToMonth(month, 1))}
      />
    </View>
  );
}
