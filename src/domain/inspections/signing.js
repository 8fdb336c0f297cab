import { addDaysToDate, formatTime, toDateString } from '../dates';
import { hasCompleteProfile } from '../landlords';
import { MAX_SIGNED_BYTES_BY_KIND } from './limits';
import { isInventory } from './presets';
import { getRoomProgress } from './progress';

const ADDENDUM_REQUEST_DAYS = 10;

/** Returns the last day on which the tenant may ask to complete the entry report. */
export function getAddendumDeadline(entry) {
  return addDaysToDate(entry.date, ADDENDUM_REQUEST_DAYS);
}

function listRoomBlockers(rooms) {
  const blockers = rooms.every(isInventory) ? [{ code: 'noRoom' }] : [];
  for (const room of rooms) {
    const { itemCount, checkedCount } = getRoomProgress(room);
    const location = { roomId: room.id, roomName: room.name };
    if (itemCount === 0) blockers.push({ code: 'emptyRoom', ...location });
    if (checkedCount < itemCount) {
      const itemId = room.items.find((item) => !item.checked).id;
      blockers.push({
        code: 'uncheckedItems',
        ...location,
        itemId,
        count: itemCount - checkedCount,
      });
    }
  }
  return blockers;
}

/** The signing request holds the draft, and the content as JSON text. */
function isTooLargeToSign(inspection, content) {
  const body = JSON.stringify({ ...inspection, signatures: [], content: JSON.stringify(content) });
  return new TextEncoder().encode(body).length > MAX_SIGNED_BYTES_BY_KIND[inspection.kind];
}

/**
 * Lists what must be completed before the first signature.
 * @returns {{ code: string, roomId?: string, roomName?: string, itemId?: string, count?: number }[]}
 */
export function listBlockers({ inspection, content, landlord, entry }) {
  const blockers = [];
  if (!hasCompleteProfile(landlord)) blockers.push({ code: 'profileIncomplete' });
  if (entry && inspection.date < entry.date) blockers.push({ code: 'dateBeforeEntry' });
  if (inspection.format === 'paper' && inspection.photoUrls.length === 0) {
    blockers.push({ code: 'noPages' });
  }
  if (inspection.format === 'addendum' && !inspection.remarks.trim()) {
    blockers.push({ code: 'noRemarks' });
  }
  if (inspection.format === 'full') blockers.push(...listRoomBlockers(inspection.rooms));
  if (isTooLargeToSign(inspection, content)) blockers.push({ code: 'tooLarge' });
  return blockers;
}

/** Lists the landlord and then each tenant, with their signature of `contentHash` or null. */
export function listSigners(content, signatures, contentHash) {
  const parties = [
    { role: 'landlord', tenantId: null, name: content.landlord.signerName },
    ...content.tenants.map(({ id, fullName }) => ({
      role: 'tenant',
      tenantId: id,
      name: fullName,
    })),
  ];
  return parties.map((party) => ({
    ...party,
    signature:
      signatures.find(
        (signature) =>
          signature.tenantId === party.tenantId && signature.contentHash === contentHash,
      ) ?? null,
  }));
}

export function hasStaleSignatures(draft, contentHash) {
  return draft.signatures.some((signature) => signature.contentHash !== contentHash);
}

export function buildSignature({ signer, representative, file, contentHash, now }) {
  return {
    role: signer.role,
    tenantId: signer.tenantId,
    name: signer.name,
    representative,
    approved: true,
    signedAt: now.toISOString(),
    signedOn: toDateString(now),
    signedTime: formatTime(now),
    signatureUrl: file.url,
    sha256: file.sha256,
    contentHash,
  };
}

/** Adds `signature`, dropping the same party's earlier one and those of any other content. */
export function addSignature(draft, signature) {
  const otherSignatures = draft.signatures.filter(
    (other) => other.contentHash === signature.contentHash && other.tenantId !== signature.tenantId,
  );
  return { ...draft, signatures: [...otherSignatures, signature] };
}

/** Lists what a report should normally state, although its absence does not prevent signing. */
export function listOmissions(content) {
  if (content.format !== 'full') return [];
  return [
    content.property.isHousing && !content.meters.some((meter) => meter.hasReading) && 'meters',
    content.keys.length === 0 && 'keys',
    content.isExit && !content.forwardingAddress && 'forwardingAddress',
  ].filter(Boolean);
}
