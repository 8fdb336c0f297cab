import { enqueueOperations, selectRecordsBy, upsertRecord } from '../../sync';
import { buildLocalDocument, sortDocuments } from '../documents';
import { buildDocumentSubject } from '../documents/kinds';

/** Selects the lease's newest document of kind that is not void. */
export function selectLatestLetter(state, leaseId, kind) {
  const letters = selectRecordsBy(state, 'documents', 'leaseId', leaseId).filter(
    (document) => document.kind === kind && !document.voidedAt,
  );
  return sortDocuments(letters)[0];
}

/**
 * Queues a letter and resolves to its id. `buildRequest(state, now)` returns { url, body, letter }
 * and optionally `changes` (other records that the request changes), `prerequisites` and
 * `followUps` (operations sent before and after it).
 */
export const enqueueLetter =
  (buildRequest) =>
  async (dispatch, _getState, { adapters: { clock, crypto } }) => {
    const id = crypto.createUuid();
    await dispatch(
      enqueueOperations((state) => {
        const now = clock.now();
        const request = buildRequest(state, now);
        const { url, body, letter, changes = [], prerequisites = [], followUps = [] } = request;
        const document = buildLocalDocument(state, { ...letter, id, now });
        const operation = {
          method: 'POST',
          url,
          body: { ...body, id },
          changes: [upsertRecord('documents', document), ...changes],
        };
        return {
          subject: buildDocumentSubject(document),
          operations: [...prerequisites, operation, ...followUps],
        };
      }),
    );
    return id;
  };
