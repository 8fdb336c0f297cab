import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { selectSessionStatus, startSession } from '../../src/features/session';
import { i18n } from '../../src/i18n';
import { navigationRef } from '../../src/navigation/navigationRef';
import { tabs } from '../../src/navigation/routes';
import { refreshToday, synchronize } from '../../src/sync';
import { setFontScale } from './fontScale';

function createBridge(store) {
  return {
    store,
    isReady: () => selectSessionStatus(store.getState()) !== 'restoring' && navigationRef.isReady(),
    async signIn(session) {
      await store.dispatch(startSession(session));
      await store.dispatch(synchronize());
    },
    synchronize: () => store.dispatch(synchronize()),
    refreshToday: () => store.dispatch(refreshToday()),
    navigate: (routeName, params) =>
      routeName in tabs
        ? navigationRef.navigate('Tabs', { screen: routeName, params }, { pop: true })
        : navigationRef.navigate(routeName, params),
    setFontScale,
    async changeLanguage(language) {
      await i18n.changeLanguage(language);
    },
  };
}

/** Exposes `window.preview`, through which Playwright sets up the state that a test starts from. */
export function PreviewBridge() {
  const store = useStore();

  useEffect(() => {
    window.preview = createBridge(store);
  }, [store]);

  return null;
}
