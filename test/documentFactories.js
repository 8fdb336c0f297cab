import { buildRentSnapshot } from '../src/domain/snapshots/rent';
import { buildDocument, buildLandlord, buildPayment, buildRental } from './factories';

/** Builds a rental whose first period is paid, with its numbered receipt. */
export function buildReceiptedRental(overrides = {}) {
  const rental = buildRental(overrides);
  const { lease, property, rentPeriod, tenant } = rental;
  const landlord = buildLandlord(overrides.landlord);
  const payments = [buildPayment(rentPeriod)];
  const receipt = buildDocument(lease, {
    rentPeriodId: rentPeriod.id,
    paymentIds: [payments[0].id],
    snapshot: buildRentSnapshot('receipt', {
      landlord,
      property,
      tenants: [tenant],
      rentPeriod,
      payments,
    }),
    ...overrides.receipt,
  });
  const records = { ...rental.records, landlords: [landlord], payments, documents: [receipt] };
  return { ...rental, receipt, records };
}
