import { buildHistoryItems, findDocuments, NO_FILTERS, sortDocuments } from './history';

function buildEntry(id, issuedOn, kind, number, tenantId, tenantName) {
  return {
    id,
    issuedOn,
    createdAt: `${issuedOn}T08:00:00Z`,
    kind,
    number,
    propertyId: `property of ${tenantId}`,
    tenantIds: [tenantId],
    snapshot: { tenantNames: [tenantName] },
  };
}

const DOCUMENTS = sortDocuments([
  buildEntry('december', '2026-12-05', 'receipt', 'Q-2026-0012', 'lea', 'Léa Fontaine'),
  buildEntry('pending', '2027-01-06', 'receipt', null, 'zoe', "Zoé D'Haëne-Œuvray"),
  buildEntry('notice', '2027-01-02', 'notice', 'A-2027-0001', 'lea', 'Léa Fontaine'),
]);
const TENANTS_BY_ID = { lea: { firstName: 'Léa', lastName: 'Garnier' } };

function findIds({ query = '', limit = 50, ...filters }) {
  const options = { filters: { ...NO_FILTERS, ...filters }, query, limit };
  return findDocuments(DOCUMENTS, { ...options, tenantsById: TENANTS_BY_ID }).map(({ id }) => id);
}

test.each([
  ['nothing', {}, ['pending', 'notice', 'december']],
  ['year', { year: 2026 }, ['december']],
  ['kind', { kind: 'notice' }, ['notice']],
  ['property', { propertyId: 'property of zoe' }, ['pending']],
  ['tenant and kind', { tenantId: 'lea', kind: 'receipt' }, ['december']],
  ['a name without case or accents', { query: ' OEUVRAY zoe ' }, ['pending']],
  ['the printed name of a renamed tenant', { query: 'fontaine' }, ['notice', 'december']],
  ['the current name of a renamed tenant', { query: 'garnier' }, ['notice', 'december']],
  ['a whole number', { query: 'q-2026-0012' }, ['december']],
  ['a name and part of a number', { query: 'lea 0001' }, ['notice']],
  ['regular expression syntax', { query: '.*(' }, []],
  ['a limit', { limit: 1 }, ['pending']],
])('finds documents by %s', (_, options, expectedIds) => {
  expect(findIds(options)).toEqual(expectedIds);
});

test('the prefix and the year of a number are matched together', () => {
  expect(findIds({ query: 'A-2026' })).toEqual([]);
});

test('groups documents under their month of issue', () => {
  expect(buildHistoryItems(DOCUMENTS)).toEqual([
    { type: 'month', id: '2027-01' },
    { type: 'document', id: 'pending', isFirst: true, isLast: false },
    { type: 'document', id: 'notice', isFirst: false, isLast: true },
    { type: 'month', id: '2026-12' },
    { type: 'document', id: 'december', isFirst: true, isLast: true },
  ]);
});
