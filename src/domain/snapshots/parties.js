// The server builds the same values; contract/snapshots.json binds the two.
import { getTenantName } from '../tenants';

/** Copies landlord, property and tenants into the snapshot fields that every kind shares. */
export function buildPartiesSnapshot({ landlord, property, tenants }) {
  const ownerAddress = property.ownerName ? property.ownerAddress : null;
  return {
    language: landlord.documentLanguage,
    landlord: {
      name: property.ownerName || landlord.fullName,
      address: ownerAddress || landlord.address,
      signerName: landlord.fullName,
      signatureUrl: landlord.signatureUrl ?? null,
    },
    property: {
      label: property.label,
      address: property.address,
      type: property.type,
      furnished: property.furnished,
      surfaceM2: property.surfaceM2 ?? null,
    },
    tenantNames: tenants.map(getTenantName),
  };
}
