import { createTestAdapters } from '../test/createTestAdapters';
import { applyPhoneSettings, loadPhoneSettings } from './phoneSettings';

async function createPhone() {
  const device = createTestAdapters({ isOnline: true });
  const devSettings = await loadPhoneSettings(device.storage);
  return { device, devSettings, ...applyPhoneSettings(device, devSettings) };
}

test('the Offline switch overrides the network', async () => {
  const { network, devSettings } = await createPhone();
  const onChange = jest.fn();
  network.subscribe(onChange);

  await devSettings.update({ isOffline: true });

  expect(onChange.mock.calls).toEqual([[true], [false]]);
});

test('a request on the dev clock is scheduled in real time', async () => {
  const { device, notifications, devSettings } = await createPhone();
  await devSettings.update({ clockOffsetMs: 3_600_000 });

  await notifications.schedule({ id: 'a', fireAt: new Date('2027-04-04T09:00:00Z') });

  expect(device.notifications.listRequests()[0].fireAt).toEqual(new Date('2027-04-04T08:00:00Z'));
});

test('the settings survive a reload', async () => {
  const { device, devSettings } = await createPhone();
  await devSettings.update({ clockOffsetMs: 1000 });

  expect((await loadPhoneSettings(device.storage)).get()).toEqual({ clockOffsetMs: 1000 });
});
