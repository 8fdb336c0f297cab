export const MAX_AMOUNT_CENTS = 10_000_000;

const NO_BREAK_SPACE = '\u00a0';
const NARROW_NO_BREAK_SPACE = '\u202f';
const MINUS_SIGN = '\u2212';

const SEPARATORS = {
  en: { group: ',', decimal: '.' },
  fr: { group: NARROW_NO_BREAK_SPACE, decimal: ',' },
};

// Each pattern captures the euros, then the optional cents. A separator followed by exactly three
// digits groups thousands, since an amount has at most two decimals.
const AMOUNT_PATTERNS = [
  /^(\d+)(?:[.,](\d{0,2}))?$/,
  /^()[.,](\d{1,2})$/,
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/,
];

/** Returns the cents in typed or pasted text, or null when text is not an unsigned amount. */
export function parseAmountCents(text) {
  const amountText = text
    .trim()
    .replace(/^(\d+)\s?€\s?(\d{2})$/, '$1,$2')
    .replace(/^(?:€|eur)\s*|\s*(?:€|eur(?:os?)?)$/i, '');
  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(amountText)).find(Boolean);
  if (!match) return null;

  const [, euroDigits, centDigits = ''] = match;
  const cents = Number(euroDigits.replace(/\D/g, '') + centDigits.padEnd(2, '0'));
  return Number.isSafeInteger(cents) ? cents : null;
}

function formatMagnitude(cents, { group, decimal }, hasDecimals) {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  const euros = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, group);
  return hasDecimals ? `${euros}${decimal}${digits.slice(-2)}` : euros;
}

/** Formats 118000 as "€1,180.00" or "1 180,00 €". With omitZeroCents, whole euros lose ".00". */
export function formatCents(cents, language, { omitZeroCents = false } = {}) {
  const hasDecimals = !omitZeroCents || cents % 100 !== 0;
  const magnitude = formatMagnitude(cents, SEPARATORS[language], hasDecimals);
  const sign = cents < 0 ? MINUS_SIGN : '';
  return language === 'fr' ? `${sign}${magnitude}${NO_BREAK_SPACE}€` : `${sign}€${magnitude}`;
}

/** Formats unsigned cents as the editable text of an amount field: "1180.00" or "1180,00". */
export function formatAmountInput(cents, language) {
  return formatMagnitude(cents, { ...SEPARATORS[language], group: '' }, true);
}

/** Returns cents * numerator / denominator, rounded half up. All three are unsigned integers. */
export function prorateCents(cents, numerator, denominator) {
  return Math.floor((2 * cents * numerator + denominator) / (2 * denominator));
}

/** Adds up one cents field, such as "amountCents", over records. */
export function sumCents(records, field) {
  return records.reduce((totalCents, record) => totalCents + record[field], 0);
}
