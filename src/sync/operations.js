/**
 * @typedef {object} Change What an operation shows over the confirmed records.
 * @property {string} collection
 * @property {string} id
 * @property {object | null} fields Null removes the record.
 * @property {boolean} [isUpdate] The record existed when the change was queued.
 *
 * @typedef {object} Operation
 * @property {string} id Also the request's `Idempotency-Key`.
 * @property {string} groupId The id of the first operation of the same user action.
 * @property {{collection: string, id: string, title: string}} subject
 * @property {string} method
 * @property {string} url
 * @property {object} [params] The query parameters.
 * @property {object} [body]
 * @property {string} [fileUrl] The local file to upload.
 * @property {string} [mergeKey]
 * @property {string[]} [inputIds] The records that the server reads to perform the request, besides
 *   `body.rentPeriodId`. The operation is never sent before an earlier change of one of them.
 * @property {Change[]} changes
 * @property {'queued' | 'attempted' | 'confirmed' | 'rejected'} state
 * @property {{code: string, fields: object}} [rejection]
 * @property {number} [serverErrorCount] The 500 replies received since the last rejection.
 */

export const QUEUE_RECOVERED = 'queue_recovered';
const FAILING_ERROR_COUNT = 5;

function getCollectionUrl(collection) {
  return collection === 'rentPeriods' ? '/rent-periods' : `/${collection}`;
}

function getRecordUrl(collection, id) {
  return collection === 'landlords' ? '/landlord' : `${getCollectionUrl(collection)}/${id}`;
}

export function getSendUrl(documentId) {
  return `/documents/${documentId}/send`;
}

export function upsertRecord(collection, fields) {
  return { collection, id: fields.id, fields };
}

export function removeRecord(collection, id) {
  return { collection, id, fields: null };
}

/** `localFields` are shown until the server replies, and are not sent. */
export function buildCreateOperation(collection, body, localFields = {}) {
  return {
    method: 'POST',
    url: getCollectionUrl(collection),
    body,
    changes: [upsertRecord(collection, { ...body, ...localFields })],
  };
}

export function buildUpdateOperation(collection, id, changedFields) {
  return {
    method: 'PATCH',
    url: getRecordUrl(collection, id),
    body: changedFields,
    changes: [upsertRecord(collection, { id, ...changedFields })],
  };
}

export function buildDeleteOperation(collection, id) {
  return {
    method: 'DELETE',
    url: getRecordUrl(collection, id),
    changes: [removeRecord(collection, id)],
  };
}

export function buildUploadOperation(fileUrl) {
  return { method: 'POST', url: '/files', fileUrl, changes: [] };
}

/** Returns the entries of `values` that differ from `record`. */
export function getChangedFields(record, values) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => JSON.stringify(value ?? null) !== JSON.stringify(record[field] ?? null),
    ),
  );
}

/** Returns the URL of the record that `operation` creates, or else the URL that it calls. */
export function getTargetUrl({ method, url, body }) {
  return method === 'POST' && body?.id ? `${url}/${body.id}` : url;
}

export function getVoidedDocumentIds({ changes }) {
  return changes
    .filter(({ collection, fields }) => collection === 'documents' && fields?.voidedAt)
    .map(({ id }) => id);
}

/** Whether `operation` was flagged for review by the phone, so the server may have applied it. */
export function isRecovered({ rejection }) {
  return rejection?.code === QUEUE_RECOVERED;
}

/** Whether the server is certain not to have applied `operation`. */
export function isUnapplied(operation) {
  return ['queued', 'rejected'].includes(operation.state) && !isRecovered(operation);
}

/** Whether the server has replied 500 to `operation` so often that the landlord may discard it. */
export function isFailing({ state, serverErrorCount }) {
  return state === 'attempted' && serverErrorCount >= FAILING_ERROR_COUNT;
}

/** Returns the id that the reply to `operation` is expected to carry, if it has one. */
export function getExpectedReplyId({ method, url, body }) {
  return method === 'PATCH' ? url.split('/')[2] : body?.id;
}

export function replaceId(operation, oldId, newId) {
  const json = JSON.stringify(operation);
  return json.includes(oldId) ? JSON.parse(json.replaceAll(oldId, newId)) : operation;
}
