import { createStore } from '../src/app/store';
import { restoreSession, startSession } from '../src/features/session';
import {
  closeAccount,
  discardOperation,
  networkChanged,
  releaseAllGroups,
  selectIsSessionExpired,
  selectOperations,
  synchronize,
} from '../src/sync';
import { createTestAdapters } from '../test/createTestAdapters';
import { createCrashingStorage } from './crashingStorage';
import { createFaultyNetwork } from './faultyNetwork';
import { findOrderViolation } from './requestOrder';

/** The app's real store and sync code, on storage that can crash and a network that can fail. */
export class SimulatedPhone {
  chooseCrashPoint = () => undefined;
  chooseFault = () => undefined;
  /** The operations that the landlord queued and has not withdrawn, by id. */
  expectedOperations = new Map();
  /** The last status that the server gave each operation, by id. */
  serverStatuses = new Map();
  serverErrors = [];
  orderViolations = [];

  constructor({ apiUrl, session, clock }) {
    this.session = session;
    this.adapters = createTestAdapters({ config: { apiUrl }, clock });
  }

  recordServerReply({ method, url, headers }, { status, data }) {
    const operationId = headers.get('Idempotency-Key');
    const violation = findOrderViolation(this.select(selectOperations), operationId);
    if (violation) this.orderViolations.push(violation);
    this.serverStatuses.set(operationId, status);
    if (status >= 500) this.serverErrors.push(`${method} ${url}: ${data}`);
  }

  async startProcess(startAction) {
    await this.stop();
    const storage = createCrashingStorage(this.adapters.storage, () => this.chooseCrashPoint());
    const httpAdapter = createFaultyNetwork({
      chooseFault: () => (storage.hasCrashed() ? 'droppedRequest' : this.chooseFault()),
      onServerReply: (config, response) => this.recordServerReply(config, response),
    });
    this.storage = storage;
    this.store = createStore({ ...this.adapters, storage, httpAdapter });
    // Offline, the app starts no sync by itself, so the seed decides when each one runs.
    this.store.dispatch(networkChanged(false));
    await this.store.dispatch(startAction);
    await this.restartIfCrashed();
  }

  signIn() {
    return this.startProcess(startSession(this.session));
  }

  restart() {
    return this.startProcess(restoreSession());
  }

  async restartIfCrashed() {
    if (this.storage.hasCrashed()) await this.restart();
  }

  stop() {
    return this.store?.dispatch(closeAccount());
  }

  select(selector, ...args) {
    return selector(this.store.getState(), ...args);
  }

  /** Runs a user's action. Resolves to its result, or to undefined if the app crashed in it. */
  async perform(action) {
    const before = this.select(selectOperations);
    const result = await this.store.dispatch(action).catch((error) => {
      if (!this.storage.hasCrashed()) throw error;
    });
    // An action that reported success must be on disk, so it is expected before any restart.
    const reported = this.select(selectOperations);
    await this.restartIfCrashed();
    const after = reported === before ? this.select(selectOperations) : reported;

    for (const { id } of before) this.expectedOperations.delete(id);
    for (const operation of after) this.expectedOperations.set(operation.id, operation);
    return result;
  }

  async synchronize() {
    if (this.select(selectIsSessionExpired)) await this.store.dispatch(startSession(this.session));
    this.store.dispatch(releaseAllGroups());
    await this.store.dispatch(synchronize());
    await this.restartIfCrashed();
  }

  /** A discard releases the operations that it blocked, which the server can reject in turn. */
  async discardRejectedOperations() {
    const findRejected = () =>
      this.select(selectOperations).find(({ state }) => state === 'rejected');
    while (findRejected()) {
      await this.perform(discardOperation(findRejected().id));
      await this.synchronize();
    }
  }

  removeFaults() {
    this.chooseCrashPoint = () => undefined;
    this.chooseFault = () => undefined;
  }
}
