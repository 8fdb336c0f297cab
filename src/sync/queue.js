/** Pure transitions of the operation queue. */
import { findBlockedOperations, findDependentOperations } from './dependencies';
import {
  getExpectedReplyId,
  getSendUrl,
  getTargetUrl,
  getVoidedDocumentIds,
  isRecovered,
  replaceId,
} from './operations';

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

function mergeIds(earlierIds, laterIds) {
  return earlierIds && laterIds
    ? [...new Set([...earlierIds, ...laterIds])]
    : (earlierIds ?? laterIds);
}

function mergeRequests(earlier, later) {
  return {
    body: {
      ...earlier.body,
      ...later.body,
      // The server has applied neither request, so it still holds the earlier base version.
      baseVersion: earlier.body.baseVersion,
      voidDocumentIds: mergeIds(earlier.body.voidDocumentIds, later.body.voidDocumentIds),
    },
    inputIds: mergeIds(earlier.inputIds, later.inputIds),
    changes: mergeChanges([...earlier.changes, ...later.changes]),
  };
}

function canCorrect(operation, earlier) {
  return (
    operation.method === 'PATCH' &&
    earlier.method !== 'DELETE' &&
    operation.url === getTargetUrl(earlier) &&
    // A restore must follow the queued archive that it reverses.
    operation.body.archived === undefined &&
    // Lease changes with different effective dates are separate facts.
    operation.body.effectiveDate === earlier.body.effectiveDate
  );
}

/**
 * Returns the creations in `blocked` of the documents that the payment corrections in `merged`
 * replace, with their dependants. Sent after the merged request, each would issue a second document.
 */
function findReplacedIssueOperations(blocked, merged) {
  const reissues = merged.filter(({ body }) => body.reissuedDocumentId);
  const replacedIds = [
    ...reissues.slice(0, -1).map(({ body }) => body.reissuedDocumentId),
    ...reissues.flatMap(getVoidedDocumentIds),
  ];
  // An adjustment or a lease update that lists such an id in `voidDocumentIds` stays valid.
  const documentOperations = blocked.filter(({ url }) => url.startsWith('/documents'));
  return findDependentOperations(documentOperations, ({ body }) => replacedIds.includes(body?.id));
}

/** Folds `correction` into `rejected`, and moves it and what it blocks to the end of the queue. */
function appendCorrection(operations, rejected, correction) {
  const blocked = findBlockedOperations(operations, (operation) => operation === rejected);
  const edits = blocked.slice(1).filter((operation) => canCorrect(operation, rejected));
  const corrected = [...edits, correction].reduce(
    (merged, edit) => ({ ...merged, ...mergeRequests(merged, edit) }),
    { ...rejected, state: 'queued', rejection: undefined },
  );
  const replaced = findReplacedIssueOperations(blocked, [rejected, ...edits, correction]);
  return [
    ...excludeOperations(operations, blocked),
    corrected,
    ...excludeOperations(blocked.slice(1), [...edits, ...replaced]),
  ];
}

/** Whether `operation` deletes the record of `rejected`, on which no other subject depends. */
function canSupersede(operations, operation, rejected) {
  // An archive is a DELETE too, but removes no record.
  const isRemoval = operation.changes.some(({ fields }) => fields === null);
  return (
    operation.method === 'DELETE' &&
    operation.url === getTargetUrl(rejected) &&
    isRemoval &&
    findDependentOperations(operations, ({ id }) => id === rejected.id).every(
      ({ subject }) => subject.id === rejected.subject.id,
    )
  );
}

function mergeOrAppend(operations, operation) {
  const rejectedOperations = operations.filter(({ state }) => state === 'rejected');

  const corrected = rejectedOperations.find((rejected) => canCorrect(operation, rejected));
  if (corrected) return appendCorrection(operations, corrected, operation);

  const superseded = rejectedOperations.find((rejected) =>
    canSupersede(operations, operation, rejected),
  );
  if (superseded) {
    const remaining = removeOperationWithDependants(operations, superseded.id);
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

/**
 * Removes the sends of the documents that `operation` voids: the server could email one before it
 * receives the void. An attempted send goes too, since the void cancels it if the server has it.
 */
function removeVoidedSends(operations, operation) {
  const sendUrls = getVoidedDocumentIds(operation).map(getSendUrl);
  return operations.filter(({ url, state }) => state === 'confirmed' || !sendUrls.includes(url));
}

/** Returns the queue with each rejected operation that matches `isMatch` ready to be sent again. */
export function requeueOperations(operations, isMatch) {
  return operations.map((operation) => {
    if (operation.state !== 'rejected' || !isMatch(operation)) return operation;
    const state = isRecovered(operation) ? 'attempted' : 'queued';
    return { ...operation, state, rejection: undefined };
  });
}

export function appendOperation(operations, operation) {
  // The server may hold a reply under a recovered operation's key, and would ignore a merged edit.
  const requeued = requeueOperations(
    operations,
    (earlier) => isRecovered(earlier) && operation.url === getTargetUrl(earlier),
  );
  return mergeOrAppend(removeVoidedSends(requeued, operation), operation);
}

export function updateOperation(operations, operationId, fields) {
  return operations.map((operation) =>
    operation.id === operationId ? { ...operation, ...fields } : operation,
  );
}

export function removeOperationWithDependants(operations, operationId) {
  return excludeOperations(
    operations,
    findDependentOperations(operations, ({ id }) => id === operationId),
  );
}

/** Returns the queue without the group, or null if it has started or another group waits for it. */
export function removeUnsentGroup(operations, groupId) {
  const affected = findBlockedOperations(operations, ({ id }) => id === groupId);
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

/** A send of `oldId` and a void of `newId` now name one document, so that send is rejected. */
function applyIdReplacement(operations, { oldId, newId }) {
  const replaced = operations.map((operation) =>
    operation.state === 'confirmed' ? operation : replaceId(operation, oldId, newId),
  );
  if (!replaced.flatMap(getVoidedDocumentIds).includes(newId)) return replaced;
  return replaced.map((operation) =>
    operation.state === 'queued' && operation.url === getSendUrl(newId)
      ? { ...operation, state: 'rejected', rejection: { code: 'document_void', fields: {} } }
      : operation,
  );
}

/** Marks `sent` as confirmed. It shows the server's `reply` until the next pull removes it. */
export function confirmOperation(operations, sent, reply) {
  const replacement = findIdReplacement(sent, reply);
  const resolved = replacement ? applyIdReplacement(operations, replacement) : operations;
  return resolved.map((operation) => {
    if (operation.id !== sent.id) return operation;
    const changes = operation.changes.map((change) =>
      change.id === reply?.id ? { ...change, fields: reply, isUpdate: false } : change,
    );
    return { ...operation, state: 'confirmed', changes };
  });
}
