import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../../components';
import { tenantChangeSchema } from '../form/leaseSchema';
import { EffectiveDateField } from '../form/ScheduleFields';
import { TenantsField } from '../form/TenantsField';
import { useTermChangeForm } from './useTermChangeForm';

export function ChangeTenantsSheet({ lease, onClosed }) {
  const { t } = useTranslation('leases');
  const { form, saveValues } = useTermChangeForm(lease, tenantChangeSchema, ({ tenantIds }) => ({
    tenantIds,
  }));

  return (
    <FormSheet
      form={form}
      title={t('actions.changeTenants')}
      errorNamespace="leases"
      onSubmit={saveValues}
      onClosed={onClosed}
    >
      <TenantsField />
      <EffectiveDateField lease={lease} hint={t('changeTenants.hint')} />
    </FormSheet>
  );
}
