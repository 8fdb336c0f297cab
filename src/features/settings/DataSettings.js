import { useTranslation } from 'react-i18next';

import { RowGroup, SectionHeader } from '../../components';
import { LinkRow } from './LinkRow';
import { SignOutRow } from './SignOutRow';

export function DataSettings() {
  const { t } = useTranslation('account');
  return (
    <>
      <SectionHeader title={t('settings.sections.data')} />
      <RowGroup>
        <LinkRow
          routeName="Export"
          icon="folder-zip-outline"
          title={t('settings.export')}
          subtitle={t('settings.exportHint')}
        />
        <LinkRow routeName="Privacy" icon="shield-lock-outline" title={t('privacy.title')} />
        <LinkRow routeName="Terms" icon="text-box-check-outline" title={t('terms.title')} />
      </RowGroup>
      <SectionHeader title={t('settings.sections.account')} />
      <RowGroup>
        <SignOutRow />
        <LinkRow
          routeName="DeleteAccount"
          icon="trash-can-outline"
          title={t('settings.deleteAccount')}
          destructive
        />
      </RowGroup>
    </>
  );
}
