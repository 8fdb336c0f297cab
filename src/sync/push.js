/** Sends the queue to the server, in order and one request at a time. */
import { ApiError, NETWORK_UNREACHABLE } from '../api/ApiError';
import { commitQueue } from './commitQueue';
import { findNextOperation } from './dependencies';
import { buildUploadOptions, describeFile } from './files';
import { confirmOperation, findIdReplacement, updateOperation } from './queue';
import { getAccountRuntime } from './runtime';
import { uploadProgressed } from './syncSlice';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

function isRejection({ status }) {
  return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}

const buildUploadRequest =
  (fileUrl) =>
  async (dispatch, getState, { adapters: { files } }) => {
    const { id, path, mimeType } = describeFile(getState(), fileUrl);
    if (!(await files.exists(path))) throw new ApiError({ code: 'file_missing', status: 400 });
    return {
      ...(await buildUploadOptions(files, { path, mimeType, fields: { id } })),
      onUploadProgress: ({ progress = 0 }) => dispatch(uploadProgressed({ fileUrl, progress })),
    };
  };

/** Resolves to the replied record, if there is one. */
const sendRequest =
  ({ id, method, url, params, body, fileUrl }) =>
  async (dispatch, getState, { api }) => {
    const { signal } = dispatch(getAccountRuntime()).abortController;
    const payload = fileUrl ? await dispatch(buildUploadRequest(fileUrl)) : { data: body };
    try {
      const headers = { 'Idempotency-Key': id };
      const response = await api.request({ method, url, params, headers, signal, ...payload });
      // Only the API sets this header: any other 2xx reply has recorded nothing.
      if (!response.headers['sync-version']) throw new ApiError({ code: NETWORK_UNREACHABLE });
      return response.data || null;
    } catch (error) {
      if (method === 'DELETE' && error.status === 404) return null;
      throw error;
    }
  };

/** Marks the next operation as attempted, after which nothing merges into it or cancels it. */
const claimNextOperation = () => async (dispatch) => {
  const { holdTimersByGroupId } = dispatch(getAccountRuntime());
  let claimed = null;
  await dispatch(
    commitQueue(({ sync: { operations } }) => {
      const next = findNextOperation(operations);
      if (!next || holdTimersByGroupId.has(next.groupId)) return null;
      claimed = next;
      if (next.state === 'attempted') return null;
      return { operations: updateOperation(operations, next.id, { state: 'attempted' }) };
    }),
  );
  return claimed;
};

const recordConfirmation = (operation, reply) =>
  commitQueue(({ sync }) => {
    const update = { operations: confirmOperation(sync.operations, operation, reply) };
    const replacement = findIdReplacement(operation, reply);
    if (replacement) {
      const field = operation.method === 'PATCH' ? 'conflictCopyIds' : 'resolvedIds';
      update[field] = { ...sync[field], [replacement.oldId]: replacement.newId };
    }
    return update;
  });

const recordRejection = (operation, { code, fields }) =>
  commitQueue(({ sync }) => ({
    operations: updateOperation(sync.operations, operation.id, {
      state: 'rejected',
      rejection: { code, fields },
      serverErrorCount: undefined,
    }),
  }));

const recordServerError = ({ id, serverErrorCount = 0 }) =>
  commitQueue(({ sync }) => ({
    operations: updateOperation(sync.operations, id, { serverErrorCount: serverErrorCount + 1 }),
  }));

/** Rejects at the first operation that must be tried again later. */
export const pushOperations = () => async (dispatch) => {
  let operation = await dispatch(claimNextOperation());
  while (operation) {
    try {
      const reply = await dispatch(sendRequest(operation));
      await dispatch(recordConfirmation(operation, reply));
    } catch (error) {
      // Any other 5xx is an outage, which says nothing about this operation.
      if (error.status === 500) await dispatch(recordServerError(operation));
      if (!isRejection(error)) throw error;
      await dispatch(recordRejection(operation, error));
    }
    operation = await dispatch(claimNextOperation());
  }
};
