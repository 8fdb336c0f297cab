import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import { createApp } from '../src/app/createApp';
import { DevSignIn } from './DevSignIn';
import { createFakeBilling } from './fakeBilling';
import { createFakePush } from './fakePush';

function createDevApp(adapters) {
  return createApp({
    ...adapters,
    billing: createFakeBilling(adapters),
    push: createFakePush(adapters),
    WelcomeAccessory: DevSignIn,
  });
}

if (Platform.OS === 'web') {
  const { createBrowserAdapters } = require('./browser/createBrowserAdapters');
  registerRootComponent(createDevApp(createBrowserAdapters()));
} else {
  // The native PDF view cannot be bundled for a browser, and Metro bundles import() only on demand.
  const PhoneApp = lazy(async () => {
    const { createPhoneAdapters } = await import('./createPhoneAdapters');
    return { default: createDevApp(await createPhoneAdapters()) };
  });
  registerRootComponent(() => (
    <Suspense>
      <PhoneApp />
    </Suspense>
  ));
}
