import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { hashBytes } from './crypto';

// The share sheet's copies, and the output of the image picker, the image manipulator and the
// printer. Temporary files at the root are named by a UUID. The rest of the cache is the system's.
const CACHED_CONTENT_NAME = /^(share$|ImagePicker$|ImageManipulator$|Print$|[0-9a-f]{8}-)/i;

/** Resolves a relative `path` on each use: iOS moves the document directory on every update. */
export function getDocumentFile(path) {
  return new File(Paths.document, path);
}

/** Moves `sourceFile` to the relative `path`, replacing any file that is there. */
export async function moveToDocuments(sourceFile, path) {
  const destinationFile = getDocumentFile(path);
  destinationFile.parentDirectory.create({ intermediates: true, idempotent: true });
  await sourceFile.move(destinationFile, { overwrite: true });
}

// Native writes are not atomic. Content is written to the cache directory and then moved, so that
// an interrupted write or download never leaves a truncated file at `path`.
async function writeAtomically(path, writeContent) {
  const temporaryFile = new File(Paths.cache, randomUUID());
  await writeContent(temporaryFile);
  await moveToDocuments(temporaryFile, path);
}

function deleteIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) {
    fileOrDirectory.delete();
  }
}

/** File storage; every `path` is relative to the app's document directory. */
export const files = {
  exists: async (path) => getDocumentFile(path).exists,
  getUri: async (path) => getDocumentFile(path).uri,
  readBase64: async (path) => getDocumentFile(path).base64(),
  getSha256: async (path) => hashBytes(await getDocumentFile(path).bytes()),

  writeText: (path, text) => writeAtomically(path, (file) => file.write(text)),
  writeBase64: (path, data) =>
    writeAtomically(path, (file) => file.write(data, { encoding: 'base64' })),
  importUri: (uri, path) => writeAtomically(path, (file) => new File(uri).copy(file)),
  /** `options` takes an abort `signal` and `onProgress({ bytesWritten })`. */
  download: (url, headers, path, options) =>
    writeAtomically(path, (file) => File.downloadFileAsync(url, file, { headers, ...options })),

  /** Resolves to the value to append to a FormData; React Native streams it from disk. */
  async getUploadPart(path, mimeType) {
    const file = getDocumentFile(path);
    if (!file.exists) {
      // The native upload would report a missing file as a network error, which is retried forever.
      throw new Error(`No file exists at path "${path}".`);
    }
    return { uri: file.uri, name: file.name, type: mimeType };
  },

  remove: async (path) => deleteIfExists(getDocumentFile(path)),
  removeDirectory: async (path) => deleteIfExists(new Directory(Paths.document, path)),

  /** Deletes the copies of documents and photos that are outside the document directory. */
  async clearCache() {
    Paths.cache
      .list()
      .filter((entry) => CACHED_CONTENT_NAME.test(entry.name))
      .forEach((entry) => entry.delete());
    await Image.clearDiskCache();
  },
};
