import {
  buildItem,
  buildPresetRoom,
  buildPresetRooms,
  copyRoomLayout,
  isInventory,
} from './presets';
import { METER_KINDS } from './readings';

const DRAFT_FIELDS = [
  'date',
  'remarks',
  'forwardingAddress',
  'photoUrls',
  'meters',
  'meterPhotoUrls',
  'keys',
  'keysCount',
  'rooms',
  'fileHashes',
  'signatures',
];

/** Returns the fields of `inspection` that every save sends. */
export function pickDraft(inspection) {
  return Object.fromEntries(DRAFT_FIELDS.map((field) => [field, inspection[field]]));
}

export function buildEmptyDraft(date) {
  return {
    date,
    remarks: '',
    forwardingAddress: '',
    photoUrls: [],
    meters: Object.fromEntries(METER_KINDS.map((kind) => [kind, null])),
    meterPhotoUrls: {},
    keys: [],
    keysCount: 0,
    rooms: [],
    fileHashes: {},
    signatures: [],
  };
}

function copyRemainingLayout(room, createId) {
  const items = room.items.filter((item) => item.condition !== 'missing');
  return copyRoomLayout({ ...room, items }, createId);
}

/** Builds an entry draft from the property's last report when given, else from the presets. */
export function buildEntryDraft({ date, property, lastReport, language, createId }) {
  const rooms = lastReport
    ? lastReport.rooms
        .filter((room) => property.furnished || !isInventory(room))
        .map((room) => copyRemainingLayout(room, createId))
    : buildPresetRooms(property.type, { language, createId });
  if (property.furnished && !rooms.some(isInventory)) {
    rooms.push(buildPresetRoom('inventory', { language, createId, siblings: rooms }));
  }
  return { ...buildEmptyDraft(date), rooms };
}

function buildExitItem({ name, condition, comment, photoUrls, quantity }, createId) {
  return {
    ...buildItem({ id: createId(), name, quantity }),
    condition,
    entry: { condition, comment, photoUrls, quantity },
  };
}

/** Builds an exit draft from the signed `entry`. A paper entry has no rooms, so presets apply. */
export function buildExitDraft({ date, property, entry, language, createId }) {
  const keys = { keys: entry.keys, keysCount: entry.keysCount };
  if (entry.format === 'paper') {
    return { ...buildEntryDraft({ date, property, language, createId }), ...keys };
  }
  return {
    ...buildEmptyDraft(date),
    ...keys,
    rooms: entry.rooms.map((room) => ({
      ...room,
      id: createId(),
      items: room.items.map((item) => buildExitItem(item, createId)),
    })),
    fileHashes: entry.fileHashes,
  };
}
