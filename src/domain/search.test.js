import fc from 'fast-check';

import { matchesSearch, sortByText } from './search';

const NAME_PARTS = ['Zoé', 'D’Haëne-Œuvray', null];

test.each(['zoe', 'ZOÉ', "d'haene", 'haene oeuvray', 'œuvray zoé', '  '])(
  '%j finds Zoé D’Haëne-Œuvray',
  (query) => {
    expect(matchesSearch(query, NAME_PARTS)).toBe(true);
  },
);

test.each(['zoe martin', '.*', 'null'])('%j does not find Zoé D’Haëne-Œuvray', (query) => {
  expect(matchesSearch(query, NAME_PARTS)).toBe(false);
});

test('any text finds itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(matchesSearch(text, [text])).toBe(true);
    }),
    { seed: 1 },
  );
});

test('sorting ignores case and accents', () => {
  expect(sortByText(['Zoé', 'élise', 'Fanny', 'Denis'], (name) => name)).toEqual([
    'Denis',
    'élise',
    'Fanny',
    'Zoé',
  ]);
});

test('sorting compares numbers by value', () => {
  expect(sortByText(['Lot 10', 'Lot 2'], (label) => label)).toEqual(['Lot 2', 'Lot 10']);
});
