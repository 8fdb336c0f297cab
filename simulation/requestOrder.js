/** Invariants of a request at the moment when it reaches the server, given the phone's queue. */

const listChanges = (operations, collection) =>
  operations.flatMap(({ changes }) => changes).filter((change) => change.collection === collection);

function isSendOfVoidedDocument({ url }, operations) {
  return listChanges(operations, 'documents').some(
    ({ id, fields }) => fields?.voidedAt && url === `/documents/${id}/send`,
  );
}

function isAheadOfPeriodChange({ body }, earlierOperations) {
  return listChanges(earlierOperations, 'rentPeriods').some(({ id }) => id === body?.rentPeriodId);
}

/** Describes the invariant that sending the operation `operationId` violates, or returns null. */
export function findOrderViolation(queue, operationId) {
  const operations = queue.filter(({ state }) => state !== 'confirmed');
  const index = operations.findIndex(({ id }) => id === operationId);
  if (index < 0) return null;

  const operation = operations[index];
  const route = `${operation.method} ${operation.url}`;
  if (isSendOfVoidedDocument(operation, operations)) return `${route} precedes a queued void`;
  if (isAheadOfPeriodChange(operation, operations.slice(0, index))) {
    return `${route} precedes an earlier change of its period`;
  }
  return null;
}
