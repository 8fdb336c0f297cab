import NetInfo from '@react-native-community/netinfo';

import { network } from './network';

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as isOnline %s', (isConnected, expectedIsOnline) => {
  const onChange = jest.fn();
  network.subscribe(onChange);
  const [listener] = NetInfo.addEventListener.mock.lastCall;

  listener({ isConnected, isInternetReachable: false });

  expect(onChange).toHaveBeenLastCalledWith(expectedIsOnline);
});

test('NetInfo’s requests to a third party are turned off', () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});
