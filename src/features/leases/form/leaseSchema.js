import { z } from 'zod';

import { getMonth, getMonthStart } from '../../../domain/dates';
import { buildAmountCents } from '../../../domain/fields';
import {
  DEFAULT_DUE_DAY,
  DEFAULT_NOTICE_LEAD_DAYS,
  MAX_DUE_DAY,
  MAX_NOTICE_LEAD_DAYS,
  MAX_TENANT_COUNT,
  MIN_DUE_DAY,
} from '../../../domain/leases';
import { hasTermChangeBy } from '../../../domain/leaseTerms';

const date = z.iso.date('required');

const amountFields = {
  rentCents: buildAmountCents(),
  chargesCents: buildAmountCents({ allowZero: true }),
};

const tenantIdsField = z
  .array(z.string())
  .min(1, 'leases:errors.tenant_required')
  .max(MAX_TENANT_COUNT, 'leases:errors.too_many_tenants');

export const leaseSchema = z
  .object({
    ...amountFields,
    propertyId: z.string('leases:errors.property_required'),
    tenantIds: tenantIdsField,
    startDate: date,
    endDate: date.nullable(),
    dueDay: z.int().min(MIN_DUE_DAY).max(MAX_DUE_DAY),
    noticeLeadDays: z.int().min(0).max(MAX_NOTICE_LEAD_DAYS),
    autoSendNotice: z.boolean(),
    autoSendReceipt: z.boolean(),
    effectiveDate: date.optional(),
  })
  .refine(({ startDate, endDate }) => !endDate || endDate > startDate, {
    path: ['endDate'],
    message: 'leases:errors.end_before_start',
    // Also when another field is invalid, so that one submit shows every error.
    when: () => true,
  });

export function buildLeaseEditSchema(lease) {
  return leaseSchema.refine(
    ({ startDate }) => startDate === lease.startDate || !hasTermChangeBy(lease.terms, startDate),
    { path: ['startDate'], message: 'leases:errors.start_after_change', when: () => true },
  );
}

export const rentChangeSchema = z.object({ ...amountFields, effectiveDate: date });

export const tenantChangeSchema = z.object({ tenantIds: tenantIdsField, effectiveDate: date });

export function buildEndDateSchema(lease) {
  const endDate = date.refine((value) => value > lease.startDate, 'leases:errors.end_before_start');
  return z.object({ endDate: endDate.nullable() });
}

export const earlierMonthsSchema = z.object({ fromMonth: z.string(), paid: z.boolean() });

export function getNewLeaseValues({ propertyId = null, tenantId, today }) {
  return {
    propertyId,
    tenantIds: tenantId ? [tenantId] : [],
    rentCents: '',
    chargesCents: '',
    startDate: getMonthStart(getMonth(today)),
    endDate: null,
    dueDay: DEFAULT_DUE_DAY,
    noticeLeadDays: DEFAULT_NOTICE_LEAD_DAYS,
    autoSendNotice: false,
    autoSendReceipt: false,
  };
}

export function getAmountValues(term, formatAmountInput) {
  return {
    rentCents: formatAmountInput(term.rentCents),
    chargesCents: formatAmountInput(term.chargesCents),
  };
}

/** Returns the cents of the amount fields while they are being typed, or null if one is invalid. */
export function parseAmountValues(values) {
  return z.object(amountFields).safeParse(values).data ?? null;
}
