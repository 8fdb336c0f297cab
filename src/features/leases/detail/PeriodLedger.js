import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import {
  Button,
  Chip,
  RentStatusChip,
  Row,
  RowGroup,
  SectionHeader,
  Text,
  ValueRow,
} from '../../../components';
import { buildLedger, summarizeLedger } from '../../../domain/leaseLedger';
import { hasAmounts } from '../../../domain/rentPeriods';
import { useToday } from '../../../hooks/useToday';
import { selectLeasePeriods } from '../periodSelectors';
import { useLeaseFormatters } from '../useLeaseFormatters';

const COLLAPSED_ROW_COUNT = 4;

function LedgerTotals({ periods }) {
  const { t } = useTranslation('leases');
  const { formatCents } = useLeaseFormatters();
  const { paidCents, balanceCents, excessCents, isLate } = summarizeLedger(periods, useToday());
  return (
    <View className="py-2.5">
      <ValueRow label={t('ledger.received')} value={formatCents(paidCents)} />
      <ValueRow
        label={t('ledger.stillDue')}
        value={formatCents(balanceCents)}
        color={isLate ? 'late' : undefined}
      />
      {excessCents > 0 && (
        <ValueRow label={t('ledger.toRefund')} value={formatCents(excessCents)} color="partial" />
      )}
    </View>
  );
}

function LedgerRow({ period, isUpcoming, runningBalanceCents }) {
  const { t } = useTranslation('leases');
  const navigation = useNavigation();
  const { formatCents, formatMonthTitle, formatNearDate } = useLeaseFormatters();
  const subtitle = isUpcoming
    ? t('ledger.dueOn', { date: formatNearDate(period.dueDate) })
    : t(runningBalanceCents < 0 ? 'ledger.credit' : 'ledger.balance', {
        amount: formatCents(Math.abs(runningBalanceCents)),
      });

  return (
    <Row
      title={formatMonthTitle(period.month)}
      subtitle={subtitle}
      trailing={
        <View className="items-end gap-1">
          <Text variant="row" weight="bold">
            {formatCents(period.totalCents)}
          </Text>
          {period.excessCents > 0 ? (
            <Chip tone="partial" icon="cash-refund" label={t('ledger.overpaid')} />
          ) : (
            <RentStatusChip status={isUpcoming ? 'upcoming' : period.status} />
          )}
        </View>
      }
      onPress={() => navigation.navigate('RentPeriodDetail', { rentPeriodId: period.id })}
    />
  );
}

/** Every period of the lease, newest first, with the balance after each. */
export function PeriodLedger({ leaseId, onAddEarlierMonths }) {
  const { t } = useTranslation('leases');
  const [isExpanded, setIsExpanded] = useState(false);
  const periods = useSelector((state) => selectLeasePeriods(state, leaseId));
  const entries = buildLedger(periods.filter(hasAmounts), useToday()).reverse();
  const isCollapsible = entries.length > COLLAPSED_ROW_COUNT + 1;
  const visibleEntries =
    isCollapsible && !isExpanded ? entries.slice(0, COLLAPSED_ROW_COUNT) : entries;

  return (
    <>
      <SectionHeader
        title={t('ledger.title')}
        actionLabel={onAddEarlierMonths && t('ledger.addEarlier')}
        onAction={onAddEarlierMonths}
      />
      <RowGroup>
        {periods.length > 0 ? (
          <LedgerTotals periods={periods} />
        ) : (
          <View className="py-4">
            <Text color="muted">{t('ledger.empty')}</Text>
          </View>
        )}
        {visibleEntries.map((entry) => (
          <LedgerRow key={entry.period.id} {...entry} />
        ))}
        {isCollapsible && (
          <Button
            variant="text"
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={
              isExpanded
                ? t('ledger.showLess')
                : t('ledger.showAll', { monthCount: entries.length })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </RowGroup>
    </>
  );
}
