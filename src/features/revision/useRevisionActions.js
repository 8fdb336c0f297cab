import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { showErrorSnackbar, useConfirm } from '../../components';
import { addYearsToDate } from '../../domain/rentRevision';
import { useFormatters } from '../../hooks/useFormatters';
import { useCorrectionApproval, useLeaseUpdate } from '../leases/useLeaseUpdate';
import { buildUndoChanges, revertRevision } from './revisionThunks';

/** Returns the confirmed actions on a lease's revision. Each resolves to whether it was saved. */
export function useRevisionActions(leaseId) {
  const { t } = useTranslation('revision');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { formatCents, formatDate } = useFormatters();
  const saveLeaseChanges = useLeaseUpdate(leaseId);
  const approveCorrections = useCorrectionApproval(leaseId);

  async function confirmAndRun(actionName, values, runAction) {
    const isConfirmed = await confirm({
      title: t(`${actionName}.title`),
      message: t(`${actionName}.message`, values),
      confirmLabel: t(`${actionName}.confirm`),
      cancelLabel: t('common:actions.back'),
      destructive: actionName !== 'skip',
    });
    try {
      return isConfirmed && (await runAction());
    } catch (error) {
      showErrorSnackbar(error, 'revision');
      return false;
    }
  }

  function skipRevision(revisionDate) {
    const nextDate = addYearsToDate(revisionDate, 1);
    return confirmAndRun('skip', { date: formatDate(nextDate) }, () =>
      saveLeaseChanges({ revisionDate: nextDate }),
    );
  }

  function stopRevisions() {
    return confirmAndRun('stop', {}, () =>
      saveLeaseChanges({ revisionDate: null, revisionQuarter: null }),
    );
  }

  function undoRevision(letter) {
    const amount = formatCents(letter.snapshot.previousRentCents);
    return confirmAndRun('undo', { amount }, async () => {
      const voidDocumentIds = await approveCorrections(buildUndoChanges(letter));
      if (!voidDocumentIds) return false;
      await dispatch(revertRevision({ letter, voidDocumentIds }));
      return true;
    });
  }

  return { skipRevision, stopRevisions, undoRevision };
}
