const { createApiClient } = require('./apiClient');

const DEFAULT_PROPERTY = {
  label: 'Studio Croix-Rousse',
  address: '12 rue d’Austerlitz\n69004 Lyon',
  type: 'flat',
  furnished: false,
  surfaceM2: 28,
};
const DEFAULT_TENANT = {
  firstName: 'Léa',
  lastName: 'Fontaine',
  email: 'lea.fontaine@example.com',
};
const DEFAULT_LEASE = {
  startDate: '2027-04-01',
  rentCents: 80_000,
  chargesCents: 5_000,
  dueDay: 5,
  noticeLeadDays: 5,
  autoSendNotice: false,
  autoSendReceipt: false,
};

/** Overrides for `createRental` with 40-character names and the largest plausible amount. */
const LONG_NAMES = {
  property: { label: 'Appartement Saint-Germain-l’Auxerrois T4' },
  tenant: {
    firstName: 'Marie-Charlotte',
    lastName: 'de La Rochefoucauld-Ozil',
    email: 'marie-charlotte.de-la-rochefoucauld@example.com',
  },
  lease: { rentCents: 1_234_567, chargesCents: 98_765 },
};

/** A signed-in account, driven through the API. */
class Landlord {
  constructor(server, session) {
    this.server = server;
    this.session = session;
    this.api = createApiClient(server.url, { Authorization: `Bearer ${session.token}` });
  }

  createProperty(overrides) {
    return this.api.create('/properties', { ...DEFAULT_PROPERTY, ...overrides });
  }

  createTenant(overrides) {
    return this.api.create('/tenants', { ...DEFAULT_TENANT, ...overrides });
  }

  /** Creates a property, a tenant and their lease, each with its own overrides. */
  async createRental(overrides = {}) {
    const property = await this.createProperty(overrides.property);
    const tenant = await this.createTenant(overrides.tenant);
    const lease = await this.api.create('/leases', {
      ...DEFAULT_LEASE,
      propertyId: property.id,
      tenantIds: [tenant.id],
      ...overrides.lease,
    });
    const rentPeriods = await this.getRecords('rentPeriods');
    const rentPeriod = rentPeriods.find(
      (period) => period.leaseId === lease.id && period.month === lease.firstMonth,
    );
    return { property, tenant, lease, rentPeriod };
  }

  /** Resolves to all the server's records of `collection`, such as `payments` or `sendLogs`. */
  async getRecords(collection) {
    const records = [];
    let page = { version: 0, hasMore: true };
    while (page.hasMore) {
      page = await this.api.get(`/sync?since=${page.version}`);
      records.push(...(page.records[collection] ?? []));
    }
    return records;
  }

  /** Runs the due jobs, then resolves to the emails that have this landlord in copy. */
  async getSentEmails() {
    await this.server.runJobs();
    const { email } = await this.api.get('/landlord');
    const emails = await this.server.getEmails();
    return emails.filter(({ cc }) => cc.includes(email));
  }
}

module.exports = { Landlord, LONG_NAMES };
