// Writes that properties and tenants share. `title` names the record in the list of pending items.
import {
  buildCreateOperation,
  buildDeleteOperation,
  buildUpdateOperation,
  enqueueOperations,
  getChangedFields,
  selectRecord,
  upsertRecord,
} from '../../sync';
import { selectRemovalMode } from './selectors';

/** Resolves to the new record's id. */
export const createRecord =
  ({ collection, values, localFields, getTitle }) =>
  async (dispatch, getState, { adapters: { clock, crypto } }) => {
    const id = crypto.createUuid();
    const defaults = { archived: false, createdAt: clock.now().toISOString(), ...localFields };
    await dispatch(
      enqueueOperations({
        subject: { collection, id, title: getTitle(values) },
        operations: [buildCreateOperation(collection, { id, ...values }, defaults)],
      }),
    );
    return id;
  };

/** Sends only the entries of `values` that differ from the record. Resolves to its id. */
export const updateRecord =
  ({ collection, id, values, getTitle }) =>
  async (dispatch) => {
    await dispatch(
      enqueueOperations((state) => {
        const record = selectRecord(state, collection, id);
        const changedFields = getChangedFields(record, values);
        if (Object.keys(changedFields).length === 0) return null;
        return {
          subject: { collection, id, title: getTitle({ ...record, ...values }) },
          operations: [buildUpdateOperation(collection, id, changedFields)],
        };
      }),
    );
    return id;
  };

export const restoreRecord = ({ collection, id, title }) =>
  updateRecord({ collection, id, values: { archived: false }, getTitle: () => title });

/** The server archives a record that has a lease, and deletes any other. */
export const deleteOrArchiveRecord = ({ collection, id, title }) =>
  enqueueOperations((state) => {
    const operation = buildDeleteOperation(collection, id);
    const isArchiving = selectRemovalMode(state, collection, id) === 'archive';
    const changes = isArchiving
      ? [upsertRecord(collection, { id, archived: true })]
      : operation.changes;
    return { subject: { collection, id, title }, operations: [{ ...operation, changes }] };
  });
