import { enqueueOperations, upsertRecord } from '../../sync';
import { buildDocumentSubject } from './kinds';
import { selectDocument, selectSendLogs } from './selectors';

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

export const voidDocument =
  (documentId) =>
  async (dispatch, getState, { adapters: { clock } }) => {
    const document = selectDocument(getState(), documentId);
    await dispatch(
      enqueueOperations((state) => ({
        subject: buildDocumentSubject(document),
        operations: [buildVoidOperation(state, document.id, clock.now())],
      })),
    );
  };
