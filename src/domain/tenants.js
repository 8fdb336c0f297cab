export function getTenantName(tenant) {
  return `${tenant.firstName} ${tenant.lastName}`.trim();
}

export function getTenantInitials(tenant) {
  return [tenant.firstName, tenant.lastName]
    .map((name) => Array.from(name)[0] ?? '')
    .join('')
    .toUpperCase();
}

/** Returns "Inès Benali +1" for two names, and an empty string for none. */
export function summarizeNames([firstName = '', ...otherNames]) {
  return otherNames.length > 0 ? `${firstName} +${otherNames.length}` : firstName;
}

export function summarizeTenantNames(tenants) {
  return summarizeNames(tenants.map(getTenantName));
}

export function joinTenantNames(tenants) {
  return tenants.map(getTenantName).join(', ');
}
