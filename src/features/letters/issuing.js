import { enqueueOperations, upsertRecord } from '../../sync';
import { buildLocalDocument } from '../documents';
import { selectDocumentInputIds } from '../documents/inputIds';
import { buildDocumentSubject } from '../documents/kinds';

function buildLetterAction(state, request, { id, now }) {
  const { url, body, letter, changes = [], prerequisites = [], followUps = [] } = request;
  const document = buildLocalDocument(state, { ...letter, id, now });
  const operation = {
    method: 'POST',
    url,
    body: { ...body, id },
    inputIds: selectDocumentInputIds(state, document),
    changes: [upsertRecord('documents', document), ...changes],
  };
  return {
    subject: buildDocumentSubject(document),
    operations: [...prerequisites, operation, ...followUps],
  };
}

/**
 * Queues a letter and resolves to its id. `buildRequest(state, { id, now })` returns
 * { url, body, letter } and optionally `changes` (other records that the request changes),
 * `prerequisites` and `followUps` (operations sent before and after it).
 */
export const enqueueLetter =
  (buildRequest, queueOptions) =>
  async (dispatch, getState, { adapters: { clock, crypto } }) => {
    const context = { id: crypto.createUuid(), now: clock.now() };
    const buildAction = (state) => buildLetterAction(state, buildRequest(state, context), context);
    await dispatch(enqueueOperations(buildAction, queueOptions));
    return context.id;
  };
