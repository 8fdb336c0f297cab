/** Photos, signatures and PDFs on the phone. A file has the same name here as in its URL. */
import { getAuthorizationHeaders } from '../api/client';
import { getAccountRuntime } from './runtime';
import { writeOrThrow } from './StorageError';

export const MIME_TYPES = { jpg: 'image/jpeg', png: 'image/png', pdf: 'application/pdf' };
const UPLOAD_TIMEOUT_MS = 120_000;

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

/**
 * Runs `writeFile()`, once for all concurrent callers with this `path`. Every write to the account's
 * directory goes through here, so that closing the account can wait for it.
 */
export const runFileWrite = (path, writeFile) => async (dispatch) => {
  const { abortController, fileWritesByPath } = dispatch(getAccountRuntime());
  if (abortController.signal.aborted) {
    throw new Error(`Cannot write path=${path}, because its account is closing`);
  }
  if (!fileWritesByPath.has(path)) {
    fileWritesByPath.set(
      path,
      writeFile().finally(() => fileWritesByPath.delete(path)),
    );
  }
  await fileWritesByPath.get(path);
};

const saveFile =
  (extension, write) =>
  async (dispatch, getState, { adapters }) => {
    const fileUrl = `/files/${adapters.crypto.createUuid()}.${extension}`;
    const { path } = describeFile(getState(), fileUrl);
    await dispatch(runFileWrite(path, () => writeOrThrow(path, () => write(adapters.files, path))));
    return fileUrl;
  };

/** Copies a JPEG into the account's files, and resolves to the URL that it has once uploaded. */
export const saveImageFile = (uri) => saveFile('jpg', (files, path) => files.importUri(uri, path));

export const saveSignatureFile = (base64Png) =>
  saveFile('png', (files, path) => files.writeBase64(path, base64Png));

/** Runs `writeFile()` unless `path` exists, once for all concurrent callers. Resolves to `path`. */
export const ensureFile =
  (path, writeFile) =>
  async (dispatch, getState, { adapters: { files } }) => {
    async function writeIfMissing() {
      if (!(await files.exists(path))) await writeFile();
    }
    await dispatch(runFileWrite(path, writeIfMissing));
    return path;
  };

/** Resolves to the relative path of `fileUrl`, downloading it if the phone lacks it. */
export const ensureLocalFile =
  (fileUrl) =>
  async (dispatch, getState, { adapters: { files, config }, api }) => {
    const { path } = describeFile(getState(), fileUrl);
    const { signal } = dispatch(getAccountRuntime()).abortController;
    const downloadFile = () =>
      files.download(config.apiUrl + fileUrl, getAuthorizationHeaders(api), path, { signal });
    return dispatch(ensureFile(path, downloadFile));
  };

/** Never rejects: a file that cannot be deleted is unused, and sign-out erases it. */
export const removeLocalFiles =
  (fileUrls) =>
  (dispatch, getState, { adapters: { files } }) =>
    Promise.allSettled(
      fileUrls.map(async (url) => files.remove(describeFile(getState(), url).path)),
    );

/** Builds the axios options of `POST /files`. `fields` are the form's text parts. */
export async function buildUploadOptions(files, { path, mimeType, fields }) {
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) data.append(name, value);
  data.append('file', await files.getUploadPart(path, mimeType));
  return { data, timeout: UPLOAD_TIMEOUT_MS };
}
