/** Photos, signatures and PDFs on the phone. A file has the same name here as in its URL. */
import { getAuthorizationHeaders } from '../api/client';
import { getAccountRuntime } from './runtime';
import { writeOrThrow } from './StorageError';

const MIME_TYPES = { jpg: 'image/jpeg', png: 'image/png', pdf: 'application/pdf' };

export function getAccountDirectory(landlordId) {
  return `accounts/${landlordId}`;
}

/** Returns a relative path that sign-out erases with the rest of the account. */
export function getAccountFilePath(state, name) {
  return `${getAccountDirectory(state.sync.landlordId)}/${name}`;
}

export function describeFile(state, fileUrl) {
  const name = fileUrl.split('/').at(-1);
  const [id, extension] = name.split('.');
  return { id, mimeType: MIME_TYPES[extension], path: getAccountFilePath(state, name) };
}

const saveFile =
  (extension, write) =>
  async (dispatch, getState, { adapters }) => {
    const fileUrl = `/files/${adapters.crypto.createUuid()}.${extension}`;
    const { path } = describeFile(getState(), fileUrl);
    await writeOrThrow(path, () => write(adapters.files, path));
    return fileUrl;
  };

/** Copies a JPEG into the account's files, and resolves to the URL that it has once uploaded. */
export const saveImageFile = (uri) => saveFile('jpg', (files, path) => files.importUri(uri, path));

export const saveSignatureFile = (base64Png) =>
  saveFile('png', (files, path) => files.writeBase64(path, base64Png));

/** Resolves to the relative path of `fileUrl`, downloading it if the phone lacks it. */
export const ensureLocalFile =
  (fileUrl) =>
  async (dispatch, getState, { adapters: { files, config }, api }) => {
    const { path } = describeFile(getState(), fileUrl);
    const { downloadsByPath } = dispatch(getAccountRuntime());

    async function downloadIfMissing() {
      if (await files.exists(path)) return;
      await files.download(config.apiUrl + fileUrl, getAuthorizationHeaders(api), path);
    }

    if (!downloadsByPath.has(path)) {
      downloadsByPath.set(
        path,
        downloadIfMissing().finally(() => downloadsByPath.delete(path)),
      );
    }
    await downloadsByPath.get(path);
    return path;
  };
