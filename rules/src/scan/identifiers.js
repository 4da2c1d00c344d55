// GS1 application identifiers. A code cannot be split past an identifier of unknown length,
// so those that Twinlatch ignores are listed too.
const digits = (length) => ({ length, fixed: true, numeric: true });
const digitsUpTo = (length) => ({ length, numeric: true });
const upTo = (length) => ({ length });

const IDENTIFIERS = [
  [/^00/, digits(18)],
  [/^0[123]/, digits(14)],
  [/^(10|21|22|243|254|420|71[0-7]|702[012]|7240|8002|8012)/, upTo(20)],
  [/^(1[123567]|3[1-6]\d[0-5]|7006|8005)/, digits(6)],
  [/^20/, digits(2)],
  [/^235/, upTo(28)],
  [/^(24[01]|25[013]|40[013]|7023|723\d|800[347]|8010|90)/, upTo(30)],
  [/^242/, digitsUpTo(6)],
  [/^3[07]/, digitsUpTo(8)],
  [/^39[0-3]\d/, digitsUpTo(18)],
  [/^402/, digits(17)],
  [/^(41[0-7]|7001)/, digits(13)],
  [/^421/, upTo(12)],
  [/^42[246]/, digits(3)],
  [/^42[35]/, digitsUpTo(15)],
  [/^7003/, digits(10)],
  [/^7004/, digitsUpTo(4)],
  [/^(7007|725[012])/, digitsUpTo(12)],
  [/^80[02]6/, digits(18)],
  [/^(8008|8011)/, digitsUpTo(12)],
  [/^801[34]/, upTo(25)],
  [/^801[78]/, digits(18)],
  [/^8019/, digitsUpTo(10)],
  [/^8200/, upTo(70)],
  [/^(725[3-9]|8030|9[1-9])/, upTo(90)],
];

/** The identifier that `text` starts with, as `{ ai, length, fixed, numeric }`. */
export function identifierAt(text) {
  for (const [pattern, format] of IDENTIFIERS) {
    const ai = pattern.exec(text)?.[0];
    if (ai) return { ai, ...format };
  }
  return null;
}

export function checkDigit(body) {
  const sum = [...body].reverse().reduce((total, digit, index) => total + digit * (index % 2 ? 1 : 3), 0);
  return String((10 - (sum % 10)) % 10);
}

export const hasCheckDigit = (key) => checkDigit(key.slice(0, -1)) === key.slice(-1);

/** UPC-E is a UPC-A with a run of zeros left out. Its last digit before the check says where they go. */
export function expandUpcE(code) {
  const mode = Number(code[6]);
  const kept = mode <= 2 ? 3 : Math.min(mode + 1, 6);
  const maker = code.slice(0, kept) + (mode <= 2 ? mode : '');
  const product = mode <= 4 ? code.slice(kept, 6) : code[6];
  return maker.padEnd(6, '0') + product.padStart(5, '0') + code[7];
}
