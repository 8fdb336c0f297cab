import { createTestStore } from '../../../../test/createTestStore';
import { buildRental } from '../../../../test/factories';
import { buildTestInspection } from '../../../../test/inspectionFactories';
import { selectEntriesAwaitingExit } from './photoSelectors';

test.each([
  ['a lease without an end date', null, null, []],
  ['a lease that ends next month', '2027-05-31', null, ['entry']],
  ['a lease that ends next year', '2028-03-31', null, []],
  ['a lease with a drafted exit', null, 'draft', ['entry']],
  ['a lease with a signed exit', '2027-05-31', 'signed', []],
])('the entry reports to download for %s', (_name, endDate, exitStatus, expectedIds) => {
  const { lease, records } = buildRental({ lease: { endDate } });
  const entry = buildTestInspection({ id: 'entry', leaseId: lease.id, status: 'signed' });
  const exit = buildTestInspection({ leaseId: lease.id, kind: 'exit', status: exitStatus });
  const inspections = exitStatus ? [entry, exit] : [entry];
  const { store } = createTestStore({ records: { ...records, inspections } });

  expect(selectEntriesAwaitingExit(store.getState()).map(({ id }) => id)).toEqual(expectedIds);
});
