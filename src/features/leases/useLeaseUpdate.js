import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useConfirm } from '../../components';
import { sumCents } from '../../domain/money';
import { useFormatters } from '../../hooks/useFormatters';
import { selectRejectedUpdate } from './leaseSelectors';
import { updateLease } from './leaseThunks';
import { planLeaseUpdate } from './updatePlan';

// The dialog has to fit a small phone.
const MAX_LISTED_COUNT = 4;

function formatList(heading, lines, t) {
  if (lines.length === 0) return null;
  const isCut = lines.length > MAX_LISTED_COUNT;
  const listedLines = isCut ? lines.slice(0, MAX_LISTED_COUNT - 1) : [...lines];
  if (isCut) listedLines.push(t('correction.more', { count: lines.length - listedLines.length }));
  return [heading, ...listedLines.map((line) => `•  ${line}`)].join('\n');
}

function buildConfirmation(
  { correctedPeriods, documentsToVoid },
  t,
  { formatCents, formatMonthTitle },
) {
  const periodLines = correctedPeriods.map(({ month, totalCents, balanceCents, paidCents }) =>
    t(balanceCents > 0 && paidCents > 0 ? 'correction.periodWithBalance' : 'correction.period', {
      month: formatMonthTitle(month),
      amount: formatCents(totalCents),
      balance: formatCents(balanceCents),
    }),
  );
  const documentLines = documentsToVoid.map(({ kind, number }) =>
    t('correction.document', {
      kind: t(`documents:kinds.${kind}`),
      number: number ?? t('correction.numberPending'),
    }),
  );
  const excessCents = sumCents(correctedPeriods, 'excessCents');
  const documentCount = documentsToVoid.length;

  const paragraphs = [
    formatList(t('correction.periodsHeading', { count: periodLines.length }), periodLines, t),
    formatList(t('correction.documentsHeading', { count: documentCount }), documentLines, t),
    excessCents > 0 && t('correction.excess', { amount: formatCents(excessCents) }),
  ];
  return {
    title: t('correction.title', { count: correctedPeriods.length }),
    message: paragraphs.filter(Boolean).join('\n\n'),
    confirmLabel:
      documentCount > 0
        ? t('correction.voidAndSave', { count: documentCount })
        : t('common:actions.save'),
    cancelLabel: t('correction.cancel'),
    destructive: documentCount > 0,
  };
}

/**
 * Returns saveLeaseChanges(changes, confirm?), which asks first when changes correct a period that
 * has a payment or a document, and resolves to false if the landlord declines. A sheet passes its
 * own confirm.
 */
export function useLeaseUpdate(leaseId) {
  const { t } = useTranslation('leases');
  const formatters = useFormatters();
  const store = useStore();
  const screenConfirm = useConfirm();

  return async function saveLeaseChanges(changes, confirm = screenConfirm) {
    const state = store.getState();
    if (Object.keys(changes).length === 0 && !selectRejectedUpdate(state, leaseId)) return true;

    const plan = planLeaseUpdate(state, leaseId, changes);
    if (
      plan.correctedPeriods.length > 0 &&
      !(await confirm(buildConfirmation(plan, t, formatters)))
    )
      return false;

    const voidDocumentIds = plan.documentsToVoid.map((document) => document.id);
    await store.dispatch(updateLease({ leaseId, changes, voidDocumentIds }));
    return true;
  };
}
