import { LeaseDetailScreen } from '../../screens/leases/LeaseDetailScreen';
import { LeaseFormScreen } from '../../screens/leases/LeaseFormScreen';

export const leasesRoutes = {
  screens: { LeaseForm: LeaseFormScreen, LeaseDetail: LeaseDetailScreen },
};
