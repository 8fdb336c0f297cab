import { DevServer } from '../e2e/support/DevServer';
import { sendDocument } from '../src/features/documents/sending';
import { selectRentPeriods } from '../src/features/leases/periodSelectors';
import { correctPayment, settlePeriod } from '../src/features/rent/paymentThunks';
import { CRASH_POINTS } from './crashingStorage';
import { NETWORK_FAULTS } from './faultyNetwork';
import { createRandom } from './random';
import { Simulation } from './Simulation';
import { performRandomAction, swipeAndSend } from './userActions';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SEED_COUNT ?? 15);
const STEP_COUNT = 40;
const NETWORK_FAULT_PROBABILITY = 0.2;
const CRASH_PROBABILITY = 0.03;
const LEASES = [
  { dueDay: 5 },
  { dueDay: 10, autoSendReceipt: true },
  { dueDay: 28, noticeLeadDays: 2, autoSendNotice: true },
];

const server = new DevServer();
let simulation;

beforeAll(() => server.start());
afterAll(() => server.stop());
beforeEach(() => {
  simulation = new Simulation(server);
});
afterEach(() => simulation.stop());

function injectFaults(phone, random) {
  phone.chooseFault = () =>
    random.isChosen(NETWORK_FAULT_PROBABILITY) ? random.pickItem(NETWORK_FAULTS) : undefined;
  phone.chooseCrashPoint = () =>
    random.isChosen(CRASH_PROBABILITY) ? random.pickItem(CRASH_POINTS) : undefined;
}

async function runRandomStep(random) {
  const phone = random.pickItem(simulation.phones);
  await performRandomAction(phone, random);
  if (random.isChosen(0.25)) await phone.synchronize();
  if (random.isChosen(0.1)) await Promise.all(simulation.phones.map((each) => each.synchronize()));
  if (random.isChosen(0.05)) await phone.restart();
  if (random.isChosen(0.1)) await server.runJobs();
  if (random.isChosen(0.1)) await simulation.advanceClock(random.pickItem([1, 2, 7]));
}

const seeds = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

test.each(seeds)('nothing is lost or duplicated under the faults of seed %i', async (seed) => {
  const random = createRandom(seed);
  await simulation.start(LEASES);
  simulation.phones.forEach((phone, index) => injectFaults(phone, createRandom(-2 * seed - index)));

  for (let step = 0; step < STEP_COUNT; step += 1) await runRandomStep(random);

  await simulation.expectInvariants(await simulation.drainQueues());
});

test('the second phone to make a correction emails the receipt that the first reissued', async () => {
  await simulation.start([{}]);
  const [firstPhone, secondPhone] = simulation.phones;
  const [period] = firstPhone.select(selectRentPeriods);
  const { paymentId } = await firstPhone.perform(settlePeriod(period.id));
  await simulation.drainQueues();

  await firstPhone.perform(correctPayment(paymentId, { method: 'cash' }));
  const receipt = await secondPhone.perform(correctPayment(paymentId, { method: 'cash' }));
  await secondPhone.perform(sendDocument({ documentId: receipt.id }));

  const { emails } = await simulation.drainQueues();
  expect(emails).toMatchObject([
    { attachments: [{ filename: expect.stringContaining('Q-2027-0002') }] },
  ]);
});

test.each(CRASH_POINTS)(
  'a swipe and its send survive a crash %s each storage write',
  async (crashPoint) => {
    for (let crashIndex = 0, hasCrashed = true; hasCrashed; crashIndex += 1) {
      await simulation.stop();
      await simulation.start([{}]);
      const [phone] = simulation.phones;
      let writeCount = 0;
      phone.chooseCrashPoint = () => (writeCount++ === crashIndex ? crashPoint : undefined);

      await swipeAndSend(phone, phone.select(selectRentPeriods)[0]);
      await phone.synchronize();

      hasCrashed = writeCount > crashIndex;
      const result = await simulation.drainQueues();
      expect(result.records.documents).toHaveLength(result.records.payments.length);
      await simulation.expectInvariants(result);
    }
  },
);
