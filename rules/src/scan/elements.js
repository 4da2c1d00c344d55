// The three spellings of GS1 data, each split into `[identifier, value]` pairs.
import { identifierAt } from './identifiers.js';

export const SEPARATOR = '\u001d';

// A keyboard has no key for the separator, so a typing scanner can be set to spell it out.
const SEPARATORS = new RegExp(`${SEPARATOR}|␝|<GS>|\\{GS\\}|\\[GS\\]|\\^\\]`);

// Early Digital Links named their fields.
const NAMED_FIELDS = { gtin: '01', lot: '10', exp: '17', ser: '21', cpv: '22' };

/** As a scanner sends it. An unknown identifier ends the list with a pair that will not check. */
export function splitElementString(data) {
  const pairs = [];
  for (let rest of data.split(SEPARATORS)) {
    while (rest) {
      const identifier = identifierAt(rest);
      if (!identifier) return [...pairs, ['', rest]];
      const { ai, fixed, length } = identifier;
      const end = fixed ? ai.length + length : rest.length;
      pairs.push([ai, rest.slice(ai.length, end)]);
      rest = rest.slice(end);
    }
  }
  return pairs;
}

/** As printed under the bars: `(01) 0952… (10) AB12`. A space is never GS1 data. */
export function splitBracketed(data) {
  const parts = data.replace(/ /g, '').split(/\((\d{2,4})\)/);
  return parts.flatMap((ai, index) => (index % 2 ? [[ai, parts[index + 1]]] : []));
}

function unescape(value) {
  try {
    return decodeURIComponent(value);
  } catch {
    return '';
  }
}

const withNumberedFields = (link) =>
  link
    .replace(/\/(gtin|cpv|lot|ser)\/([^/?#]+)/g, (_, name, value) => `/${NAMED_FIELDS[name]}/${value}`)
    .replace(/([?&])(exp)=/, (_, mark, name) => `${mark}${NAMED_FIELDS[name]}=`);

/** A GS1 Digital Link, or null for any other address. Hermes has no complete URL class. */
export function splitDigitalLink(data) {
  const match =
    /^https?:\/\/[^?#]*?(\/(?:01\/\d{8,14}|8018\/\d{18})(?:\/\d{2,4}\/[^/?#]+)*)\/?(?:\?([^#]*))?(?:#.*)?$/i.exec(
      /\/gtin\/\d{8}/.test(data) ? withNumberedFields(data) : data,
    );
  if (!match) return null;
  const [, path, query = ''] = match;
  const pairs = [...path.matchAll(/\/(\d+)\/([^/]+)/g), ...query.matchAll(/(?:^|[&;])(\d{2,4})=([^&;]*)/g)];
  return pairs.map(([, ai, value]) => [
    ai,
    ai === '01' && /^(\d{8}|\d{12,13})$/.test(value) ? value.padStart(14, '0') : unescape(value),
  ]);
}
