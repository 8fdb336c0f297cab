require('react-native-reanimated').setUpTests();

// The default of one second is too short for a screen's first render on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });

// Android's pickers are native modules that are required on import.
Object.assign(require('react-native').NativeModules, {
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

Object.assign(
  globalThis.expo.modules,
  require('./nativeNotificationModules').nativeNotificationModules,
);

jest.mock('react-native/Libraries/Modal/Modal', () => require('./modalMock'));
jest.mock('expo-crypto', () => require('./expoCryptoMock'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine, and FlashList renders only the rows that fit its measured size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 2000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 72 }),
  };
});

// react-native-modal reads InteractionManager, whose getter prints a deprecation in every test file.
Object.defineProperty(require('react-native'), 'InteractionManager', {
  value: { createInteractionHandle: () => 1, clearInteractionHandle: () => {} },
});
