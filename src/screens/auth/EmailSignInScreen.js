import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';

import { Button, EmailField, FormCard, Notice, Screen, ScreenIntro } from '../../components';
import { requiredEmail } from '../../domain/fields';
import { requestSignInCode, selectIsSessionExpired } from '../../features/session';
import { useZodForm } from '../../hooks/useZodForm';
import { getErrorMessage } from '../../i18n/errorMessages';
import { selectLandlord } from '../../sync';

const emailSchema = z.object({ email: requiredEmail });

export function EmailSignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const isExpired = useSelector(selectIsSessionExpired);
  // Only the same account can send the queued work, so an expired session keeps its address.
  const accountEmail = useSelector((state) =>
    isExpired ? selectLandlord(state)?.signInEmail : undefined,
  );
  const form = useZodForm(emailSchema, { email: accountEmail ?? '' });
  const [requestError, setRequestError] = useState(null);

  const submitEmail = form.handleSubmit(async ({ email }) => {
    setRequestError(null);
    try {
      await dispatch(requestSignInCode(email));
      navigation.navigate('CodeSignIn', { email });
    } catch (error) {
      if (error.fields?.email) form.setError('email', { message: 'invalid_email' });
      else setRequestError(error);
    }
  });

  const isUnreachable = requestError?.code === 'network_unreachable';
  const copyKey = isExpired ? 'expired' : 'email';
  return (
    <Screen
      title={t('signIn')}
      leading={isExpired ? 'close' : 'back'}
      footer={
        <Button
          label={isUnreachable ? t('common:actions.retry') : t('email.submit')}
          icon={isUnreachable ? 'refresh' : undefined}
          loading={form.formState.isSubmitting}
          onPress={submitEmail}
        />
      }
    >
      <ScreenIntro title={t(`${copyKey}.title`)} message={t(`${copyKey}.message`)} />
      <FormProvider {...form}>
        <FormCard>
          <EmailField
            name="email"
            label={t('email.label')}
            placeholder={t('email.placeholder')}
            autoFocus={!accountEmail}
            readOnly={Boolean(accountEmail)}
            enterKeyHint="send"
            onSubmitEditing={submitEmail}
          />
        </FormCard>
      </FormProvider>
      {requestError && <Notice tone="late" message={getErrorMessage(requestError, 'auth')} />}
    </Screen>
  );
}
