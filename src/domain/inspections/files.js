import { listPhotoUrls } from './photos';

/** Lists the report's own photos and signatures, without those of the entry report. */
export function listFileUrls(inspection) {
  const signatureUrls = inspection.signatures.map(({ signatureUrl }) => signatureUrl);
  return [...listPhotoUrls(inspection), ...signatureUrls];
}

export function listRemovedFileUrls(draft, editedDraft) {
  const remainingUrls = new Set(listFileUrls(editedDraft));
  return listFileUrls(draft).filter((url) => !remainingUrls.has(url));
}

export function omitFileHashes(draft, urls) {
  if (urls.length === 0) return draft;
  const entries = Object.entries(draft.fileHashes).filter(([url]) => !urls.includes(url));
  return { ...draft, fileHashes: Object.fromEntries(entries) };
}
