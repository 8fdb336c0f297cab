/** Pure transitions of the operation queue. */
import { findWithDependants } from './dependencies';
import { getExpectedReplyId, getTargetUrl, replaceId } from './operations';

function excludeOperations(operations, excluded) {
  return operations.filter((operation) => !excluded.includes(operation));
}

function mergeChanges(changes) {
  const changesById = new Map();
  for (const change of changes) {
    const key = `${change.collection}:${change.id}`;
    const earlier = changesById.get(key);
    const canCombine = earlier?.fields && change.fields;
    changesById.set(
      key,
      canCombine ? { ...earlier, fields: { ...earlier.fields, ...change.fields } } : change,
    );
  }
  return [...changesById.values()];
}

function mergeRequests(earlier, later) {
  return {
    // The server has seen neither request, so it still holds the earlier base version.
    body: { ...earlier.body, ...later.body, baseVersion: earlier.body.baseVersion },
    changes: mergeChanges([...earlier.changes, ...later.changes]),
  };
}

function canCorrect(operation, earlier) {
  return (
    operation.method === 'PATCH' &&
    earlier.method !== 'DELETE' &&
    operation.url === getTargetUrl(earlier) &&
    // Lease changes with different effective dates are separate facts.
    operation.body.effectiveDate === earlier.body.effectiveDate
  );
}

/** Folds `correction` into `rejected`, and moves it and its dependants to the end of the queue. */
function appendCorrection(operations, rejected, correction) {
  const blocked = findWithDependants(operations, (operation) => operation === rejected);
  const edits = blocked.slice(1).filter((operation) => canCorrect(operation, rejected));
  const corrected = [...edits, correction].reduce(
    (merged, edit) => ({ ...merged, ...mergeRequests(merged, edit) }),
    { ...rejected, state: 'queued', rejection: undefined },
  );
  return [
    ...excludeOperations(operations, blocked),
    corrected,
    ...excludeOperations(blocked.slice(1), edits),
  ];
}

export function appendOperation(operations, operation) {
  const rejectedOperations = operations.filter(({ state }) => state === 'rejected');

  const corrected = rejectedOperations.find((rejected) => canCorrect(operation, rejected));
  if (corrected) return appendCorrection(operations, corrected, operation);

  const superseded = rejectedOperations.find(
    (rejected) => operation.method === 'DELETE' && operation.url === getTargetUrl(rejected),
  );
  if (superseded) {
    const remaining = removeWithDependants(operations, superseded.id);
    // A record whose create was rejected does not exist on the server.
    return superseded.method === 'POST' ? remaining : [...remaining, operation];
  }

  const previous =
    operation.mergeKey && operations.findLast(({ mergeKey }) => mergeKey === operation.mergeKey);
  if (previous?.state === 'queued') {
    // The merged operation goes last, because it can refer to uploads queued in between.
    return [
      ...excludeOperations(operations, [previous]),
      {
        ...operation,
        ...mergeRequests(previous, operation),
        method: previous.method,
        url: previous.url,
      },
    ];
  }
  return [...operations, operation];
}

export function updateOperation(operations, operationId, fields) {
  return operations.map((operation) =>
    operation.id === operationId ? { ...operation, ...fields } : operation,
  );
}

export function removeWithDependants(operations, operationId) {
  return excludeOperations(
    operations,
    findWithDependants(operations, ({ id }) => id === operationId),
  );
}

/** Returns the queue without the group, or null if the group has started or is depended on. */
export function removeUnsentGroup(operations, groupId) {
  const affected = findWithDependants(operations, ({ id }) => id === groupId);
  const canRemove =
    affected.length > 0 &&
    affected.every((operation) => operation.groupId === groupId && operation.state === 'queued');
  return canRemove ? excludeOperations(operations, affected) : null;
}

/** Returns `{oldId, newId}` when the server replied with another record than the one sent. */
export function findIdReplacement(operation, reply) {
  const oldId = getExpectedReplyId(operation);
  return oldId && reply?.id && reply.id !== oldId ? { oldId, newId: reply.id } : null;
}

/** Marks `sent` as confirmed. It shows the server's `reply` until the next pull removes it. */
export function confirmOperation(operations, sent, reply) {
  const replacement = findIdReplacement(sent, reply);
  return operations
    .map((operation) =>
      replacement && operation.state !== 'confirmed'
        ? replaceId(operation, replacement.oldId, replacement.newId)
        : operation,
    )
    .map((operation) => {
      if (operation.id !== sent.id) return operation;
      const changes = operation.changes.map((change) =>
        change.id === reply?.id ? { ...change, fields: reply, isUpdate: false } : change,
      );
      return { ...operation, state: 'confirmed', changes };
    });
}
