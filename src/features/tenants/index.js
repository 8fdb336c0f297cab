export { TenantFields } from './TenantFields';
export { saveTenant } from './tenantThunks';
