export function getTenantName(tenant) {
  return `${tenant.firstName} ${tenant.lastName}`.trim();
}

export function getTenantInitials(tenant) {
  return [tenant.firstName, tenant.lastName]
    .map((name) => Array.from(name)[0] ?? '')
    .join('')
    .toUpperCase();
}

/** Returns "Inès Benali +1" for two tenants, and an empty string for none. */
export function summarizeTenantNames(tenants) {
  if (tenants.length === 0) return '';
  const firstName = getTenantName(tenants[0]);
  return tenants.length === 1 ? firstName : `${firstName} +${tenants.length - 1}`;
}

export function joinTenantNames(tenants) {
  return tenants.map(getTenantName).join(', ');
}
