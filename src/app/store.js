import { configureStore } from '@reduxjs/toolkit';

import { createApiClient } from '../api/client';
import { notificationsReducer } from '../features/notifications/notificationsSlice';
import { sessionReducer } from '../features/session/sessionSlice';
import { createSyncRuntime, syncReducer } from '../sync';

export function createStore(adapters, { preloadedState } = {}) {
  const api = createApiClient({
    apiUrl: adapters.config.apiUrl,
    httpAdapter: adapters.httpAdapter,
  });
  return configureStore({
    reducer: { notifications: notificationsReducer, session: sessionReducer, sync: syncReducer },
    preloadedState,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { adapters, api, syncRuntime: createSyncRuntime(adapters) } },
        // Both checks walk every record of the account on each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
