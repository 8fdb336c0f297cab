import { useImperativeHandle, useRef, useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirmDiscard } from '../../hooks/useUnsavedChangesGuard';
import { getErrorMessage } from '../../i18n/errorMessages';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { BottomSheet } from '../overlays/BottomSheet';
import { useConfirm } from '../overlays/ConfirmProvider';
import { useFormSubmit } from './useFormSubmit';

/** Exposes the sheet's own dialogs, since iOS presents one only from the topmost modal. */
function SheetDialogs({ ref }) {
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  useImperativeHandle(ref, () => ({ confirm, confirmDiscard }));
  return null;
}

/**
 * A bottom sheet for a react-hook-form `form`, open from the moment it is mounted. `onClosed`
 * receives the result of `onSubmit`, or undefined when the sheet was dismissed.
 * `onSubmit(values, confirm)` keeps the sheet open by resolving to false.
 */
export function FormSheet({
  form,
  title,
  submitLabel,
  dismissLabel,
  errorNamespace,
  onSubmit,
  onClosed,
  children,
}) {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [outcome, setOutcome] = useState(null);
  const dialogs = useRef(null);
  const { submit, submitError } = useFormSubmit(form, async (values) => {
    if (outcome) return;
    const result = await onSubmit(values, dialogs.current.confirm);
    if (result !== false) setOutcome({ result });
  });

  async function requestClose() {
    if (outcome || isSubmitting) return;
    if (!isDirty || (await dialogs.current.confirmDiscard())) setOutcome({ result: undefined });
  }

  const footer = (
    <>
      {submitError && <Notice tone="late" message={getErrorMessage(submitError, errorNamespace)} />}
      <Button label={submitLabel ?? t('actions.save')} loading={isSubmitting} onPress={submit} />
      {dismissLabel && <Button label={dismissLabel} variant="text" onPress={requestClose} />}
    </>
  );
  return (
    <BottomSheet
      visible={!outcome}
      title={title}
      footer={footer}
      onClose={requestClose}
      onClosed={() => onClosed(outcome.result)}
    >
      <SheetDialogs ref={dialogs} />
      <FormProvider {...form}>{children}</FormProvider>
    </BottomSheet>
  );
}
