import { createSelector } from '@reduxjs/toolkit';

import { isFailing } from './operations';

export const selectLandlordId = (state) => state.sync.landlordId;
export const selectOperations = (state) => state.sync.operations;
export const selectToday = (state) => state.sync.today;
export const selectIsOnline = (state) => state.sync.isOnline;
export const selectSyncVersion = (state) => state.sync.version;
export const selectSyncErrorCode = (state) => state.sync.error?.code ?? null;
export const selectIsSessionExpired = (state) => state.sync.error?.status === 401;
export const selectHasLostOperations = (state) => state.sync.hasLostOperations;
export const selectResolvedId = (state, id) => state.sync.resolvedIds[id] ?? id;
export const selectConflictCopyId = (state, id) => state.sync.conflictCopyIds[id] ?? null;

/** Returns the state of the account's first pull: `loading`, `failed` or `ready`. */
export function selectLoadState({ sync }) {
  if (sync.version !== null) return 'ready';
  return sync.error || !sync.isOnline ? 'failed' : 'loading';
}

const selectUnconfirmedOperations = createSelector([selectOperations], (operations) =>
  operations.filter(({ state }) => state !== 'confirmed'),
);

/**
 * Groups the unconfirmed operations by the record that the user acted on.
 * @returns {{subject: object, operations: object[], rejectedOperation?: object, failingOperation?: object}[]}
 */
export const selectPendingItems = createSelector([selectUnconfirmedOperations], (operations) => {
  const itemsBySubjectId = new Map();
  const subjectsByGroupId = new Map();
  for (const operation of operations) {
    const subject = subjectsByGroupId.get(operation.groupId) ?? operation.subject;
    subjectsByGroupId.set(operation.groupId, subject);
    const item = itemsBySubjectId.get(subject.id) ?? { subject, operations: [] };
    item.operations.push(operation);
    if (operation.state === 'rejected') item.rejectedOperation ??= operation;
    if (isFailing(operation)) item.failingOperation = operation;
    itemsBySubjectId.set(subject.id, item);
  }
  return [...itemsBySubjectId.values()];
});

const selectOperationsByRecordId = createSelector([selectUnconfirmedOperations], (operations) => {
  const operationsByRecordId = new Map();
  for (const operation of operations) {
    for (const { id } of [operation.subject, ...operation.changes]) {
      if (operationsByRecordId.get(id)?.state !== 'rejected') {
        operationsByRecordId.set(id, operation);
      }
    }
  }
  return operationsByRecordId;
});

/** Returns the rejected operation that concerns the record `id`, or null. */
export function selectRecordRejection(state, id) {
  const operation = selectOperationsByRecordId(state).get(id);
  return operation?.state === 'rejected' ? operation : null;
}

/** Returns `synced`, `pending` or `rejected`. */
export function selectRecordSyncState(state, id) {
  if (selectRecordRejection(state, id)) return 'rejected';
  return selectOperationsByRecordId(state).has(id) ? 'pending' : 'synced';
}

const selectQueuedFileUrls = createSelector(
  [selectUnconfirmedOperations],
  (operations) => new Set(operations.map(({ fileUrl }) => fileUrl).filter(Boolean)),
);

/** Returns the uploaded fraction of a queued file, or null when no upload is pending. */
export function selectUploadProgress(state, fileUrl) {
  if (!selectQueuedFileUrls(state).has(fileUrl)) return null;
  return state.sync.upload?.fileUrl === fileUrl ? state.sync.upload.progress : 0;
}
