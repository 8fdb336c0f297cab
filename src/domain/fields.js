// Zod rules that turn the text of a form field into its API value. Each message is a code under
// `fields` in the `errors` translations.
import { z } from 'zod';

import { MAX_AMOUNT_CENTS, parseAmountCents } from './money';

export const MAX_NAME_LENGTH = 200;
export const MAX_ADDRESS_LENGTH = 500;
export const MAX_COMMENT_LENGTH = 2000;
const MAX_EMAIL_LENGTH = 254;
const MAX_PHONE_LENGTH = 30;
const PHONE_PATTERN = /^\+?[\s.()/-]*(?:\d[\s.()/-]*){6,15}$/;

const convertBlankToNull = (text) => (text === '' ? null : text);

// Text copied from a contact card can hold invisible direction marks.
const cleanText = z
  .string('required')
  .overwrite((text) => text.replace(/[\0\u200b\u200e\u200f\u202a-\u202e]/g, '').trim());

export function buildRequiredText(maxLength = MAX_NAME_LENGTH) {
  return cleanText.min(1, 'required').max(maxLength, 'too_long');
}

/** Blank text becomes null. */
export function buildOptionalText(maxLength = MAX_NAME_LENGTH) {
  return cleanText.max(maxLength, 'too_long').transform(convertBlankToNull);
}

const emailText = cleanText
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, 'too_long')
  .refine((text) => text === '' || z.regexes.email.test(text), 'invalid_email');

export const requiredEmail = emailText.min(1, 'required');

export const optionalEmail = emailText.transform(convertBlankToNull);

export const optionalPhone = cleanText
  .max(MAX_PHONE_LENGTH, 'too_long')
  .refine((text) => text === '' || PHONE_PATTERN.test(text), 'invalid_phone')
  .transform(convertBlankToNull);

function rejectText(context, message) {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

/** Gives cents. Blank text is null with `optional`, else 0 with `allowZero`, else refused. */
export function buildAmountCents({ allowZero = false, optional = false } = {}) {
  return cleanText.transform((text, context) => {
    if (text === '' && optional) return null;
    if (text === '') return allowZero ? 0 : rejectText(context, 'required');

    const cents = parseAmountCents(text);
    if (cents === null) return rejectText(context, 'invalid_amount');
    if (cents === 0 && !allowZero) return rejectText(context, 'not_positive');
    return cents > MAX_AMOUNT_CENTS ? rejectText(context, 'amount_too_large') : cents;
  });
}

/** Reads "44,5", "44.5" or "18 420". Returns null when text is not an unsigned decimal. */
export function parseDecimal(text) {
  const digits = text
    .trim()
    .replace(/(\d)\s(?=\d{3}(?!\d))/g, '$1')
    .replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(digits) ? Number(digits) : null;
}

/** Returns the editable text of a decimal field: the inverse of parseDecimal. */
export function formatDecimalInput(number, language) {
  const text = String(number ?? '');
  return language === 'fr' ? text.replace('.', ',') : text;
}

/** Gives a number, or null for blank text. */
export function buildOptionalDecimal({ max = Number.MAX_SAFE_INTEGER, allowZero = false } = {}) {
  return cleanText.transform((text, context) => {
    if (text === '') return null;

    const number = parseDecimal(text);
    if (number === null) return rejectText(context, 'invalid_number');
    if (number === 0 && !allowZero) return rejectText(context, 'not_positive');
    return number > max ? rejectText(context, 'too_large') : number;
  });
}
