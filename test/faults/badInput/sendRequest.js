import { request as sendHttpRequest } from 'undici';

/** Returns `[name, value]` pairs. A list repeats its name, and undefined omits it. */
export const toFieldPairs = (fields) =>
  Object.entries(fields).flatMap(([name, value]) => [value ?? []].flat().map((element) => [name, element]));

async function encodeMultipart({ form, file }) {
  const data = new FormData();
  for (const [name, value] of toFieldPairs(form)) data.append(name, value);
  if (file) data.append('file', new Blob([file]), 'upload');
  const encoded = new Response(data);
  return { headers: Object.fromEntries(encoded.headers), body: Buffer.from(await encoded.arrayBuffer()) };
}

function encodePayload(route, request) {
  if (route.method === 'get') return {};
  if (request.payload) return request.payload;
  if (request.form) return encodeMultipart(request);
  return { headers: { 'content-type': 'application/json' }, body: JSON.stringify(request.body) };
}

/** Sends a sample request to `route`. A raw `payload`, as `{ headers, body }`, replaces its body or form. */
export async function sendRequest(baseUrl, route, request) {
  const { headers, body } = await encodePayload(route, request);
  const path = `${route.path.replace(':id', request.id)}?${new URLSearchParams(toFieldPairs(request.query))}`;
  const response = await sendHttpRequest(baseUrl + path, {
    method: route.method.toUpperCase(),
    headers: { ...headers, authorization: `Bearer ${request.token}` },
    body,
  });
  return { status: response.statusCode, text: await response.body.text() };
}
