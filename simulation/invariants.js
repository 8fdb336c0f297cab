import { selectOperations, selectPendingItems, selectRecords } from '../src/sync';
import { findNextOperation } from '../src/sync/dependencies';

export const COLLECTIONS = [
  'tenants',
  'leases',
  'rentPeriods',
  'payments',
  'documents',
  'sendLogs',
];

function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) groups.set(getKey(item), [...(groups.get(getKey(item)) ?? []), item]);
  return [...groups.values()];
}

const findRepeated = (items, getKey) => groupBy(items, getKey).filter((group) => group.length > 1);

/** Sorts `records`, and drops `status`, which the server derives from the date of each read. */
function normalizeRecords(records) {
  return records.map(({ status, ...fields }) => fields).sort((a, b) => a.id.localeCompare(b.id));
}

export function expectGaplessNumbers(documents) {
  for (const series of groupBy(documents, ({ number }) => number.slice(0, -4))) {
    const sequence = series.map(({ number }) => Number(number.slice(-4))).sort((a, b) => a - b);
    expect(sequence).toEqual(series.map((_, index) => index + 1));
  }
}

export function expectOneLiveReceiptPerPeriod(documents) {
  const liveReceipts = documents.filter(({ kind, voidedAt }) => kind === 'receipt' && !voidedAt);
  expect(findRepeated(liveReceipts, ({ rentPeriodId }) => rentPeriodId)).toEqual([]);
}

/** Nothing in the simulation resends, so each document is emailed at most once. */
export function expectOneEmailPerSend(emails, sendLogs) {
  expect(findRepeated(emails, ({ attachments }) => attachments[0].filename)).toEqual([]);
  expect(emails).toHaveLength(sendLogs.filter(({ state }) => state === 'sent').length);
}

/** Rents only rise in the simulation, so a swipe recorded on a paid period is a double payment. */
export function expectNoSwipeOnPaidPeriod({ payments, rentPeriods }, phones) {
  const operations = phones.flatMap((phone) => [...phone.expectedOperations.values()]);
  const swipeIds = operations.filter(({ body }) => body?.settlesBalance).map(({ body }) => body.id);
  const doubled = payments.filter(({ id, rentPeriodId, createdAt }) => {
    const paidBeforeCents = payments
      .filter((other) => other.rentPeriodId === rentPeriodId)
      .filter((other) => Date.parse(other.createdAt) < Date.parse(createdAt))
      .reduce((sum, other) => sum + other.amountCents, 0);
    const { totalCents } = rentPeriods.find((period) => period.id === rentPeriodId);
    return swipeIds.includes(id) && paidBeforeCents >= totalCents;
  });
  expect(doubled).toEqual([]);
}

export function expectEveryActionAppliedOrListed(phone) {
  const listed = phone.select(selectPendingItems).flatMap((item) => item.operations);
  const missing = [...phone.expectedOperations.values()].filter(({ id, method }) => {
    const status = phone.serverStatuses.get(id);
    const isApplied = status < 300 || (method === 'DELETE' && status === 404);
    return !isApplied && !listed.some((operation) => operation.id === id);
  });
  expect(missing).toEqual([]);
  // What is still listed is rejected, or waits on a rejected operation.
  expect(findNextOperation(phone.select(selectOperations))).toBeUndefined();
}

export function expectPhoneToMatchServer(phone, serverRecords) {
  for (const collection of COLLECTIONS) {
    expect(normalizeRecords(phone.select(selectRecords, collection))).toEqual(
      normalizeRecords(serverRecords[collection]),
    );
  }
}
