import axios from 'axios';
import { Platform } from 'react-native';

const POLL_INTERVAL_MS = 1000;

/**
 * The Push interface without a push service. It logs its token and each payload, which it polls
 * from the dev server, so it receives nothing while the app is closed.
 */
export function createFakePush({ config, crypto, devSettings, presentNotification }) {
  const pushToken = `fake-${crypto.createUuid()}`;
  let isRegistered = false;
  let receivedCount = 0;

  async function fetchNewPushes() {
    if (!isRegistered || devSettings.get().isOffline) return [];
    const { data } = await axios.get(`${config.apiUrl}/dev/pushes`, { params: { pushToken } });
    const newPushes = data.items.slice(receivedCount);
    receivedCount = data.items.length;
    return newPushes;
  }

  return {
    /** Resolves to null while the dev menu has turned remote push off. */
    async register() {
      isRegistered = !devSettings.get().isPushDisabled;
      if (!isRegistered) return null;
      console.info(`push: registered ${pushToken}`);
      return { pushToken, platform: Platform.OS === 'android' ? 'android' : 'ios' };
    },

    onReceive(listener) {
      const interval = setInterval(async () => {
        // The dev server may be restarting.
        const pushes = await fetchNewPushes().catch(() => []);
        for (const { title, body, data } of pushes) {
          const message = { title, body, data };
          console.info(`push: received ${JSON.stringify(message)}`);
          presentNotification(message);
          listener(message);
        }
      }, POLL_INTERVAL_MS);
      return () => clearInterval(interval);
    },
  };
}
