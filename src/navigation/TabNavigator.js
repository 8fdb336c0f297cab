import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useNotificationTaps } from '../features/notifications/useNotificationTaps';
import { tabs } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  useNotificationTaps();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {Object.entries(tabs)
        .filter(([, component]) => component)
        .map(([name, component]) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
    </Tab.Navigator>
  );
}
