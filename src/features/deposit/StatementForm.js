import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { FormCard, FormScreen, Notice, TextField, ValueRow } from '../../components';
import { getDepositDeadline, settleDeposit } from '../../domain/deposit';
import { isHousing } from '../../domain/properties';
import { useFormatters } from '../../hooks/useFormatters';
import { useStateAtMount } from '../../hooks/useStateAtMount';
import { useToday } from '../../hooks/useToday';
import { useZodForm } from '../../hooks/useZodForm';
import { selectRecord } from '../../sync';
import { useDocumentGate } from '../documents';
import { AmountSummaryCard } from '../letters/AmountSummaryCard';
import { DeductionFields } from './DeductionFields';
import { previewDeductions, selectStatementFormValues } from './deductionLines';
import { issueDepositStatement } from './depositThunks';
import { statementSchema } from './schemas';

function useSettlement(lease, control) {
  const lines = useWatch({ control, name: 'lines' });
  return settleDeposit(lease.depositCents, previewDeductions(lines));
}

function DeadlineNotice({ lease, hasRefund, onPress }) {
  const { t } = useTranslation('deposit');
  const { formatDate } = useFormatters();
  const property = useSelector((state) => selectRecord(state, 'properties', lease.propertyId));
  const deadline = getDepositDeadline(lease);
  const isLate = deadline < useToday();

  return (
    <Notice
      tone={isLate ? 'late' : 'accent'}
      icon="calendar-clock-outline"
      title={t(isLate ? 'home.late' : 'deadline', { date: formatDate(deadline) })}
      message={
        isLate && hasRefund && isHousing(property)
          ? t('form.latePenalty')
          : t('section.keysReturnedOn', { date: formatDate(lease.keysReturnedOn) })
      }
      onPress={onPress}
    />
  );
}

/** With `rejectedOperation`, the form corrects that statement and replaces it in the queue. */
export function StatementForm({ lease, rejectedOperation, onEditKeys }) {
  const { t } = useTranslation('deposit');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { formatCents } = useFormatters();
  const ensureCanIssue = useDocumentGate();
  const defaultValues = useStateAtMount((state) =>
    selectStatementFormValues(state, lease.id, rejectedOperation),
  );
  const form = useZodForm(statementSchema, defaultValues);
  const { deductedCents, refundCents, owedCents } = useSettlement(lease, form.control);
  const caption = t(owedCents > 0 ? 'form.owed' : 'form.refund');
  const balanceCents = owedCents || refundCents;

  async function issueAndOpenStatement(values) {
    if (!(await ensureCanIssue())) return;
    const request = { ...values, leaseId: lease.id, replacedOperationId: rejectedOperation?.id };
    const documentId = await dispatch(issueDepositStatement(request));
    // A correction can start from the viewer of the rejected statement, which no longer exists.
    navigation.popTo('DocumentViewer', { documentId });
  }

  return (
    <FormScreen
      overlap
      form={form}
      title={t('returnTitle')}
      submitLabel={t('form.submit')}
      footerHint={t('form.balance', { caption, amount: formatCents(balanceCents) })}
      errorNamespace="deposit"
      onSubmit={issueAndOpenStatement}
    >
      <AmountSummaryCard
        lease={lease}
        caption={caption}
        cents={balanceCents}
        color={owedCents > 0 ? 'late' : 'text'}
      >
        <ValueRow label={t('title')} value={formatCents(lease.depositCents)} />
        <ValueRow label={t('form.deductions')} value={formatCents(0 - deductedCents)} />
      </AmountSummaryCard>
      {rejectedOperation && <Notice tone="partial" message={t('form.correction')} />}
      <DeadlineNotice lease={lease} hasRefund={refundCents > 0} onPress={onEditKeys} />
      <DeductionFields />
      <FormCard>
        <TextField multiline name="forwardingAddress" label={t('form.forwardingAddress')} />
      </FormCard>
    </FormScreen>
  );
}
