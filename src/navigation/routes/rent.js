import { HomeScreen } from '../../screens/rent/HomeScreen';
import { RentPeriodDetailScreen } from '../../screens/rent/RentPeriodDetailScreen';

export const rentRoutes = {
  tab: HomeScreen,
  screens: { RentPeriodDetail: RentPeriodDetailScreen },
};
