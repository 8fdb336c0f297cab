/** Best-effort file transfers outside the queue: the server renders any PDF that it lacks. */
import { uploadDocumentPdf } from '../../pdf/documentFiles';
import {
  ensureLocalFile,
  selectIsOnline,
  selectLandlord,
  selectOperations,
  selectRecords,
} from '../../sync';
import { selectDocument } from './selectors';

/** Selects the documents that the queue is creating, which are those that this phone issues. */
function selectIssuingDocumentIds(state) {
  return selectOperations(state)
    .flatMap((operation) => operation.changes)
    .filter((change) => change.collection === 'documents' && change.fields?.number === null)
    .map((change) => change.id);
}

/** Returns a store listener that uploads each document issued here once it has its number. */
export function createPdfUploader(store) {
  const issuedIds = new Set();
  let uploads = Promise.resolve();

  function uploadIfNeeded(documentId) {
    const document = selectDocument(store.getState(), documentId);
    if (!document || document.pdfUrl || document.voidedAt) return null;
    return store.dispatch(uploadDocumentPdf(document)).catch(() => null);
  }

  return () => {
    const state = store.getState();
    selectIssuingDocumentIds(state).forEach((id) => issuedIds.add(id));
    for (const id of issuedIds) {
      const document = selectDocument(state, id);
      if (document?.number === null) continue;
      issuedIds.delete(id);
      // Another id means that the server or another phone issued the document first.
      if (document?.id === id) uploads = uploads.then(() => uploadIfNeeded(id));
    }
  };
}

/** Downloads the signatures that rendering a snapshot offline can need. The next pull retries. */
export const downloadSignatures = () => async (dispatch, getState) => {
  const state = getState();
  if (!selectIsOnline(state)) return;
  const fileUrls = new Set(
    selectRecords(state, 'documents').map((document) => document.snapshot.landlord.signatureUrl),
  ).add(selectLandlord(state)?.signatureUrl);
  await Promise.allSettled(
    [...fileUrls].filter(Boolean).map((fileUrl) => dispatch(ensureLocalFile(fileUrl))),
  );
};
