import { buildLease } from '../../test/factories';
import { getTermOn } from './leaseTerms';
import { applyLeaseChanges } from './leaseUpdates';

test('a rent change dated before the start applies from the start', () => {
  const lease = buildLease({ startDate: '2027-04-01' });
  const [firstTerm] = lease.terms;
  const terms = [firstTerm, { ...firstTerm, effectiveDate: '2027-04-10', rentCents: 90000 }];

  const updatedLease = applyLeaseChanges(
    { ...lease, startDate: '2027-04-15', terms },
    { rentCents: 70000, effectiveDate: '2027-04-01' },
    '2027-04-02',
  );

  expect(getTermOn(updatedLease, '2027-04-15')).toMatchObject({
    effectiveDate: '2027-04-15',
    rentCents: 70000,
  });
});
