import { unparse } from 'papaparse';

// Excel reads a CSV with the list separator of its own region, and as UTF-8 only after this mark.
const DELIMITERS = { en: ',', fr: ';' };
const BYTE_ORDER_MARK = '\ufeff';

// Papa Parse's default pattern misses cells of several lines, and leading spaces.
const FORMULA_PATTERN = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

/** Serializes `rows` of text for Excel in `language`. A cell that could be a formula stays text. */
export function buildCsv(rows, language) {
  const options = { delimiter: DELIMITERS[language], escapeFormulae: FORMULA_PATTERN };
  return `${BYTE_ORDER_MARK}${unparse(rows, options)}\r\n`;
}
