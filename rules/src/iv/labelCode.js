// Crockford's alphabet has no I, L, O or U, so a code read off a smudged label has one meaning.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const LABEL_CODE_BYTES = 8;

const TYPED = new RegExp(`^(?:1V)?([${ALPHABET}]{${LABEL_CODE_BYTES}})$`);

const printed = (code) => `IV-${code.slice(0, 4)}-${code.slice(4)}`;

/** "IV-7K3M-9QXD", from random bytes. It says nothing about the bag or its patient. */
export const makeLabelCode = (bytes) =>
  printed(Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length]).join(''));

/** The label code that was scanned or typed, or null. Case, spaces, dashes and the "IV" do not matter. */
export function readLabelCode(text) {
  const bare = text
    .toUpperCase()
    .replace(/^\]Q\d|[\s._\u2010-\u2015-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  const match = TYPED.exec(bare);
  return match && printed(match[1]);
}
