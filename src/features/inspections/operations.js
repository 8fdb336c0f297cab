import { pickDraft } from '../../domain/inspections/drafts';
import {
  buildCreateOperation,
  buildDeleteOperation,
  buildUpdateOperation,
  isUnapplied,
  selectOperations,
  upsertRecord,
} from '../../sync';
import { buildLocalDocument } from '../documents';
import { selectLeaseProperty } from './selectors';

// The fixed fields go with every save, so that the server can keep a conflict as a second draft.
function buildBody(inspection, version) {
  const { leaseId, kind, format, entryInspectionId, startedAt } = inspection;
  return { leaseId, kind, format, entryInspectionId, startedAt, version, ...pickDraft(inspection) };
}

function getMergeKey(inspection) {
  return `inspection:${inspection.id}`;
}

export function buildSubject(state, inspection) {
  const title = selectLeaseProperty(state, inspection.leaseId).label;
  return { collection: 'inspections', id: inspection.id, title };
}

export function buildStartOperation(inspection, version) {
  const body = { id: inspection.id, ...buildBody(inspection, version) };
  const localFields = { status: 'draft', signedAt: null, contentHash: null, conflictOfId: null };
  return {
    ...buildCreateOperation('inspections', body, localFields),
    mergeKey: getMergeKey(inspection),
  };
}

/** Saves the edited `inspection`, which still carries the version that it was edited from. */
export function buildSaveOperation(inspection, version) {
  const operation = buildUpdateOperation(
    'inspections',
    inspection.id,
    buildBody(inspection, version),
  );
  return {
    ...operation,
    body: { ...operation.body, baseVersion: inspection.version },
    mergeKey: getMergeKey(inspection),
  };
}

/** Lists, oldest first, the creation and saves of `inspection` that the server has not applied. */
export function selectUnappliedSaves(state, inspection) {
  return selectOperations(state).filter(
    (operation) => operation.mergeKey === getMergeKey(inspection) && isUnapplied(operation),
  );
}

/** Returns the operations that delete `draft` in place of its `unappliedSaves`. */
export function buildDraftDeletion(draft, unappliedSaves) {
  const [firstSave] = unappliedSaves;
  if (firstSave?.method === 'POST') return [];
  const baseVersion = firstSave ? firstSave.body.baseVersion : draft.version;
  return [{ ...buildDeleteOperation('inspections', draft.id), params: { baseVersion } }];
}

/** Locks `inspection` and issues its document, whose snapshot is the content and the signatures. */
export function buildSignOperation(state, { inspection, content, contentHash, createId, now }) {
  const { id, leaseId, signatures } = inspection;
  const version = createId();
  const document = buildLocalDocument(state, {
    id: createId(),
    kind: 'inspection',
    leaseId,
    inspectionId: id,
    tenantIds: content.tenants.map((tenant) => tenant.id),
    snapshot: { ...content, signatures, contentHash },
    now,
  });
  const signedFields = { id, version, contentHash, status: 'signed', signedAt: now.toISOString() };
  return {
    method: 'POST',
    url: `/inspections/${id}/sign`,
    body: {
      ...buildBody(inspection, version),
      baseVersion: inspection.version,
      documentId: document.id,
      content: JSON.stringify(content),
      contentHash,
    },
    changes: [upsertRecord('inspections', signedFields), upsertRecord('documents', document)],
  };
}
