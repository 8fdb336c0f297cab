import { useTranslation } from 'react-i18next';

import { EmailField, TextField } from '../../components';

export function ProfileFields() {
  const { t } = useTranslation('onboarding');
  return (
    <>
      <TextField
        name="fullName"
        label={t('profile.fullName')}
        placeholder={t('profile.fullNamePlaceholder')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        nextField="address"
      />
      <TextField
        name="address"
        label={t('profile.address')}
        placeholder={t('common:addressPlaceholder')}
        autoComplete="street-address"
        multiline
      />
      <EmailField name="email" label={t('profile.email')} hint={t('profile.emailHint')} />
    </>
  );
}
