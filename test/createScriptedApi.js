import { AxiosError } from 'axios';

const EMPTY_PAGE = { records: {}, deletedIds: {}, version: 1, hasMore: false };

export const buildErrorReply = (status, code) => ({ status, data: { code, fields: {} } });
export const CAPTIVE_PORTAL_REPLY = {
  status: 200,
  data: '<html>Log in to the Wi-Fi</html>',
  headers: { 'content-type': 'text/html' },
};
export const LOST_REPLY = { status: null };

/**
 * An axios adapter that echoes each write and answers each pull with an empty page, unless
 * `scriptReply` queued another reply for the request.
 */
export function createScriptedApi() {
  const requests = [];
  const scriptedReplies = [];

  function takeReply({ route, body }) {
    const index = scriptedReplies.findIndex((scripted) => scripted.route === route);
    if (index >= 0) return scriptedReplies.splice(index, 1)[0].reply;
    return { data: route === 'GET /sync' ? EMPTY_PAGE : body };
  }

  async function httpAdapter(config) {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
      headers: config.headers.toJSON(),
      params: config.params,
    };
    requests.push(request);
    const response = { status: 200, headers: { 'sync-version': '1' }, ...takeReply(request) };
    if (response.status === null) throw new AxiosError('Network Error');
    if (response.status >= 400) throw new AxiosError('Request failed', null, config, {}, response);
    return response;
  }

  return {
    httpAdapter,
    requests,
    getWrites: () => requests.filter(({ route }) => !route.startsWith('GET')),
    scriptReply: (route, reply) => scriptedReplies.push({ route, reply }),
    scriptPull: (page) =>
      scriptedReplies.push({ route: 'GET /sync', reply: { data: { ...EMPTY_PAGE, ...page } } }),
  };
}
