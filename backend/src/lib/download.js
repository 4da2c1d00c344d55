import { parse } from 'node:path';

// File systems allow 255 bytes, and a browser may add a counter.
const MAX_BASENAME_BYTES = 200;

/** Makes `filename`, which can hold users' text, safe to create on any file system. Keeps its extension. */
function sanitizeFilename(filename) {
  const { name, ext } = parse(filename.replace(/^\.+|[\\/:*?"<>|]+/g, '-'));
  const { read: fittingLength } = new TextEncoder().encodeInto(name, new Uint8Array(MAX_BASENAME_BYTES));
  return name.slice(0, fittingLength) + ext;
}

/** A file to answer with. `content` is a Buffer, a stream, or an (async) iterable of chunks. */
export class Download {
  constructor(filename, content, { inline = false } = {}) {
    this.filename = sanitizeFilename(filename);
    this.content = content;
    this.inline = inline;
  }
}
