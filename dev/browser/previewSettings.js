/**
 * Reads the simulated device's settings, which Playwright or the browser console may change at any
 * time: `{apiUrl, clockOffsetMs, isOffline, isCameraDenied, storeAccountId}`, as JSON in
 * localStorage.
 */
export function getPreviewSettings() {
  return JSON.parse(localStorage.getItem('previewSettings') ?? '{}');
}
