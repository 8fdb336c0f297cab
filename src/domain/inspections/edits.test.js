import fc from 'fast-check';

import {
  buildCheckedItem,
  buildExitItem,
  buildTestInspection,
  buildTestItem,
  buildTestRoom,
  createIdSequence,
} from '../../../test/inspectionFactories';
import { buildEntryDraft } from './drafts';
import * as edits from './edits';
import { addPhoto, listPhotoUrls, removePhoto } from './photos';
import { getProgress } from './progress';

const WALLS = { roomId: 'living', itemId: 'walls' };

function buildDraftWithItems(items) {
  return buildTestInspection({ rooms: [buildTestRoom({ items })] });
}

test('marking the rest keeps the conditions already set', () => {
  const draft = buildDraftWithItems([
    buildCheckedItem({ condition: 'poor' }),
    buildTestItem({ id: 'floor' }),
  ]);

  const { items } = edits.checkRemainingRoomItems(draft, 'living').rooms[0];

  expect(items.map((item) => item.condition)).toEqual(['poor', 'good']);
});

test('marking the rest of an exit keeps the entry condition', () => {
  const item = buildExitItem({ condition: 'fair', checked: false, entry: { condition: 'fair' } });

  const { items } = edits.checkRemainingItems(buildDraftWithItems([item])).rooms[0];

  expect(items[0]).toMatchObject({ condition: 'fair', checked: true });
});

test('an edit keeps the references of the other items', () => {
  const draft = buildDraftWithItems([buildTestItem(), buildTestItem({ id: 'floor' })]);

  const edited = edits.setItemCondition(draft, WALLS, 'new');

  expect(edited.rooms[0].items[1]).toBe(draft.rooms[0].items[1]);
});

test('a duplicated room takes the next free number', () => {
  const createId = createIdSequence();
  const once = edits.duplicateRoom(buildTestInspection(), 'living', createId);

  const twice = edits.duplicateRoom(once, once.rooms[1].id, createId);

  expect(twice.rooms.map((room) => room.name)).toEqual([
    'Living room',
    'Living room 2',
    'Living room 3',
  ]);
});

test('a new room is inserted before the inventory', () => {
  const draft = buildTestInspection({ rooms: [buildTestRoom({ type: 'inventory' })] });

  expect(edits.addRoom(draft, buildTestRoom({ id: 'new' })).rooms[0].id).toBe('new');
});

test('keysCount is the sum over the kinds of key', () => {
  const draft = edits.stepKeyCount(buildTestInspection(), 'mailbox', 1);

  expect(edits.stepKeyCount(draft, 'door', 2)).toMatchObject({
    keys: [
      { kind: 'door', count: 2 },
      { kind: 'mailbox', count: 1 },
    ],
    keysCount: 3,
  });
});

test('an item refuses a sixth photo', () => {
  const photoUrls = ['/1.jpg', '/2.jpg', '/3.jpg', '/4.jpg', '/5.jpg'];
  const draft = buildDraftWithItems([buildTestItem({ photoUrls })]);

  expect(listPhotoUrls(addPhoto(draft, WALLS, { url: '/6.jpg', sha256: 'a' }))).toEqual(photoUrls);
});

test('removing a meter photo restores the draft', () => {
  const draft = buildTestInspection();
  const target = { meterKind: 'gas' };

  const withPhoto = addPhoto(draft, target, { url: '/gas.jpg', sha256: 'a' });

  expect(removePhoto(withPhoto, target, '/gas.jpg')).toEqual(draft);
});

describe('after any sequence of edits', () => {
  const EDITS = [
    (draft, path) => edits.setItemCondition(draft, path, 'fair'),
    (draft, path) => edits.moveItem(draft, path, 1),
    (draft, path) => edits.moveRoom(draft, path.roomId, -1),
    (draft, path) => edits.removeItem(draft, path),
    (draft, path) => edits.removeRoom(draft, path.roomId),
    (draft, path, createId) => edits.duplicateItem(draft, path, createId),
    (draft, path, createId) => edits.duplicateRoom(draft, path.roomId, createId),
    (draft, path, createId) => addPhoto(draft, path, { url: createId(), sha256: 'a' }),
  ];
  const editedDraft = fc
    .array(fc.tuple(fc.constantFrom(...EDITS), fc.nat()), { maxLength: 40 })
    .map((steps) => {
      const createId = createIdSequence();
      let draft = buildEntryDraft({ property: { type: 'house' }, language: 'en', createId });
      for (const [edit, index] of steps) {
        const paths = draft.rooms.flatMap((room) =>
          room.items.map((item) => ({ roomId: room.id, itemId: item.id })),
        );
        if (paths.length > 0) draft = edit(draft, paths[index % paths.length], createId);
      }
      return draft;
    });

  function assertForAllDrafts(assertDraft) {
    fc.assert(fc.property(editedDraft, assertDraft), { seed: 2, numRuns: 50 });
  }

  test('ids are unique', () => {
    assertForAllDrafts(({ rooms }) => {
      const ids = rooms.flatMap((room) => [room.id, ...room.items.map((item) => item.id)]);
      expect(new Set(ids).size).toBe(ids.length);
    });
  });

  test('every photo has a hash', () => {
    assertForAllDrafts((draft) => {
      expect(listPhotoUrls(draft).filter((url) => !draft.fileHashes[url])).toEqual([]);
    });
  });

  test('marking the rest checks every item', () => {
    assertForAllDrafts((draft) => {
      const { checkedCount, itemCount } = getProgress(edits.checkRemainingItems(draft));
      expect(checkedCount).toBe(itemCount);
    });
  });
});
