/**
 * The form's lines. Each has a `source` (rent, report or custom), `isSelected`, and the fields of a
 * deduction with amountCents as text. No suggestion starts selected: normal wear is not chargeable.
 */
import { sumAllocatedCents } from '../../domain/deposit';
import { MAX_NAME_LENGTH } from '../../domain/fields';
import { formatAmountInput, parseAmountCents } from '../../domain/money';
import { i18n } from '../../i18n';
import { omitRejectedOperation, selectLandlord } from '../../sync';
import { selectLeasePeriods } from '../leases/periodSelectors';
import { selectLetters } from '../letters/selectors';
import { selectDepositAllocations, selectExitReport } from './selectors';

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

/** Rent that a void statement paid from the deposit must be deducted again, so its line is locked. */
function selectRentLines(state, leaseId, earlierDeductions) {
  const allocations = selectDepositAllocations(state, leaseId);
  return selectLeasePeriods(state, leaseId).flatMap(({ month, balanceCents }) => {
    const allocatedCents = sumAllocatedCents(allocations, month);
    if (balanceCents + allocatedCents === 0) return [];
    const isLocked = allocatedCents > 0;
    const isSelected = isLocked || earlierDeductions.some((deduction) => deduction.month === month);
    const amountCents = formatAmountInput(balanceCents + allocatedCents, i18n.language);
    return { source: 'rent', isSelected, isLocked, label: null, month, amountCents };
  });
}

/** Selects each labelled deduction in its report line, or else adds it as a custom line. */
function restoreDeductions(reportLines, deductions) {
  const lines = [...reportLines];
  for (const { label, amountCents } of deductions.filter(({ month }) => !month)) {
    const fields = { isSelected: true, amountCents: formatAmountInput(amountCents, i18n.language) };
    const index = lines.findIndex((line) => line.label === label && !line.isSelected);
    if (index >= 0) lines[index] = { ...lines[index], ...fields };
    else lines.push({ ...NEW_CUSTOM_LINE, label, ...fields });
  }
  return lines;
}

/** Selects the form's initial values, starting from `rejectedOperation` or the last void statement. */
export function selectStatementFormValues(currentState, leaseId, rejectedOperation) {
  const state = omitRejectedOperation(currentState, rejectedOperation?.id);
  const report = selectExitReport(state, leaseId);
  const earlierStatement =
    rejectedOperation?.body ?? selectLetters(state, leaseId, 'depositStatement')[0]?.snapshot;
  const earlierDeductions = earlierStatement?.deductions ?? [];
  const reportLines = report
    ? buildReportLines(report, selectLandlord(state).documentLanguage)
    : [];
  return {
    lines: [
      ...selectRentLines(state, leaseId, earlierDeductions),
      ...restoreDeductions(reportLines, earlierDeductions),
    ],
    forwardingAddress: (earlierStatement ?? report)?.forwardingAddress ?? '',
  };
}

/** Reads the selected lines while they are typed, counting an invalid amount as 0. */
export function previewDeductions(lines) {
  return lines
    .filter((line) => line.isSelected)
    .map((line) => ({ amountCents: parseAmountCents(line.amountCents) ?? 0 }));
}
