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

/** Returns the operations that match `isRoot`, and every later one that depends on them. */
export function findWithDependants(operations, isRoot) {
  const found = [];
  for (const operation of operations) {
    if (operation.state === 'confirmed') continue;
    if (isRoot(operation) || found.some((earlier) => dependsOn(operation, earlier))) {
      found.push(operation);
    }
  }
  return found;
}

/** Returns the next operation to send, passing over rejected ones and their dependants. */
export function findNextOperation(operations) {
  const blocked = findWithDependants(operations, ({ state }) => state === 'rejected');
  return operations.find(
    (operation) => operation.state !== 'confirmed' && !blocked.includes(operation),
  );
}
