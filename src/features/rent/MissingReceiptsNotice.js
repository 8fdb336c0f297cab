import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { Notice, showErrorSnackbar, showSnackbar } from '../../components';
import { RECENT_RECEIPT_COUNT } from '../../domain/leases';
import { useFormatters } from '../../hooks/useFormatters';
import { issueRentDocument, useDocumentGate } from '../documents';
import { selectLiveReceipt } from '../documents/selectors';
import { selectPaidPeriods } from './selectors';
import { buildSendAction } from './sendAction';
import { useSendReceipts } from './useSendReceipts';

/** Selects those of the last `limit` paid periods that have no receipt, oldest first. */
function selectPeriodsWithoutReceipt(state, leaseId, limit) {
  return selectPaidPeriods(state, leaseId)
    .slice(-limit)
    .filter((period) => !selectLiveReceipt(state, period.id));
}

/** Returns `issueReceipts(periods)`, which numbers them in order and then offers Send. */
function useIssueReceipts() {
  const { t } = useTranslation('rent');
  const dispatch = useDispatch();
  const ensureCanIssue = useDocumentGate();
  const sendReceipts = useSendReceipts();

  return async function issueReceipts(periods) {
    if (!(await ensureCanIssue())) return;
    try {
      const receiptIds = await Promise.all(
        periods.map(({ id }) => dispatch(issueRentDocument({ kind: 'receipt', rentPeriodId: id }))),
      );
      showSnackbar({
        title: t('snackbar.receipts', { count: receiptIds.length }),
        actions: [buildSendAction(() => sendReceipts(receiptIds))],
      });
    } catch (error) {
      showErrorSnackbar(error, 'rent');
    }
  };
}

/** Offers the receipts of a lease's recent paid months, such as months added as already paid. */
export function MissingReceiptsNotice({ leaseId }) {
  const { t } = useTranslation('rent');
  const { formatMonth } = useFormatters();
  const issueReceipts = useIssueReceipts();
  const recentPeriods = useSelector(
    (state) => selectPeriodsWithoutReceipt(state, leaseId, RECENT_RECEIPT_COUNT),
    shallowEqual,
  );
  const allPeriods = useSelector(
    (state) => selectPeriodsWithoutReceipt(state, leaseId, Infinity),
    shallowEqual,
  );
  if (recentPeriods.length === 0) return null;

  const count = recentPeriods.length;
  const hasOlderPeriods = allPeriods.length > count;
  const months = recentPeriods.map(({ month }) => formatMonth(month)).join(', ');
  const actions = [
    { label: t('missingReceipts.action', { count }), onPress: () => issueReceipts(recentPeriods) },
    hasOlderPeriods && {
      label: t('missingReceipts.allAction', { monthCount: allPeriods.length }),
      onPress: () => issueReceipts(allPeriods),
    },
  ];
  return (
    <Notice
      icon="receipt-text-check-outline"
      title={t('missingReceipts.title', { count: allPeriods.length })}
      message={t(hasOlderPeriods ? 'missingReceipts.latest' : 'missingReceipts.message', {
        months,
      })}
      actions={actions.filter(Boolean)}
    />
  );
}
