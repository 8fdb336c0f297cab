export { TenantFields } from './TenantFields';
export { getTenantFormValues, tenantSchema } from './tenantSchema';
export { saveTenant } from './tenantThunks';
