import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet, Text, TextField } from '../../../components';
import { buildRequiredText, MAX_ADDRESS_LENGTH } from '../../../domain/fields';
import { useZodForm } from '../../../hooks/useZodForm';

const representativeSchema = z.object({
  name: buildRequiredText(),
  address: buildRequiredText(MAX_ADDRESS_LENGTH),
});

/** Open while mounted. `onClosed` receives `{name, address}`, or undefined when dismissed. */
export function RepresentativeSheet({ signerName, onClosed }) {
  const { t } = useTranslation('inspections');
  const form = useZodForm(representativeSchema, { name: '', address: '' });

  return (
    <FormSheet
      form={form}
      title={t('representative.title')}
      onSubmit={(representative) => representative}
      onClosed={onClosed}
    >
      <Text color="muted">{t('representative.explanation', { name: signerName })}</Text>
      <TextField
        name="name"
        label={t('representative.name')}
        autoCapitalize="words"
        nextField="address"
      />
      <TextField name="address" label={t('representative.address')} multiline />
    </FormSheet>
  );
}
