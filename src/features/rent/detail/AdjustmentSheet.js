import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import {
  AmountField,
  FormSheet,
  Notice,
  SegmentedField,
  showSnackbar,
  Text,
} from '../../../components';
import { parseAmountCents } from '../../../domain/money';
import { calculateTotalCents } from '../../../domain/rentPeriods';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStateAtMount } from '../../../hooks/useStateAtMount';
import { useZodForm } from '../../../hooks/useZodForm';
import { selectRentPeriod } from '../../leases/periodSelectors';
import { saveAdjustments } from '../adjustmentThunks';
import { selectLiveDocuments } from '../selectors';
import { buildAdjustmentSchema } from './schemas';
import { SuggestedTextField } from './SuggestedTextField';
import { useVoidWarning } from './useVoidWarning';

const DIRECTIONS = ['addition', 'reduction'];
const SUGGESTED_LABELS = ['yearly', 'wasteTax'];

export function AdjustmentSheet({ rentPeriodId, onClosed }) {
  const { t } = useTranslation('rent');
  const { formatCents } = useFormatters();
  const dispatch = useDispatch();
  const describeVoiding = useVoidWarning();
  const period = useStateAtMount((state) => selectRentPeriod(state, rentPeriodId));
  const documents = useStateAtMount((state) => selectLiveDocuments(state, rentPeriodId));
  const form = useZodForm(buildAdjustmentSchema(period), {
    direction: 'addition',
    label: '',
    amountCents: '',
  });

  const { direction, amountCents: amountText } = useWatch({ control: form.control });
  const typedCents = parseAmountCents(amountText) ?? 0;
  const amountCents = direction === 'addition' ? typedCents : -typedCents;
  const isAllowed = period.totalCents + amountCents >= 0;
  const totalCents = calculateTotalCents(period, [...period.adjustments, { amountCents }]);

  function saveAdjustment(adjustment) {
    const adjustments = [...period.adjustments, adjustment];
    const voidDocumentIds = documents.map(({ id }) => id);
    return dispatch(saveAdjustments({ period, adjustments, voidDocumentIds }));
  }

  function handleClosed(groupId) {
    onClosed();
    if (groupId) showSnackbar({ title: t('snackbar.adjusted') });
  }

  return (
    <FormSheet
      form={form}
      title={t('adjustment.title')}
      submitLabel={t(documents.length > 0 ? 'adjustment.voidAndSave' : 'adjustment.save')}
      errorNamespace="rent"
      onSubmit={saveAdjustment}
      onClosed={handleClosed}
    >
      <Text color="muted">{t('adjustment.introduction')}</Text>
      {documents.length > 0 && <Notice tone="partial" message={describeVoiding(documents)} />}
      <SegmentedField
        name="direction"
        label={t('adjustment.direction')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`adjustment.${value}`) }))}
      />
      <SuggestedTextField
        name="label"
        label={t('adjustment.label')}
        nextField="amountCents"
        suggestions={SUGGESTED_LABELS.map((key) => t(`adjustment.suggestions.${key}`)).map(
          (text) => ({ label: text, text }),
        )}
      />
      <AmountField
        name="amountCents"
        label={t('payment.amount')}
        hint={isAllowed && t('adjustment.total', { amount: formatCents(totalCents) })}
      />
    </FormSheet>
  );
}
