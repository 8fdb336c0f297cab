import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BottomSheet, Button, Text, TextField } from '../../components';
import { buildRequiredText } from '../../domain/fields';
import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH } from '../../domain/inspections/limits';
import { useZodForm } from '../../hooks/useZodForm';

const representativeSchema = z.object({
  name: buildRequiredText(MAX_NAME_LENGTH),
  address: buildRequiredText(MAX_ADDRESS_LENGTH),
});

export function RepresentativeSheet({ visible, signerName, onSave, onClose }) {
  const { t } = useTranslation('inspections');
  const form = useZodForm(representativeSchema, { name: '', address: '' });
  const submitRepresentative = form.handleSubmit((representative) => {
    onSave(representative);
    onClose();
  });

  return (
    <BottomSheet
      visible={visible}
      title={t('representative.title')}
      onClose={onClose}
      footer={<Button label={t('common:actions.save')} onPress={submitRepresentative} />}
    >
      <Text color="muted">{t('representative.explanation', { name: signerName })}</Text>
      <FormProvider {...form}>
        <TextField
          name="name"
          label={t('representative.name')}
          autoCapitalize="words"
          nextField="address"
        />
        <TextField name="address" label={t('representative.address')} multiline />
      </FormProvider>
    </BottomSheet>
  );
}
