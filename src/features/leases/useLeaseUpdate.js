import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useConfirm } from '../../components';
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
 * Returns saveLeaseChanges(changes, confirm?), which asks first when changes correct a period that
 * has a payment or a document, and resolves to false if the landlord declines. A sheet passes its
 * own confirm.
 */
export function useLeaseUpdate(leaseId) {
  const { t } = useTranslation('leases');
  const store = useStore();
  const screenConfirm = useConfirm();

  return async function saveLeaseChanges(changes, confirm = screenConfirm) {
    const state = store.getState();
    if (Object.keys(changes).length === 0 && !selectRejectedUpdate(state, leaseId)) return true;

    const plan = planLeaseUpdate(state, leaseId, changes);
    if (plan.correctedPeriods.length > 0 && !(await confirm(buildConfirmation(plan, t))))
      return false;

    const voidDocumentIds = plan.documentsToVoid.map((document) => document.id);
    await store.dispatch(updateLease({ leaseId, changes, voidDocumentIds }));
    return true;
  };
}
