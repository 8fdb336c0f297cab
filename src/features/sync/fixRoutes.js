import { selectRecord } from '../../sync';
import { selectTenantsToFix } from '../documents/selectors';

const ROUTES_BY_REJECTION_CODE = {
  subscription_required: ['Paywall'],
  profile_incomplete: ['ProfileForm'],
};

const ROUTE_BUILDERS_BY_COLLECTION = {
  landlords: () => ['ProfileForm'],
  properties: (propertyId) => ['PropertyForm', { propertyId }],
  tenants: (tenantId) => ['TenantForm', { tenantId }],
  leases: (leaseId) => ['LeaseDetail', { leaseId }],
  rentPeriods: (rentPeriodId) => ['RentPeriodDetail', { rentPeriodId }],
  documents: (documentId) => ['DocumentViewer', { documentId }],
  inspections: (inspectionId) => ['InspectionEditor', { inspectionId }],
};

const LETTER_ROUTE_NAMES_BY_REJECTION_CODE = {
  revision_backdated: 'RentRevision',
  documents_affected: 'RentRevision',
  revision_not_open: 'LeaseDetail',
  rent_frozen: 'LeaseDetail',
  deposit_missing: 'LeaseDetail',
  keys_not_returned: 'LeaseDetail',
  deduction_exceeds_balance: 'DepositReturn',
};

const RECIPIENT_REJECTION_CODES = ['tenant_email_missing', 'tenant_email_suspect'];

/** Selects the `navigate` arguments of the screen that removes the cause of a rejection, if any. */
export function selectFixRoute(state, { subject, rejection }) {
  if (rejection.code in ROUTES_BY_REJECTION_CODE) return ROUTES_BY_REJECTION_CODE[rejection.code];
  const record = selectRecord(state, subject.collection, subject.id);
  if (!record) return undefined;
  if (RECIPIENT_REJECTION_CODES.includes(rejection.code)) {
    const [tenant] = selectTenantsToFix(state, record.tenantIds ?? []);
    if (tenant) return ['TenantDetail', { tenantId: tenant.id }];
  }
  const letterRouteName = LETTER_ROUTE_NAMES_BY_REJECTION_CODE[rejection.code];
  if (letterRouteName && subject.collection === 'documents') {
    return [letterRouteName, { leaseId: record.leaseId }];
  }
  return ROUTE_BUILDERS_BY_COLLECTION[subject.collection]?.(subject.id);
}
