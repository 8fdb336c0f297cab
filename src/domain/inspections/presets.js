import { ITEM_NAMES, ROOM_NAMES } from './presetNames';

const SURFACES = ['walls', 'floor', 'ceiling'];

const ITEM_KEYS_BY_ROOM_TYPE = {
  entrance: [...SURFACES, 'frontDoor', 'sockets', 'doorbell', 'smokeAlarm'],
  livingRoom: [...SURFACES, 'windows', 'door', 'sockets', 'lighting', 'heating'],
  kitchen: [...SURFACES, 'windows', 'sink', 'worktop', 'cupboards', 'sockets', 'ventilation'],
  bedroom: [...SURFACES, 'windows', 'door', 'sockets', 'heating'],
  bathroom: [...SURFACES, 'basin', 'shower', 'sockets', 'ventilation'],
  toilet: [...SURFACES, 'toilet', 'door'],
  hallway: [...SURFACES, 'sockets', 'cupboards'],
  outdoor: ['ground', 'fence', 'mailbox', 'lighting'],
  cellar: [...SURFACES, 'door'],
  parking: [...SURFACES, 'access', 'lighting'],
  other: [...SURFACES, 'door', 'windows', 'sockets'],
  // The legal minimum of a furnished letting (décret 2015-981).
  inventory: [
    'bedding',
    'blackout',
    'hob',
    'oven',
    'fridge',
    'tableware',
    'utensils',
    'table',
    'seats',
    'shelves',
    'lamps',
    'cleaning',
  ],
};

const FLAT_ROOM_TYPES = ['entrance', 'livingRoom', 'kitchen', 'bedroom', 'bathroom', 'toilet'];

const ROOM_TYPES_BY_PROPERTY_TYPE = {
  flat: FLAT_ROOM_TYPES,
  house: [
    'entrance',
    'livingRoom',
    'kitchen',
    'bedroom',
    'bedroom',
    'bathroom',
    'toilet',
    'outdoor',
  ],
  room: ['bedroom'],
  parking: ['parking'],
  other: ['other'],
};

export const ROOM_TYPES = Object.keys(ITEM_KEYS_BY_ROOM_TYPE);

export function isInventory(room) {
  return room.type === 'inventory';
}

export function buildItem({ id, name, quantity = null }) {
  return {
    id,
    name,
    condition: null,
    checked: false,
    comment: '',
    photoUrls: [],
    quantity,
    entry: null,
  };
}

/** Returns `name`, or `name` with the first free number from 2 when a sibling already has it. */
export function buildUniqueName(name, siblings) {
  const takenNames = new Set(siblings.map((sibling) => sibling.name));
  if (!takenNames.has(name)) return name;
  const stem = name.replace(/ \d+$/, '');
  let number = 2;
  while (takenNames.has(`${stem} ${number}`)) number += 1;
  return `${stem} ${number}`;
}

export function buildPresetRoom(type, { language, createId, siblings }) {
  const quantity = type === 'inventory' ? 1 : null;
  return {
    id: createId(),
    name: buildUniqueName(ROOM_NAMES[type][language], siblings),
    type,
    items: ITEM_KEYS_BY_ROOM_TYPE[type].map((key) =>
      buildItem({ id: createId(), name: ITEM_NAMES[key][language], quantity }),
    ),
  };
}

export function buildPresetRooms(propertyType, { language, createId }) {
  const rooms = [];
  for (const type of ROOM_TYPES_BY_PROPERTY_TYPE[propertyType]) {
    rooms.push(buildPresetRoom(type, { language, createId, siblings: rooms }));
  }
  return rooms;
}

/** Copies a room's layout under new ids, without its conditions, comments or photos. */
export function copyRoomLayout(room, createId) {
  return {
    ...room,
    id: createId(),
    items: room.items.map(({ name, quantity }) => buildItem({ id: createId(), name, quantity })),
  };
}
