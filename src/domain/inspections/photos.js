import { updateItem } from './edits';
import { MAX_ATTACHED_PHOTOS, MAX_PHOTOS_PER_INSPECTION, MAX_PHOTOS_PER_ITEM } from './limits';

/**
 * What a photo is attached to: an item, a meter, or (when empty) the report itself.
 * @typedef {{ roomId?: string, itemId?: string, meterKind?: string }} PhotoTarget
 */

function findItem(draft, { roomId, itemId }) {
  return draft.rooms.find((room) => room.id === roomId)?.items.find((item) => item.id === itemId);
}

/** @param {PhotoTarget} target */
export function getPhotoUrls(draft, target) {
  if (target.itemId) return findItem(draft, target)?.photoUrls ?? [];
  if (target.meterKind) return [draft.meterPhotoUrls[target.meterKind]].filter(Boolean);
  return draft.photoUrls;
}

function setPhotoUrls(draft, target, photoUrls) {
  if (target.itemId) return updateItem(draft, target, () => ({ photoUrls }));
  if (!target.meterKind) return { ...draft, photoUrls };
  const meterPhotoUrls = { ...draft.meterPhotoUrls, [target.meterKind]: photoUrls[0] };
  if (photoUrls.length === 0) delete meterPhotoUrls[target.meterKind];
  return { ...draft, meterPhotoUrls };
}

export function getPhotoLimit(target) {
  if (target.itemId) return MAX_PHOTOS_PER_ITEM;
  return target.meterKind ? 1 : MAX_ATTACHED_PHOTOS;
}

/** Lists the photos taken for this report, without those of the entry report. */
export function listPhotoUrls(draft) {
  return [
    ...Object.values(draft.meterPhotoUrls),
    ...draft.rooms.flatMap((room) => room.items.flatMap((item) => item.photoUrls)),
    ...draft.photoUrls,
  ];
}

export function countFreePhotoSlots(draft, target) {
  return Math.min(
    getPhotoLimit(target) - getPhotoUrls(draft, target).length,
    MAX_PHOTOS_PER_INSPECTION - listPhotoUrls(draft).length,
  );
}

export function addPhoto(draft, target, { url, sha256 }) {
  if (countFreePhotoSlots(draft, target) <= 0) return draft;
  return {
    ...setPhotoUrls(draft, target, [...getPhotoUrls(draft, target), url]),
    fileHashes: { ...draft.fileHashes, [url]: sha256 },
  };
}

export function removePhoto(draft, target, url) {
  const photoUrls = getPhotoUrls(draft, target).filter((photoUrl) => photoUrl !== url);
  const fileHashes = { ...draft.fileHashes };
  delete fileHashes[url];
  return { ...setPhotoUrls(draft, target, photoUrls), fileHashes };
}
