import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useConfirm } from '../../components';
import { omitRejectedOperation } from '../../sync';
import { CorrectionSummary } from './CorrectionSummary';
import { selectRejectedUpdate } from './leaseSelectors';
import { updateLease } from './leaseThunks';
import { planLeaseUpdate } from './updatePlan';

function buildConfirmation(plan, t) {
  const documentCount = plan.documentsToVoid.length;
  return {
    title: t('correction.title', { count: plan.correctedPeriods.length }),
    content: <CorrectionSummary {...plan} />,
    confirmLabel:
      documentCount > 0
        ? t('correction.voidAndSave', { count: documentCount })
        : t('common:actions.save'),
    cancelLabel: t('correction.cancel'),
    destructive: documentCount > 0,
  };
}

/**
 * Returns approveCorrections(changes, confirm?), which asks when changes correct a period that has
 * a payment or a document. It resolves to the ids of the documents to void, or to null if the
 * landlord declines. A sheet passes its own confirm. The changes of the rejected operation
 * `replacedOperationId` are left out of the comparison.
 */
export function useCorrectionApproval(leaseId, replacedOperationId) {
  const { t } = useTranslation('leases');
  const store = useStore();
  const screenConfirm = useConfirm();

  return async function approveCorrections(changes, confirm = screenConfirm) {
    const state = omitRejectedOperation(store.getState(), replacedOperationId);
    const plan = planLeaseUpdate(state, leaseId, changes);
    const isApproved =
      plan.correctedPeriods.length === 0 || (await confirm(buildConfirmation(plan, t)));
    return isApproved ? plan.documentsToVoid.map((document) => document.id) : null;
  };
}

/** Returns saveLeaseChanges(changes, confirm?), which resolves to false if the landlord declines. */
export function useLeaseUpdate(leaseId) {
  const store = useStore();
  const approveCorrections = useCorrectionApproval(leaseId);

  return async function saveLeaseChanges(changes, confirm) {
    const hasRejectedUpdate = selectRejectedUpdate(store.getState(), leaseId);
    if (Object.keys(changes).length === 0 && !hasRejectedUpdate) return true;

    const voidDocumentIds = await approveCorrections(changes, confirm);
    if (!voidDocumentIds) return false;

    await store.dispatch(updateLease({ leaseId, changes, voidDocumentIds }));
    return true;
  };
}
