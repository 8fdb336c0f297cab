import { weakMapMemoize } from '@reduxjs/toolkit';

import {
  selectConfirmedRecord,
  selectRecord,
  selectRecordsBy,
  selectRecordSyncState,
  selectResolvedId,
} from '../../sync';
import { selectPeriodDocuments, selectRentPeriod } from '../leases/periodSelectors';
import { selectTenants } from '../tenants/selectors';

const PAYMENT_REQUEST_KINDS = ['notice', 'overdueReminder'];

const sortSendLogs = weakMapMemoize((sendLogs) =>
  [...sendLogs].sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
);

/** Follows documentId when the server has replied to its creation with an existing document. */
export function selectDocument(state, documentId) {
  return selectRecord(state, 'documents', selectResolvedId(state, documentId));
}

/** Whether document is numbered and was live at the last pull, even if the queue voids it. */
export function selectIsLiveOnServer(state, document) {
  const { number, voidedAt } = selectConfirmedRecord(state, 'documents', document.id) ?? document;
  return Boolean(number) && !voidedAt;
}

/** Selects the sends of a document, newest first. */
export function selectSendLogs(state, documentId) {
  const resolvedId = selectResolvedId(state, documentId);
  return sortSendLogs(selectRecordsBy(state, 'sendLogs', 'documentId', resolvedId));
}

export function selectLatestSendLog(state, documentId) {
  return selectSendLogs(state, documentId).find((sendLog) => sendLog.state !== 'cancelled');
}

/** Selects the state of sendLog, or `waiting` or `rejected` while it is in the phone's queue. */
export function selectSendLogState(state, sendLog) {
  if (sendLog.state !== 'queued') return sendLog.state;
  const syncState = selectRecordSyncState(state, sendLog.id);
  if (syncState === 'rejected') return 'rejected';
  return syncState === 'pending' ? 'waiting' : 'queued';
}

/** @returns {'void'|'unsent'|'waiting'|'queued'|'sent'|'failed'|'bounced'|'rejected'} */
export function selectDocumentSendState(state, documentId) {
  const document = selectDocument(state, documentId);
  if (!document) return 'unsent';
  if (selectRecordSyncState(state, document.id) === 'rejected') return 'rejected';
  if (document.voidedAt) return 'void';
  const sendLog = selectLatestSendLog(state, documentId);
  return sendLog ? selectSendLogState(state, sendLog) : 'unsent';
}

/** Whether document asks for a payment that has since been made. The server refuses to email it. */
export function selectIsSettledRequest(state, document) {
  return (
    PAYMENT_REQUEST_KINDS.includes(document.kind) &&
    selectRentPeriod(state, document.rentPeriodId)?.balanceCents === 0
  );
}

/** Selects the tenants whose email is missing or has bounced. */
export function selectTenantsToFix(state, tenantIds) {
  return selectTenants(state, tenantIds).filter((tenant) => !tenant.email || tenant.emailSuspect);
}

export function selectLiveReceipt(state, rentPeriodId) {
  return selectPeriodDocuments(state, rentPeriodId).find(
    (document) => document.kind === 'receipt' && !document.voidedAt,
  );
}
