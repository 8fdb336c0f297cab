import { commitQueue } from './commitQueue';
import { replaceId } from './operations';
import { appendOperation, removeUnsentGroup, removeWithDependants } from './queue';
import { selectRecord } from './recordSelectors';
import { getAccountRuntime } from './runtime';
import { requestSync } from './syncLoop';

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
    sync: { ...state.sync, operations: removeWithDependants(operations, operationId) },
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
 */
export const enqueueOperations =
  (request, { replacedOperationId } = {}) =>
  async (dispatch, getState, { adapters }) => {
    let groupId = null;
    await dispatch(
      commitQueue((currentState) => {
        const state = omitRejectedOperation(currentState, replacedOperationId);
        const action = typeof request === 'function' ? request(state) : request;
        if (!action) return null;
        const operationIds = action.operations.map(() => adapters.crypto.createUuid());
        groupId = action.groupId ?? operationIds[0];
        if (action.holdMs) dispatch(holdGroup(groupId, action.holdMs));
        const operations = action.operations
          .map((operation, index) => ({
            ...operation,
            id: operationIds[index],
            groupId,
            subject: action.subject,
          }))
          .map((operation) => prepareOperation(state, operation))
          .reduce(appendOperation, state.sync.operations);
        return { operations };
      }),
    );
    if (!dispatch(getAccountRuntime()).holdTimersByGroupId.has(groupId)) dispatch(requestSync());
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
  const shouldRequeue = (operation) => operation.state === 'rejected' && isMatch(operation);
  const isRequeued = await dispatch(
    commitQueue(({ sync }) => {
      if (!sync.operations.some(shouldRequeue)) return null;
      const operations = sync.operations.map((operation) =>
        shouldRequeue(operation)
          ? { ...operation, state: 'queued', rejection: undefined }
          : operation,
      );
      return { operations };
    }),
  );
  if (isRequeued) dispatch(requestSync());
};

export const retryOperation = (operationId) => requeueRejected(({ id }) => id === operationId);

export const retryRejectedOperations = (code) =>
  requeueRejected(({ rejection }) => rejection.code === code);

/** Drops a rejected operation and the operations that wait on it. */
export const discardOperation = (operationId) => async (dispatch) => {
  await dispatch(
    commitQueue((state) => {
      const nextState = omitRejectedOperation(state, operationId);
      return nextState === state ? null : { operations: nextState.sync.operations };
    }),
  );
  dispatch(requestSync());
};
