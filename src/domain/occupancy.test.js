import { buildLease } from '../../test/factories';
import { getMostUrgentStatus, isActiveTenant, sumMonthlyCents, sumOwedCents } from './occupancy';

const TODAY = '2027-04-03';

const LEASE = buildLease({
  startDate: '2027-01-01',
  terms: [
    { effectiveDate: '2027-01-01', rentCents: 70_000, chargesCents: 0, tenantIds: ['former'] },
    { effectiveDate: '2027-03-01', rentCents: 80_000, chargesCents: 5000, tenantIds: ['current'] },
    { effectiveDate: '2027-06-01', rentCents: 90_000, chargesCents: 5000, tenantIds: ['future'] },
  ],
});

test.each([
  ['former', false],
  ['current', true],
  ['future', true],
])('isActiveTenant for the %s tenant is %s', (tenantId, expected) => {
  expect(isActiveTenant(LEASE, tenantId, TODAY)).toBe(expected);
});

test('an ended lease has no active tenant', () => {
  expect(isActiveTenant({ ...LEASE, endDate: '2027-04-02' }, 'current', TODAY)).toBe(false);
});

test('the monthly amount is that of today’s term', () => {
  expect(sumMonthlyCents([LEASE], TODAY)).toBe(85_000);
});

test('next month’s period is not owed yet', () => {
  const periods = [
    { month: '2027-03', balanceCents: 45_000 },
    { month: '2027-04', balanceCents: 85_000 },
    { month: '2027-05', balanceCents: 85_000 },
  ];

  expect(sumOwedCents(periods, TODAY)).toBe(130_000);
});

test('older arrears take priority over a paid current month', () => {
  const periods = [
    { month: '2027-03', status: 'late' },
    { month: '2027-04', status: 'paid' },
  ];

  expect(getMostUrgentStatus(periods, TODAY)).toBe('late');
});

test('next month’s due period does not hide a paid current month', () => {
  const periods = [
    { month: '2027-04', status: 'paid' },
    { month: '2027-05', status: 'due' },
  ];

  expect(getMostUrgentStatus(periods, TODAY)).toBe('paid');
});
