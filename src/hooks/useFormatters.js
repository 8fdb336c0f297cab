import { useTranslation } from 'react-i18next';

import { formatDate, formatDayOfMonth, formatMonth, formatMonthTitle } from '../domain/dates';
import { formatAmountInput, formatCents } from '../domain/money';

function buildFormatters(language) {
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 3 });
  return {
    language,
    formatCents: (cents, options) => formatCents(cents, language, options),
    formatAmountInput: (cents) => formatAmountInput(cents, language),
    formatDate: (date, style) => formatDate(date, language, style),
    formatMonth: (month, style) => formatMonth(month, language, style),
    formatMonthTitle: (month, style) => formatMonthTitle(month, language, style),
    formatDayOfMonth: (day) => formatDayOfMonth(day, language),
    formatNumber: (number) => numberFormat.format(number),
  };
}

const FORMATTERS = { en: buildFormatters('en'), fr: buildFormatters('fr') };

/** Returns the formatting functions, bound to the app's language. */
export function useFormatters() {
  return FORMATTERS[useTranslation().i18n.language];
}
