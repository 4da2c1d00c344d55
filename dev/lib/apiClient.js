import { randomUUID } from 'node:crypto';

/**
 * Calls the API as one person. `get`, `post`, `patch` and `delete` give the answer's data, or throw an error
 * with the refusal's `status`, `code`, `fields` and `details`. `send` gives the whole answer and never throws.
 * `token` is a string, or a function that gives one.
 */
export function apiClient(baseUrl, token) {
  async function send(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const bearer = typeof token === 'function' ? token() : token;
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(bearer && { authorization: `Bearer ${bearer}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const answersJson = response.headers.get('content-type')?.includes('json');
    const content = answersJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: content };
  }

  const call = (method) => async (path, body) => {
    const answer = await send(method, path, body);
    if (answer.status < 300) return Buffer.isBuffer(answer.body) ? answer.body : answer.body.data;
    const { code, message, fields, details } = answer.body;
    throw Object.assign(new Error(message), {
      call: `${method} ${path}`,
      status: answer.status,
      code,
      fields,
      details,
    });
  };

  const post = call('POST');
  /** Posts under a new client_id. */
  const operate = (path, body) => post(path, { client_id: randomUUID(), ...body });
  return { send, post, operate, get: call('GET'), patch: call('PATCH'), delete: call('DELETE') };
}
