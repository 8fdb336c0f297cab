const { randomUUID } = require('node:crypto');

const { test: baseTest } = require('./fixtures');

const AFTER_TRIAL = '2027-04-18T10:00:00Z';

/** The phone's account in the dev server's fake store. */
class StoreAccount {
  id = randomUUID();

  constructor(server) {
    this.server = server;
  }

  update(changes) {
    return this.server.api.patch(`/dev/store/accounts/${this.id}`, changes);
  }

  async updatePurchase(changes) {
    const { purchase } = await this.server.api.get(`/dev/store/accounts/${this.id}`);
    await this.update({ purchase: { ...purchase, ...changes } });
  }

  /** Puts a yearly purchase in the store. With `landlord`, also has the server verify it. */
  async addPurchase({ landlord, ...overrides } = {}) {
    const token = randomUUID();
    const purchase = { token, plan: 'yearly', expiresAt: '2028-04-03T10:00:00Z', ...overrides };
    await this.update({ purchase });
    await landlord?.api.post('/subscription/purchases', { store: 'appStore', token });
  }
}

/** Adds the `storeAccount` fixture, so that no test sees another one's purchase. */
const test = baseTest.extend({
  storeAccount: [
    async ({ app, server }, use) => {
      const storeAccount = new StoreAccount(server);
      await app.updateSettings({ storeAccountId: storeAccount.id });
      await use(storeAccount);
    },
    { auto: true },
  ],
});

async function openPaywallAfterTrial(app, landlord) {
  await app.setClock(AFTER_TRIAL);
  await app.open(landlord);
  await app.navigate('Paywall');
}

module.exports = { AFTER_TRIAL, openPaywallAfterTrial, StoreAccount, test };
