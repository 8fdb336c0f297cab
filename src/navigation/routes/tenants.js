import { TenantDetailScreen } from '../../screens/tenants/TenantDetailScreen';
import { TenantFormScreen } from '../../screens/tenants/TenantFormScreen';
import { TenantsScreen } from '../../screens/tenants/TenantsScreen';

export const tenantsRoutes = {
  tab: TenantsScreen,
  screens: { TenantForm: TenantFormScreen, TenantDetail: TenantDetailScreen },
};
