import '../../global.css';

import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Provider, useSelector } from 'react-redux';

import { selectSessionStatus } from '../features/session';
import { AdaptersContext } from '../hooks/useAdapters';
import { fontSources } from '../theme/fonts';
import { AppRoot } from './AppRoot';
import { createStore } from './store';

/** Renders `children` once the fonts are loaded, behind the splash until the session is known. */
function SplashGate({ children }) {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isRestoringSession = useSelector(selectSessionStatus) === 'restoring';
  // Text falls back to the system font, so a font error must not keep the app from starting.
  const canRender = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (canRender && !isRestoringSession) hideSplashScreen();
  }, [canRender, isRestoringSession]);

  return canRender ? children : null;
}

/** Returns the root component of an app that reaches the device only through `adapters`. */
export function createApp(adapters) {
  preventAutoHideAsync();
  const store = createStore(adapters);
  const { RootAccessory } = adapters;

  return function App() {
    return (
      <AdaptersContext value={adapters}>
        <Provider store={store}>
          <SplashGate>
            <AppRoot>{RootAccessory && <RootAccessory />}</AppRoot>
          </SplashGate>
        </Provider>
      </AdaptersContext>
    );
  };
}
