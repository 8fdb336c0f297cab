const { randomUUID } = require('node:crypto');

/** Builds `{get, post, put, patch, delete}`: each resolves to the JSON reply or throws on non-2xx. */
function createApiClient(baseUrl, headers = {}) {
  const buildMethod = (method) => async (path, body) => {
    const response = await fetch(baseUrl + path, {
      method,
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} replied ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : null;
  };

  const post = buildMethod('POST');
  return {
    get: buildMethod('GET'),
    put: buildMethod('PUT'),
    patch: buildMethod('PATCH'),
    delete: buildMethod('DELETE'),
    post,
    /** Posts `fields` under a new id. */
    create: (path, fields) => post(path, { id: randomUUID(), ...fields }),
  };
}

module.exports = { createApiClient };
