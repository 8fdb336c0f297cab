import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';

import {
  IconButton,
  Row,
  RowGroup,
  SectionHeader,
  showErrorSnackbar,
  Text,
  useConfirm,
} from '../../../components';
import { calculateTotalCents } from '../../../domain/rentPeriods';
import { useFormatters } from '../../../hooks/useFormatters';
import { saveAdjustments } from '../adjustmentThunks';
import { selectLiveDocuments } from '../selectors';
import { useVoidWarning } from './useVoidWarning';

export function AdjustmentList({ period, onAdd }) {
  const { t } = useTranslation('rent');
  const { formatCents } = useFormatters();
  const dispatch = useDispatch();
  const store = useStore();
  const confirm = useConfirm();
  const describeVoiding = useVoidWarning();
  if (period.adjustments.length === 0) return null;

  async function removeAdjustment(adjustment) {
    if (adjustment.amountCents > period.totalCents) {
      showErrorSnackbar('total_negative', 'rent');
      return;
    }
    const adjustments = period.adjustments.filter((other) => other !== adjustment);
    const totalCents = calculateTotalCents(period, adjustments);
    const documents = selectLiveDocuments(store.getState(), period.id);
    const totalText = t('adjustment.newTotal', { amount: formatCents(totalCents) });
    const isConfirmed = await confirm({
      title: t('adjustment.removeTitle', { label: adjustment.label }),
      message: [totalText, describeVoiding(documents)].filter(Boolean).join(' '),
      confirmLabel: t('adjustment.remove'),
      destructive: true,
    });
    if (!isConfirmed) return;

    const voidDocumentIds = documents.map(({ id }) => id);
    await dispatch(saveAdjustments({ period, adjustments, voidDocumentIds })).catch((error) =>
      showErrorSnackbar(error, 'rent'),
    );
  }

  return (
    <>
      <SectionHeader
        title={t('detail.adjustments')}
        actionLabel={t('adjustment.add')}
        onAction={onAdd}
      />
      <RowGroup>
        {period.adjustments.map((adjustment, index) => (
          <Row
            key={index}
            icon={adjustment.amountCents > 0 ? 'plus' : 'minus'}
            title={adjustment.label}
            trailing={<Text variant="row">{formatCents(adjustment.amountCents)}</Text>}
            action={
              <IconButton
                icon="trash-can-outline"
                label={t('adjustment.removeLabel', { label: adjustment.label })}
                className="-mr-2.5"
                onPress={() => removeAdjustment(adjustment)}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
