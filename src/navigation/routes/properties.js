import { PropertiesScreen } from '../../screens/properties/PropertiesScreen';
import { PropertyDetailScreen } from '../../screens/properties/PropertyDetailScreen';
import { PropertyFormScreen } from '../../screens/properties/PropertyFormScreen';

export const propertiesRoutes = {
  tab: PropertiesScreen,
  screens: { PropertyForm: PropertyFormScreen, PropertyDetail: PropertyDetailScreen },
};
