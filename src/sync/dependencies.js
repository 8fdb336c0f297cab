import { getTargetUrl } from './operations';

function getCreatedReferences({ changes, fileUrl }) {
  const createdIds = changes
    .filter((change) => change.fields && !change.isUpdate)
    .map((change) => change.id);
  return fileUrl ? [...createdIds, fileUrl] : createdIds;
}

/** Whether `operation` cannot be sent without the earlier `prerequisite`. */
function dependsOn(operation, prerequisite) {
  if (operation.groupId === prerequisite.groupId) return true;
  if (!operation.fileUrl && operation.method !== 'POST') {
    if (operation.url === getTargetUrl(prerequisite)) return true;
  }
  const request = JSON.stringify([operation.url, operation.body]);
  const isActionOnTarget =
    prerequisite.method === 'PATCH' && operation.url.startsWith(`${prerequisite.url}/`);
  return (
    isActionOnTarget ||
    getCreatedReferences(prerequisite).some((reference) => request.includes(reference))
  );
}

/** Whether the earlier `writer` changes a record that the result of `operation` is computed from. */
function readsChangeOf({ body, inputIds = [] }, writer) {
  return writer.changes.some(({ id }) => id === body?.rentPeriodId || inputIds.includes(id));
}

function waitsFor(operation, earlier) {
  return dependsOn(operation, earlier) || readsChangeOf(operation, earlier);
}

function findRelatedOperations(operations, isRoot, isRelated) {
  const found = [];
  for (const operation of operations) {
    if (operation.state === 'confirmed') continue;
    if (isRoot(operation) || found.some((earlier) => isRelated(operation, earlier))) {
      found.push(operation);
    }
  }
  return found;
}

/** Returns the operations that match `isRoot`, and every later one that is invalid without them. */
export function findDependentOperations(operations, isRoot) {
  return findRelatedOperations(operations, isRoot, dependsOn);
}

/** Returns the operations that match `isRoot`, and every later one that must not precede them. */
export function findBlockedOperations(operations, isRoot) {
  return findRelatedOperations(operations, isRoot, waitsFor);
}

/** Returns the next operation to send, skipping rejected ones and those that they block. */
export function findNextOperation(operations) {
  const blocked = findBlockedOperations(operations, ({ state }) => state === 'rejected');
  return operations.find(
    (operation) => operation.state !== 'confirmed' && !blocked.includes(operation),
  );
}
