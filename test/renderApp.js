import { NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { AppProviders } from '../src/app/AppProviders';
import { AdaptersContext } from '../src/hooks/useAdapters';
import { navigationRef } from '../src/navigation/navigationRef';
import { RootNavigator } from '../src/navigation/RootNavigator';
import { tabs } from '../src/navigation/routes';
import { createTestStore } from './createTestStore';

async function renderInProviders(element, storeOptions) {
  const { store, adapters } = createTestStore(storeOptions);
  render(
    <AdaptersContext value={adapters}>
      <Provider store={store}>
        <AppProviders>{element}</AppProviders>
      </Provider>
    </AdaptersContext>,
  );
  // Flushes the promises that effects started on mount.
  await act(async () => {});
  return { store, adapters };
}

/** Renders `element` on a signed-in, offline phone. Takes createTestStore's options. */
export function renderWithStore(element, storeOptions) {
  return renderInProviders(
    <NavigationContainer ref={navigationRef}>{element}</NavigationContainer>,
    storeOptions,
  );
}

/** Renders every screen's navigator like renderWithStore, then opens `route`: `[name, params]`. */
export async function renderApp({ route = ['Home'], ...storeOptions } = {}) {
  const context = await renderInProviders(<RootNavigator />, storeOptions);
  const [routeName, params] = route;
  await act(async () =>
    routeName in tabs
      ? navigationRef.navigate('Tabs', { screen: routeName, params })
      : navigationRef.navigate(routeName, params),
  );
  return context;
}
