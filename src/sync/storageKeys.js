/** The version of the stored queue and records. A change of their shape needs a migration. */
export const STORAGE_FORMAT_VERSION = 1;

export function getAccountKeyPrefix(landlordId) {
  return `account:${landlordId}:`;
}

export async function listKeys(storage, prefix) {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Returns the parsed value, or null when `json` is missing or corrupt. */
export function parseStoredJson(json) {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}
