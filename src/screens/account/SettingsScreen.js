import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { RowGroup, Screen } from '../../components';
import { LoadFallback } from '../../features/records/LoadFallback';
import { AppSettings } from '../../features/settings/AppSettings';
import { DataSettings } from '../../features/settings/DataSettings';
import { DocumentSettings } from '../../features/settings/DocumentSettings';
import { IdentityCard } from '../../features/settings/IdentityCard';
import { SignOutRow } from '../../features/settings/SignOutRow';
import { RejectedNotice } from '../../features/sync/RejectedNotice';
import { selectLandlord } from '../../sync';

export function SettingsScreen() {
  const { t } = useTranslation('account');
  const landlord = useSelector(selectLandlord);

  if (!landlord) {
    return (
      <Screen title={t('settings.title')}>
        <LoadFallback />
        <RowGroup>
          <SignOutRow />
        </RowGroup>
      </Screen>
    );
  }
  return (
    <Screen overlap title={t('settings.title')}>
      <IdentityCard landlord={landlord} />
      <RejectedNotice recordId={landlord.id} />
      <DocumentSettings landlord={landlord} />
      <AppSettings landlord={landlord} />
      <DataSettings />
    </Screen>
  );
}
