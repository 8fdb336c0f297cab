import { countDaysBetween, formatDate, formatMonth, getYear } from '../../../domain/dates';
import { formatCents } from '../../../domain/money';

function describeDueDate({ dueDate, status }, { t, language, today }) {
  const dayCount = countDaysBetween(today, dueDate);
  if (status === 'late') return t('row.daysLate', { count: -dayCount });
  if (dayCount === 0) return t('row.dueToday');
  if (dayCount === 1) return t('row.dueTomorrow');
  return t('row.dueOn', { date: formatDate(dueDate, language, 'short') });
}

/** Returns null for a period on which nothing has happened yet. */
function describeProgress({ period, receiptState, isRejected }, { t, language }) {
  if (isRejected) return t('row.rejected');
  if (period.excessCents > 0) {
    return t('row.toRefund', { amount: formatCents(period.excessCents, language) });
  }
  if (period.totalCents === 0) return t('row.nothingDue');
  if (period.status === 'paid') return t(`row.receipt.${receiptState}`);
  if (period.paidCents === 0) return null;
  return t('row.left', { amount: formatCents(period.balanceCents, language) });
}

/** Returns the words that follow the property's label on a row of `context.viewedMonth`. */
export function getPeriodNote(rowData, context) {
  const { period } = rowData;
  const { language, today, viewedMonth } = context;
  const progress = describeProgress(rowData, context);
  if (period.month === viewedMonth) return progress ?? describeDueDate(period, context);

  const monthStyle = getYear(period.periodStart) === getYear(today) ? 'name' : 'medium';
  const month = formatMonth(period.month, language, monthStyle);
  if (progress) return `${month} · ${progress}`;
  return period.month < viewedMonth ? month : describeDueDate(period, context);
}
