import { openAuthSessionAsync } from 'expo-web-browser';

export const signInBrowser = {
  /**
   * Shows `url` in the system browser until it redirects to `redirectUrl`. Resolves to the full
   * URL of that redirect, or to null if the user closed the browser.
   */
  async openSession(url, redirectUrl) {
    const result = await openAuthSessionAsync(url, redirectUrl);
    // Closing the browser gives the type `cancel` on iOS and `dismiss` on Android.
    return result.type === 'success' ? result.url : null;
  },
};
