import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { FormCard, FormScreen, Screen, showSnackbar, Text, TextField } from '../../components';
import { ProfileFields } from '../../features/profile/ProfileFields';
import { SignatureField } from '../../features/profile/SignatureField';
import { useProfileForm } from '../../features/profile/useProfileForm';
import { LoadFallback } from '../../features/records/LoadFallback';
import { RejectedNotice } from '../../features/sync/RejectedNotice';
import { selectLandlord } from '../../sync';

function ProfileForm({ landlord }) {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const { form, saveValues } = useProfileForm(landlord);

  async function submitValues(values) {
    await saveValues(values);
    navigation.goBack();
    showSnackbar({ title: t('profile.saved') });
  }

  return (
    <FormScreen overlap title={t('profile.screenTitle')} form={form} onSubmit={submitValues}>
      <FormCard raised>
        <ProfileFields />
      </FormCard>
      <RejectedNotice recordId={landlord.id} />
      <SignatureField />
      <FormCard>
        <TextField
          name="paymentInstructions"
          label={t('profile.paymentInstructions')}
          placeholder={t('profile.paymentInstructionsPlaceholder')}
          hint={t('profile.paymentInstructionsHint')}
          autoCorrect={false}
          multiline
        />
      </FormCard>
      <Text variant="secondary" className="px-4 pt-1 text-center">
        {t('records:editNote')}
      </Text>
    </FormScreen>
  );
}

export function ProfileFormScreen() {
  const { t } = useTranslation('onboarding');
  const landlord = useSelector(selectLandlord);
  if (landlord) return <ProfileForm landlord={landlord} />;
  return (
    <Screen title={t('profile.screenTitle')}>
      <LoadFallback />
    </Screen>
  );
}
