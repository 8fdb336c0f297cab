import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { useNotificationTaps } from '../features/notifications/useNotificationTaps';
import { finishOnboarding } from '../features/session';
import { tabs } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();
// A visited tab stays mounted, and would render again on each write unless it is frozen.
const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };

export function TabNavigator() {
  const dispatch = useDispatch();
  useNotificationTaps();
  // The first run ends here, since a form's guard can cancel the navigation from its last step.
  useEffect(() => {
    dispatch(finishOnboarding());
  }, [dispatch]);

  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      {Object.entries(tabs).map(([name, component]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
