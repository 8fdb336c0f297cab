import { useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { BottomSheet, Button, EmailField, Notice, Text, useFormSubmit } from '../../components';
import { requiredEmail } from '../../domain/fields';
import { getTenantName } from '../../domain/tenants';
import { useZodForm } from '../../hooks/useZodForm';
import { getErrorMessage } from '../../i18n/errorMessages';
import { saveTenant } from '../tenants/tenantThunks';

const recipientsSchema = z.object({ emails: z.array(requiredEmail) });

/** Asks for the missing or bounced addresses of tenants. `onFinished` runs once it has closed. */
export function RecipientSheet({ tenants, onFinished }) {
  const { t } = useTranslation('documents');
  const dispatch = useDispatch();
  const form = useZodForm(recipientsSchema, { emails: tenants.map(({ email }) => email ?? '') });
  const [isVisible, setIsVisible] = useState(true);

  const choice = useRef('cancel');
  const reason = tenants.some((tenant) => !tenant.email) ? 'missing' : 'bounced';

  function closeWithChoice(chosen) {
    choice.current = chosen;
    setIsVisible(false);
  }

  // Saving an unchanged address confirms it.
  const { submit, submitError } = useFormSubmit(form, async ({ emails }) => {
    for (const [index, tenant] of tenants.entries()) {
      const values = { email: emails[index], emailSuspect: false };
      await dispatch(saveTenant({ tenantId: tenant.id, values }));
    }
    closeWithChoice('send');
  });

  const footer = (
    <>
      <Button
        label={t('recipients.saveAndSend')}
        icon="send"
        loading={form.formState.isSubmitting}
        onPress={submit}
      />
      <Button
        label={t('recipients.share')}
        icon="export-variant"
        variant="secondary"
        onPress={() => closeWithChoice('share')}
      />
    </>
  );

  return (
    <BottomSheet
      visible={isVisible}
      title={t(`recipients.${reason}.title`, { count: tenants.length })}
      footer={footer}
      onClose={() => setIsVisible(false)}
      onClosed={() => onFinished(choice.current)}
    >
      <Text color="muted">{t(`recipients.${reason}.message`, { count: tenants.length })}</Text>
      <FormProvider {...form}>
        {tenants.map((tenant, index) => (
          <EmailField
            key={tenant.id}
            name={`emails.${index}`}
            label={t('recipients.email', { name: getTenantName(tenant) })}
            autoComplete="off"
            {...(index < tenants.length - 1
              ? { nextField: `emails.${index + 1}` }
              : { onSubmitEditing: submit })}
          />
        ))}
      </FormProvider>
      {submitError && <Notice tone="late" message={getErrorMessage(submitError, 'documents')} />}
    </BottomSheet>
  );
}
