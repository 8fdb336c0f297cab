import {
  countDaysBetween,
  formatDate,
  formatMonth,
  getMonth,
  getYear,
} from '../../../domain/dates';
import { formatCents } from '../../../domain/money';

const FAILED_RECEIPT_STATES = ['failed', 'bounced', 'rejected'];

function describeDueDate({ dueDate, status }, { t, language, today }) {
  const dayCount = countDaysBetween(today, dueDate);
  if (status === 'late') return t('row.daysLate', { count: -dayCount });
  if (dayCount === 0) return t('row.dueToday');
  if (dayCount === 1) return t('row.dueTomorrow');
  return t('row.dueOn', { date: formatDate(dueDate, language, 'short') });
}

function describeProgress(period, receiptState, context) {
  const { t, language, today } = context;
  if (period.excessCents > 0) {
    return t('row.toRefund', { amount: formatCents(period.excessCents, language) });
  }
  if (period.status === 'paid') return t(`row.receipt.${receiptState}`);
  if (period.paidCents > 0) {
    return t('row.left', { amount: formatCents(period.balanceCents, language) });
  }
  return period.month < getMonth(today) ? null : describeDueDate(period, context);
}

/** Returns the words after the property's label on a row, and whether they report a problem. */
export function getPeriodNote({ period, receiptState, isRejected, showsMonth }, context) {
  const { t, language, today } = context;
  const monthStyle = getYear(period.periodStart) === getYear(today) ? 'name' : 'medium';
  const progress = isRejected ? t('row.rejected') : describeProgress(period, receiptState, context);
  const month = (showsMonth || !progress) && formatMonth(period.month, language, monthStyle);
  return {
    text: [month, progress].filter(Boolean).join(' · '),
    isProblem: isRejected || FAILED_RECEIPT_STATES.includes(receiptState),
  };
}
