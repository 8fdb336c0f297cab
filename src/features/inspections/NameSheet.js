import { useEffect, useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BottomSheet, Button, TextField } from '../../components';
import { buildRequiredText } from '../../domain/fields';
import { MAX_NAME_LENGTH } from '../../domain/inspections/limits';
import { useZodForm } from '../../hooks/useZodForm';

const nameSchema = z.object({ name: buildRequiredText(MAX_NAME_LENGTH) });

/** Asks for a name. `sheet` comes from useSheet, with the subject `{ title, name, onSave }`. */
export function NameSheet({ sheet }) {
  const { t } = useTranslation('inspections');
  const form = useZodForm(nameSchema, { name: '' });
  const submittedName = useRef(null);
  const { subject, visible, close } = sheet;

  useEffect(() => {
    if (subject) form.reset({ name: subject.name });
  }, [form, subject]);

  function submitName() {
    return form.handleSubmit(({ name }) => {
      submittedName.current = name;
      close();
    })();
  }

  // Saving may ask about signatures, and iOS shows that dialog only once the sheet has closed.
  function saveSubmittedName() {
    const name = submittedName.current;
    submittedName.current = null;
    if (name !== null && name !== subject.name) subject.onSave(name);
  }

  return (
    <BottomSheet
      visible={visible}
      title={subject?.title}
      onClose={close}
      onClosed={saveSubmittedName}
      footer={<Button label={t('common:actions.save')} onPress={submitName} />}
    >
      <FormProvider {...form}>
        <TextField
          name="name"
          label={t('name')}
          autoFocus
          selectTextOnFocus
          onSubmitEditing={submitName}
        />
      </FormProvider>
    </BottomSheet>
  );
}
