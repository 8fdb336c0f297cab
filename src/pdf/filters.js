// The server has the same Liquid filters; contract/template-filters.json binds the two.
import { formatDate, formatMonth, getMonth } from '../domain/dates';
import { formatAmountInput, formatCents } from '../domain/money';

const CONJUNCTIONS = { en: 'and', fr: 'et' };
const INITIAL_VOWEL_PATTERN = /^[aeiouàâäéèêëîïôöùûüœæ]/i;

function formatList(items, language) {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${CONJUNCTIONS[language]} ${items.at(-1)}`;
}

/** Replaces each `{name}` of label in one pass. Liquid passes named arguments as pairs. */
function fillPlaceholders(label, ...namedArguments) {
  const values = Object.fromEntries(namedArguments);
  return label.replace(/\{(\w+)\}/g, (_, name) => values[name]);
}

/** Joins preposition and text, eliding a final French "de" before a vowel. */
function joinWithElision(preposition, text) {
  const isElided = /(^| )de$/.test(preposition) && INITIAL_VOWEL_PATTERN.test(text);
  return isElided ? `${preposition.slice(0, -1)}’${text}` : `${preposition} ${text}`;
}

export function buildFilters(language) {
  return {
    money: (cents) => formatCents(cents, language),
    decimal: (value) => value.toLocaleString(language, { maximumFractionDigits: 3 }),
    hundredths: (hundredths) => formatAmountInput(hundredths, language),
    day: (date) => formatDate(date, language).split(' ')[0],
    month: (dateOrMonth) => formatMonth(getMonth(dateOrMonth), language),
    date: (date) => formatDate(date, language),
    list: (items) => formatList(items, language),
    fill: fillPlaceholders,
    elide: joinWithElision,
  };
}
