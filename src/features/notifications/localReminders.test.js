import { buildErrorReply, createScriptedApi, LOST_REPLY } from '../../../test/createScriptedApi';
import { createTestStore } from '../../../test/createTestStore';
import {
  buildLandlord,
  buildPayment,
  buildPeriod,
  buildRental,
  mergeRecords,
} from '../../../test/factories';
import { toDateString } from '../../domain/dates';
import { i18n } from '../../i18n';
import { buildCreateOperation, enqueueOperations } from '../../sync';
import { saveProfile } from '../profile/profileThunks';
import { signOut } from '../session';
import { serverConfigFetched } from '../session/sessionSlice';
import { updatePushRegistration } from './deviceRegistration';
import { updateLocalReminders } from './localReminders';
import { permissionChanged } from './notificationsSlice';

const NOW = new Date(2027, 3, 3, 12, 0).toISOString();

function createPhone(records) {
  const api = createScriptedApi();
  const { store, adapters } = createTestStore({ records, now: NOW, httpAdapter: api.httpAdapter });
  store.dispatch(permissionChanged('granted'));
  store.dispatch(serverConfigFetched({ pushEnabled: true }));

  async function scheduleRequests() {
    await store.dispatch(updateLocalReminders());
    return adapters.notifications.listRequests();
  }
  const scheduleDates = async () =>
    (await scheduleRequests()).map(({ fireAt }) => toDateString(fireAt));
  return { api, adapters, dispatch: store.dispatch, scheduleRequests, scheduleDates };
}

function enqueuePayment(rentPeriod, overrides) {
  const payment = buildPayment(rentPeriod, overrides);
  return enqueueOperations({
    subject: { collection: 'payments', id: payment.id, title: '' },
    operations: [buildCreateOperation('payments', payment)],
  });
}

const buildHugoRental = (lease) =>
  buildRental({ tenant: { firstName: 'Hugo', lastName: 'Marchand' }, lease });

afterEach(() => i18n.changeLanguage('en'));

describe('local reminders', () => {
  test('a reminder names the tenant and the amount, and links to its period', async () => {
    const { records, lease, rentPeriod } = buildRental();

    const [request] = await createPhone(records).scheduleRequests();

    expect(request).toMatchObject({
      fireAt: new Date(2027, 3, 4, 9, 0),
      title: 'Rent due tomorrow',
      body: 'Léa Fontaine: €850.00',
      data: { kind: 'rentDueTomorrow', leaseId: lease.id, rentPeriodId: rentPeriod.id },
    });
  });

  test('they cover twelve months of periods that do not exist yet', async () => {
    const dates = await createPhone(buildRental().records).scheduleDates();

    expect([dates.length, dates.at(-1)]).toEqual([39, '2028-04-08']);
  });

  test('they stop with the lease, at its pro-rated amount', async () => {
    const { records } = buildRental({ lease: { endDate: '2027-06-15' } });

    const requests = await createPhone(records).scheduleRequests();

    expect(requests.at(-1)).toMatchObject({
      fireAt: new Date(2027, 5, 8, 9, 0),
      body: 'Léa Fontaine: €425.00 unpaid',
    });
  });

  test('28 due days give 60 requests, under the limit of iOS', async () => {
    const rentals = Array.from({ length: 28 }, (_, index) =>
      buildRental({ lease: { dueDay: index + 1 } }),
    );

    const records = mergeRecords(...rentals.map((rental) => rental.records));

    expect(await createPhone(records).scheduleRequests()).toHaveLength(60);
  });

  test('rents due on one day share a request', async () => {
    const records = mergeRecords(buildRental().records, buildHugoRental().records);

    const [{ title, body, data }] = await createPhone(records).scheduleRequests();

    expect({ title, body, data }).toEqual({
      title: '2 rents due tomorrow',
      body: 'Hugo Marchand, Léa Fontaine: €1,700.00',
      data: { kind: 'rentDueTomorrow' },
    });
  });

  test('the highest-priority kind of a day gives the title', async () => {
    const records = mergeRecords(buildRental().records, buildHugoRental({ dueDay: 4 }).records);

    const [request] = await createPhone(records).scheduleRequests();

    expect(request).toMatchObject({
      title: 'Rent due today',
      body: 'Hugo Marchand: €850.00\nRent due tomorrow · Léa Fontaine: €850.00',
    });
  });

  test('a payment cancels its period’s requests and touches no other', async () => {
    const { records, rentPeriod } = buildRental();
    const phone = createPhone(records);
    await phone.scheduleRequests();
    phone.adapters.notifications.schedule.mockClear();

    await phone.dispatch(enqueuePayment(rentPeriod));

    expect((await phone.scheduleDates())[0]).toBe('2027-05-04');
    expect(phone.adapters.notifications.cancel).toHaveBeenCalledTimes(3);
    expect(phone.adapters.notifications.schedule).not.toHaveBeenCalled();
  });

  test('a partial payment lowers the amount', async () => {
    const { records, rentPeriod } = buildRental();
    const phone = createPhone(records);
    await phone.scheduleRequests();

    await phone.dispatch(enqueuePayment(rentPeriod, { amountCents: 40_000 }));

    expect((await phone.scheduleRequests())[0].body).toBe('Léa Fontaine: €450.00');
  });

  test('a month paid in advance has none', async () => {
    const { records, lease } = buildRental();
    const may = buildPeriod(lease, '2027-05');
    const phone = createPhone({
      ...records,
      rentPeriods: [...records.rentPeriods, may],
      payments: [buildPayment(may)],
    });

    expect((await phone.scheduleDates()).slice(2, 4)).toEqual(['2027-04-08', '2027-06-04']);
  });

  test('a new reminder time moves them', async () => {
    const phone = createPhone(buildRental().records);
    await phone.scheduleRequests();

    await phone.dispatch(saveProfile({ reminderTime: '18:30' }));

    expect((await phone.scheduleRequests())[0].fireAt).toEqual(new Date(2027, 3, 4, 18, 30));
  });

  test('a new language rewrites them', async () => {
    const phone = createPhone(buildRental().records);
    await phone.scheduleRequests();

    await i18n.changeLanguage('fr');

    expect((await phone.scheduleRequests())[0].title).toBe('Loyer attendu demain');
  });

  test('a rent revision is announced a month ahead, even with rent reminders off', async () => {
    const { records, lease } = buildRental({ lease: { revisionDate: '2028-04-01' } });
    const landlord = buildLandlord({
      remindDayBefore: false,
      remindOnDueDate: false,
      remindWhenLate: false,
    });

    const requests = await createPhone({ ...records, landlords: [landlord] }).scheduleRequests();

    expect(requests).toMatchObject([
      {
        fireAt: new Date(2028, 2, 1, 9, 0),
        body: 'Léa Fontaine: the rent can be revised on 1 April.',
        data: { kind: 'revisionDue', leaseId: lease.id },
      },
    ]);
  });

  test('sign-out clears them', async () => {
    const phone = createPhone(buildRental().records);
    await phone.scheduleRequests();

    await phone.dispatch(signOut());

    expect(await phone.scheduleRequests()).toEqual([]);
  });
});

describe('the source of reminders', () => {
  test('registering for push cancels the local reminders', async () => {
    const phone = createPhone(buildRental().records);
    await phone.scheduleRequests();

    await phone.dispatch(updatePushRegistration());

    expect(phone.api.getWrites()).toMatchObject([
      { route: 'POST /devices', body: { pushToken: 'test-push-token', platform: 'ios' } },
    ]);
    expect(await phone.scheduleRequests()).toEqual([]);
  });

  test('a server without a push adapter is not offered a token', async () => {
    const phone = createPhone(buildRental().records);
    phone.dispatch(serverConfigFetched({ pushEnabled: false }));

    await phone.dispatch(updatePushRegistration());

    expect(phone.adapters.push.register).not.toHaveBeenCalled();
    expect(await phone.scheduleRequests()).toHaveLength(39);
  });

  test('a refused registration leaves the reminders local', async () => {
    const phone = createPhone(buildRental().records);
    phone.api.scriptReply('POST /devices', buildErrorReply(409, 'push_unavailable'));

    await expect(phone.dispatch(updatePushRegistration())).rejects.toThrow();

    expect(await phone.scheduleRequests()).toHaveLength(39);
  });

  test('a registered device stays registered when the server is unreachable', async () => {
    const phone = createPhone(buildRental().records);
    await phone.dispatch(updatePushRegistration());
    phone.api.scriptReply('POST /devices', LOST_REPLY);

    await expect(phone.dispatch(updatePushRegistration())).rejects.toThrow();

    expect(await phone.scheduleRequests()).toEqual([]);
  });

  test('a withdrawn permission deletes the device', async () => {
    const phone = createPhone(buildRental().records);
    await phone.dispatch(updatePushRegistration());
    const [{ body: device }] = phone.api.getWrites();

    phone.dispatch(permissionChanged('blocked'));
    await phone.dispatch(updatePushRegistration());

    expect(phone.api.getWrites().at(-1).route).toBe(`DELETE /devices/${device.id}`);
  });

  test('a token that arrives after sign-out is not registered', async () => {
    const phone = createPhone(buildRental().records);
    phone.adapters.push.register.mockImplementationOnce(async () => {
      await phone.dispatch(signOut());
      return { pushToken: 'late-token', platform: 'ios' };
    });

    await phone.dispatch(updatePushRegistration());

    expect(phone.api.getWrites().map(({ route }) => route)).toEqual(['POST /auth/sign-out']);
  });
});
