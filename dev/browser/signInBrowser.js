const CLOSE_POLL_INTERVAL_MS = 200;

/** The sign-in browser as a popup. The dev server's last page posts the app's redirect URL. */
export const signInBrowser = {
  openSession(url, redirectUrl) {
    const popup = window.open(url, 'sign-in', 'width=420,height=600');
    if (!popup) return Promise.reject(new Error(`The browser blocked the popup for ${url}.`));

    return new Promise((resolve) => {
      const interval = setInterval(() => popup.closed && endSession(null), CLOSE_POLL_INTERVAL_MS);

      function handleMessage({ source, data }) {
        if (source === popup && String(data).startsWith(redirectUrl)) endSession(data);
      }

      function endSession(result) {
        clearInterval(interval);
        window.removeEventListener('message', handleMessage);
        popup.close();
        resolve(result);
      }

      window.addEventListener('message', handleMessage);
    });
  },
};
