import { PropertiesScreen } from '../../screens/properties/PropertiesScreen';
import { PropertyFormScreen } from '../../screens/properties/PropertyFormScreen';

export const propertiesRoutes = {
  tab: PropertiesScreen,
  screens: { PropertyForm: PropertyFormScreen },
};
