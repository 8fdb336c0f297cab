/** What a landlord does on a phone. Each action uses the thunk that its screen dispatches. */
import { issueRentDocument } from '../src/features/documents/issuing';
import { sendDocument } from '../src/features/documents/sending';
import { voidDocument } from '../src/features/documents/voiding';
import { updateLease } from '../src/features/leases/leaseThunks';
import { selectRentPeriods } from '../src/features/leases/periodSelectors';
import { planLeaseUpdate } from '../src/features/leases/updatePlan';
import { saveAdjustments } from '../src/features/rent/adjustmentThunks';
import {
  addPayment,
  correctPayment,
  deletePayment,
  settlePeriod,
  undoSettlement,
} from '../src/features/rent/paymentThunks';
import { selectLiveDocuments } from '../src/features/rent/selectors';
import { saveTenant } from '../src/features/tenants/tenantThunks';
import { retryOperation, selectOperations, selectRecords, selectToday } from '../src/sync';

const RENT_INCREASE_CENTS = 1_500;
const ADJUSTMENTS = [{ label: 'Waste tax', amountCents: 5_000 }];

// Sorted, since ids are random and a seed must make the same choices on each run.
const sortByCreation = (records) =>
  [...records].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));

function listPeriods(phone, isMatch) {
  return phone
    .select(selectRentPeriods)
    .filter(isMatch)
    .sort((a, b) => a.dueDate.localeCompare(b.dueDate));
}

const listUnpaidPeriods = (phone) => listPeriods(phone, (period) => period.balanceCents > 0);
const listRecords = (collection) => (phone) =>
  sortByCreation(phone.select(selectRecords, collection));
const listLiveDocuments = (phone) =>
  listRecords('documents')(phone).filter((document) => !document.voidedAt);

export async function swipeAndSend(phone, period) {
  const settlement = await phone.perform(settlePeriod(period.id));
  if (!settlement) return;
  const { receiptId, groupId } = settlement;
  await phone.perform(sendDocument({ documentId: receiptId, groupId }));
}

async function swipeAndUndo(phone, period, random) {
  const settlement = await phone.perform(settlePeriod(period.id));
  if (random.isChosen(0.5)) await phone.synchronize();
  if (settlement) await phone.perform(undoSettlement(settlement));
}

function payPart(phone, period) {
  const parts = [{ period, amountCents: Math.ceil(period.balanceCents / 2) }];
  const paidOn = phone.select(selectToday);
  return phone.perform(addPayment({ period, parts, paidOn, method: 'cash', payerName: null }));
}

function raiseRent(phone, lease) {
  const changes = {
    rentCents: lease.rentCents + RENT_INCREASE_CENTS,
    effectiveDate: phone.select(selectToday),
  };
  const { documentsToVoid } = phone.select(planLeaseUpdate, lease.id, changes);
  const voidDocumentIds = documentsToVoid.map(({ id }) => id);
  return phone.perform(updateLease({ leaseId: lease.id, changes, voidDocumentIds }));
}

function adjustPeriod(phone, period) {
  const voidDocumentIds = phone.select(selectLiveDocuments, period.id).map(({ id }) => id);
  return phone.perform(saveAdjustments({ period, adjustments: ADJUSTMENTS, voidDocumentIds }));
}

const issueDocument = (kind) => (phone, period) =>
  phone.perform(issueRentDocument({ kind, rentPeriodId: period.id }));

/** Pairs of the targets that an action can apply to, and the action. */
const ACTIONS = [
  [listUnpaidPeriods, (phone, period) => phone.perform(settlePeriod(period.id))],
  [listUnpaidPeriods, swipeAndSend],
  [listUnpaidPeriods, swipeAndUndo],
  [listUnpaidPeriods, payPart],
  [(phone) => listPeriods(phone, (period) => period.adjustments.length === 0), adjustPeriod],
  [listUnpaidPeriods, issueDocument('notice')],
  [(phone) => listPeriods(phone, (period) => period.balanceCents === 0), issueDocument('receipt')],
  [listRecords('payments'), (phone, { id }) => phone.perform(deletePayment(id))],
  [
    listRecords('payments'),
    (phone, { id }) => phone.perform(correctPayment(id, { method: 'cheque' })),
  ],
  [listLiveDocuments, (phone, { id }) => phone.perform(sendDocument({ documentId: id }))],
  [listLiveDocuments, (phone, { id }) => phone.perform(voidDocument(id))],
  [
    (phone) => [...phone.select(selectRecords, 'leases')].sort((a, b) => a.dueDay - b.dueDay),
    raiseRent,
  ],
  [
    listRecords('tenants'),
    (phone, { id }, random) => {
      const values = { firstName: random.pickItem(['Inès', 'Noé', 'Zoé']) };
      return phone.perform(saveTenant({ tenantId: id, values }));
    },
  ],
  [
    (phone) => phone.select(selectOperations).filter(({ state }) => state === 'rejected'),
    (phone, { id }) => phone.perform(retryOperation(id)),
  ],
];

export async function performRandomAction(phone, random) {
  const [listTargets, performAction] = random.pickItem(ACTIONS);
  const target = random.pickItem(listTargets(phone));
  if (target) await performAction(phone, target, random);
}
