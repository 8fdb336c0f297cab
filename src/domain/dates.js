// A date is a `YYYY-MM-DD` string and a month a `YYYY-MM` string, so `<` and `>` compare them.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { enUS } from 'date-fns/locale/en-US';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';

const LOCALES = { en: enUS, fr };

const DATE_PATTERNS = {
  long: 'd MMMM yyyy',
  medium: 'd MMM yyyy',
  dayMonth: 'd MMMM',
  short: 'd MMM',
  numeric: 'dd/MM/yyyy',
};

const MONTH_PATTERNS = {
  long: 'MMMM yyyy',
  medium: 'MMM yyyy',
  name: 'MMMM',
  short: 'MMM',
  initial: 'MMMMM',
};

/** Returns the date of a Date or an ISO 8601 instant in the device's time zone. */
export function toDateString(instant) {
  return lightFormat(new Date(instant), 'yyyy-MM-dd');
}

export function getMonth(date) {
  return date.slice(0, 7);
}

export function getYear(dateOrMonth) {
  return Number(dateOrMonth.slice(0, 4));
}

export function getDateInMonth(month, day) {
  return `${month}-${String(day).padStart(2, '0')}`;
}

export function getMonthStart(month) {
  return getDateInMonth(month, 1);
}

export function countDaysInMonth(month) {
  return getDaysInMonth(parseISO(month));
}

export function getMonthEnd(month) {
  return getDateInMonth(month, countDaysInMonth(month));
}

export function getEarlier(first, second) {
  return first < second ? first : second;
}

export function getLater(first, second) {
  return first > second ? first : second;
}

export function addDaysToDate(date, dayCount) {
  return toDateString(addDays(parseISO(date), dayCount));
}

/** Clamps to the end of a shorter month: 31 January plus one month is 28 February. */
export function addMonthsToDate(date, monthCount) {
  return toDateString(addMonths(parseISO(date), monthCount));
}

/** Returns toDate minus fromDate: 0 for the same date, negative when toDate is earlier. */
export function countDaysBetween(fromDate, toDate) {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

function toMonthIndex(month) {
  return getYear(month) * 12 + Number(month.slice(5, 7)) - 1;
}

export function addMonthsToMonth(month, monthCount) {
  const monthIndex = toMonthIndex(month) + monthCount;
  return `${Math.floor(monthIndex / 12)}-${String((monthIndex % 12) + 1).padStart(2, '0')}`;
}

export function countMonthsBetween(fromMonth, toMonth) {
  return toMonthIndex(toMonth) - toMonthIndex(fromMonth);
}

/** Lists fromMonth to toMonth inclusive, ascending; empty when toMonth is earlier. */
export function listMonths(fromMonth, toMonth) {
  const length = Math.max(countMonthsBetween(fromMonth, toMonth) + 1, 0);
  return Array.from({ length }, (_, index) => addMonthsToMonth(fromMonth, index));
}

/** Formats date in a style of DATE_PATTERNS. French writes the first of a month as "1er". */
export function formatDate(date, language, style = 'long') {
  const text = format(parseISO(date), DATE_PATTERNS[style], { locale: LOCALES[language] });
  return language === 'fr' ? text.replace(/^1 /, '1er ') : text;
}

/** Formats month in a style of MONTH_PATTERNS, as inside a sentence: "avril 2027". */
export function formatMonth(month, language, style = 'long') {
  return format(parseISO(month), MONTH_PATTERNS[style], { locale: LOCALES[language] });
}

/** Formats month as a heading: "Avril 2027". */
export function formatMonthTitle(month, language, style = 'long') {
  const text = formatMonth(month, language, style);
  return text[0].toUpperCase() + text.slice(1);
}

/** Formats a day of the month: "1st" and "5th", or "1er" and "5". */
export function formatDayOfMonth(day, language) {
  if (language === 'fr') return day === 1 ? '1er' : String(day);
  return enUS.localize.ordinalNumber(day);
}

/** Formats the time of a Date or an ISO 8601 instant in the device's time zone: "09:00". */
export function formatTime(instant) {
  return lightFormat(new Date(instant), 'HH:mm');
}
