import { getEarlier } from '../../domain/dates';
import { allocateDepositToRent, getDepositPaymentId } from '../../domain/deposit';
import { getTermOn } from '../../domain/leaseTerms';
import { buildDepositSnapshot } from '../../domain/snapshots/letters';
import { i18n } from '../../i18n';
import { selectLandlord, selectToday } from '../../sync';
import { selectSnapshotParties } from '../documents';
import { selectLease } from '../leases/leaseSelectors';
import { selectLeasePeriods } from '../leases/periodSelectors';
import { enqueueLetter } from '../letters/issuing';
import { buildPaymentOperations } from '../rent/paymentOperations';
import { selectDepositAllocations } from './selectors';

/** Records the deducted rent as paid, so that the tenant is not asked for it a second time. */
function buildRentPaymentOperations(state, { lease, deductions, statementId, now }) {
  const periods = selectLeasePeriods(state, lease.id);
  const payerName = i18n.t('deposit:payerName', { lng: selectLandlord(state).documentLanguage });
  const earlierAllocations = selectDepositAllocations(state, lease.id);
  const allocations = allocateDepositToRent(lease.depositCents, deductions, earlierAllocations);
  return allocations.flatMap(({ month, amountCents }) => {
    const period = periods.find((candidate) => candidate.month === month);
    const body = {
      id: getDepositPaymentId(statementId, month),
      rentPeriodId: period.id,
      amountCents,
      paidOn: selectToday(state),
      method: 'other',
      payerName,
      settlesBalance: true,
    };
    return buildPaymentOperations(state, { period, body, now });
  });
}

function buildStatementRequest(
  state,
  { leaseId, deductions, forwardingAddress, statementId, now },
) {
  const lease = selectLease(state, leaseId);
  const lastDay = getEarlier(lease.keysReturnedOn, lease.endDate ?? lease.keysReturnedOn);
  const { tenantIds } = getTermOn(lease, lastDay);
  const parties = selectSnapshotParties(state, leaseId, tenantIds);
  const snapshot = buildDepositSnapshot({ ...parties, lease, deductions, forwardingAddress });
  return {
    url: '/deposit-statements',
    body: { leaseId, deductions, forwardingAddress },
    letter: { kind: 'depositStatement', leaseId, tenantIds, snapshot },
    followUps: buildRentPaymentOperations(state, { lease, deductions, statementId, now }),
  };
}

/** Resolves to the statement's id. Each of `deductions` is { label, month, amountCents }. */
export function issueDepositStatement({ replacedOperationId, ...request }) {
  return enqueueLetter(
    (state, { id, now }) => buildStatementRequest(state, { ...request, statementId: id, now }),
    { replacedOperationId },
  );
}
