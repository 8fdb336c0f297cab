const DEV_SERVER_PORT = 8000;

/** Returns the dev server's address, given the `host[:port]` that served the app's bundle. */
export function getDevApiUrl(bundlerHost) {
  const hostname = bundlerHost.replace(/:\d+$/, '');
  return `http://${hostname}:${DEV_SERVER_PORT}`;
}
