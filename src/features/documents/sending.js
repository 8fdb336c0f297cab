import {
  enqueueOperations,
  getSendUrl,
  releaseGroup,
  selectLandlordId,
  selectOperations,
  upsertRecord,
} from '../../sync';
import { selectTenants } from '../tenants/selectors';
import { buildDocumentSubject } from './kinds';
import { selectDocument, selectLatestSendLog } from './selectors';

function buildSendOperation(state, document, { id, resend, now }) {
  const sendLog = {
    id,
    documentId: document.id,
    toEmails: selectTenants(state, document.tenantIds)
      .map((tenant) => tenant.email)
      .filter(Boolean),
    bouncedEmails: [],
    state: 'queued',
    automatic: false,
    attempts: 0,
    createdAt: now.toISOString(),
  };
  return {
    method: 'POST',
    url: getSendUrl(document.id),
    body: { id, resend },
    inputIds: [selectLandlordId(state), ...document.tenantIds],
    changes: [upsertRecord('sendLogs', sendLog)],
  };
}

/** A document that is still queued and its send count as one pending item. */
function selectIssuingSubject(state, document) {
  if (document.number) return undefined;
  const isIssuing = ({ changes }) => changes.some((change) => change.id === document.id);
  return selectOperations(state).find(isIssuing)?.subject;
}

/** Queues an email of the document, unless one is queued or, without `resend`, was requested. */
export const sendDocument =
  ({ documentId, groupId, resend = false }) =>
  async (dispatch, getState, { adapters: { clock, crypto } }) => {
    await dispatch(
      enqueueOperations((state) => {
        const document = selectDocument(state, documentId);
        const previous = selectLatestSendLog(state, documentId);
        if (document.voidedAt || (previous && (!resend || previous.state === 'queued')))
          return null;
        const options = { id: crypto.createUuid(), resend, now: clock.now() };
        return {
          subject: selectIssuingSubject(state, document) ?? buildDocumentSubject(document),
          operations: [buildSendOperation(state, document, options)],
          groupId,
        };
      }),
    );
    if (groupId) dispatch(releaseGroup(groupId));
  };
