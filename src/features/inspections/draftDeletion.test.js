import { buildErrorReply, LOST_REPLY } from '../../../test/createScriptedApi';
import { buildRental } from '../../../test/factories';
import {
  buildTestInspection,
  buildTestItem,
  buildTestRoom,
} from '../../../test/inspectionFactories';
import { startPhone } from '../../../test/startPhone';
import { removeItem } from '../../domain/inspections/edits';
import { removePhoto } from '../../domain/inspections/photos';
import {
  describeFile,
  ensureLocalFile,
  releaseAllGroups,
  selectOperations,
  selectRecordSyncState,
  synchronize,
} from '../../sync';
import { attachPhoto, deleteInspection, editInspection, startInspection } from './draftThunks';
import { selectInspection } from './selectors';

const { lease, records } = buildRental();
const draft = buildTestInspection({ leaseId: lease.id });
const SAVE_ROUTE = `PATCH /inspections/${draft.id}`;
const DELETE_ROUTE = `DELETE /inspections/${draft.id}`;
const TARGET = { roomId: 'living', itemId: 'walls' };
const SYNCED_PHOTO_URL = '/files/synced.jpg';
let phone;

async function sendQueue() {
  phone.dispatch(releaseAllGroups());
  await phone.dispatch(synchronize());
}

async function pullInspections(inspections, version = 2) {
  phone.api.scriptPull({ records: { inspections }, version });
  await phone.dispatch(synchronize());
}

async function addWallPhoto() {
  await phone.dispatch(attachPhoto({ inspectionId: draft.id, target: TARGET, uri: 'a.heic' }));
  return phone.select(selectInspection, draft.id).rooms[0].items[0].photoUrls.at(-1);
}

const editDraft = (edit) => phone.dispatch(editInspection(draft.id, edit));
const editRemarks = (remarks) => editDraft((current) => ({ ...current, remarks }));
const removeWallPhoto = (url) => editDraft((current) => removePhoto(current, TARGET, url));
const deleteDraft = () => phone.dispatch(deleteInspection(draft.id));
const listSentRoutes = () => phone.api.getWrites().map(({ route }) => route);
const hasFile = (url) => phone.adapters.files.exists(phone.select(describeFile, url).path);
const buildRooms = (...items) => [buildTestRoom({ items })];

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startPhone();
  phone.api.scriptPull({ records: { ...records, inspections: [draft] } });
  await phone.dispatch(synchronize());
});

describe('deleting a draft', () => {
  const getLastWrite = () => phone.api.getWrites().at(-1);

  test('sends the version that the phone saw', async () => {
    await deleteDraft();
    await sendQueue();

    expect(getLastWrite().params).toEqual({ baseVersion: 'version-1' });
  });

  test('replaces unsent saves, and sends the version that they were edited from', async () => {
    await editRemarks('First');
    await editRemarks('Second');

    await deleteDraft();
    await sendQueue();

    expect(phone.api.getWrites()).toMatchObject([
      { route: DELETE_ROUTE, params: { baseVersion: 'version-1' } },
    ]);
  });

  test('sends the version that a rejected save was edited from', async () => {
    phone.api.scriptReply(SAVE_ROUTE, buildErrorReply(422, 'validation_failed'));
    await editRemarks('Rejected');
    await sendQueue();

    await deleteDraft();
    await sendQueue();

    expect(getLastWrite()).toMatchObject({
      route: DELETE_ROUTE,
      params: { baseVersion: 'version-1' },
    });
  });

  test('sends the version of a save whose reply was lost', async () => {
    phone.api.scriptReply(SAVE_ROUTE, LOST_REPLY);
    await editRemarks('Attempted');
    await sendQueue();
    const attemptedVersion = getLastWrite().body.version;
    await editRemarks('Unsent');

    await deleteDraft();
    await sendQueue();

    expect(getLastWrite().params).toEqual({ baseVersion: attemptedVersion });
  });

  test('queues nothing when its creation was never sent', async () => {
    const options = { leaseId: lease.id, kind: 'entry', format: 'paper', date: '2027-04-01' };
    const inspectionId = await phone.dispatch(startInspection(options));

    await phone.dispatch(deleteInspection(inspectionId));

    expect(phone.select(selectOperations)).toEqual([]);
  });

  test('cancels the uploads of its photos', async () => {
    await addWallPhoto();

    await deleteDraft();
    await sendQueue();

    expect(listSentRoutes()).toEqual([DELETE_ROUTE]);
  });

  test('deletes the files of its photos', async () => {
    const url = await addWallPhoto();

    await deleteDraft();

    expect(await hasFile(url)).toBe(false);
  });

  test('deletes the file of a photo that was being imported', async () => {
    phone.adapters.images.resizeToJpeg.mockImplementation(async (uri) => {
      await deleteDraft();
      return uri;
    });

    await phone.dispatch(attachPhoto({ inspectionId: draft.id, target: TARGET, uri: 'a.heic' }));

    expect([...phone.adapters.files.contentsByPath.keys()]).toEqual([]);
  });
});

describe('removing a photo', () => {
  test('cancels its upload', async () => {
    await removeWallPhoto(await addWallPhoto());

    await sendQueue();

    expect(listSentRoutes()).toEqual([SAVE_ROUTE]);
  });

  test('cancels an upload that the network interrupted', async () => {
    phone.api.scriptReply('POST /files', LOST_REPLY);
    const url = await addWallPhoto();
    await sendQueue();

    await removeWallPhoto(url);
    await sendQueue();

    expect(listSentRoutes()).toEqual(['POST /files', SAVE_ROUTE]);
  });

  test('deletes its file', async () => {
    const url = await addWallPhoto();

    await removeWallPhoto(url);

    expect(await hasFile(url)).toBe(false);
  });

  test('keeps the upload of another photo', async () => {
    const removedUrl = await addWallPhoto();
    const keptUrl = await addWallPhoto();

    await removeWallPhoto(removedUrl);

    expect(phone.select(selectOperations).map(({ fileUrl }) => fileUrl)).toEqual([
      keptUrl,
      undefined,
    ]);
  });

  test('clears the flag of its rejected upload', async () => {
    phone.api.scriptReply('POST /files', buildErrorReply(422, 'unsupported_file'));
    const url = await addWallPhoto();
    await sendQueue();

    await removeWallPhoto(url);

    expect(phone.select(selectRecordSyncState, draft.id)).toBe('pending');
  });

  test('keeps the file when the edit cannot be stored', async () => {
    const url = await addWallPhoto();
    phone.adapters.storage.multiSet.mockRejectedValue(new Error('disk full'));

    await expect(removeWallPhoto(url)).rejects.toThrow();

    expect(await hasFile(url)).toBe(true);
  });
});

test('removing an item cancels the uploads of its photos', async () => {
  await addWallPhoto();

  await editDraft((current) => removeItem(current, TARGET));
  await sendQueue();

  expect(listSentRoutes()).toEqual([SAVE_ROUTE]);
});

describe('a shared file stays on the phone', () => {
  const item = buildTestItem({ photoUrls: [SYNCED_PHOTO_URL] });
  const withPhoto = { ...draft, rooms: buildRooms(item), fileHashes: { [SYNCED_PHOTO_URL]: 'a' } };

  beforeEach(() => phone.dispatch(ensureLocalFile(SYNCED_PHOTO_URL)));

  test('for another item', async () => {
    await pullInspections([{ ...withPhoto, rooms: buildRooms(item, { ...item, id: 'floor' }) }]);

    await removeWallPhoto(SYNCED_PHOTO_URL);

    expect(await hasFile(SYNCED_PHOTO_URL)).toBe(true);
  });

  test('for a conflict copy', async () => {
    await pullInspections([withPhoto, { ...withPhoto, id: 'copy', conflictOfId: draft.id }]);

    await deleteDraft();

    expect(await hasFile(SYNCED_PHOTO_URL)).toBe(true);
  });

  test('for the entry report of a deleted exit draft', async () => {
    const entry = { ...withPhoto, id: 'entry', status: 'signed' };
    const rooms = buildRooms(buildTestItem({ entry: item }));
    await pullInspections([entry, { ...withPhoto, kind: 'exit', rooms }]);

    await deleteDraft();

    expect(await hasFile(SYNCED_PHOTO_URL)).toBe(true);
  });
});
