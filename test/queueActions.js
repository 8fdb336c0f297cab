import { buildCreateOperation, buildUpdateOperation, enqueueOperations } from '../src/sync';

export function queueAction(id, operations, options) {
  return enqueueOperations({
    subject: { collection: 'tenants', id, title: 'Léa Fontaine' },
    operations,
    ...options,
  });
}

export function queueCreate(collection, record, options) {
  return queueAction(record.id, [buildCreateOperation(collection, record)], options);
}

export function queueUpdate(collection, id, fields, mergeKey) {
  return queueAction(id, [{ ...buildUpdateOperation(collection, id, fields), mergeKey }]);
}
