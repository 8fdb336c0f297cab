import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { FormCard, FormScreen, MissingRecordScreen, Text } from '../../components';
import { RejectedNotice } from '../../features/sync/RejectedNotice';
import { TenantFields } from '../../features/tenants';
import { useTenantForm } from '../../features/tenants/useTenantForm';
import { selectRecord } from '../../sync';

export function TenantFormScreen({ navigation, route }) {
  const tenantId = route.params?.tenantId;
  const { t } = useTranslation('tenants');
  const tenant = useSelector((state) => selectRecord(state, 'tenants', tenantId));
  const { form, saveValues } = useTenantForm(tenant);

  async function submitValues(values) {
    const savedId = await saveValues(values);
    if (tenantId) navigation.goBack();
    else navigation.replace('TenantDetail', { tenantId: savedId });
  }

  if (tenantId && !tenant) return <MissingRecordScreen title={t('editTitle')} />;
  return (
    <FormScreen
      overlap
      title={t(tenant ? 'editTitle' : 'newTitle')}
      form={form}
      onSubmit={submitValues}
    >
      <FormCard raised>
        <TenantFields />
      </FormCard>
      <RejectedNotice recordId={tenantId} />
      {tenant && (
        <Text variant="secondary" className="px-4 pt-1 text-center">
          {t('records:editNote')}
        </Text>
      )}
    </FormScreen>
  );
}
