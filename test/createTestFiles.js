import { createHash } from 'node:crypto';

const URI_PREFIX = 'file:///documents/';

/** Builds an in-memory files adapter. `contentsByPath` maps each relative path to a Buffer. */
export function createTestFiles() {
  const contentsByPath = new Map();

  function readContent(path) {
    if (!contentsByPath.has(path)) {
      throw new Error(`No file exists at path "${path}".`);
    }
    return contentsByPath.get(path);
  }

  async function writeContent(path, content, encoding) {
    contentsByPath.set(path, Buffer.from(content, encoding));
  }

  return {
    contentsByPath,
    exists: async (path) => contentsByPath.has(path),
    getUri: async (path) => URI_PREFIX + path,
    readBase64: async (path) => readContent(path).toString('base64'),
    getSha256: async (path) => createHash('sha256').update(readContent(path)).digest('hex'),
    writeText: jest.fn((path, text) => writeContent(path, text)),
    writeBase64: jest.fn((path, data) => writeContent(path, data, 'base64')),
    // An imported or downloaded file holds its source address, so different sources differ in hash.
    importUri: jest.fn((uri, path) => writeContent(path, uri)),
    download: jest.fn((url, headers, path) => writeContent(path, url)),
    getUploadPart: async (path, mimeType) => new Blob([readContent(path)], { type: mimeType }),
    clearCache: jest.fn(async () => {}),
    async remove(path) {
      contentsByPath.delete(path);
    },
    async removeDirectory(directoryPath) {
      const prefix = directoryPath.replace(/\/?$/, '/');
      [...contentsByPath.keys()]
        .filter((path) => path.startsWith(prefix))
        .forEach((path) => contentsByPath.delete(path));
    },
  };
}
