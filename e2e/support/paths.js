const path = require('node:path');

const repositoryRoot = path.resolve(__dirname, '../..');

module.exports = {
  repositoryRoot,
  previewDirectory: path.join(repositoryRoot, 'dist/preview'),
  screenshotDirectory: path.join(repositoryRoot, 'screenshots'),
  serverDirectory: path.join(repositoryRoot, 'server'),
  pythonPath: path.join(repositoryRoot, 'server/.venv/bin/python'),
};
