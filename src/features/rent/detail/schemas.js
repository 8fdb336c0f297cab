import { z } from 'zod';

import { buildAmountCents, buildOptionalText, buildRequiredText } from '../../../domain/fields';
import { PAYMENT_METHODS } from '../../../domain/payments';

const MAX_ADJUSTMENT_COUNT = 10;

export function buildPaymentSchema(today) {
  return z.object({
    amountCents: buildAmountCents(),
    paidOn: z.iso.date('required').refine((date) => date <= today, 'rent:errors.future_date'),
    method: z.enum(PAYMENT_METHODS),
    payerName: buildOptionalText(),
  });
}

/** Gives `{label, amountCents}`, with a negative amount for a reduction of `totalCents`. */
export function buildAdjustmentSchema({ totalCents, adjustments }) {
  return z
    .object({
      direction: z.enum(['addition', 'reduction']),
      label: buildRequiredText().refine(
        () => adjustments.length < MAX_ADJUSTMENT_COUNT,
        'rent:errors.too_many_adjustments',
      ),
      amountCents: buildAmountCents(),
    })
    .refine(({ direction, amountCents }) => direction === 'addition' || amountCents <= totalCents, {
      path: ['amountCents'],
      message: 'rent:errors.reduction_too_large',
    })
    .transform(({ direction, label, amountCents }) => ({
      label,
      amountCents: direction === 'addition' ? amountCents : -amountCents,
    }));
}
