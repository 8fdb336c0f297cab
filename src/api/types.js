/**
 * Names for the API's records, for JSDoc. `npm run generate` writes schema.d.ts.
 *
 * @typedef {import('./schema').components['schemas']} Schemas
 * @typedef {Schemas['LandlordReply']} Landlord
 * @typedef {Schemas['SubscriptionReply']} Subscription
 * @typedef {Schemas['LeaseReply']} Lease
 * @typedef {Schemas['RentPeriodReply']} RentPeriod
 * @typedef {Schemas['PaymentReply']} Payment
 * @typedef {Schemas['DocumentReply']} Document
 * @typedef {Schemas['SyncReply']} SyncPage
 */

export {};
