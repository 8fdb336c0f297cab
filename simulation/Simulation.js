import { refreshToday } from '../src/sync';
import {
  COLLECTIONS,
  expectEveryActionAppliedOrListed,
  expectGaplessNumbers,
  expectNoSwipeOnPaidPeriod,
  expectOneEmailPerSend,
  expectOneLiveReceiptPerPeriod,
  expectPhoneToMatchServer,
} from './invariants';
import { SimulatedPhone } from './SimulatedPhone';

// A week before a new month, so that clock jumps cross it, the notice dates and the trial's end.
const START_TIME = '2027-04-24T10:00:00Z';
const DAY_MS = 86_400_000;

/** One landlord with two phones, on the real server. */
export class Simulation {
  constructor(server) {
    this.server = server;
    this.nowMs = Date.parse(START_TIME);
  }

  async start(leases) {
    await this.server.setClock(START_TIME);
    this.landlord = await this.server.createLandlord();
    for (const lease of leases) await this.landlord.createRental({ lease });

    const clock = { now: () => new Date(this.nowMs) };
    const options = { apiUrl: this.server.url, session: this.landlord.session, clock };
    this.phones = [new SimulatedPhone(options), new SimulatedPhone(options)];
    for (const phone of this.phones) {
      await phone.signIn();
      await phone.synchronize();
    }
  }

  async advanceClock(dayCount) {
    this.nowMs += dayCount * DAY_MS;
    await this.server.setClock(new Date(this.nowMs).toISOString());
    this.phones.forEach((phone) => phone.store.dispatch(refreshToday()));
  }

  /** Removes the faults, empties both queues, and returns the server's state. */
  async drainQueues() {
    for (const phone of this.phones) {
      phone.removeFaults();
      await phone.synchronize();
      expectEveryActionAppliedOrListed(phone);
      await phone.discardRejectedOperations();
    }
    const emails = await this.landlord.getSentEmails();
    const records = {};
    for (const collection of COLLECTIONS) {
      records[collection] = await this.landlord.getRecords(collection);
    }
    return { emails, records };
  }

  async expectInvariants({ emails, records }) {
    expectGaplessNumbers(records.documents);
    expectOneLiveReceiptPerPeriod(records.documents);
    expectOneEmailPerSend(emails, records.sendLogs);
    expectNoSwipeOnPaidPeriod(records, this.phones);

    for (const phone of this.phones) {
      expect(phone.serverErrors).toEqual([]);
      expect(phone.orderViolations).toEqual([]);
      await phone.synchronize();
      await phone.restart();
      expectPhoneToMatchServer(phone, records);
    }
  }

  async stop() {
    for (const phone of this.phones ?? []) await phone.stop();
  }
}
