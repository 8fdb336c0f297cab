import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice } from '../../../components';
import { getTenantName } from '../../../domain/tenants';
import { selectTenantsToFix } from '../../documents/selectors';

/** Names the first of tenantIds to whom no automatic email can go, and opens their form. */
export function MissingEmailNotice({ tenantIds }) {
  const { t } = useTranslation('leases');
  const navigation = useNavigation();
  const tenant = useSelector((state) => selectTenantsToFix(state, tenantIds)[0]);
  if (!tenant) return null;

  return (
    <Notice
      tone="partial"
      icon="email-alert-outline"
      message={t(tenant.email ? 'autoSend.suspectEmail' : 'autoSend.missingEmail', {
        name: getTenantName(tenant),
      })}
      onPress={() => navigation.navigate('TenantForm', { tenantId: tenant.id })}
    />
  );
}
