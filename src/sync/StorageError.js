/** A write to the phone's storage failed, so the action that needed it did not happen. */
class StorageError extends Error {
  constructor(target, cause) {
    super(`Writing ${target} to device storage failed`, { cause });
    this.name = 'StorageError';
    this.code = 'storage_failed';
  }
}

export async function writeOrThrow(target, write) {
  try {
    return await write();
  } catch (error) {
    throw new StorageError(target, error);
  }
}
