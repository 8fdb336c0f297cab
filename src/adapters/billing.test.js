import { requireOptionalNativeModule } from 'expo';
import { Linking, Platform } from 'react-native';

import { billing } from './billing';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

describe('without the native module', () => {
  beforeEach(() => requireOptionalNativeModule.mockReturnValue(null));

  test.each(['getPlans', 'purchase', 'restore', 'getStatus'])(
    '%s reports the store unavailable',
    async (methodName) => {
      await expect(billing[methodName]('yearly', { accountId: 'a' })).rejects.toMatchObject({
        code: 'store_unavailable',
      });
    },
  );

  test('subscribe still returns its unsubscribe function', () => {
    expect(billing.subscribe(jest.fn())).not.toThrow();
  });
});

describe('with the native module', () => {
  test('purchase passes the plan and the account', async () => {
    const purchase = jest.fn(async () => ({ outcome: 'pending', purchase: null }));
    requireOptionalNativeModule.mockReturnValue({ purchase });

    const result = await billing.purchase('yearly', { accountId: 'landlord-1' });

    expect(purchase).toHaveBeenCalledWith('yearly', 'landlord-1');
    expect(result.outcome).toBe('pending');
  });

  test.each([
    ['purchase', 'purchase_failed'],
    ['getPlans', 'store_unavailable'],
  ])('a native failure of %s rejects with %s', async (methodName, code) => {
    requireOptionalNativeModule.mockReturnValue({
      [methodName]: jest.fn().mockRejectedValue(new Error()),
    });

    await expect(billing[methodName]('yearly', { accountId: 'a' })).rejects.toMatchObject({ code });
  });

  test('unsubscribing removes the native listener', () => {
    const remove = jest.fn();
    requireOptionalNativeModule.mockReturnValue({ addListener: () => ({ remove }) });

    billing.subscribe(jest.fn())();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['appStore', 'apps.apple.com'],
  ['playStore', 'play.google.com'],
  [null, Platform.select({ ios: 'apps.apple.com', android: 'play.google.com' })],
])('openManagement(%s) opens %s', async (store, expectedHost) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await billing.openManagement(store);

  expect(openUrl).toHaveBeenLastCalledWith(expect.stringContaining(`https://${expectedHost}/`));
});
