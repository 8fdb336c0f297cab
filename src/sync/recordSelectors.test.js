import fc from 'fast-check';

import { buildSignedInState } from '../../test/signedInState';
import { removeRecord, selectRecord, selectRecords, selectRecordsBy, upsertRecord } from '.';

const confirmedState = buildSignedInState({
  records: {
    payments: [
      { id: 'a', rentPeriodId: 'march' },
      { id: 'b', rentPeriodId: 'april' },
    ],
  },
});

function queueChanges(state, changes, operationState = 'queued') {
  const operations = [...state.sync.operations, { state: operationState, changes }];
  return { ...state, sync: { ...state.sync, operations } };
}

const selectPeriodPayments = (state, rentPeriodId) =>
  selectRecordsBy(state, 'payments', 'rentPeriodId', rentPeriodId);

test('a write keeps the identity of the groups that it does not touch', () => {
  const first = queueChanges(confirmedState, [
    upsertRecord('payments', { id: 'c', rentPeriodId: 'march' }),
  ]);
  const expected = selectPeriodPayments(first, 'march');

  const second = queueChanges(first, [
    upsertRecord('payments', { id: 'd', rentPeriodId: 'april' }),
  ]);

  expect(selectPeriodPayments(second, 'march')).toBe(expected);
});

test('a rejected delete shows the record again', () => {
  const state = queueChanges(confirmedState, [removeRecord('payments', 'a')], 'rejected');

  expect(selectRecord(state, 'payments', 'a')).toEqual({ id: 'a', rentPeriodId: 'march' });
});

test('an index on an array field finds a record by each element', () => {
  const lease = { id: 'lease-1', tenantIds: ['ines', 'noe'] };
  const state = buildSignedInState({ records: { leases: [lease] } });

  expect(selectRecordsBy(state, 'leases', 'tenantIds', 'noe')).toEqual([lease]);
});

test('an index agrees with filtering the collection after any changes', () => {
  const id = fc.constantFrom('a', 'b', 'c', 'd');
  const rentPeriodId = fc.constantFrom('march', 'april', 'may');
  const change = fc.oneof(
    fc.record({ id, rentPeriodId }).map((fields) => upsertRecord('payments', fields)),
    id.map((removedId) => removeRecord('payments', removedId)),
  );

  fc.assert(
    fc.property(fc.array(change), rentPeriodId, (changes, periodId) => {
      const state = queueChanges(confirmedState, changes);
      const expected = selectRecords(state, 'payments').filter(
        (payment) => payment.rentPeriodId === periodId,
      );
      expect(new Set(selectPeriodPayments(state, periodId))).toEqual(new Set(expected));
    }),
    { seed: 2027 },
  );
});
