import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { Card, Icon, ProgressBar, Text } from '../../../components';
import { getYear } from '../../../domain/dates';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectCurrentMonth } from '../selectors';
import { selectMonthSummary } from './homeSelectors';
import { MonthSwitch } from './MonthSwitch';

function SummaryFooter({ paidCount, periodCount, outstandingCents, overdueCents }) {
  const { t } = useTranslation('rent');
  const { formatCents } = useFormatters();
  if (periodCount === 0) return <Text variant="secondary">{t('summary.nothingDue')}</Text>;

  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant="secondary">{t('summary.paidCount', { count: paidCount, periodCount })}</Text>
      {outstandingCents > 0 && (
        <Text variant="secondary">
          {t('summary.toCollect', { amount: formatCents(outstandingCents) })}
        </Text>
      )}
      {outstandingCents === 0 && overdueCents === 0 && (
        <Text variant="secondary" color="paid" weight="semibold">
          {t('summary.allPaid')}
        </Text>
      )}
    </View>
  );
}

export function MonthSummaryCard({ month, onMonthChange }) {
  const { t } = useTranslation('rent');
  const { formatCents } = useFormatters();
  const navigation = useNavigation();
  const isCurrentMonth = useSelector(selectCurrentMonth) === month;
  const summary = useSelector((state) => selectMonthSummary(state, month), shallowEqual);
  const { collectedCents, expectedCents, outstandingCents, overdueCents } = summary;

  return (
    <Card raised>
      <View className="z-10 flex-row flex-wrap items-center gap-y-1">
        <Text variant="secondary">
          {t(isCurrentMonth ? 'summary.collectedThisMonth' : 'summary.collected')}
        </Text>
        <MonthSwitch month={month} onChange={onMonthChange} />
      </View>
      <Pressable
        role="button"
        accessibilityHint={t('income:open')}
        testID="open-income"
        onPress={() => navigation.navigate('Income', { year: getYear(month) })}
        className="min-h-11 flex-row items-center gap-2 active:opacity-60"
      >
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-1.5">
          <Text variant="display">{formatCents(collectedCents)}</Text>
          <Text color="muted">
            {t('summary.ofExpected', { amount: formatCents(expectedCents) })}
          </Text>
        </View>
        <Icon name="chart-bar" color="accent" />
      </Pressable>
      <View className="mt-1 gap-2.5">
        <ProgressBar
          value={expectedCents > 0 ? 1 - outstandingCents / expectedCents : 0}
          label={t('summary.progress')}
        />
        <SummaryFooter {...summary} />
        {overdueCents > 0 && (
          <View className="flex-row items-center gap-1.5">
            <Icon name="alert-circle" size={16} color="late" />
            <Text variant="secondary" color="late" weight="medium" className="flex-1">
              {t('summary.overdue', { amount: formatCents(overdueCents) })}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
}
