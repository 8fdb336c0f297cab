import { hashBytes } from '../../src/adapters/crypto';
import { createKeyValueStorage } from './keyValueStorage';

const blobStorage = createKeyValueStorage('quitus-files');

export async function readBlob(path) {
  const blob = await blobStorage.getItem(path);
  if (!blob) {
    throw new Error(`No file exists at path "${path}".`);
  }
  return blob;
}

/** Stores the body of `fetch(url, options)` at `path`; rejects unless the status is 2xx. */
export async function fetchToFile(url, options, path) {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(`Request to ${url} failed: response has status ${response.status}.`);
  }
  await blobStorage.setItem(path, await response.blob());
}

const readBytes = async (path) => new Uint8Array(await (await readBlob(path)).arrayBuffer());
const decodeBase64 = (data) => Uint8Array.from(atob(data), (byte) => byte.charCodeAt(0));
const encodeBase64 = (bytes) =>
  btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));

/** The files adapter on IndexedDB, so that files survive a reload. */
export const files = {
  exists: async (path) => (await blobStorage.getItem(path)) !== null,
  getUri: async (path) => URL.createObjectURL(await readBlob(path)),
  readBase64: async (path) => encodeBase64(await readBytes(path)),
  getSha256: async (path) => hashBytes(await readBytes(path)),

  writeText: (path, text) => blobStorage.setItem(path, new Blob([text])),
  writeBase64: async (path, data) => blobStorage.setItem(path, new Blob([decodeBase64(data)])),
  importUri: (uri, path) => fetchToFile(uri, {}, path),
  download: (url, headers, path, { signal } = {}) => fetchToFile(url, { headers, signal }, path),

  getUploadPart: async (path, mimeType) =>
    new File([await readBlob(path)], path.split('/').at(-1), { type: mimeType }),

  remove: (path) => blobStorage.removeItem(path),
  // The browser's stand-ins keep no copies outside blobStorage.
  clearCache: async () => {},
  async removeDirectory(directoryPath) {
    const prefix = directoryPath.replace(/\/?$/, '/');
    const paths = await blobStorage.getAllKeys();
    await blobStorage.multiRemove(paths.filter((path) => path.startsWith(prefix)));
  },
};
