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

/** Returns the `navigate` arguments of the screen that removes the cause of a rejection, if any. */
export function getFixRoute({ subject, rejection }, subjectRecord) {
  const subjectRoute =
    subjectRecord && ROUTE_BUILDERS_BY_COLLECTION[subject.collection]?.(subject.id);
  return ROUTES_BY_REJECTION_CODE[rejection.code] ?? subjectRoute;
}
