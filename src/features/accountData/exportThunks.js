import { getAuthorizationHeaders } from '../../api/client';
import { ensureFile, getAccountFilePath, synchronize } from '../../sync';

const getDownloadDirectory = (state) => getAccountFilePath(state, 'exports');

/** Resolves to the account's latest export, or to null if it has none. */
export const fetchExport =
  () =>
  async (dispatch, getState, { api }) => {
    try {
      return (await api.get('/export')).data;
    } catch (error) {
      if (error.code === 'not_found') return null;
      throw error;
    }
  };

export const requestExport =
  () =>
  async (dispatch, getState, { api }) => {
    // The server builds the archive, so it needs the phone's queued work first.
    await dispatch(synchronize());
    return (await api.post('/export')).data;
  };

/** Downloads the archive unless the phone has it, then opens the share sheet. */
export const shareExport =
  ({ createdAt, fileName }, downloadOptions) =>
  async (dispatch, getState, { adapters: { config, files, sharing }, api }) => {
    const path = `${getDownloadDirectory(getState())}/${createdAt.replace(/\D/g, '')}.zip`;
    const url = `${config.apiUrl}/export/archive`;
    const downloadArchive = () =>
      files.download(url, getAuthorizationHeaders(api), path, downloadOptions);
    await dispatch(ensureFile(path, downloadArchive));
    await sharing.shareFile(path, { fileName, mimeType: 'application/zip' });
  };

export const removeDownloadedExports =
  () =>
  (dispatch, getState, { adapters: { files } }) =>
    files.removeDirectory(getDownloadDirectory(getState()));
