import { AxiosError } from 'axios';

export const NETWORK_FAULTS = ['droppedRequest', 'lostReply', 401, 429, 500];

async function callServer({ baseURL, url, params, method, headers, data }) {
  const reply = await fetch(`${baseURL}${url}?${new URLSearchParams(params)}`, {
    method: method.toUpperCase(),
    headers: headers.toJSON(),
    body: data,
  });
  const text = await reply.text();
  return { status: reply.status, headers: Object.fromEntries(reply.headers), data: text };
}

/**
 * An axios adapter to the real server. `chooseFault()` returns one of NETWORK_FAULTS or nothing,
 * and `onServerReply` sees every reply that the server really gave, lost ones included.
 */
export function createFaultyNetwork({ chooseFault, onServerReply }) {
  return async function httpAdapter(config) {
    const fault = chooseFault();
    if (fault === 'droppedRequest') throw new AxiosError('The request was dropped');

    const isInjectedStatus = typeof fault === 'number';
    const response = isInjectedStatus
      ? { status: fault, headers: {}, data: '{"code": "injected_fault"}' }
      : await callServer(config);
    if (!isInjectedStatus) onServerReply(config, response);

    if (fault === 'lostReply') throw new AxiosError('The reply was lost');
    if (response.status >= 400) throw new AxiosError('Request failed', null, config, {}, response);
    return response;
  };
}
