/**
 * The form's lines. Each has a `source` (rent, report or custom), `isSelected`, and the fields of a
 * deduction with amountCents as text. No suggestion starts selected: normal wear is not chargeable.
 */
import { formatAmountInput, parseAmountCents } from '../../domain/money';
import { MAX_NAME_LENGTH } from '../../domain/fields';
import { i18n } from '../../i18n';
import { selectLandlord } from '../../sync';
import { selectLeasePeriods } from '../leases/periodSelectors';
import { selectExitReport } from './selectors';

const BLANK_LINE = { isSelected: false, label: '', month: null, amountCents: '' };

export const NEW_CUSTOM_LINE = { ...BLANK_LINE, source: 'custom', isSelected: true };

function buildReportLines(report, language) {
  const itemLines = report.changes
    .filter((item) => item.isWorse)
    .map((item) => ({ label: `${item.roomName} – ${item.name}`.slice(0, MAX_NAME_LENGTH), item }));
  const missingKeyCount = report.keys
    .filter((key) => key.isShort)
    .reduce((count, key) => count - key.difference, 0);
  const keysLabel = i18n.t('deposit:form.missingKeys', { count: missingKeyCount, lng: language });
  const lines = missingKeyCount > 0 ? [...itemLines, { label: keysLabel }] : itemLines;
  return lines.map((line) => ({ ...BLANK_LINE, ...line, source: 'report' }));
}

export function selectSuggestedLines(state, leaseId) {
  const language = selectLandlord(state).documentLanguage;
  const report = selectExitReport(state, leaseId);
  const rentLines = selectLeasePeriods(state, leaseId)
    .filter((period) => period.balanceCents > 0)
    .map(({ month, balanceCents }) => ({
      ...BLANK_LINE,
      source: 'rent',
      label: null,
      month,
      amountCents: formatAmountInput(balanceCents, language),
    }));
  return [...rentLines, ...(report ? buildReportLines(report, language) : [])];
}

/** Reads the selected lines while they are typed, counting an invalid amount as 0. */
export function previewDeductions(lines) {
  return lines
    .filter((line) => line.isSelected)
    .map((line) => ({ amountCents: parseAmountCents(line.amountCents) ?? 0 }));
}
