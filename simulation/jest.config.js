const { projects } = require('../jest.config');

// Keeps Node's fetch, which Expo's runtime would replace with one that needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'ios'),
  displayName: 'simulation',
  rootDir: '..',
  roots: ['<rootDir>/simulation'],
  testTimeout: 120_000,
};
