export const NETWORK_UNREACHABLE = 'network_unreachable';

/** A failed API call. `status` is null when no reply came from the API itself. */
export class ApiError extends Error {
  constructor({ code, status = null, fields = {}, cause }) {
    super(`API request failed with code=${code}, status=${status}`, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
  }
}

/** Returns the translatable code of any failure. */
export function getErrorCode(error) {
  return ['ApiError', 'StorageError'].includes(error?.name) ? error.code : 'unexpected_error';
}
