// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i', ς: 'σ' };
const UNSPLIT = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** The form in which text is compared: no case, accents, apostrophes or extra spaces. */
export const foldText = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['‘’ʼ]/g, '')
    .replace(UNSPLIT, (letter) => PLAIN_LETTERS[letter])
    .replace(/\s+/g, ' ')
    .trim();

export const searchWords = (query) => foldText(query).split(/[ ,]/).filter(Boolean);

/** True when folded text holds every word, in any order. */
export const hasWords = (folded, words) => words.every((word) => folded.includes(word));

/**
 * Returns the `rows` whose folded `texts` hold all `words`.
 * Word-prefix matches come first, so that "morph" lists Morphine above HYDROmorphone.
 */
export function rankMatches(rows, texts, words) {
  const prefixes = words.map((word) => ` ${word}`);
  const prefixMatches = [];
  const infixMatches = [];
  texts.forEach((text, index) => {
    if (!hasWords(text, words)) return;
    const matches = hasWords(` ${text}`, prefixes) ? prefixMatches : infixMatches;
    matches.push(rows[index]);
  });
  return [...prefixMatches, ...infixMatches];
}

export const searchText = (...parts) => foldText(parts.filter(Boolean).join(' '));

/** The label that would follow this one on a shelf (A9, A10), or nothing if it ends in no number. */
export function nextLabel(last = 'A0') {
  const [, stem, digits] = /^(.*?)(\d{1,6})$/.exec(last) ?? [];
  return digits ? stem + String(Number(digits) + 1).padStart(digits.length, '0') : '';
}

const SPACE_IN_AMOUNT = /([\d×]) (?!·)/g;
const SPACE_BEFORE_YEAR = /(\d\u00a0[A-Z][a-z]{2}) (?=\d{4})/g;

/** Keeps an amount or a date on one line: "10 mg/5" above "mL" reads as another strength. */
export const unbroken = (text) =>
  text.replace(SPACE_IN_AMOUNT, '$1\u00a0').replace(SPACE_BEFORE_YEAR, '$1\u00a0');
