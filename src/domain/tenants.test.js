import { getTenantInitials, summarizeTenantNames } from './tenants';

const INES = { firstName: 'Inès', lastName: 'Benali' };
const ELISE = { firstName: 'élise', lastName: 'de Vries' };

test.each([
  [[], ''],
  [[INES], 'Inès Benali'],
  [[INES, ELISE], 'Inès Benali +1'],
])('the summary of case %# names the first tenant and counts the others', (tenants, expected) => {
  expect(summarizeTenantNames(tenants)).toBe(expected);
});

test('initials are capitals that keep their accents', () => {
  expect(getTenantInitials(ELISE)).toBe('ÉD');
});
