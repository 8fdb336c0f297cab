import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { FormSheet } from '../../../components';
import { parseAmountCents } from '../../../domain/money';
import { splitPayment } from '../../../domain/payments';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStateAtMount } from '../../../hooks/useStateAtMount';
import { useToday } from '../../../hooks/useToday';
import { useZodForm } from '../../../hooks/useZodForm';
import { selectRentPeriod } from '../../leases/periodSelectors';
import { addPayment } from '../paymentThunks';
import { selectLastPaymentMethod, selectSplitCandidates } from '../selectors';
import { BalanceNotice } from './BalanceNotice';
import { PaymentFields } from './PaymentFields';
import { buildPaymentSchema } from './schemas';
import { SplitOffer } from './SplitOffer';
import { usePaymentFollowUp } from './usePaymentFollowUp';

export function AddPaymentSheet({ rentPeriodId, onClosed }) {
  const { t } = useTranslation('rent');
  const { formatAmountInput } = useFormatters();
  const dispatch = useDispatch();
  const today = useToday();
  const followUpPayment = usePaymentFollowUp();
  const period = useStateAtMount((state) => selectRentPeriod(state, rentPeriodId));
  const splitCandidates = useStateAtMount((state) => selectSplitCandidates(state, period));
  const method = useStateAtMount((state) => selectLastPaymentMethod(state, period.leaseId));
  const [isSplit, setIsSplit] = useState(true);
  const form = useZodForm(buildPaymentSchema(today), {
    amountCents: period.balanceCents > 0 ? formatAmountInput(period.balanceCents) : '',
    paidOn: today,
    method,
    payerName: '',
  });

  const typedCents =
    parseAmountCents(useWatch({ control: form.control, name: 'amountCents' })) ?? 0;
  const splitParts = splitPayment(typedCents, period, splitCandidates);
  const canSplit = splitParts.some((part) => part.period !== period);

  const willSplit = canSplit && isSplit;

  async function savePayment({ amountCents, ...details }) {
    const parts = splitPayment(amountCents, period, isSplit ? splitCandidates : []);
    const receiptIds = await dispatch(addPayment({ period, parts, ...details }));
    return { period, parts, receiptIds };
  }

  function handleClosed(savedPayment) {
    onClosed();
    if (savedPayment) followUpPayment(savedPayment);
  }

  return (
    <FormSheet
      form={form}
      title={t('payment.addTitle')}
      // The keyboard can cover the offer, so the button names the split too.
      submitLabel={willSplit ? t('split.save', { count: splitParts.length }) : t('payment.save')}
      errorNamespace="rent"
      onSubmit={savePayment}
      onClosed={handleClosed}
    >
      <PaymentFields
        period={period}
        isFullBalance={typedCents > 0 && typedCents === period.balanceCents}
      />
      {canSplit && (
        <SplitOffer
          parts={splitParts}
          excessCents={typedCents - period.balanceCents}
          isSplit={isSplit}
          onChange={setIsSplit}
        />
      )}
      {typedCents > 0 && !willSplit && (
        <BalanceNotice
          month={period.month}
          remainingCents={period.totalCents - period.paidCents - typedCents}
        />
      )}
    </FormSheet>
  );
}
