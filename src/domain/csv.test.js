import fc from 'fast-check';
import { parse } from 'papaparse';

import { buildCsv } from './csv';

test.each([
  ['fr', '\ufeffZoé;850,20\r\n'],
  ['en', '\ufeffZoé,"850,20"\r\n'],
])('writes the byte order mark and the delimiter of %s Excel', (language, expected) => {
  expect(buildCsv([['Zoé', '850,20']], language)).toBe(expected);
});

test.each(['=1+1', '+33 6', '-2', '@SUM(A1)', ' =1', '\t1', '=1\n2'])(
  'keeps %j as text',
  (cell) => {
    expect(parse(buildCsv([[cell, '']], 'en')).data[0][0]).toBe(`'${cell}`);
  },
);

test('any text stays in its own cell and cannot start a formula', () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@";, \n\rAé1') });
  fc.assert(
    fc.property(text, (cell) => {
      const csv = buildCsv([['first', cell, 'last']], 'fr');
      const [row] = parse(csv, { delimiter: ';', newline: '\r\n' }).data;
      expect(row).toEqual(['first', expect.not.stringMatching(/^\s*[=+\-@]/), 'last']);
    }),
    { seed: 2027 },
  );
});
