import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { showErrorSnackbar, useConfirm } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectRecordRejection } from '../../../sync';
import { selectIsLiveOnServer } from '../../documents/selectors';
import { selectPeriodDocuments } from '../../leases/periodSelectors';
import { RejectionNotice } from '../../sync/RejectionNotice';
import { saveAdjustments } from '../adjustmentThunks';
import { useVoidWarning } from './useVoidWarning';

function isAdjustmentConflict({ url, rejection }) {
  return url.startsWith('/rent-periods/') && rejection.code === 'documents_affected';
}

/** Shows a rejected change of `period`. For an adjustment, Fix reviews the documents to void. */
export function PeriodRejectionNotice({ period }) {
  const { t } = useTranslation('rent');
  const { formatCents } = useFormatters();
  const dispatch = useDispatch();
  const store = useStore();
  const confirm = useConfirm();
  const describeVoiding = useVoidWarning();
  const operation = useSelector((state) => selectRecordRejection(state, period.id));
  if (!operation) return null;

  async function reviewDocuments() {
    // An unnumbered document waits for the adjustment, and already includes it. A queued void can
    // wait for it too, so the server's state decides.
    const state = store.getState();
    const documents = selectPeriodDocuments(state, period.id).filter((document) =>
      selectIsLiveOnServer(state, document),
    );
    const totalText = t('adjustment.newTotal', { amount: formatCents(period.totalCents) });
    const isConfirmed = await confirm({
      title: t('adjustment.reviewTitle'),
      message: [totalText, describeVoiding(documents)].filter(Boolean).join(' '),
      confirmLabel: t(documents.length > 0 ? 'adjustment.voidAndSave' : 'adjustment.save'),
      destructive: documents.length > 0,
    });
    if (!isConfirmed) return;

    const { adjustments } = period;
    const voidDocumentIds = documents.map(({ id }) => id);
    await dispatch(saveAdjustments({ period, adjustments, voidDocumentIds })).catch((error) =>
      showErrorSnackbar(error, 'rent'),
    );
  }

  const onFix = isAdjustmentConflict(operation) ? reviewDocuments : undefined;
  return <RejectionNotice operation={operation} onFix={onFix} />;
}
