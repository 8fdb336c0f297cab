import { isItemChanged, isItemWorse } from './conditions';

function summarizeItems(items) {
  return {
    itemCount: items.length,
    checkedCount: items.filter((item) => item.checked).length,
    changedCount: items.filter(isItemChanged).length,
    worseCount: items.filter(isItemWorse).length,
    photoCount: items.reduce((total, item) => total + item.photoUrls.length, 0),
  };
}

export function getRoomProgress(room) {
  return summarizeItems(room.items);
}

export function getProgress(draft) {
  return summarizeItems(draft.rooms.flatMap((room) => room.items));
}

export function hasUncheckedItems(room) {
  return room.items.some((item) => !item.checked);
}

/** Rooms and items of the entry report stay in the exit report, so that both can be compared. */
export function hasEntryItems(room) {
  return room.items.some((item) => item.entry !== null);
}
