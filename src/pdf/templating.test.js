import fc from 'fast-check';

import textCases from '../../contract/document-texts.json';
import fileNameCases from '../../contract/file-names.json';
import filterCases from '../../contract/template-filters.json';
import { extractHtmlText } from '../../test/extractHtmlText';
import { buildFileName } from './fileNames';
import { getEngine, renderHtml } from './templating';

function toRecord({ isVoid, ...document }) {
  return { ...document, voidedAt: isVoid ? '2027-04-05T08:00:00Z' : null };
}

function buildReceiptFor(name) {
  const document = toRecord(textCases[0].document);
  const landlord = { ...document.snapshot.landlord, name, address: name };
  return { ...document, snapshot: { ...document.snapshot, landlord, tenantNames: [name] } };
}

describe.each(['en', 'fr'])('filters in %s', (language) => {
  test.each(filterCases)('$template of $value', ({ template, value, expected }) => {
    expect(getEngine(language).parseAndRenderSync(template, { value })).toBe(expected[language]);
  });
});

describe('renderHtml', () => {
  test.each(textCases)('$name', ({ document, presentTexts, absentTexts }) => {
    const text = extractHtmlText(renderHtml(toRecord(document)));

    expect(presentTexts.filter((expected) => !text.includes(expected))).toEqual([]);
    expect(absentTexts.filter((unexpected) => text.includes(unexpected))).toEqual([]);
  });

  test('user text never changes the markup', () => {
    const listTags = (name) => renderHtml(buildReceiptFor(name)).match(/<\/?\w+/g);
    const names = fc.string({ unit: fc.constantFrom(...'<>&"\'/=ab {}%'), minLength: 1 });

    fc.assert(
      fc.property(names, (name) => expect(listTags(name)).toEqual(listTags('Léa'))),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe('buildFileName', () => {
  test.each(fileNameCases)('$name', ({ document, expected }) => {
    expect(buildFileName(toRecord(document))).toBe(expected);
  });

  test('any tenant name gives a plain ASCII name', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (name) => {
        expect(buildFileName(buildReceiptFor(name))).toMatch(/^[\w-]{1,120}\.pdf$/);
      }),
      { seed: 1 },
    );
  });
});
