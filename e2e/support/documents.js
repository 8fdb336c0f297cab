const { createPayment } = require('./rent');

/** Creates a rental, pays `paidCents` of its first period, and issues a document of `kind`. */
async function createRentDocument(landlord, { kind = 'receipt', paidCents, ...overrides } = {}) {
  const rental = await landlord.createRental(overrides);
  const rentPeriodId = rental.rentPeriod.id;
  const amountCents = paidCents ?? rental.rentPeriod.totalCents;
  if (amountCents > 0) await createPayment(landlord, rental.rentPeriod, { amountCents });
  const document = await landlord.api.create('/documents', { kind, rentPeriodId });
  return { ...rental, document };
}

/** Queues an email of `document` and runs its first attempt. */
async function sendDocument(landlord, document, body = {}) {
  await landlord.api.post(`/documents/${document.id}/send`, body);
  await landlord.server.runJobs();
}

module.exports = { createRentDocument, sendDocument };
