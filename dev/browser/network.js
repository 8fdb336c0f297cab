import { getPreviewSettings } from './previewSettings';

/** The network adapter, following the browser's offline mode. */
export const network = {
  subscribe(onChange) {
    const subscription = new AbortController();
    // Chromium's emulated offline mode resets navigator.onLine on reload, hence the setting.
    const reportState = () => onChange(navigator.onLine && !getPreviewSettings().isOffline);
    for (const eventName of ['online', 'offline', 'previewsettingschange']) {
      window.addEventListener(eventName, reportState, { signal: subscription.signal });
    }
    reportState();
    return () => subscription.abort();
  },
};
