import { Refusal } from '@twinlatch/rules';
import { strFromU8 } from 'fflate';
import { correctClock } from './clock';
import { Unreachable } from './errors';

function envelopeOf({ status, body }) {
  try {
    const envelope = body instanceof Uint8Array ? JSON.parse(strFromU8(body)) : body;
    const isOurs =
      status < 300
        ? envelope.status === 'success' && 'data' in envelope
        : envelope.status === 'error' && envelope.code;
    return isOurs ? envelope : null;
  } catch {
    return null;
  }
}

function fileOf({ status, headers, body }) {
  const type = headers['content-type']?.split(';')[0];
  if (status !== 200 || !type || type === 'text/html') return null;
  const disposition = headers['content-disposition'] ?? '';
  const encoded = /filename\*=UTF-8''([^;]+)/i.exec(disposition)?.[1];
  const filename = encoded ? decodeURIComponent(encoded) : /filename="?([^"]+)/.exec(disposition)?.[1];
  return { data: { bytes: body, filename, type } };
}

/**
 * Gives a function that sends a request and tells our server's word from everything else: a Wi-Fi portal's
 * page or a proxy's error is neither a success nor a refusal. `onContact(reached, sentAt)` hears of each.
 */
export const createExchange = (transport, onContact) => async (request) => {
  const sentAt = performance.now();
  let answer;
  try {
    answer = await transport(request);
  } catch (error) {
    if (error instanceof Unreachable) onContact(false, sentAt);
    throw error;
  }
  const { status, headers } = answer;
  const envelope = (request.binary && fileOf(answer)) || envelopeOf(answer);
  if (envelope) correctClock(headers.date, performance.now() - sentAt);
  onContact(Boolean(envelope) && status !== 503, sentAt);

  if (status >= 500 || status === 429) throw new Unreachable('server');
  if (!envelope) throw new Unreachable('offline');
  if (status < 300) return envelope;
  const { code, message, fields, details } = envelope;
  throw new Refusal(code, message, { status, fields, details });
};

const given = (params = {}) =>
  Object.fromEntries(Object.entries(params ?? {}).filter(([, value]) => (value ?? '') !== ''));

/** The calls that screens make, over `send(request)`. Each gives the answer's data; `page` gives `{ data, next }`. */
export function createApi(send) {
  const data = async (request) => (await send(request)).data;
  return {
    get: (path, params) => data({ method: 'get', path, params: given(params) }),
    page: (path, params) => send({ method: 'get', path, params: given(params) }),
    download: (path, params, options) =>
      data({ ...options, method: 'get', path, params: given(params), binary: true }),
    post: (path, body = {}) => data({ method: 'post', path, body }),
    patch: (path, body = {}) => data({ method: 'patch', path, body }),
    delete: (path) => data({ method: 'delete', path }),
    upload: (path, body, options) => data({ ...options, method: 'post', path, body }),
  };
}
