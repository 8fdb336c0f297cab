import { selectLandlordId } from '../../sync';

/** Selects the ids of the records that the server reads to issue `document`. */
export function selectDocumentInputIds(state, document) {
  const { leaseId, propertyId, rentPeriodId, tenantIds, paymentIds } = document;
  const parentIds = [selectLandlordId(state), leaseId, propertyId, rentPeriodId].filter(Boolean);
  return [...parentIds, ...tenantIds, ...paymentIds];
}
