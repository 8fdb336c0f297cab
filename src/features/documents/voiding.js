import { cancelGroup, enqueueOperations, selectOperations, upsertRecord } from '../../sync';
import { buildDocumentSubject } from './kinds';
import { selectDocument, selectSendLogs } from './selectors';
import { getSendUrl } from './sending';

/** Builds the changes that show documents as void and their queued sends as cancelled. */
export function buildVoidChanges(state, documentIds, now) {
  return documentIds.flatMap((id) => [
    upsertRecord('documents', { id, voidedAt: now.toISOString() }),
    ...selectSendLogs(state, id)
      .filter((sendLog) => sendLog.state === 'queued')
      .map((sendLog) => upsertRecord('sendLogs', { id: sendLog.id, state: 'cancelled' })),
  ]);
}

export function buildVoidOperation(state, documentId, now) {
  return {
    method: 'POST',
    url: `/documents/${documentId}/void`,
    changes: buildVoidChanges(state, [documentId], now),
  };
}

/** Drops sends that have not left the phone: the server could email one before it sees the void. */
export const cancelUnsentSends = (documentId) => async (dispatch, getState) => {
  const sendOperations = selectOperations(getState()).filter(
    ({ url }) => url === getSendUrl(documentId),
  );
  for (const operation of sendOperations) {
    // A send that joined another action's group is not the first operation, and stays queued.
    await dispatch(cancelGroup(operation.id));
  }
};

export const voidDocument =
  (documentId) =>
  async (dispatch, getState, { adapters: { clock } }) => {
    const document = selectDocument(getState(), documentId);
    await dispatch(cancelUnsentSends(document.id));
    await dispatch(
      enqueueOperations((state) => ({
        subject: buildDocumentSubject(document),
        operations: [buildVoidOperation(state, document.id, clock.now())],
      })),
    );
  };
