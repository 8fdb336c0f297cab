import { clock } from './clock';
import { removeBanners, showBanner } from './notificationBanner';
import { getPreviewSettings, updatePreviewSettings } from './previewSettings';

const STORAGE_KEY = 'scheduledNotifications';
const DELIVERY_INTERVAL_MS = 500;

const openListeners = new Set();

const getPermission = async () => getPreviewSettings().notificationPermission ?? 'requestable';
const loadRequests = () => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]');
const saveRequests = (requests) => localStorage.setItem(STORAGE_KEY, JSON.stringify(requests));
const removeRequest = (id) => saveRequests(loadRequests().filter((request) => request.id !== id));

export function presentNotification(message) {
  showBanner(message, () => openListeners.forEach((listener) => listener(message.data)));
}

function deliverDueRequests() {
  for (const request of loadRequests().filter(({ fireAt }) => new Date(fireAt) <= clock.now())) {
    removeRequest(request.id);
    presentNotification(request);
  }
}

/** Stands in for the system's prompt and for its settings page. A refusal is final, as on iOS. */
async function promptForPermission(question) {
  const notificationPermission = window.confirm(question) ? 'granted' : 'blocked';
  updatePreviewSettings({ notificationPermission });
  return notificationPermission;
}

/** Builds the notifications adapter. Requests are kept in localStorage and fire on the dev clock. */
export function createNotifications() {
  setInterval(deliverDueRequests, DELIVERY_INTERVAL_MS);

  return {
    getPermission,
    requestPermission: () => promptForPermission('Allow Quitus to send you notifications?'),

    async openSettings() {
      await promptForPermission('Phone settings: allow notifications from Quitus?');
      // The app reads the permission again when it returns from the settings.
      location.reload();
    },

    async setChannelName() {},

    async listScheduledIds() {
      // A jump of the dev clock must fire the requests that it passed before the app cancels them.
      deliverDueRequests();
      return loadRequests().map((request) => request.id);
    },

    async schedule(request) {
      removeRequest(request.id);
      saveRequests([...loadRequests(), request]);
    },

    cancel: async (id) => removeRequest(id),

    async clear() {
      saveRequests([]);
      removeBanners();
    },

    onOpen(listener) {
      openListeners.add(listener);
      const { launchNotificationData } = getPreviewSettings();
      if (launchNotificationData) {
        updatePreviewSettings({ launchNotificationData: null });
        listener(launchNotificationData);
      }
      return () => openListeners.delete(listener);
    },
  };
}
