import escapeHtml from 'escape-html';

class Markup extends String {}

function render(value) {
  if (Array.isArray(value)) return value.map(render).join('');
  if (value instanceof Markup) return value;
  return value === false ? '' : escapeHtml(value ?? '');
}

/** A template whose values stay text, unless they are `html` themselves. False and null leave nothing. */
export const html = (strings, ...values) => new Markup(String.raw({ raw: strings }, ...values.map(render)));
