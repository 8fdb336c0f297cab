import { createSelector } from '@reduxjs/toolkit';

import { listFileUrls } from '../../domain/inspections/files';
import { getTermOn } from '../../domain/leaseTerms';
import { summarizeTenantNames } from '../../domain/tenants';
import {
  selectLandlord,
  selectRecord,
  selectRecords,
  selectRecordsBy,
  selectRecordsById,
} from '../../sync';
import { selectTenants } from '../tenants/selectors';

function compareNewestFirst(first, second) {
  return second.date.localeCompare(first.date) || second.startedAt.localeCompare(first.startedAt);
}

/** Sorts drafts ahead of signed reports, and each newest first. */
export function sortInspections(inspections) {
  return [...inspections].sort(
    (first, second) =>
      Number(isSigned(first)) - Number(isSigned(second)) || compareNewestFirst(first, second),
  );
}

export function isSigned(inspection) {
  return inspection.status === 'signed';
}

export function selectInspection(state, inspectionId) {
  return selectRecord(state, 'inspections', inspectionId);
}

/** Returns the inspection while it can still be edited, else null. */
export function selectDraft(state, inspectionId) {
  const inspection = selectInspection(state, inspectionId);
  return inspection && !isSigned(inspection) ? inspection : null;
}

export function selectLeaseInspections(state, leaseId) {
  return selectRecordsBy(state, 'inspections', 'leaseId', leaseId);
}

/** Returns those of `fileUrls` that no other report uses. A conflict copy shares its original's. */
export function selectUnsharedFileUrls(state, inspection, fileUrls) {
  if (fileUrls.length === 0) return fileUrls;
  const others = selectLeaseInspections(state, inspection.leaseId).filter(
    ({ id }) => id !== inspection.id,
  );
  const sharedUrls = new Set(others.flatMap(listFileUrls));
  return fileUrls.filter((url) => !sharedUrls.has(url));
}

export function selectLeaseProperty(state, leaseId) {
  return selectRecord(state, 'properties', selectRecord(state, 'leases', leaseId)?.propertyId);
}

/** Returns the lease's latest report of `kind` and `status`, addenda aside. */
export function selectLatestInspection(state, leaseId, { kind, status }) {
  return selectLeaseInspections(state, leaseId)
    .filter((other) => other.kind === kind && other.status === status)
    .filter((other) => other.format !== 'addendum')
    .sort(compareNewestFirst)[0];
}

export function selectSignedEntry(state, leaseId) {
  return selectLatestInspection(state, leaseId, { kind: 'entry', status: 'signed' });
}

/** Returns the entry report that an exit report or an addendum refers to, else null. */
export function selectReferencedEntry(state, inspection) {
  return selectRecord(state, 'inspections', inspection.entryInspectionId) ?? null;
}

/** Lists, oldest first, the addenda of the entry report that `inspection` refers to. */
export function selectSignedAddenda(state, inspection) {
  return selectLeaseInspections(state, inspection.leaseId)
    .filter((other) => other.format === 'addendum' && isSigned(other))
    .filter((addendum) => addendum.entryInspectionId === inspection.entryInspectionId)
    .sort(compareNewestFirst)
    .reverse();
}

/** Returns the property's latest signed report that has rooms, on any of its leases. */
export function selectLastReport(state, propertyId) {
  return selectRecordsBy(state, 'leases', 'propertyId', propertyId)
    .flatMap((lease) => selectLeaseInspections(state, lease.id))
    .filter((inspection) => isSigned(inspection) && inspection.format === 'full')
    .sort(compareNewestFirst)[0];
}

function selectTenantsOn(state, leaseId, date) {
  const lease = selectRecord(state, 'leases', leaseId);
  return lease ? selectTenants(state, getTermOn(lease, date).tenantIds) : [];
}

/** Names the tenants who signed the report or, for a draft, those of the lease on its date. */
export function selectTenantSummary(state, { id, leaseId, date }) {
  const document = selectInspectionDocument(state, id);
  return summarizeTenantNames(
    document ? selectTenants(state, document.tenantIds) : selectTenantsOn(state, leaseId, date),
  );
}

/** Gathers the records that `buildContent` and `listBlockers` read. */
export function selectContentSources(state, inspection) {
  return {
    inspection,
    lease: selectRecord(state, 'leases', inspection.leaseId),
    landlord: selectLandlord(state),
    property: selectLeaseProperty(state, inspection.leaseId),
    tenants: selectTenantsOn(state, inspection.leaseId, inspection.date),
    entry: selectReferencedEntry(state, inspection),
    addenda: selectSignedAddenda(state, inspection),
  };
}

export function selectInspectionDocument(state, inspectionId) {
  return selectRecordsBy(state, 'documents', 'inspectionId', inspectionId)[0];
}

/** Lists each property that has inspections; one with a draft or a recent report comes first. */
export const selectInspectionGroups = createSelector(
  [
    (state) => selectRecords(state, 'inspections'),
    (state) => selectRecordsById(state, 'leases'),
    (state) => selectRecordsById(state, 'properties'),
  ],
  (inspections, leasesById, propertiesById) => {
    const groupsByPropertyId = new Map();
    for (const inspection of sortInspections(inspections)) {
      const property = propertiesById[leasesById[inspection.leaseId]?.propertyId];
      if (!property) continue;
      if (!groupsByPropertyId.has(property.id)) {
        groupsByPropertyId.set(property.id, { property, inspections: [] });
      }
      groupsByPropertyId.get(property.id).inspections.push(inspection);
    }
    return [...groupsByPropertyId.values()];
  },
);

/** Lists the leases that can be inspected, of one property when `propertyId` is given. */
export const selectLeaseChoices = createSelector(
  [
    (state) => selectRecords(state, 'leases'),
    (state) => selectRecordsById(state, 'properties'),
    (state) => selectRecordsById(state, 'tenants'),
    (_state, propertyId) => propertyId,
  ],
  (leases, propertiesById, tenantsById, propertyId) =>
    leases
      .filter((lease) => propertiesById[lease.propertyId])
      .filter((lease) => !propertyId || lease.propertyId === propertyId)
      .sort((first, second) => second.startDate.localeCompare(first.startDate))
      .map((lease) => ({
        lease,
        property: propertiesById[lease.propertyId],
        tenants: lease.tenantIds.map((tenantId) => tenantsById[tenantId]).filter(Boolean),
      })),
);
