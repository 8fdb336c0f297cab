import { useTranslation } from 'react-i18next';

import { RowGroup, SectionHeader } from '../../components';
import { saveProfile } from '../profile/profileThunks';
import { ChoiceRow } from './ChoiceRow';
import { LANGUAGE_OPTIONS } from './languages';
import { LinkRow } from './LinkRow';
import { useSaveSetting } from './useSaveSetting';

export function DocumentSettings({ landlord }) {
  const { t } = useTranslation('account');
  const saveSetting = useSaveSetting();
  return (
    <>
      <SectionHeader title={t('settings.sections.documents')} />
      <RowGroup>
        <LinkRow
          routeName="ProfileForm"
          icon="draw-pen"
          title={t('settings.signature')}
          subtitle={t(landlord.signatureUrl ? 'settings.signatureSet' : 'settings.notAdded')}
        />
        <LinkRow
          routeName="ProfileForm"
          icon="bank-outline"
          title={t('settings.paymentInstructions')}
          subtitle={t(
            landlord.paymentInstructions ? 'settings.paymentInstructionsSet' : 'settings.notAdded',
          )}
        />
        <ChoiceRow
          icon="file-document-outline"
          title={t('settings.documentLanguage')}
          hint={t('settings.documentLanguageHint')}
          options={LANGUAGE_OPTIONS}
          value={landlord.documentLanguage}
          onSelect={(documentLanguage) => saveSetting(saveProfile({ documentLanguage }))}
        />
      </RowGroup>
    </>
  );
}
