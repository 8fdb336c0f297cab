import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createDeviceAdapters } from './src/adapters';
import { createApp } from './src/app/createApp';

registerRootComponent(createApp(createDeviceAdapters(Constants.expoConfig.extra)));
