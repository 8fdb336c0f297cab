// Each edit takes a draft and returns the next one. Untouched rooms and items keep their
// references, so that memoised rows do not render again.
import { MAX_NAME_LENGTH } from '../fields';
import { MAX_KEY_COUNT, MAX_QUANTITY } from './limits';
import { buildItem, buildUniqueName, copyRoomLayout, isInventory } from './presets';
import { countKeys, getKeyCount, KEY_KINDS } from './readings';

function clampCount(count, maximum) {
  return Math.min(Math.max(count, 0), maximum);
}

function updateById(list, id, update) {
  return list.map((element) => (element.id === id ? update(element) : element));
}

function removeById(list, id) {
  return list.filter((element) => element.id !== id);
}

function moveById(list, id, offset) {
  const index = list.findIndex((element) => element.id === id);
  const targetIndex = index + offset;
  if (index < 0 || targetIndex < 0 || targetIndex >= list.length) return list;
  const others = removeById(list, id);
  return [...others.slice(0, targetIndex), list[index], ...others.slice(targetIndex)];
}

function duplicateById(list, id, copy) {
  return list.flatMap((element) => {
    if (element.id !== id) return [element];
    const name = buildUniqueName(element.name, list).slice(0, MAX_NAME_LENGTH);
    return [element, { ...copy(element), name }];
  });
}

function updateRoom(draft, roomId, update) {
  return { ...draft, rooms: updateById(draft.rooms, roomId, update) };
}

function updateItems(draft, roomId, update) {
  return updateRoom(draft, roomId, (room) => ({ ...room, items: update(room.items, room) }));
}

/** Inserts `room` last, but ahead of the furniture inventory. */
export function addRoom(draft, room) {
  const rooms = [...draft.rooms, room];
  const lastRoom = draft.rooms.at(-1);
  return {
    ...draft,
    rooms: lastRoom && isInventory(lastRoom) ? moveById(rooms, room.id, -1) : rooms,
  };
}

export function renameRoom(draft, roomId, name) {
  return updateRoom(draft, roomId, (room) => ({ ...room, name }));
}

export function moveRoom(draft, roomId, offset) {
  return { ...draft, rooms: moveById(draft.rooms, roomId, offset) };
}

export function duplicateRoom(draft, roomId, createId) {
  const rooms = duplicateById(draft.rooms, roomId, (room) => copyRoomLayout(room, createId));
  return { ...draft, rooms };
}

export function removeRoom(draft, roomId) {
  return { ...draft, rooms: removeById(draft.rooms, roomId) };
}

export function addItem(draft, roomId, { id, name }) {
  return updateItems(draft, roomId, (items, room) => [
    ...items,
    buildItem({ id, name, quantity: isInventory(room) ? 1 : null }),
  ]);
}

export function updateItem(draft, { roomId, itemId }, update) {
  return updateItems(draft, roomId, (items) =>
    updateById(items, itemId, (item) => ({ ...item, ...update(item) })),
  );
}

export function setItemCondition(draft, itemPath, condition) {
  return updateItem(draft, itemPath, () => ({ condition, checked: true }));
}

/** Changing the quantity of a prefilled exit item also confirms its condition. */
export function stepItemQuantity(draft, itemPath, step) {
  return updateItem(draft, itemPath, (item) => ({
    quantity: clampCount(item.quantity + step, MAX_QUANTITY),
    checked: item.condition !== null,
  }));
}

export function moveItem(draft, { roomId, itemId }, offset) {
  return updateItems(draft, roomId, (items) => moveById(items, itemId, offset));
}

export function duplicateItem(draft, { roomId, itemId }, createId) {
  return updateItems(draft, roomId, (items) =>
    duplicateById(items, itemId, ({ name, quantity }) =>
      buildItem({ id: createId(), name, quantity }),
    ),
  );
}

export function removeItem(draft, { roomId, itemId }) {
  return updateItems(draft, roomId, (items) => removeById(items, itemId));
}

function checkItem(item) {
  return item.checked ? item : { ...item, condition: item.condition ?? 'good', checked: true };
}

/** Confirms the entry condition of each unchecked item of the room, or sets it to `good`. */
export function checkRemainingRoomItems(draft, roomId) {
  return updateItems(draft, roomId, (items) => items.map(checkItem));
}

export function checkRemainingItems(draft) {
  const rooms = draft.rooms.map((room) => ({ ...room, items: room.items.map(checkItem) }));
  return { ...draft, rooms };
}

export function setMeterReading(draft, kind, reading) {
  return { ...draft, meters: { ...draft.meters, [kind]: reading } };
}

export function stepKeyCount(draft, kind, step) {
  const count = clampCount(getKeyCount(draft.keys, kind) + step, MAX_KEY_COUNT);
  const keys = [...draft.keys.filter((key) => key.kind !== kind), { kind, count }]
    .filter((key) => key.count > 0)
    .sort((first, second) => KEY_KINDS.indexOf(first.kind) - KEY_KINDS.indexOf(second.kind));
  return { ...draft, keys, keysCount: countKeys(keys) };
}
