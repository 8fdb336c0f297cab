import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';

import { NETWORK_UNREACHABLE } from '../../api/ApiError';
import {
  Button,
  EmailField,
  FormCard,
  Notice,
  Screen,
  ScreenIntro,
  useFormSubmit,
} from '../../components';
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
  const { submit, submitError } = useFormSubmit(form, async ({ email }) => {
    try {
      await dispatch(requestSignInCode(email));
      navigation.navigate('CodeSignIn', { email });
    } catch (error) {
      if (!error.fields?.email) throw error;
      form.setError('email', { message: 'invalid_email' });
    }
  });

  const isUnreachable = submitError?.code === NETWORK_UNREACHABLE;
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
          onPress={submit}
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
            onSubmitEditing={submit}
          />
        </FormCard>
      </FormProvider>
      {submitError && <Notice tone="late" message={getErrorMessage(submitError, 'auth')} />}
    </Screen>
  );
}
