const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.resolve(__dirname, '..');
const IGNORED_DIRECTORIES = ['server', 'dist', 'screenshots', 'test-results'];

/** Builds the Metro configuration of an Expo project root: the repository root or `dev/`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [repositoryRoot];
  config.resolver.blockList = [
    ...config.resolver.blockList,
    ...IGNORED_DIRECTORIES.map(buildDirectoryPattern),
  ];

  return withNativeWind(config, {
    input: path.join(repositoryRoot, 'global.css'),
    configPath: path.join(repositoryRoot, 'tailwind.config.js'),
    // NativeWind's default of 14 would make every rem-based size smaller than its design token.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

function buildDirectoryPattern(directoryName) {
  const directoryPath = path.join(repositoryRoot, directoryName, path.sep);
  return new RegExp(`^${directoryPath.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

module.exports = { createMetroConfig };
