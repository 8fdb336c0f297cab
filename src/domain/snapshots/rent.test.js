import cases from '../../../contract/snapshots.json';
import { buildRentSnapshot } from './rent';

test.each(cases)('$kind: $name', ({ kind, records, expected }) => {
  expect(buildRentSnapshot(kind, records)).toStrictEqual(expected);
});
