/** Creates a rental, pays `paidCents` of its first period, and issues a document of `kind`. */
async function createRentDocument(landlord, { kind = 'receipt', paidCents, ...overrides } = {}) {
  const rental = await landlord.createRental(overrides);
  const rentPeriodId = rental.rentPeriod.id;
  const amountCents = paidCents ?? rental.rentPeriod.totalCents;
  if (amountCents > 0) {
    const payment = { rentPeriodId, amountCents, paidOn: '2027-04-02', method: 'transfer' };
    await landlord.api.create('/payments', payment);
  }
  const document = await landlord.api.create('/documents', { kind, rentPeriodId });
  return { ...rental, document };
}

/** Queues an email of `document` and runs its first attempt. */
async function sendDocument(landlord, document, body = {}) {
  await landlord.api.post(`/documents/${document.id}/send`, body);
  await landlord.server.runJobs();
}

module.exports = { createRentDocument, sendDocument };
