import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card, PeriodSwitch, Text } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { IncomeChart } from './IncomeChart';
import { selectIncomeYearRange } from './selectors';

export function IncomeSummaryCard({
  report: { totals, months, monthsWithAmounts },
  year,
  basis,
  onYearChange,
}) {
  const { t } = useTranslation('income');
  const { formatCents } = useFormatters();
  const { firstYear, lastYear } = useSelector(selectIncomeYearRange);

  return (
    <Card raised>
      <View className="flex-row items-center">
        <Text variant="secondary">{t(`bases.${basis}.total`)}</Text>
        <PeriodSwitch
          label={year}
          previous={{
            label: t('previousYear'),
            disabled: year <= firstYear,
            onPress: () => onYearChange(year - 1),
          }}
          next={{
            label: t('nextYear'),
            disabled: year >= lastYear,
            onPress: () => onYearChange(year + 1),
          }}
        />
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-1.5" pointerEvents="none">
        <Text variant="display" testID="income-total">
          {formatCents(totals.collectedCents)}
        </Text>
        {basis === 'due' && totals.expectedCents > 0 && (
          <Text color="muted">
            {t('ofExpected', { amount: formatCents(totals.expectedCents) })}
          </Text>
        )}
      </View>
      {monthsWithAmounts.length > 0 && <IncomeChart months={months} />}
    </Card>
  );
}
