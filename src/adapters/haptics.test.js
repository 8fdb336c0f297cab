import * as Haptics from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

test.each([
  ['playThreshold', 'impactAsync', ['medium']],
  ['playSuccess', 'notificationAsync', ['success']],
  ['playSelection', 'selectionAsync', []],
])('%s calls %s', async (effectName, functionName, expectedArguments) => {
  await haptics[effectName]();

  expect(Haptics[functionName]).toHaveBeenCalledWith(...expectedArguments);
});
