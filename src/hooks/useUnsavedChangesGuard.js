import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/overlays/ConfirmProvider';

/** Returns confirmDiscard(), which resolves to true when the user gives up their changes. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('unsavedChanges.title'),
      message: t('unsavedChanges.message'),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('unsavedChanges.keepEditing'),
      destructive: true,
    });
}

/**
 * Asks before the screen is left while `hasUnsavedChanges`. Returns runUnguarded(callback), during
 * which navigation goes through without the question.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isBypassed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isBypassed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return async function runUnguarded(callback) {
    isBypassed.current = true;
    try {
      return await callback();
    } finally {
      isBypassed.current = false;
    }
  };
}
