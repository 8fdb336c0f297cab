import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice } from '../../../components';
import { getTenantName } from '../../../domain/tenants';
import { selectRecordsBy } from '../../../sync';

export function FlaggedTenantsNotice() {
  const { t } = useTranslation('rent');
  const navigation = useNavigation();
  const tenants = useSelector((state) => selectRecordsBy(state, 'tenants', 'emailSuspect', true));

  return tenants
    .filter((tenant) => !tenant.archived)
    .map((tenant) => (
      <Notice
        key={tenant.id}
        tone="late"
        icon="email-alert-outline"
        title={t('flagged.title', { name: getTenantName(tenant) })}
        message={t('flagged.message', { email: tenant.email })}
        onPress={() => navigation.navigate('TenantDetail', { tenantId: tenant.id })}
      />
    ));
}
