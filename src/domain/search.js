/** A list offers a search box from this many items. */
export const MIN_SEARCHABLE_COUNT = 8;

/** Removes case, accents and ligatures, and turns apostrophes and dashes into spaces. */
function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/[\s'’\u2010-\u2015-]+/g, ' ')
    .trim();
}

/** True when each word of query occurs in one of texts. Entries of texts may be null. */
export function matchesSearch(query, texts) {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return true;
  const searchedText = normalizeSearchText(texts.filter(Boolean).join(' '));
  return normalizedQuery.split(' ').every((word) => searchedText.includes(word));
}

const collator = new Intl.Collator('fr', { sensitivity: 'base', numeric: true });

/** Returns a copy of records in alphabetical order of getText(record), with 2 before 10. */
export function sortByText(records, getText) {
  return [...records].sort((first, second) => collator.compare(getText(first), getText(second)));
}
