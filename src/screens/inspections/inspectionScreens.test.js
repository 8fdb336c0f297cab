import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { buildRental, buildSubscription } from '../../../test/factories';
import {
  buildCheckedItem,
  buildExitItem,
  buildTestInspection,
  buildTestItem,
  buildTestRoom,
} from '../../../test/inspectionFactories';
import { renderApp } from '../../../test/renderApp';
import { editInspection } from '../../features/inspections/draftThunks';
import { selectInspection } from '../../features/inspections/selectors';
import { navigationRef } from '../../navigation/navigationRef';
import { selectRecords } from '../../sync';

const { lease, records } = buildRental();

beforeEach(() => jest.useFakeTimers());

async function openDraft(routeName, overrides, otherInspections = []) {
  const inspection = buildTestInspection({ leaseId: lease.id, ...overrides });
  const { store, adapters } = await renderApp({
    records: { ...records, inspections: [inspection, ...otherInspections] },
    route: [routeName, { inspectionId: inspection.id, roomId: 'living' }],
  });
  const getDraft = () => selectInspection(store.getState(), inspection.id);
  return { store, adapters, getDraft, getFirstItem: () => getDraft().rooms[0].items[0] };
}

/** Fires an event, then lets its write finish and a sheet or dialog open or close. */
async function fireAndSettle(element, eventName, ...eventArguments) {
  await act(async () => void fireEvent(element, eventName, ...eventArguments));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

const pressButton = (name) => fireAndSettle(screen.getByRole('button', { name }), 'press');
const typeText = (label, text) => fireAndSettle(screen.getByLabelText(label), 'changeText', text);
const pressCondition = (name) =>
  fireAndSettle(within(screen.getByLabelText('Walls')).getByRole('radio', { name }), 'press');
const buildRooms = (...items) => [buildTestRoom({ items })];

describe('a room', () => {
  test('one tap sets a condition', async () => {
    const { getFirstItem } = await openDraft('InspectionRoom');

    await pressCondition('Fair');

    expect(getFirstItem()).toMatchObject({ condition: 'fair', checked: true });
  });

  test('a lower condition than at entry is marked worse', async () => {
    await openDraft('InspectionRoom', { kind: 'exit', rooms: buildRooms(buildExitItem()) });

    await pressCondition('Poor');

    expect(screen.getByText('Worse')).toBeOnTheScreen();
  });

  test('an item of the entry report cannot be removed from the exit', async () => {
    await openDraft('InspectionRoom', { kind: 'exit', rooms: buildRooms(buildExitItem()) });

    await pressButton('More actions: Walls');

    expect(screen.getByRole('button', { name: /Remove/ })).toBeDisabled();
  });

  test('a comment that could not be saved stays in its field', async () => {
    const rooms = buildRooms(buildTestItem({ comment: 'Old' }));
    const { adapters } = await openDraft('InspectionRoom', { rooms });
    adapters.storage.multiSet.mockRejectedValue(new Error('disk full'));
    adapters.storage.setItem.mockRejectedValue(new Error('disk full'));

    await typeText('Comment: Walls', 'Old crack');
    await fireAndSettle(screen.getByLabelText('Comment: Walls'), 'blur');

    expect(screen.getByLabelText('Comment: Walls')).toHaveDisplayValue('Old crack');
  });

  test('a comment near its limit shows its length', async () => {
    const rooms = buildRooms(buildTestItem({ comment: 'a'.repeat(1950) }));

    await openDraft('InspectionRoom', { rooms });

    expect(screen.getByText('1,950 of 2,000 characters')).toBeOnTheScreen();
  });

  test('the 101st item is refused', async () => {
    const items = Array.from({ length: 100 }, (_item, index) => buildTestItem({ id: `${index}` }));
    await openDraft('InspectionRoom', { rooms: buildRooms(...items) });

    await fireAndSettle(screen.getByLabelText('Add an item'), 'press');

    expect(screen.getByText('A room holds 100 items at most.')).toBeOnTheScreen();
  });

  test('the 501st photo is refused', async () => {
    const photoUrls = ['a', 'b', 'c', 'd', 'e'].map((name) => `/files/${name}.jpg`);
    const items = Array(100).fill(buildTestItem({ photoUrls }));
    const rooms = [buildTestRoom(), buildTestRoom({ id: 'kitchen', items })];
    await openDraft('InspectionRoom', { rooms });

    await pressButton('Add a photo: Walls');
    await pressButton(/Take a photo/);

    expect(screen.getByText(/Photo limit reached/)).toBeOnTheScreen();
  });

  test('a refused camera is explained', async () => {
    const { adapters } = await openDraft('InspectionRoom');
    adapters.camera.takePhoto.mockResolvedValue({ status: 'denied', uris: [] });

    await pressButton('Add a photo: Walls');
    await pressButton(/Take a photo/);

    expect(screen.getByText('Quitus can’t use the camera')).toBeOnTheScreen();
  });

  test('the library offers only the free photo slots', async () => {
    const rooms = buildRooms(buildTestItem({ photoUrls: ['/files/a.jpg', '/files/b.jpg'] }));
    const { adapters } = await openDraft('InspectionRoom', { rooms });

    await pressButton('Add a photo: Walls');
    await pressButton(/Choose from the library/);

    expect(adapters.camera.pickPhotos).toHaveBeenCalledWith(3);
  });
});

test('a report with 60 rooms offers no other', async () => {
  const rooms = Array.from({ length: 60 }, (_room, index) => buildTestRoom({ id: `${index}` }));

  await openDraft('InspectionEditor', { rooms });

  expect(screen.queryByText('Add a room')).not.toBeOnTheScreen();
  expect(screen.getByText('A report holds 60 rooms at most.')).toBeOnTheScreen();
});

describe('an edit after a signature', () => {
  const signedOnce = { rooms: buildRooms(buildCheckedItem()), signatures: [{ role: 'landlord' }] };

  test('changes nothing when the warning is declined', async () => {
    const { getDraft } = await openDraft('InspectionRoom', signedOnce);

    await pressCondition('Poor');
    await pressButton('Cancel');

    expect(getDraft()).toMatchObject(signedOnce);
  });

  test('clears the signature when the warning is accepted', async () => {
    const { getDraft } = await openDraft('InspectionRoom', signedOnce);

    await pressCondition('Poor');
    await pressButton('Edit and clear');

    expect(getDraft().signatures).toEqual([]);
  });
});

describe('meters', () => {
  test('a reading takes a decimal comma', async () => {
    const { getDraft } = await openDraft('InspectionMeters');

    await typeText('Water', '312,4');

    expect(getDraft().meters.water).toBe(312.4);
  });

  test('unreadable text gives a message', async () => {
    await openDraft('InspectionMeters');

    await typeText('Water', '3.1.2');

    expect(screen.getByText(/Enter the digits on the meter/)).toBeOnTheScreen();
  });

  test('a reading lower than at entry asks for confirmation', async () => {
    const entry = buildTestInspection({ id: 'entry', leaseId: lease.id, status: 'signed' });
    entry.meters.water = 198;
    await openDraft('InspectionMeters', { kind: 'exit', entryInspectionId: 'entry' }, [entry]);

    await typeText('Water', '19');
    await pressButton('Done');

    expect(screen.getByText(/Water: 19, against 198 at move-in/)).toBeOnTheScreen();
  });
});

describe('the summary', () => {
  test('an unchecked item prevents signing', async () => {
    await openDraft('InspectionSummary');

    expect(screen.getByRole('button', { name: /Go to signatures/ })).toBeDisabled();
  });

  test('a blocker opens its room at the unchecked item', async () => {
    await openDraft('InspectionSummary');

    await pressButton(/1 item to check/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'InspectionRoom',
      params: { roomId: 'living', itemId: 'walls' },
    });
  });
});

test('a paper report that changes while it is being locked gives a message', async () => {
  const paperReport = { format: 'paper', rooms: [], photoUrls: ['/files/page.jpg'] };
  const { store, adapters, getDraft } = await openDraft('InspectionEditor', paperReport);
  jest.spyOn(adapters.crypto, 'hashText').mockImplementationOnce(async () => {
    await store.dispatch(
      editInspection(getDraft().id, (draft) => ({ ...draft, date: '2027-04-02' })),
    );
    return 'hash';
  });

  await pressButton(/Record the paper report/);
  await pressButton('Record and lock');

  expect(screen.getByText(/changed before it could be recorded/)).toBeOnTheScreen();
});

test('an exit cannot start without a signed entry report', async () => {
  await renderApp({ records, route: ['NewInspection', { leaseId: lease.id }] });

  await fireAndSettle(screen.getByRole('radio', { name: 'Move-out' }), 'press');

  expect(screen.getByRole('button', { name: 'Start the inspection' })).toBeDisabled();
});

test('no inspection starts after the trial', async () => {
  const expired = buildSubscription({ trialEndsAt: '2027-03-01T00:00:00Z', active: false });
  const { store } = await renderApp({
    records: { ...records, subscriptions: [expired] },
    route: ['NewInspection', { leaseId: lease.id }],
  });

  await pressButton('Start the inspection');

  expect(selectRecords(store.getState(), 'inspections')).toEqual([]);
});
