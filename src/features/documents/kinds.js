import { summarizeNames } from '../../domain/tenants';

const ICONS_BY_KIND = {
  receipt: 'receipt-text-check-outline',
  acknowledgment: 'receipt-text-clock-outline',
  notice: 'calendar-clock-outline',
  inspection: 'clipboard-check-outline',
  rentRevision: 'trending-up',
  depositStatement: 'piggy-bank-outline',
  overdueReminder: 'bell-alert-outline',
};

export const DOCUMENT_KINDS = Object.keys(ICONS_BY_KIND);

export function getKindIcon(kind) {
  return ICONS_BY_KIND[kind];
}

/** Returns the key of the document's name under `kinds` and `shortKinds` in the translations. */
export function getKindKey({ kind, snapshot }) {
  if (kind !== 'inspection') return kind;
  return snapshot.isAddendum ? 'addendum' : snapshot.kind;
}

/** Returns "Inès Benali +1", from the names printed on the document. */
export function summarizeDocumentTenants({ snapshot }) {
  return summarizeNames(snapshot.tenantNames);
}

/** Returns the queue subject of an operation on document. */
export function buildDocumentSubject(document) {
  return { collection: 'documents', id: document.id, title: summarizeDocumentTenants(document) };
}
