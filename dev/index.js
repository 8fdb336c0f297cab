import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '../src/app/createApp';
import { DevSignIn } from './DevSignIn';

// Each set of adapters is loaded only on its own platform: neither can be evaluated on the other.
const adapters =
  Platform.OS === 'web'
    ? require('./browser/createBrowserAdapters').createBrowserAdapters()
    : require('./createPhoneAdapters').createPhoneAdapters();

registerRootComponent(createApp({ ...adapters, WelcomeAccessory: DevSignIn }));
