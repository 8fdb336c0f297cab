const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'nativewind',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

const nativeConfig = {
  ...sharedConfig,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setupNativeModules.js'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/emptyStylesheet.js',
    // Metro reads the package's sources; its compiled form lacks the types that codegen needs.
    '^react-native-pdf-renderer$': 'react-native-pdf-renderer/src',
    // One copy of the gesture registry must serve the components and the test utilities.
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src/index.ts',
    '^react-native-gesture-handler/jest-utils$':
      'react-native-gesture-handler/src/jestUtils/index.ts',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable/index.ts',
  },
};

module.exports = {
  // The first render of a test file includes the Babel transform of every lazily loaded module.
  testTimeout: 120_000,
  projects: [
    { ...sharedConfig, displayName: 'domain', testMatch: ['<rootDir>/src/domain/**/*.test.js'] },
    {
      ...nativeConfig,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/src/domain/', '\\.android\\.test\\.js$'],
    },
    {
      ...nativeConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/src/adapters/**/*.test.js', '<rootDir>/test/*.test.js'],
      testPathIgnorePatterns: ['\\.ios\\.test\\.js$'],
    },
  ],
};
