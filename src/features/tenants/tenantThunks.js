import { getTenantName } from '../../domain/tenants';
import { selectRecord } from '../../sync';
import { createRecord, updateRecord } from '../records/recordThunks';

const TENANTS = { collection: 'tenants', getTitle: getTenantName };

/** Creates a tenant, or updates `tenantId` with some or all fields. Resolves to the id. */
export const saveTenant =
  ({ tenantId, values }) =>
  (dispatch, getState) => {
    if (!tenantId)
      return dispatch(createRecord({ ...TENANTS, values, localFields: { emailSuspect: false } }));

    const { email } = selectRecord(getState(), 'tenants', tenantId);
    const hasNewEmail = values.email !== undefined && values.email !== email;
    const fields = hasNewEmail ? { ...values, emailSuspect: false } : values;
    return dispatch(updateRecord({ ...TENANTS, id: tenantId, values: fields }));
  };

export const confirmTenantEmail = (tenantId) =>
  saveTenant({ tenantId, values: { emailSuspect: false } });
