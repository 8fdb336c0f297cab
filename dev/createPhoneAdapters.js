import Constants from 'expo-constants';
import { scheduleNotificationAsync } from 'expo-notifications';

import { createDeviceAdapters } from '../src/adapters';
import { getDevApiUrl } from './getDevApiUrl';
import { DevMenu } from './menu/DevMenu';
import { applyPhoneSettings, loadPhoneSettings } from './phoneSettings';

/** Builds the real device adapters, pointed at the computer that runs `npm run dev`. */
export async function createPhoneAdapters() {
  const adapters = createDeviceAdapters({ apiUrl: getDevApiUrl(Constants.expoConfig.hostUri) });
  const devSettings = await loadPhoneSettings(adapters.storage);
  return {
    ...adapters,
    ...applyPhoneSettings(adapters, devSettings),
    devSettings,
    presentNotification: (content) => scheduleNotificationAsync({ content, trigger: null }),
    RootAccessory: DevMenu,
  };
}
