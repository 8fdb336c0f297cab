/** An in-memory notification center. `open(data)` taps a notification. */
export function createTestNotifications({ permission = 'granted' } = {}) {
  const requestsById = new Map();
  const listeners = new Set();

  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => 'granted'),
    openSettings: jest.fn(async () => {}),
    setChannelName: jest.fn(async () => {}),
    listScheduledIds: jest.fn(async () => [...requestsById.keys()]),
    schedule: jest.fn(async (request) => void requestsById.set(request.id, request)),
    cancel: jest.fn(async (id) => void requestsById.delete(id)),
    clear: jest.fn(async () => requestsById.clear()),
    onOpen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    open: (data) => Promise.all([...listeners].map((listener) => listener(data))),
    listRequests: () =>
      [...requestsById.values()].sort((first, second) => first.fireAt - second.fireAt),
  };
}

export function createTestPush() {
  return {
    register: jest.fn(async () => ({ pushToken: 'test-push-token', platform: 'ios' })),
    onReceive: jest.fn(() => () => {}),
  };
}
