const STORAGE_KEY = 'devSettings';

/** Loads the dev menu's settings of a real phone: `{clockOffsetMs, isOffline, isPushDisabled}`. */
export async function loadPhoneSettings(storage) {
  const listeners = new Set();
  let settings = { clockOffsetMs: 0, ...JSON.parse(await storage.getItem(STORAGE_KEY)) };

  return {
    get: () => settings,

    async update(changes) {
      settings = { ...settings, ...changes };
      await Promise.all([...listeners].map((onChange) => onChange(changes)));
      await storage.setItem(STORAGE_KEY, JSON.stringify(settings));
    },

    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}

/** Returns the adapters that follow `devSettings`, wrapped around the device's own. */
export function applyPhoneSettings({ network, notifications }, devSettings) {
  const getOffsetMs = () => devSettings.get().clockOffsetMs;

  // The system fires notifications in real time, so a new offset invalidates those scheduled.
  devSettings.subscribe((changes) => 'clockOffsetMs' in changes && notifications.clear());

  return {
    clock: { now: () => new Date(Date.now() + getOffsetMs()) },

    notifications: {
      ...notifications,
      schedule: (request) =>
        notifications.schedule({ ...request, fireAt: new Date(request.fireAt - getOffsetMs()) }),
    },

    network: {
      subscribe(onChange) {
        let isConnected = true;
        const reportState = () => onChange(isConnected && !devSettings.get().isOffline);
        const unsubscribeSettings = devSettings.subscribe(reportState);
        const unsubscribeNetwork = network.subscribe((isOnline) => {
          isConnected = isOnline;
          reportState();
        });
        return () => {
          unsubscribeSettings();
          unsubscribeNetwork();
        };
      },
    },
  };
}
