/** Exports the iOS and Android release bundles, and fails if either holds development code. */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const repositoryRoot = path.resolve(__dirname, '..');
const outputDirectory = path.join(repositoryRoot, 'dist/release');
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(bench|dev|e2e|test)\/|^\/src\/.*\.test\.js$/;

function readJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

// Hermes's compiler is not published for Linux on Arm, so the bundles stay JavaScript.
const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
const exportOptions = ['--no-bytecode', '--source-maps', '--output-dir', outputDirectory];
execFileSync('npx', ['expo', 'export', ...platformOptions, ...exportOptions], {
  cwd: repositoryRoot,
  stdio: ['ignore', 'ignore', 'inherit'],
});

for (const platform of PLATFORMS) {
  const bundlePath = readJson('metadata.json').fileMetadata[platform].bundle;
  const { sources } = readJson(`${bundlePath}.map`);
  if (!sources.includes('/src/app/createApp.js')) {
    throw new Error(`The ${platform} source map does not list /src/app/createApp.js.`);
  }

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds development code: ${developmentSources}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none of them development code.`);
}
