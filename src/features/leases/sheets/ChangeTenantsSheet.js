import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { FormSheet } from '../../../components';
import { buildTermChange, getTermOn } from '../../../domain/leaseTerms';
import { useZodForm } from '../../../hooks/useZodForm';
import { tenantChangeSchema } from '../form/leaseSchema';
import { EffectiveDateField } from '../form/ScheduleFields';
import { TenantsField } from '../form/TenantsField';
import { selectNextChangeDate } from '../leaseSelectors';
import { useLeaseUpdate } from '../useLeaseUpdate';

export function ChangeTenantsSheet({ lease, onClosed }) {
  const { t } = useTranslation('leases');
  const saveLeaseChanges = useLeaseUpdate(lease.id);
  const effectiveDate = useSelector((state) => selectNextChangeDate(state, lease));
  const [initialTerm] = useState(getTermOn(lease, effectiveDate));
  const form = useZodForm(tenantChangeSchema, { tenantIds: initialTerm.tenantIds, effectiveDate });

  return (
    <FormSheet
      form={form}
      title={t('actions.changeTenants')}
      errorNamespace="leases"
      onSubmit={(values, confirm) =>
        saveLeaseChanges(buildTermChange(initialTerm, values), confirm)
      }
      onClosed={onClosed}
    >
      <TenantsField />
      <EffectiveDateField lease={lease} hint={t('changeTenants.hint')} />
    </FormSheet>
  );
}
