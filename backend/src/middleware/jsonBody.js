import { isUtf8 } from 'node:buffer';
import { Refusal } from '@twinlatch/rules';
import express from 'express';

export const MAX_BODY_KILOBYTES = 512;
const MAX_DEPTH = 8;

const isTooDeep = (value, depth) =>
  typeof value === 'object' &&
  value !== null &&
  (depth > MAX_DEPTH || Object.values(value).some((member) => isTooDeep(member, depth + 1)));

function limitDepth(req, _res, next) {
  if (isTooDeep(req.body, 1)) {
    throw new Refusal('invalid_input', `The body is nested more than ${MAX_DEPTH} levels deep.`, {
      status: 400,
    });
  }
  next();
}

/** The decoder would silently replace invalid bytes, and so corrupt a name that was sent as Latin-1. */
function checkEncoding(_req, _res, bytes) {
  if (!isUtf8(bytes)) throw new Refusal('invalid_json', 'The body is not valid UTF-8.', { status: 400 });
}

export const jsonBody = [
  express.json({ limit: `${MAX_BODY_KILOBYTES}kb`, verify: checkEncoding }),
  limitDepth,
];

/** Refuses a body that no parser has read. The request would otherwise succeed with its fields ignored. */
export function checkBodyParsed({ body, headers }) {
  // A proxy may forward a request without a body as chunked, but then gives it no content type.
  const isChunkedContent = 'transfer-encoding' in headers && 'content-type' in headers;
  const hasContent = Number(headers['content-length']) > 0 || isChunkedContent;
  if (body === undefined && hasContent)
    throw new Refusal('unsupported_media_type', 'Send the body as application/json.', { status: 415 });
}
