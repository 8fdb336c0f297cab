import { useTranslation } from 'react-i18next';

import { EmailField, FieldRow, TextField } from '../../components';

// Autofill would offer the landlord's own details.
const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off' };

/** The fields of tenantSchema, for a FormCard or a BottomSheet. */
export function TenantFields() {
  const { t } = useTranslation('tenants');
  return (
    <>
      <FieldRow>
        <TextField
          name="firstName"
          label={t('fields.firstName')}
          nextField="lastName"
          {...NAME_INPUT_PROPS}
        />
        <TextField
          name="lastName"
          label={t('fields.lastName')}
          nextField="email"
          {...NAME_INPUT_PROPS}
        />
      </FieldRow>
      <EmailField
        name="email"
        label={t('fields.email')}
        hint={t('fields.emailHint')}
        autoComplete="off"
        nextField="phone"
      />
      <TextField name="phone" label={t('fields.phone')} inputMode="tel" autoComplete="off" />
    </>
  );
}
