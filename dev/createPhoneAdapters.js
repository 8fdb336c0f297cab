import Constants from 'expo-constants';

import { createDeviceAdapters } from '../src/adapters';
import { getDevApiUrl } from './getDevApiUrl';

/** Builds the real device adapters, pointed at the computer that runs `npm run dev`. */
export function createPhoneAdapters() {
  return createDeviceAdapters({ apiUrl: getDevApiUrl(Constants.expoConfig.hostUri) });
}
