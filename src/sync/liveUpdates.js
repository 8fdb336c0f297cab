import { io } from 'socket.io-client';

import { selectSyncVersion } from './statusSelectors';
import { requestSync } from './syncLoop';

/** Pulls whenever the server announces a change. Returns the function that disconnects. */
export const connectLiveUpdates =
  ({ url, token }) =>
  (dispatch, getState) => {
    // Long polling would need sticky sessions behind several server processes.
    const socket = io(url, { transports: ['websocket'], auth: { token }, forceNew: true });
    // Changes made while the socket was down were announced to nobody.
    socket.on('connect', () => dispatch(requestSync()));
    socket.on('changed', ({ version }) => {
      if (version !== selectSyncVersion(getState())) dispatch(requestSync());
    });
    return () => socket.disconnect();
  };
