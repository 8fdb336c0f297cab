// The server builds the same names; contract/file-names.json binds the two.
import { getLabels } from './templating';

const MAX_PART_LENGTH = 40;
// NFKD does not decompose these letters.
const TRANSLITERATIONS = { Œ: 'Oe', œ: 'oe', Æ: 'Ae', æ: 'ae', ß: 'ss' };

function slugifyText(text) {
  return text
    .replace(/[ŒœÆæß]/g, (letter) => TRANSLITERATIONS[letter])
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, MAX_PART_LENGTH)
    .replace(/^-|-$/g, '');
}

/** Returns an ASCII name for the PDF of a document record. */
export function buildFileName({ kind, number, voidedAt, snapshot }) {
  const labels = getLabels(kind, snapshot.language);
  const parts = [
    number,
    labels.title,
    snapshot.period?.month,
    snapshot.tenantNames[0],
    voidedAt && labels.void,
  ];
  return `${parts.filter(Boolean).map(slugifyText).filter(Boolean).join('_')}.pdf`;
}
