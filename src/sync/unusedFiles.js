/** Pure rules for the files that a queued action stops referring to. */
import { isUnapplied } from './operations';

/**
 * Returns the `fileUrls` that are in the body of no `queued` or `rejected` operation. Attempted,
 * recovered and confirmed operations are not checked.
 */
export function listUnusedFileUrls(operations, fileUrls = []) {
  if (fileUrls.length === 0) return fileUrls;
  const bodiesJson = JSON.stringify(operations.filter(isUnapplied).map(({ body }) => body));
  return fileUrls.filter((fileUrl) => !bodiesJson.includes(fileUrl));
}

/** Removes attempted uploads too: an upload changes no record, so its outcome does not matter. */
export function removeUploads(operations, fileUrls) {
  return operations.filter(({ fileUrl }) => !fileUrl || !fileUrls.includes(fileUrl));
}
