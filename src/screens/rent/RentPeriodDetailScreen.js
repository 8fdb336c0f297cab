import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { HeaderMenu, MissingRecordScreen, Notice, Screen } from '../../components';
import { selectRentPeriod } from '../../features/leases/periodSelectors';
import { OverdueReminderCard } from '../../features/overdue/OverdueReminderCard';
import { AddPaymentSheet } from '../../features/rent/detail/AddPaymentSheet';
import { AdjustmentList } from '../../features/rent/detail/AdjustmentList';
import { AdjustmentSheet } from '../../features/rent/detail/AdjustmentSheet';
import { AmountsCard } from '../../features/rent/detail/AmountsCard';
import { PaymentList } from '../../features/rent/detail/PaymentList';
import { PeriodDocuments } from '../../features/rent/detail/PeriodDocuments';
import { PeriodFooter } from '../../features/rent/detail/PeriodFooter';
import { PeriodRejectionNotice } from '../../features/rent/detail/PeriodRejectionNotice';
import { useSettlePeriod } from '../../features/rent/useSettlePeriod';
import { useFormatters } from '../../hooks/useFormatters';

export function RentPeriodDetailScreen({ navigation, route }) {
  const { rentPeriodId } = route.params;
  const { t } = useTranslation('rent');
  const { formatCents, formatMonthTitle } = useFormatters();
  const markPeriodPaid = useSettlePeriod();
  const period = useSelector((state) => selectRentPeriod(state, rentPeriodId));
  const [openSheet, setOpenSheet] = useState(null);
  if (!period) return <MissingRecordScreen title={t('detail.rent')} />;

  const openPaymentSheet = () => setOpenSheet('payment');
  const openAdjustmentSheet = () => setOpenSheet('adjustment');
  const closeSheet = () => setOpenSheet(null);
  const menuActions = [
    { label: t('payment.addTitle'), icon: 'cash-plus', onPress: openPaymentSheet },
    {
      label: t('adjustment.title'),
      description: t('adjustment.description'),
      icon: 'plus-minus-variant',
      onPress: openAdjustmentSheet,
    },
    {
      label: t('detail.viewLease'),
      icon: 'file-sign',
      onPress: () => navigation.navigate('LeaseDetail', { leaseId: period.leaseId }),
    },
  ];

  return (
    <Screen
      overlap
      title={formatMonthTitle(period.month)}
      actions={<HeaderMenu actions={menuActions} />}
      footer={
        period.totalCents > 0 && <PeriodFooter period={period} onAddPayment={openPaymentSheet} />
      }
    >
      <AmountsCard period={period} />
      <PeriodRejectionNotice period={period} />
      {period.status === 'late' && <OverdueReminderCard period={period} />}
      {period.excessCents > 0 && (
        <Notice
          tone="due"
          icon="cash-refund"
          title={t('detail.excessTitle', { amount: formatCents(period.excessCents) })}
          message={t('detail.excessMessage')}
        />
      )}
      <AdjustmentList period={period} onAdd={openAdjustmentSheet} />
      <PaymentList period={period} onMarkPaid={() => markPeriodPaid(period)} />
      <PeriodDocuments period={period} />
      {openSheet === 'payment' && (
        <AddPaymentSheet rentPeriodId={rentPeriodId} onClosed={closeSheet} />
      )}
      {openSheet === 'adjustment' && (
        <AdjustmentSheet rentPeriodId={rentPeriodId} onClosed={closeSheet} />
      )}
    </Screen>
  );
}
