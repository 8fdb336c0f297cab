import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import {
  Avatar,
  Button,
  DividedList,
  FieldFrame,
  FormSheet,
  IconButton,
  Row,
  useField,
} from '../../../components';
import { MAX_TENANT_COUNT } from '../../../domain/leases';
import { getTenantInitials, getTenantName } from '../../../domain/tenants';
import { TenantFields } from '../../tenants';
import { selectSortedTenants, selectTenants } from '../../tenants/selectors';
import { useTenantForm } from '../../tenants/useTenantForm';
import { RecordPicker } from './RecordPicker';

function NewTenantSheet({ onClosed }) {
  const { t } = useTranslation('leases');
  const { form, saveValues } = useTenantForm();
  return (
    <FormSheet
      form={form}
      title={t('picker.newTenant')}
      submitLabel={t('picker.addNewTenant')}
      onSubmit={saveValues}
      onClosed={onClosed}
    >
      <TenantFields />
    </FormSheet>
  );
}

function SelectedTenant({ tenant, onRemove }) {
  const { t } = useTranslation('leases');
  const name = getTenantName(tenant);
  return (
    <Row
      leading={<Avatar initials={getTenantInitials(tenant)} />}
      title={name}
      subtitle={tenant.email ?? t('noEmail')}
      action={
        <IconButton icon="close" label={t('picker.removeTenant', { name })} onPress={onRemove} />
      }
    />
  );
}

export function TenantsField() {
  const { t } = useTranslation('leases');
  const { value, error, onChange } = useField('tenantIds');
  const selectedTenants = useSelector((state) => selectTenants(state, value), shallowEqual);
  // Leaves out a tenant whom another phone deleted, so that the next edit drops that id.
  const tenantIds = selectedTenants.map((tenant) => tenant.id);
  const options = useSelector(selectSortedTenants)
    .filter((tenant) => !tenant.archived && !tenantIds.includes(tenant.id))
    .map((tenant) => ({
      value: tenant.id,
      label: getTenantName(tenant),
      description: tenant.email,
      icon: 'account-outline',
    }));
  const isFull = tenantIds.length >= MAX_TENANT_COUNT;

  return (
    <FieldFrame
      label={t('fields.tenants')}
      error={error}
      hint={isFull && t('errors.too_many_tenants')}
    >
      {selectedTenants.length > 0 && (
        <View className="-mt-1.5">
          <DividedList>
            {selectedTenants.map((tenant) => (
              <SelectedTenant
                key={tenant.id}
                tenant={tenant}
                onRemove={() => onChange(tenantIds.filter((id) => id !== tenant.id))}
              />
            ))}
          </DividedList>
        </View>
      )}
      <RecordPicker
        title={t('picker.addTenant')}
        options={options}
        newRecordLabel={t('picker.newTenant')}
        NewRecordSheet={NewTenantSheet}
        onSelect={(tenantId) => onChange([...new Set([...tenantIds, tenantId])])}
      >
        {(openPicker) => (
          <Button
            label={t(tenantIds.length > 0 ? 'picker.addCoTenant' : 'picker.addTenant')}
            icon="account-plus-outline"
            variant="tint"
            disabled={isFull}
            onPress={openPicker}
          />
        )}
      </RecordPicker>
    </FieldFrame>
  );
}
