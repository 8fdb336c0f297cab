import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { showErrorSnackbar, showSnackbar } from '../../components';
import { i18n } from '../../i18n';
import { discardOperation, selectOperations } from '../../sync';

const MESSAGE_KEYS_BY_REJECTION_CODE = {
  draft_changed: 'inspections:keptDraft.changed',
  inspection_locked: 'inspections:keptDraft.signed',
};
const NOTICE_DURATION_MS = 10_000;

function selectOutdatedDeletion(state) {
  return selectOperations(state).find(
    ({ method, rejection }) =>
      method === 'DELETE' && rejection && rejection.code in MESSAGE_KEYS_BY_REJECTION_CODE,
  );
}

/**
 * Discards the deletion of a draft that another phone has changed or signed, and says so.
 * No retry could succeed, and a rejected deletion would block later saves of the draft.
 */
export function useDiscardOutdatedDeletion() {
  const dispatch = useDispatch();
  const deletion = useSelector(selectOutdatedDeletion);

  useEffect(() => {
    if (!deletion) return;
    const { id, rejection, subject } = deletion;
    showSnackbar({
      tone: 'info',
      title: i18n.t('inspections:keptDraft.title', { label: subject.title }),
      message: i18n.t(MESSAGE_KEYS_BY_REJECTION_CODE[rejection.code]),
      durationMs: NOTICE_DURATION_MS,
    });
    dispatch(discardOperation(id)).catch(showErrorSnackbar);
  }, [deletion, dispatch]);
}
