/** A failed call to the store. `code` is `store_unavailable` or `purchase_failed`. */
export class BillingError extends Error {
  constructor(code, { cause } = {}) {
    super(`Store billing failed with code=${code}`, { cause });
    this.name = 'BillingError';
    this.code = code;
  }
}
