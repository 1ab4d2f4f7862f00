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

function escapeText(text: string): string {
  // Most text needs no escaping, and the test is several times faster than the replacement.
  if (!/[&<>"']/.test(text)) return text;
  return text.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

function renderValue(value: Value): string {
  if (value === undefined || value === false) return '';
  if (Array.isArray(value)) return value.reduce((markup, item) => markup + item.markup, '');
  return typeof value === 'object' ? value.markup : escapeText(String(value));
}

/** A template tag that escapes text values, and renders nothing for false and undefined. */
export function html(literals: TemplateStringsArray, ...values: Value[]): Html {
  let markup = '';
  for (let index = 0; index < literals.length; index++) {
    markup += literals[index] + renderValue(values[index]);
  }
  return { markup };
}
