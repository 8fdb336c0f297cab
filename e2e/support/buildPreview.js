const { execFileSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const { previewDirectory, repositoryRoot } = require('./paths');

const SOURCE_PATHS = [
  'assets',
  'config',
  'dev',
  'src',
  'babel.config.js',
  'global.css',
  'package-lock.json',
  'tailwind.config.js',
];
const IGNORED_FILE_PATTERN = /\.test\.js$|\.d\.ts$|[\\/](\.expo|node_modules)[\\/]/;
const hashFilePath = path.join(previewDirectory, 'sources.sha256');

function listFiles(entryPath) {
  if (!fs.statSync(entryPath).isDirectory()) {
    return [entryPath];
  }
  return fs.readdirSync(entryPath).flatMap((name) => listFiles(path.join(entryPath, name)));
}

function hashSources() {
  const hash = createHash('sha256');
  SOURCE_PATHS.flatMap((sourcePath) => listFiles(path.join(repositoryRoot, sourcePath)))
    .filter((filePath) => !IGNORED_FILE_PATTERN.test(path.relative(repositoryRoot, filePath)))
    .forEach((filePath) => hash.update(filePath).update(fs.readFileSync(filePath)));
  return hash.digest('hex');
}

/** Exports dev/ for the browser in production mode, unless the last export has the same sources. */
module.exports = function buildPreview() {
  const sourcesHash = hashSources();
  if (fs.existsSync(hashFilePath) && fs.readFileSync(hashFilePath, 'utf8') === sourcesHash) {
    return;
  }

  // Unminified code builds faster and gives readable stack traces.
  const exportOptions = ['--platform', 'web', '--no-minify', '--output-dir', previewDirectory];
  execFileSync('npx', ['expo', 'export', ...exportOptions, './dev'], {
    cwd: repositoryRoot,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  fs.writeFileSync(hashFilePath, sourcesHash);
};
