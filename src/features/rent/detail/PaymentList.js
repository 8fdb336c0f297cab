import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector, useStore } from 'react-redux';

import {
  ActionMenu,
  Row,
  RowGroup,
  SectionHeader,
  showErrorSnackbar,
  showSnackbar,
  Text,
  useConfirm,
} from '../../../components';
import { sortPayments } from '../../../domain/payments';
import { joinDetails } from '../../../domain/text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNearDate } from '../../../hooks/useNearDate';
import { selectPeriodPayments } from '../../leases/periodSelectors';
import { deletePayment } from '../paymentThunks';
import { selectDocumentsCounting } from '../selectors';
import { CorrectPaymentSheet } from './CorrectPaymentSheet';
import { useVoidWarning } from './useVoidWarning';

const METHOD_ICONS = {
  transfer: 'bank-transfer',
  cheque: 'checkbook',
  cash: 'cash',
  other: 'wallet-outline',
};

function useDeletePayment() {
  const { t } = useTranslation('rent');
  const { formatCents } = useFormatters();
  const dispatch = useDispatch();
  const store = useStore();
  const confirm = useConfirm();
  const describeVoiding = useVoidWarning();

  return async function confirmDeletion(payment) {
    const voidingText = describeVoiding(selectDocumentsCounting(store.getState(), payment));
    const amountText = t('payment.deleteMessage', { amount: formatCents(payment.amountCents) });
    const isConfirmed = await confirm({
      title: t('payment.deleteTitle'),
      message: [amountText, voidingText].filter(Boolean).join(' '),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      await dispatch(deletePayment(payment.id));
      showSnackbar({ title: t('snackbar.paymentDeleted'), tone: 'info' });
    } catch (error) {
      showErrorSnackbar(error, 'rent');
    }
  };
}

function PaymentRow({ payment }) {
  const { t } = useTranslation('rent');
  const { formatCents } = useFormatters();
  const formatNearDate = useNearDate();
  const confirmDeletion = useDeletePayment();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const amount = formatCents(payment.amountCents);
  const date = formatNearDate(payment.paidOn);

  return (
    <>
      <Row
        icon={METHOD_ICONS[payment.method]}
        title={t(`methods.${payment.method}`)}
        subtitle={joinDetails([date, payment.payerName])}
        trailing={<Text variant="row">{amount}</Text>}
        accessibilityHint={t('payment.rowHint')}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionMenu
        visible={isMenuOpen}
        title={`${amount} · ${date}`}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            label: t('payment.correct'),
            icon: 'pencil-outline',
            onPress: () => setIsCorrecting(true),
          },
          {
            label: t('payment.delete'),
            icon: 'trash-can-outline',
            destructive: true,
            onPress: () => confirmDeletion(payment),
          },
        ]}
      />
      {isCorrecting && (
        <CorrectPaymentSheet payment={payment} onClosed={() => setIsCorrecting(false)} />
      )}
    </>
  );
}

export function PaymentList({ period, onMarkPaid }) {
  const { t } = useTranslation('rent');
  const payments = useSelector((state) => selectPeriodPayments(state, period.id));

  return (
    <>
      <SectionHeader
        title={t('detail.payments')}
        actionLabel={period.balanceCents > 0 ? t('actions.markPaid') : undefined}
        onAction={onMarkPaid}
      />
      <RowGroup>
        {sortPayments(payments).map((payment) => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
        {payments.length === 0 && (
          <Text color="muted" className="py-4">
            {t('detail.noPayments')}
          </Text>
        )}
      </RowGroup>
    </>
  );
}
