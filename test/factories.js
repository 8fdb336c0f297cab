import { randomUUID } from 'node:crypto';

import { deriveLeaseFields } from '../src/domain/leases';
import { buildRentPeriodRecord } from '../src/domain/rentPeriods';

// Each factory returns a record as the server sends it. Dates lie just before TEST_NOW.
const CREATED_AT = '2027-04-01T08:00:00Z';

export const LANDLORD_ID = '00000000-0000-4000-8000-000000000001';

export function buildLandlord(overrides) {
  return {
    id: LANDLORD_ID,
    signInEmail: 'claire.moreau@example.com',
    fullName: 'Claire Moreau',
    address: '8 rue des Tanneurs\n69005 Lyon',
    email: 'claire.moreau@example.com',
    signatureUrl: null,
    timeZone: 'Europe/Paris',
    documentLanguage: 'en',
    appLanguage: 'en',
    paymentInstructions: '',
    reminderTime: '09:00',
    remindDayBefore: true,
    remindOnDueDate: true,
    remindWhenLate: true,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildSubscription(overrides) {
  return {
    id: LANDLORD_ID,
    plan: 'trial',
    trialEndsAt: '2027-04-15T08:00:00Z',
    expiresAt: null,
    active: true,
    willRenew: false,
    store: null,
    ...overrides,
  };
}

export function buildProperty(overrides) {
  return {
    id: randomUUID(),
    label: 'Studio Croix-Rousse',
    address: '12 rue d’Austerlitz\n69004 Lyon',
    type: 'flat',
    furnished: false,
    surfaceM2: 28,
    archived: false,
    energyClass: null,
    ownerName: null,
    ownerAddress: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildTenant(overrides) {
  return {
    id: randomUUID(),
    firstName: 'Léa',
    lastName: 'Fontaine',
    email: 'lea.fontaine@example.com',
    phone: null,
    emailSuspect: false,
    archived: false,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildLease(overrides) {
  const fields = {
    id: randomUUID(),
    propertyId: randomUUID(),
    tenantIds: [randomUUID()],
    startDate: '2027-04-01',
    endDate: null,
    rentCents: 80_000,
    chargesCents: 5_000,
    dueDay: 5,
    noticeLeadDays: 5,
    autoSendNotice: false,
    autoSendReceipt: false,
    createdOn: '2027-04-01',
    revisionDate: null,
    revisionQuarter: null,
    depositCents: null,
    depositReceivedOn: null,
    keysReturnedOn: null,
    exitMatchesEntry: null,
    ...overrides,
  };
  return { ...fields, status: 'active', ...deriveLeaseFields(fields), ...overrides };
}

export function buildPeriod(lease, month = lease.firstMonth, overrides = {}) {
  return { ...buildRentPeriodRecord(lease, month), ...overrides };
}

/** Builds a payment of the whole of `rentPeriod`. */
export function buildPayment(rentPeriod, overrides) {
  return {
    id: randomUUID(),
    rentPeriodId: rentPeriod.id,
    amountCents: rentPeriod.totalCents,
    paidOn: '2027-04-02',
    method: 'transfer',
    payerName: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildDocument(lease, overrides) {
  return {
    id: randomUUID(),
    kind: 'receipt',
    number: 'Q-2027-0001',
    issuedOn: '2027-04-02',
    createdAt: CREATED_AT,
    leaseId: lease.id,
    propertyId: lease.propertyId,
    tenantIds: lease.tenantIds,
    rentPeriodId: null,
    inspectionId: null,
    paymentIds: [],
    snapshot: {},
    pdfUrl: null,
    voidedAt: null,
    ...overrides,
  };
}

export function buildSendLog(document, overrides) {
  return {
    id: randomUUID(),
    documentId: document.id,
    toEmails: ['lea.fontaine@example.com'],
    bouncedEmails: [],
    state: 'sent',
    automatic: false,
    attempts: 1,
    lastError: null,
    providerMessageId: null,
    nextAttemptAt: null,
    sentAt: CREATED_AT,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** Builds a property, its tenant, their lease and its first period, and the same by collection. */
export function buildRental(overrides = {}) {
  const property = buildProperty(overrides.property);
  const tenant = buildTenant(overrides.tenant);
  const lease = buildLease({ propertyId: property.id, tenantIds: [tenant.id], ...overrides.lease });
  const rentPeriod = buildPeriod(lease);
  const records = {
    properties: [property],
    tenants: [tenant],
    leases: [lease],
    rentPeriods: [rentPeriod],
  };
  return { property, tenant, lease, rentPeriod, records };
}

/** Concatenates each collection of `recordSets`, such as the `records` of several rentals. */
export function mergeRecords(...recordSets) {
  const merged = {};
  for (const [collection, records] of recordSets.flatMap(Object.entries)) {
    merged[collection] = [...(merged[collection] ?? []), ...records];
  }
  return merged;
}

export function buildNotification(rentPeriod, { data, ...overrides } = {}) {
  return {
    id: randomUUID(),
    kind: 'rentDueToday',
    createdAt: '2027-04-03T10:00:00Z',
    readAt: null,
    rentPeriodId: rentPeriod.id,
    leaseId: rentPeriod.leaseId,
    documentId: null,
    tenantId: null,
    data: {
      tenantNames: ['Léa Fontaine'],
      dueDate: rentPeriod.dueDate,
      balanceCents: rentPeriod.totalCents,
      ...data,
    },
    ...overrides,
  };
}
