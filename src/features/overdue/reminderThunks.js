import { listReminderPeriods } from '../../domain/overdueReminder';
import { buildReminderSnapshot } from '../../domain/snapshots/letters';
import { selectSnapshotParties } from '../documents';
import {
  buildEnsurePeriodOperations,
  selectLeasePeriods,
  selectRentPeriod,
} from '../leases/periodSelectors';
import { enqueueLetter } from '../letters/issuing';

/** Resolves to the id of a reminder that lists this late period and the lease's other ones. */
export const issueOverdueReminder = (rentPeriodId) =>
  enqueueLetter((state) => {
    const period = selectRentPeriod(state, rentPeriodId);
    const { leaseId, tenantIds } = period;
    const latePeriods = listReminderPeriods(period, selectLeasePeriods(state, leaseId));
    const parties = selectSnapshotParties(state, leaseId, tenantIds);
    const snapshot = buildReminderSnapshot({ ...parties, latePeriods });
    return {
      url: '/overdue-reminders',
      body: { rentPeriodId },
      letter: { kind: 'overdueReminder', leaseId, tenantIds, rentPeriodId, snapshot },
      prerequisites: latePeriods.flatMap((late) => buildEnsurePeriodOperations(state, late)),
    };
  });
