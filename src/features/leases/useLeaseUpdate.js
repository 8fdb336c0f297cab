import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useConfirm } from '../../components';
import { omitRejectedOperation } from '../../sync';
import { CorrectionSummary } from './CorrectionSummary';
import { selectRejectedUpdate } from './leaseSelectors';
import { updateLease } from './leaseThunks';
import { planLeaseUpdate } from './updatePlan';

function getTitle({ correctedPeriods, removedAdjustments }, t) {
  return correctedPeriods.length > 0
    ? t('correction.title', { count: correctedPeriods.length })
    : t('correction.adjustmentsTitle', { count: removedAdjustments.length });
}

function getConfirmLabel({ documentsToVoid, removedAdjustments }, t) {
  if (documentsToVoid.length > 0) {
    return t('correction.voidAndSave', { count: documentsToVoid.length });
  }
  return t(removedAdjustments.length > 0 ? 'correction.removeAndSave' : 'common:actions.save');
}

function buildConfirmation(plan, t) {
  return {
    title: getTitle(plan, t),
    content: <CorrectionSummary {...plan} />,
    confirmLabel: getConfirmLabel(plan, t),
    cancelLabel: t('correction.cancel'),
    destructive: plan.documentsToVoid.length > 0 || plan.removedAdjustments.length > 0,
  };
}

/**
 * Returns approveCorrections(changes, confirm?), which asks when changes remove an adjustment, or
 * correct a period that has a payment or a document. It resolves to the ids of the documents to
 * void, or to null if the landlord declines. A sheet passes its own confirm. The changes of the
 * rejected operation `replacedOperationId` are left out of the comparison.
 */
export function useCorrectionApproval(leaseId, replacedOperationId) {
  const { t } = useTranslation('leases');
  const store = useStore();
  const screenConfirm = useConfirm();

  return async function approveCorrections(changes, confirm = screenConfirm) {
    const state = omitRejectedOperation(store.getState(), replacedOperationId);
    const plan = planLeaseUpdate(state, leaseId, changes);
    const needsApproval = plan.correctedPeriods.length > 0 || plan.removedAdjustments.length > 0;
    const isApproved = !needsApproval || (await confirm(buildConfirmation(plan, t)));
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
