import { selectRecord } from '../../sync';
import { selectDocument } from '../documents/selectors';
import { selectRentPeriod } from '../leases/periodSelectors';

/**
 * Selects the `[routeName, params]` of the screen that settles a notification, or null when its
 * records are not on the phone. Takes a notification record or the `data` of a push.
 */
export function selectNotificationRoute(state, notification) {
  const { kind, documentId, tenantId, rentPeriodId, leaseId, data } = notification;
  const hasLease = Boolean(selectRecord(state, 'leases', leaseId));

  if (kind === 'revisionDue') return hasLease ? ['RentRevision', { leaseId }] : null;
  // The viewer asks for a missing or bounced address and sends, in one step.
  if (documentId) {
    return selectDocument(state, documentId) ? ['DocumentViewer', { documentId }] : null;
  }
  if (data?.reason === 'profile_incomplete') return ['ProfileForm'];
  if (selectRecord(state, 'tenants', tenantId)) return ['TenantForm', { tenantId }];
  if (selectRentPeriod(state, rentPeriodId)) return ['RentPeriodDetail', { rentPeriodId }];
  // With due day 1 and no lead time, the period does not exist on the day before it is due.
  return hasLease ? ['LeaseDetail', { leaseId }] : null;
}
