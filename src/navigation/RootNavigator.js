import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import {
  selectIsOnboarding,
  selectIsSessionExpired,
  selectSessionStatus,
} from '../features/session';
import { useColors, useScheme } from '../theme/ThemeProvider';
import { navigationRef } from './navigationRef';
import { signedInScreens } from './routes';
import { authRoutes } from './routes/auth';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

/** A value of `screens` is a component, or `{component, options}`. */
function renderScreens(screens) {
  return Object.entries(screens).map(([name, screen]) => (
    <Stack.Screen key={name} name={name} {...(screen.component ? screen : { component: screen })} />
  ));
}

function useNavigationTheme() {
  const baseTheme = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { accent, background, surface, text, border } = useColors();
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary: accent, background, card: surface, text, border },
  };
}

export function RootNavigator() {
  const theme = useNavigationTheme();
  const isSignedIn = useSelector(selectSessionStatus) === 'signedIn';
  const isOnboarding = useSelector(selectIsOnboarding);
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const { Welcome, ...signInScreens } = authRoutes.screens;
  const firstSignedInRoute = isOnboarding ? 'Onboarding' : 'Tabs';

  // The sign-in opens above the current screen, so a form in progress keeps its input.
  useEffect(() => {
    if (isSessionExpired && navigationRef.isReady()) navigationRef.navigate('EmailSignIn');
  }, [isSessionExpired]);

  return (
    <NavigationContainer
      // The key discards the navigation history at sign-in and sign-out.
      key={String(isSignedIn)}
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <StatusBar style="light" />
      <Stack.Navigator
        initialRouteName={isSignedIn ? firstSignedInRoute : 'Welcome'}
        screenOptions={{ headerShown: false }}
      >
        {renderScreens(isSignedIn ? { Tabs: TabNavigator, ...signedInScreens } : { Welcome })}
        {(!isSignedIn || isSessionExpired) && renderScreens(signInScreens)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
