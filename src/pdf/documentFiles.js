/** A document's PDF on the phone: downloaded or rendered once, then read from disk. */
import {
  buildUploadOptions,
  describeFile,
  ensureFile,
  ensureLocalFile,
  getAccountFilePath,
  MIME_TYPES,
} from '../sync';
import { buildFileName } from './fileNames';
import { embedImages } from './images';
import { renderHtml } from './templating';

/** The number and the void mark are the only printed values that can change. */
function getRenderingPath(state, { id, number, voidedAt }) {
  const variant = `${number ?? 'pending'}${voidedAt ? '-void' : ''}`;
  return getAccountFilePath(state, `documents/${id}-${variant}.pdf`);
}

const ensureRendering =
  (document) =>
  async (dispatch, getState, { adapters: { printer } }) => {
    const path = getRenderingPath(getState(), document);
    // A copy without a number is provisional, and is never uploaded.
    const options = { allowsMissingPhotos: document.number === null };

    const renderPdf = async () =>
      printer.printToFile(await dispatch(embedImages(renderHtml(document), options)), path);
    return dispatch(ensureFile(path, renderPdf));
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
    await sharing.shareFile(path, { fileName: buildFileName(document), mimeType: MIME_TYPES.pdf });
  };

/** Uploads this phone's rendering of a numbered document. The server keeps the first it gets. */
export const uploadDocumentPdf =
  (document) =>
  async (dispatch, getState, { adapters: { crypto, files }, api }) => {
    const path = await dispatch(ensureRendering(document));
    await files.remove(getRenderingPath(getState(), { id: document.id, number: null }));
    const fields = { id: crypto.createUuid(), documentId: document.id };
    const options = await buildUploadOptions(files, { path, mimeType: MIME_TYPES.pdf, fields });
    await api.request({ method: 'POST', url: '/files', ...options });
  };
