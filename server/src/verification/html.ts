/** Markup that `html` inserts without escaping. */
export type Html = { markup: string };

type Value = Html | Html[] | string | number | false | undefined;

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function renderValue(value: Value): string {
  if (value === undefined || value === false) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag that escapes text values, and renders nothing for false and undefined. */
export function html(literals: TemplateStringsArray, ...values: Value[]): Html {
  let markup = '';
  literals.forEach((literal, index) => (markup += literal + renderValue(values[index])));
  return { markup };
}
