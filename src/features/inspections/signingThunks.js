import { buildContent } from '../../domain/inspections/content';
import { listRemovedFileUrls } from '../../domain/inspections/files';
import { addSignature, buildSignature, listSigners } from '../../domain/inspections/signing';
import {
  buildUploadOperation,
  enqueueOperations,
  removeLocalFiles,
  saveSignatureFile,
} from '../../sync';
import { hashFile } from './draftThunks';
import { buildSaveOperation, buildSignOperation, buildSubject } from './operations';
import { selectContentSources, selectDraft, selectUnsharedFileUrls } from './selectors';

function isComplete(content, signatures, contentHash) {
  return (
    content.isPaper ||
    listSigners(content, signatures, contentHash).every((signer) => signer.signature)
  );
}

/** Saves `signature`, if any, and locks the report once complete. Resolves to false if stale. */
const commitContent =
  ({ inspectionId, content, contentHash, signature }) =>
  async (dispatch, _getState, { adapters: { crypto, clock } }) => {
    const groupId = await dispatch(
      enqueueOperations((state) => {
        const draft = selectDraft(state, inspectionId);
        const currentContent = draft && buildContent(selectContentSources(state, draft));
        if (JSON.stringify(currentContent) !== JSON.stringify(content)) return null;

        const inspection = signature ? addSignature(draft, signature) : draft;
        const version = crypto.createUuid();
        // The save goes first even for the last signature: the queue follows a conflicting save to
        // its second draft, and then signs that one.
        const operations = [buildSaveOperation(inspection, version)];
        if (signature) operations.unshift(buildUploadOperation(signature.signatureUrl));
        if (isComplete(content, inspection.signatures, contentHash)) {
          operations.push(
            buildSignOperation(state, {
              inspection: { ...inspection, version },
              content,
              contentHash,
              createId: crypto.createUuid,
              now: clock.now(),
            }),
          );
        }
        const removedUrls = listRemovedFileUrls(draft, inspection);
        const releasedFileUrls = selectUnsharedFileUrls(state, draft, removedUrls);
        return { subject: buildSubject(state, draft), operations, releasedFileUrls };
      }),
    );
    return groupId !== null;
  };

/**
 * Records the signature that `signer` drew for `content`. The last one locks the report.
 * Resolves to false, and records nothing, when the draft no longer gives that content.
 */
export const signInspection =
  ({ inspectionId, content, signer, representative, pngBase64 }) =>
  async (dispatch, _getState, { adapters: { crypto, clock } }) => {
    const contentHash = await crypto.hashText(JSON.stringify(content));
    const file = await dispatch(hashFile(await dispatch(saveSignatureFile(pngBase64))));
    const now = clock.now();
    const signature = buildSignature({ signer, representative, file, contentHash, now });
    const isSaved = await dispatch(
      commitContent({ inspectionId, content, contentHash, signature }),
    );
    if (!isSaved) await dispatch(removeLocalFiles([file.url]));
    return isSaved;
  };

/** Locks a draft that lacks no signature: a paper report, or one whose signing was discarded. */
export const lockInspection =
  (inspectionId) =>
  async (dispatch, getState, { adapters: { crypto } }) => {
    const draft = selectDraft(getState(), inspectionId);
    if (!draft) return false;
    const content = buildContent(selectContentSources(getState(), draft));
    const contentHash = await crypto.hashText(JSON.stringify(content));
    return dispatch(commitContent({ inspectionId, content, contentHash }));
  };
