import { useDispatch } from 'react-redux';

import { useZodForm } from '../../hooks/useZodForm';
import { useEditedValues } from '../records/useEditedValues';
import { getTenantFormValues, tenantSchema } from './tenantSchema';
import { saveTenant } from './tenantThunks';

/** A form for `tenant`, or for a new one. saveValues(values) resolves to the tenant's id. */
export function useTenantForm(tenant) {
  const dispatch = useDispatch();
  const form = useZodForm(tenantSchema, getTenantFormValues(tenant));
  const getEditedValues = useEditedValues(tenant);
  const saveValues = (values) =>
    dispatch(saveTenant({ tenantId: tenant?.id, values: getEditedValues(values) }));
  return { form, saveValues };
}
