import { z } from 'zod';

import { getTermOn } from '../../domain/leaseTerms';
import { MAX_AMOUNT_CENTS, parseAmountCents } from '../../domain/money';
import {
  calculateRevisedRent,
  MAX_INDEX_HUNDREDTHS,
  MIN_INDEX_HUNDREDTHS,
} from '../../domain/rentRevision';

/** Reads "148,37" or "148.37" as 14837. Returns null when text is not a possible index. */
export function parseIndexHundredths(text) {
  const hundredths = parseAmountCents(text);
  const isInRange = hundredths >= MIN_INDEX_HUNDREDTHS && hundredths <= MAX_INDEX_HUNDREDTHS;
  return isInRange ? hundredths : null;
}

const indexHundredths = z
  .string()
  .trim()
  .min(1, 'required')
  .transform(parseIndexHundredths)
  .pipe(z.number('revision:errors.invalid_index'));

export const revisionSettingsSchema = z.object({
  revisionDate: z.string('required'),
  revisionQuarter: z.number('required'),
});

export function buildRevisionSchema(lease, earliestDate) {
  return z
    .object({
      indexYear: z.number(),
      previousIndexHundredths: indexHundredths,
      newIndexHundredths: indexHundredths,
      effectiveDate: z.string().refine((date) => date >= earliestDate, 'revision:errors.backdated'),
    })
    .superRefine((values, context) => {
      const { rentCents } = getTermOn(lease, values.effectiveDate);
      const newRentCents = calculateRevisedRent(rentCents, values);
      const rejectIndex = (message) =>
        context.addIssue({ code: 'custom', path: ['newIndexHundredths'], message });
      if (newRentCents === rentCents) rejectIndex('revision:errors.unchanged');
      if (newRentCents > MAX_AMOUNT_CENTS) rejectIndex('amount_too_large');
    });
}
