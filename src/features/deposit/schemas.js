import { z } from 'zod';

import {
  buildAmountCents,
  buildOptionalText,
  buildRequiredText,
  MAX_ADDRESS_LENGTH,
} from '../../domain/fields';

export const depositSchema = z.object({
  depositCents: buildAmountCents(),
  depositReceivedOn: z.string().nullable(),
});

export const keysSchema = z.object({
  keysReturnedOn: z.string('required'),
  exitMatchesEntry: z.boolean(),
});

const lineSchema = z.discriminatedUnion('isSelected', [
  z.object({ isSelected: z.literal(false) }),
  z.object({
    isSelected: z.literal(true),
    label: buildRequiredText().nullable(),
    month: z.string().nullable(),
    amountCents: buildAmountCents(),
  }),
]);

export const statementSchema = z
  .object({ lines: z.array(lineSchema), forwardingAddress: buildOptionalText(MAX_ADDRESS_LENGTH) })
  .transform(({ lines, forwardingAddress }) => ({
    forwardingAddress,
    deductions: lines
      .filter((line) => line.isSelected)
      .map(({ label, month, amountCents }) => ({ label, month, amountCents })),
  }));
