import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';

import { showErrorSnackbar, useConfirm } from '../../components';
import { editInspection } from './draftThunks';
import { selectInspection } from './selectors';

/** Returns a function that resolves to false when the user keeps the signatures already given. */
export function useConfirmEdit(inspectionId) {
  const { t } = useTranslation('inspections');
  const store = useStore();
  const confirm = useConfirm();

  return useCallback(async () => {
    const count = selectInspection(store.getState(), inspectionId)?.signatures.length;
    if (!count) return true;
    return confirm({
      title: t('clearSignatures.title', { count }),
      message: t('clearSignatures.message'),
      confirmLabel: t('clearSignatures.confirm'),
      destructive: true,
    });
  }, [confirm, inspectionId, store, t]);
}

/**
 * Returns `editDraft(edit)`, which saves `edit(draft)` at once.
 * It resolves to `saved`, `declined` (the user kept the signatures) or `failed`.
 */
export function useDraftEdit(inspectionId) {
  const dispatch = useDispatch();
  const confirmEdit = useConfirmEdit(inspectionId);

  return useCallback(
    async (edit) => {
      if (!(await confirmEdit())) return 'declined';
      try {
        await dispatch(editInspection(inspectionId, edit));
        return 'saved';
      } catch (error) {
        showErrorSnackbar(error, 'inspections');
        return 'failed';
      }
    },
    [confirmEdit, dispatch, inspectionId],
  );
}
