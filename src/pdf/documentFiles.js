/** A document's PDF on the phone: downloaded or rendered once, then read from disk. */
import { ensureLocalFile, getAccountFilePath } from '../sync';
import { describeFile } from '../sync/files';
import { buildFileName } from './fileNames';
import { embedImages } from './images';
import { renderHtml } from './templating';

const PDF_MIME_TYPE = 'application/pdf';
const UPLOAD_TIMEOUT_MS = 120_000;

// The viewer, Share and the upload can ask for one PDF at the same time.
const renderingsByPath = new Map();

/** The number and the void mark are the only printed values that can change. */
function getRenderingPath(state, { id, number, voidedAt }) {
  const variant = `${number ?? 'pending'}${voidedAt ? '-void' : ''}`;
  return getAccountFilePath(state, `documents/${id}-${variant}.pdf`);
}

const ensureRendering =
  (document) =>
  async (dispatch, getState, { adapters: { files, printer } }) => {
    const path = getRenderingPath(getState(), document);

    async function renderIfMissing() {
      if (await files.exists(path)) return;
      await printer.printToFile(await dispatch(embedImages(renderHtml(document))), path);
    }

    if (!renderingsByPath.has(path)) {
      renderingsByPath.set(
        path,
        renderIfMissing().finally(() => renderingsByPath.delete(path)),
      );
    }
    await renderingsByPath.get(path);
    return path;
  };

/** Resolves to the relative path of the PDF of a document record. */
export const ensureDocumentPdf =
  (document) =>
  async (dispatch, getState, { adapters: { files } }) => {
    const hasStoredPdf = document.pdfUrl && !document.voidedAt;
    if (!hasStoredPdf || (await files.exists(getRenderingPath(getState(), document)))) {
      return dispatch(ensureRendering(document));
    }
    // Without a connection, the snapshot gives the same content as the stored PDF.
    return dispatch(ensureLocalFile(document.pdfUrl)).catch(() =>
      dispatch(ensureRendering(document)),
    );
  };

/** Deletes the phone's copies of a PDF, so that the next opening fetches or renders it again. */
export const removeDocumentPdfs =
  (document) =>
  async (dispatch, getState, { adapters: { files } }) => {
    await files.remove(getRenderingPath(getState(), document));
    if (document.pdfUrl) await files.remove(describeFile(getState(), document.pdfUrl).path);
  };

export const shareDocumentPdf =
  (document) =>
  async (dispatch, getState, { adapters: { sharing } }) => {
    const path = await dispatch(ensureDocumentPdf(document));
    await sharing.shareFile(path, { fileName: buildFileName(document), mimeType: PDF_MIME_TYPE });
  };

/** Uploads this phone's rendering of a numbered document. The server keeps the first it gets. */
export const uploadDocumentPdf =
  (document) =>
  async (dispatch, getState, { adapters: { crypto, files }, api }) => {
    const path = await dispatch(ensureRendering(document));
    await files.remove(getRenderingPath(getState(), { id: document.id, number: null }));
    const data = new FormData();
    data.append('id', crypto.createUuid());
    data.append('documentId', document.id);
    data.append('file', await files.getUploadPart(path, PDF_MIME_TYPE));
    await api.post('/files', data, { timeout: UPLOAD_TIMEOUT_MS });
  };
