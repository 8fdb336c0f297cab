import { resources } from './resources';

function listEntries(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

// French has a `many` plural category, for millions, that English lacks.
const listKeys = (translations) =>
  listEntries(translations)
    .map(([key]) => key)
    .filter((key) => !key.endsWith('_many'))
    .sort();

describe.each(Object.keys(resources.en))('the %s namespace', (namespace) => {
  test('has the same keys in English and French', () => {
    expect(listKeys(resources.fr[namespace])).toEqual(listKeys(resources.en[namespace]));
  });

  test('uses typographic apostrophes and no-break spaces in French', () => {
    const offendingEntries = listEntries(resources.fr[namespace]).filter(([, text]) =>
      /'| [:;?!»]|« /.test(text),
    );

    expect(offendingEntries).toEqual([]);
  });
});
