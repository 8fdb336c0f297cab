import { isHousing } from '../properties';
import { buildPartiesSnapshot } from '../snapshots/parties';
import { isItemChanged, isItemWorse } from './conditions';
import { isInventory } from './presets';
import {
  getKeyCount,
  getMeterDifference,
  getMeterReading,
  KEY_KINDS,
  METER_KINDS,
  UNIT_BY_METER_KIND,
} from './readings';

function trimToNull(text) {
  return text?.trim() || null;
}

/** Numbers photos from 1, in the order in which they are registered and printed. */
function createPhotoRegistry(fileHashes) {
  const files = [];
  function registerPhotos(urls, { caption = null, meterKind = null, isEntry = false } = {}) {
    return urls.map((url) => {
      files.push({ url, sha256: fileHashes[url] });
      return { number: files.length, url, caption, meterKind, isEntry };
    });
  }
  return { files, registerPhotos };
}

function buildMeters(inspection, entry, registerPhotos) {
  const meters = [];
  const meterPhotos = [];
  for (const kind of METER_KINDS) {
    const reading = getMeterReading(inspection, kind);
    const entryReading = getMeterReading(entry, kind);
    const photoUrl = inspection.meterPhotoUrls[kind];
    if (reading === null && entryReading === null && !photoUrl) continue;
    const photos = registerPhotos(photoUrl ? [photoUrl] : [], { meterKind: kind });
    const difference = getMeterDifference(reading, entryReading);
    meterPhotos.push(...photos);
    meters.push({
      kind,
      unit: UNIT_BY_METER_KIND[kind],
      hasReading: reading !== null,
      reading,
      hasEntryReading: entryReading !== null,
      entryReading,
      hasDifference: difference !== null,
      difference,
      photoNumbers: photos.map((photo) => photo.number),
    });
  }
  return { meters, meterPhotos };
}

function buildKeys(inspection, entry) {
  // A paper report recorded without its keys says nothing about how many were handed over.
  const hasEntryKeys = entry !== null && (entry.format !== 'paper' || entry.keysCount > 0);
  const keys = KEY_KINDS.map((kind) => {
    const count = getKeyCount(inspection.keys, kind);
    const entryCount = hasEntryKeys ? getKeyCount(entry.keys, kind) : null;
    const difference = hasEntryKeys ? count - entryCount : null;
    return {
      kind,
      count,
      hasEntryCount: hasEntryKeys,
      entryCount,
      difference,
      isShort: difference < 0,
    };
  });
  return {
    keys: keys.filter((key) => key.count > 0 || key.entryCount > 0),
    keysCount: inspection.keysCount,
    hasEntryKeys,
    entryKeysCount: hasEntryKeys ? entry.keysCount : null,
    keysDifference: hasEntryKeys ? inspection.keysCount - entry.keysCount : null,
  };
}

function buildRoom(room, registerPhotos) {
  const photos = [];
  const items = room.items.map((item) => {
    const isChanged = isItemChanged(item);
    const hasComparison = item.entry !== null && (isChanged || item.photoUrls.length > 0);
    const entryPhotoUrls = hasComparison ? item.entry.photoUrls : [];
    const itemPhotos = [
      ...registerPhotos(entryPhotoUrls, { caption: item.name, isEntry: true }),
      ...registerPhotos(item.photoUrls, { caption: item.name }),
    ];
    photos.push(...itemPhotos);
    return {
      name: item.name,
      condition: item.condition,
      quantity: item.quantity,
      comment: trimToNull(item.comment),
      hasEntry: item.entry !== null,
      entryCondition: item.entry?.condition ?? null,
      entryQuantity: item.entry?.quantity ?? null,
      entryComment: trimToNull(item.entry?.comment),
      isChanged,
      isWorse: isItemWorse(item),
      photoNumbers: itemPhotos.map((photo) => photo.number),
    };
  });
  return { name: room.name, isInventory: isInventory(room), items, photos };
}

function listChanges(rooms) {
  return rooms.flatMap((room) =>
    room.items
      .filter((item) => item.isChanged)
      .map((item) => ({ roomName: room.name, isInventory: room.isInventory, ...item })),
  );
}

function buildParties({ landlord, property, tenants }) {
  // The saved profile signature is never pasted into a report: each party draws a new one.
  const unsignedLandlord = { ...landlord, signatureUrl: null };
  const parties = buildPartiesSnapshot({ landlord: unsignedLandlord, property, tenants });
  return {
    ...parties,
    property: { ...parties.property, isHousing: isHousing(property) },
    tenants: tenants.map(({ id }, index) => ({ id, fullName: parties.tenantNames[index] })),
  };
}

/**
 * Builds what the parties sign: everything that the report prints, and each photo's SHA-256.
 * The result holds no inspection, room or item id, and its key order is fixed, so that equal
 * reports serialise to equal text.
 */
export function buildContent({ inspection, lease, landlord, property, tenants, entry, addenda }) {
  const isExit = inspection.kind === 'exit';
  const comparedEntry = isExit ? entry : null;
  const { files, registerPhotos } = createPhotoRegistry(inspection.fileHashes);
  const meters = buildMeters(inspection, comparedEntry, registerPhotos);
  const rooms = inspection.rooms.map((room) => buildRoom(room, registerPhotos));
  const photos = registerPhotos(inspection.photoUrls);
  const changes = listChanges(rooms);
  return {
    schemaVersion: 1,
    leaseId: lease.id,
    kind: inspection.kind,
    format: inspection.format,
    isExit,
    isPaper: inspection.format === 'paper',
    isAddendum: inspection.format === 'addendum',
    date: inspection.date,
    leaseStartDate: lease.startDate,
    ...buildParties({ landlord, property, tenants }),
    forwardingAddress: trimToNull(inspection.forwardingAddress),
    entry: entry ? { date: entry.date, isPaper: entry.format === 'paper' } : null,
    addenda: isExit ? addenda.map(({ date, remarks }) => ({ date, remarks: remarks.trim() })) : [],
    remarks: trimToNull(inspection.remarks),
    ...meters,
    ...buildKeys(inspection, comparedEntry),
    rooms,
    changes,
    worseCount: changes.filter((change) => change.isWorse).length,
    photos,
    files,
  };
}
