/**
 * Reads the simulated device's settings, which Playwright or the browser console may change at any
 * time. They are JSON in localStorage: `{apiUrl, clockOffsetMs, isOffline, isCameraDenied,
 * storeAccountId, notificationPermission, launchNotificationData, isPushDisabled, areBannersHidden,
 * isDevMenuHidden}`.
 */
export function getPreviewSettings() {
  return JSON.parse(localStorage.getItem('previewSettings') ?? '{}');
}

export function updatePreviewSettings(changes) {
  localStorage.setItem('previewSettings', JSON.stringify({ ...getPreviewSettings(), ...changes }));
  window.dispatchEvent(new Event('previewsettingschange'));
}
