import { buildEmptyDraft, buildEntryDraft, buildExitDraft } from '../../domain/inspections/drafts';
import { listFileUrls, listRemovedFileUrls, omitFileHashes } from '../../domain/inspections/files';
import { addPhoto, getPhotoUrls } from '../../domain/inspections/photos';
import {
  buildUploadOperation,
  enqueueOperations,
  ensureLocalFile,
  removeLocalFiles,
  saveImageFile,
  selectLandlord,
  selectOperations,
} from '../../sync';
import {
  buildDraftDeletion,
  buildSaveOperation,
  buildStartOperation,
  buildSubject,
  selectUnappliedSaves,
} from './operations';
import {
  isSigned,
  selectDraft,
  selectLastReport,
  selectLeaseInspections,
  selectLeaseProperty,
  selectSignedEntry,
  selectUnsharedFileUrls,
} from './selectors';

// An edit is on disk at once, and is sent after this pause, so that typing makes one request.
const SAVE_HOLD_MS = 1500;
const PHOTO_FORMAT = { maxDimension: 1600, quality: 0.7 };

function buildFirstDraft(state, { leaseId, kind, format, date, copiesLastReport, createId }) {
  if (format !== 'full') return buildEmptyDraft(date);
  const property = selectLeaseProperty(state, leaseId);
  const options = { date, property, createId, language: selectLandlord(state).documentLanguage };
  if (kind === 'exit') {
    return buildExitDraft({ ...options, entry: selectSignedEntry(state, leaseId) });
  }
  const lastReport = copiesLastReport ? selectLastReport(state, property.id) : undefined;
  return buildEntryDraft({ ...options, lastReport });
}

/**
 * Creates a draft and resolves to its id. An exit or an addendum needs a signed entry report.
 * The lease's unfinished paper report or addendum is resumed instead of being created again.
 */
export const startInspection =
  ({ format = 'full', ...options }) =>
  async (dispatch, getState, { adapters: { crypto, clock } }) => {
    const state = getState();
    const { leaseId, kind } = options;
    const resumedDraft = selectLeaseInspections(state, leaseId).find(
      (other) => format !== 'full' && other.format === format && !isSigned(other),
    );
    if (resumedDraft) return resumedDraft.id;

    const refersToEntry = kind === 'exit' || format === 'addendum';
    const inspection = {
      id: crypto.createUuid(),
      leaseId,
      kind,
      format,
      entryInspectionId: refersToEntry ? selectSignedEntry(state, leaseId).id : null,
      startedAt: clock.now().toISOString(),
      ...buildFirstDraft(state, { ...options, format, createId: crypto.createUuid }),
    };
    await dispatch(
      enqueueOperations({
        subject: buildSubject(state, inspection),
        operations: [buildStartOperation(inspection, crypto.createUuid())],
      }),
    );
    return inspection.id;
  };

/**
 * Saves `edit(draft)` and clears the signatures, which were given for the earlier content.
 * A signed or deleted inspection is left as it is.
 */
export const editInspection =
  (inspectionId, edit) =>
  (dispatch, _getState, { adapters: { crypto } }) =>
    dispatch(
      enqueueOperations((state) => {
        const draft = selectDraft(state, inspectionId);
        if (!draft) return null;
        const edited = { ...edit(draft), signatures: [] };
        const removedUrls = listRemovedFileUrls(draft, edited);
        return {
          subject: buildSubject(state, draft),
          operations: [
            buildSaveOperation(omitFileHashes(edited, removedUrls), crypto.createUuid()),
          ],
          releasedFileUrls: selectUnsharedFileUrls(state, draft, removedUrls),
          groupId: inspectionId,
          holdMs: SAVE_HOLD_MS,
        };
      }),
    );

/** Resolves to `{url, sha256}` for a file that is stored on the phone. */
export const hashFile =
  (url) =>
  async (dispatch, _getState, { adapters: { files } }) => ({
    url,
    sha256: await files.getSha256(await dispatch(ensureLocalFile(url))),
  });

export const attachPhoto =
  ({ inspectionId, target, uri }) =>
  async (dispatch, getState, { adapters: { images } }) => {
    const url = await dispatch(saveImageFile(await images.resizeToJpeg(uri, PHOTO_FORMAT)));
    const file = await dispatch(hashFile(url));
    const attachFile = (draft) => addPhoto(draft, target, file);
    // The draft or its item can have been deleted during the import.
    const draft = selectDraft(getState(), inspectionId);
    if (!draft || !getPhotoUrls(attachFile(draft), target).includes(url)) {
      await dispatch(removeLocalFiles([url]));
      return;
    }
    // The upload has its own group: if it is rejected, deleting the photo unblocks the draft.
    const subject = buildSubject(getState(), draft);
    await dispatch(enqueueOperations({ subject, operations: [buildUploadOperation(url)] }));
    await dispatch(editInspection(inspectionId, attachFile));
  };

function selectUploadUrls(state, inspectionId) {
  return selectOperations(state)
    .filter(({ fileUrl, subject }) => fileUrl && subject.id === inspectionId)
    .map(({ fileUrl }) => fileUrl);
}

/** Deletes a draft with its unsent saves and its files. */
export const deleteInspection = (inspectionId) =>
  enqueueOperations((state) => {
    const draft = selectDraft(state, inspectionId);
    if (!draft) return null;
    const unappliedSaves = selectUnappliedSaves(state, draft);
    const fileUrls = new Set([...listFileUrls(draft), ...selectUploadUrls(state, inspectionId)]);
    return {
      subject: buildSubject(state, draft),
      operations: buildDraftDeletion(draft, unappliedSaves),
      supersededOperations: unappliedSaves,
      releasedFileUrls: selectUnsharedFileUrls(state, draft, [...fileUrls]),
    };
  });
