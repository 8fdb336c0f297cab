import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Avatar, Row, RowGroup, SectionHeader } from '../../../components';
import { getTenantInitials, getTenantName } from '../../../domain/tenants';
import { getPropertyIcon } from '../../properties';
import { selectCurrentTenants } from '../leaseSelectors';

export function PartiesSection({ leaseId, property, onChangeTenants }) {
  const { t } = useTranslation('leases');
  const navigation = useNavigation();
  const tenants = useSelector((state) => selectCurrentTenants(state, leaseId));

  return (
    <>
      <SectionHeader
        title={t('detail.parties', { count: tenants.length })}
        actionLabel={onChangeTenants && t('detail.changeTenants')}
        onAction={onChangeTenants}
      />
      <RowGroup>
        {tenants.map((tenant) => (
          <Row
            key={tenant.id}
            leading={<Avatar initials={getTenantInitials(tenant)} />}
            title={getTenantName(tenant)}
            subtitle={tenant.email ?? t('noEmail')}
            chevron
            onPress={() => navigation.navigate('TenantDetail', { tenantId: tenant.id })}
          />
        ))}
        {property && (
          <Row
            icon={getPropertyIcon(property.type)}
            title={property.label}
            subtitle={property.address}
            chevron
            onPress={() => navigation.navigate('PropertyDetail', { propertyId: property.id })}
          />
        )}
      </RowGroup>
    </>
  );
}
