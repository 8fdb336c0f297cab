import { commitQueue } from './commitQueue';
import { removeLocalFiles } from './files';
import { isFailing, replaceId } from './operations';
import {
  appendOperation,
  removeUnsentGroup,
  removeOperationWithDependants,
  requeueOperations,
} from './queue';
import { selectRecord } from './recordSelectors';
import { getAccountRuntime } from './runtime';
import { requestSync } from './syncLoop';
import { listUnusedFileUrls, removeUploads } from './unusedFiles';

function prepareOperation(state, operation) {
  const resolved = Object.entries(state.sync.resolvedIds).reduce(
    (result, [oldId, newId]) => replaceId(result, oldId, newId),
    operation,
  );
  const changes = (resolved.changes ?? []).map((change) => ({
    ...change,
    isUpdate: Boolean(selectRecord(state, change.collection, change.id)),
  }));
  return { ...resolved, changes, state: 'queued' };
}

/** Returns the state that discarding the rejected operation `operationId` would give. */
export function omitRejectedOperation(state, operationId) {
  const { operations } = state.sync;
  if (operations.find(({ id }) => id === operationId)?.state !== 'rejected') return state;
  return {
    ...state,
    sync: { ...state.sync, operations: removeOperationWithDependants(operations, operationId) },
  };
}

export const releaseGroup = (groupId) => (dispatch) => {
  const { holdTimersByGroupId } = dispatch(getAccountRuntime());
  clearTimeout(holdTimersByGroupId.get(groupId));
  holdTimersByGroupId.delete(groupId);
  dispatch(requestSync());
};

export const releaseAllGroups = () => (dispatch) => {
  const { holdTimersByGroupId } = dispatch(getAccountRuntime());
  [...holdTimersByGroupId.keys()].forEach((groupId) => dispatch(releaseGroup(groupId)));
};

const holdGroup = (groupId, holdMs) => (dispatch) => {
  const { holdTimersByGroupId } = dispatch(getAccountRuntime());
  clearTimeout(holdTimersByGroupId.get(groupId));
  holdTimersByGroupId.set(
    groupId,
    setTimeout(() => dispatch(releaseGroup(groupId)), holdMs),
  );
};

/**
 * Queues one user action, and resolves to its group id once it is on disk.
 *
 * `request` is `{subject, operations, groupId?, holdMs?}`, or a function of the state that returns
 * that or null. The function runs after every earlier write has been applied. The rejected operation
 * `replacedOperationId` is discarded in the same write, and the function does not see its changes.
 *
 * The request can also list `supersededOperations`, which leave the queue, and `releasedFileUrls`,
 * which no record refers to any more. Such a file is deleted with its pending upload, unless a
 * queued request still needs it.
 */
export const enqueueOperations =
  (request, { replacedOperationId } = {}) =>
  async (dispatch, getState, { adapters }) => {
    let groupId = null;
    let unusedFileUrls = [];
    await dispatch(
      commitQueue((currentState) => {
        const state = omitRejectedOperation(currentState, replacedOperationId);
        const action = typeof request === 'function' ? request(state) : request;
        if (!action) return null;
        const operationIds = action.operations.map(() => adapters.crypto.createUuid());
        groupId = action.groupId ?? operationIds[0];
        if (action.holdMs) dispatch(holdGroup(groupId, action.holdMs));
        const earlierOperations = state.sync.operations.filter(
          (operation) => !action.supersededOperations?.includes(operation),
        );
        const operations = action.operations
          .map((operation, index) => ({
            ...operation,
            id: operationIds[index],
            groupId,
            subject: action.subject,
          }))
          .map((operation) => prepareOperation(state, operation))
          .reduce(appendOperation, earlierOperations);
        unusedFileUrls = listUnusedFileUrls(operations, action.releasedFileUrls);
        return { operations: removeUploads(operations, unusedFileUrls) };
      }),
    );
    if (!dispatch(getAccountRuntime()).holdTimersByGroupId.has(groupId)) dispatch(requestSync());
    await dispatch(removeLocalFiles(unusedFileUrls));
    return groupId;
  };

/** Removes a group that was never attempted. Resolves to false if the reverse must be queued. */
export const cancelGroup = (groupId) => async (dispatch) => {
  const isCancelled = await dispatch(
    commitQueue(({ sync }) => {
      const operations = removeUnsentGroup(sync.operations, groupId);
      return operations && { operations };
    }),
  );
  dispatch(releaseGroup(groupId));
  return isCancelled;
};

const requeueRejected = (isMatch) => async (dispatch) => {
  const isRequeued = await dispatch(
    commitQueue(({ sync: { operations } }) => {
      const hasMatch = operations.some((each) => each.state === 'rejected' && isMatch(each));
      return hasMatch ? { operations: requeueOperations(operations, isMatch) } : null;
    }),
  );
  if (isRequeued) dispatch(requestSync());
};

export const retryOperation = (operationId) => requeueRejected(({ id }) => id === operationId);

export const retryRejectedOperations = (code) =>
  requeueRejected(({ rejection }) => rejection.code === code);

/** Drops a rejected or failing operation and its dependants. Those that it only blocked are sent. */
export const discardOperation = (operationId) => async (dispatch) => {
  await dispatch(
    commitQueue(({ sync: { operations } }) => {
      const operation = operations.find(({ id }) => id === operationId);
      const canDiscard = operation && (operation.state === 'rejected' || isFailing(operation));
      return canDiscard
        ? { operations: removeOperationWithDependants(operations, operationId) }
        : null;
    }),
  );
  dispatch(requestSync());
};

export const acknowledgeLostOperations = () =>
  commitQueue(({ sync }) => ({ operations: sync.operations, hasLostOperations: false }));
