import {
  buildCheckedItem,
  buildTestInspection,
  buildTestItem,
  buildTestRoom,
} from '../../../test/inspectionFactories';
import { addSignature, getAddendumDeadline, listBlockers, listSigners } from './signing';

const landlord = { fullName: 'Claire Aubert', address: 'Bordeaux' };
const checkedRoom = buildTestRoom({ items: [buildCheckedItem()] });

function listCodes(overrides, sources = {}) {
  const inspection = buildTestInspection({ rooms: [checkedRoom], ...overrides });
  return listBlockers({ inspection, landlord, entry: null, ...sources }).map(({ code }) => code);
}

describe('blockers', () => {
  test.each([
    ['entry', ['tooLarge']],
    ['exit', []],
  ])('1 MB of content in an %s report gives %j', (kind, expectedCodes) => {
    const content = { remarks: 'é'.repeat(500_000) };

    expect(listCodes({ kind }, { content })).toEqual(expectedCodes);
  });

  test('blank meters and keys do not block', () => {
    expect(listCodes({})).toEqual([]);
  });

  test.each([
    ['noRoom', { rooms: [] }],
    ['noRoom', { rooms: [{ ...checkedRoom, type: 'inventory' }] }],
    ['emptyRoom', { rooms: [buildTestRoom({ items: [] })] }],
    ['noPages', { format: 'paper', rooms: [] }],
    ['noRemarks', { format: 'addendum', rooms: [], remarks: '  ' }],
  ])('%s blocks', (code, overrides) => {
    expect(listCodes(overrides)).toEqual([code]);
  });

  test('a landlord without an address blocks', () => {
    const sources = { landlord: { ...landlord, address: '' } };

    expect(listCodes({}, sources)).toEqual(['profileIncomplete']);
  });

  test('a date before the entry report blocks', () => {
    expect(listCodes({}, { entry: { date: '2027-04-02' } })).toEqual(['dateBeforeEntry']);
  });

  test('a room points to its first unchecked item', () => {
    const items = [
      buildCheckedItem(),
      buildTestItem({ id: 'floor' }),
      buildTestItem({ id: 'door' }),
    ];
    const inspection = buildTestInspection({ rooms: [buildTestRoom({ items })] });

    expect(listBlockers({ inspection, landlord, entry: null })).toMatchObject([
      { code: 'uncheckedItems', roomId: 'living', itemId: 'floor', count: 2 },
    ]);
  });
});

describe('signers', () => {
  const content = {
    landlord: { signerName: 'Claire Aubert' },
    tenants: [
      { id: 'lea', fullName: 'Léa Fontaine' },
      { id: 'hugo', fullName: 'Hugo Marchand' },
    ],
  };

  test('are the landlord, then every tenant', () => {
    expect(listSigners(content, [], 'hash').map((signer) => signer.name)).toEqual([
      'Claire Aubert',
      'Léa Fontaine',
      'Hugo Marchand',
    ]);
  });

  test('a signature of other content does not count', () => {
    const signatures = [{ tenantId: null, contentHash: 'earlier' }];

    expect(listSigners(content, signatures, 'hash')[0].signature).toBeNull();
  });

  test('signing again replaces the party’s signature', () => {
    const draft = { signatures: [{ tenantId: 'lea', contentHash: 'hash', name: 'first' }] };
    const signature = { tenantId: 'lea', contentHash: 'hash', name: 'second' };

    expect(addSignature(draft, signature).signatures).toEqual([signature]);
  });
});

test('the addendum deadline is ten days after the entry report', () => {
  expect(getAddendumDeadline({ date: '2027-02-25' })).toBe('2027-03-07');
});
