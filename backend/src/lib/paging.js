import { badField } from '@twinlatch/rules';

const DEFAULT_PAGE_SIZE = 100;

/** Part of a list, with the cursor of the rest if there is more. */
export class Page {
  constructor(rows, next) {
    this.rows = rows;
    this.next = next;
  }

  map(present) {
    return new Page(this.rows.map(present), this.next);
  }
}

function readCursor(cursor) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    if (values.length > 0 && values.every((value) => typeof value !== 'object')) return values;
  } catch {
    // Refused below, like any other cursor that this server did not write.
  }
  throw badField('cursor', 'invalid_input', 'That cursor is not one that this list gave.', { status: 400 });
}

/**
 * Reads one page by keyset. `read({ after, limit })` gets the previous page's last sort key, and gives
 * rows that each hold their own in a JSON array named `page_key`.
 */
export async function readPage(query, read) {
  const size = Number(query.limit ?? DEFAULT_PAGE_SIZE);
  const found = await read({ after: query.cursor ? readCursor(query.cursor) : null, limit: size + 1 });
  const last = found.length > size ? found[size - 1].page_key : null;
  const rows = found.slice(0, size).map(({ page_key: _key, ...row }) => row);
  return new Page(rows, last ? Buffer.from(JSON.stringify(last)).toString('base64url') : undefined);
}
