import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet, TextField } from '../../components';
import { buildRequiredText } from '../../domain/fields';
import { useZodForm } from '../../hooks/useZodForm';

const nameSchema = z.object({ name: buildRequiredText() });

function NameForm({ title, name, onSave, onClosed }) {
  const { t } = useTranslation('inspections');
  const form = useZodForm(nameSchema, { name });

  // Saving may ask about signatures, and iOS shows that dialog only once the sheet has closed.
  function saveName(newName) {
    onClosed();
    if (newName && newName !== name) onSave(newName);
  }

  return (
    <FormSheet form={form} title={title} onSubmit={(values) => values.name} onClosed={saveName}>
      <TextField name="name" label={t('name')} autoFocus selectTextOnFocus />
    </FormSheet>
  );
}

/** Asks for a name. `sheet` comes from useSheet, with the subject `{ title, name, onSave }`. */
export function NameSheet({ sheet }) {
  return sheet.visible && <NameForm {...sheet.subject} onClosed={sheet.close} />;
}
