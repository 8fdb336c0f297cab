import axios from 'axios';

import { ApiError, NETWORK_UNREACHABLE } from './ApiError';

const REQUEST_TIMEOUT_MS = 20_000;

function throwApiError(error) {
  const { status, data } = error.response ?? {};
  // A reply without the API's error shape comes from a proxy or a captive portal.
  if (typeof data?.code !== 'string') {
    throw new ApiError({ code: NETWORK_UNREACHABLE, cause: error });
  }
  throw new ApiError({ code: data.code, status, fields: data.fields ?? {}, cause: error });
}

function rejectHtmlReply(response) {
  if (response.data && response.headers['content-type']?.startsWith('text/html')) {
    throw new ApiError({ code: NETWORK_UNREACHABLE });
  }
  return response;
}

/** Creates the axios instance. Every failed call rejects with an `ApiError`. */
export function createApiClient({ apiUrl, httpAdapter }) {
  const api = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, adapter: httpAdapter });
  api.interceptors.response.use(rejectHtmlReply, throwApiError);
  return api;
}

export function buildAuthorizationHeaders(token) {
  return { Authorization: token ? `Bearer ${token}` : null };
}

export function setApiToken(api, token) {
  Object.assign(api.defaults.headers.common, buildAuthorizationHeaders(token));
}

export function getAuthorizationHeaders(api) {
  return { Authorization: api.defaults.headers.common.Authorization };
}
