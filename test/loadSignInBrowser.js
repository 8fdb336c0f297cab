/** Loads the adapter and expo-web-browser's own JavaScript over the stub `nativeModule`. */
export function loadSignInBrowser(nativeModule) {
  const spy = jest.spyOn(require('expo-modules-core'), 'requireNativeModule');
  spy.mockReturnValueOnce(nativeModule);
  const { signInBrowser } = require('../src/adapters/signInBrowser');
  spy.mockRestore();
  return signInBrowser;
}
