import escape from 'lodash/escape';

/** Markup that is safe to print. Only the `html` tag makes it, so user text is always escaped. */
class Markup {
  constructor(readonly source: string) {}
}

export type Html = Markup;
export type Content = Html | string | number | false | undefined | readonly Content[];

function serializeContent(content: Content): string {
  if (content === undefined || content === false) return '';
  if (content instanceof Markup) return content.source;
  if (typeof content === 'object') return content.map(serializeContent).join('');
  return escape(String(content).normalize('NFC')).replace(/\n+/g, '<br>');
}

/** Escapes every interpolated string. `false` and `undefined` print nothing. */
export function html(literals: TemplateStringsArray, ...contents: Content[]): Html {
  return new Markup(
    literals.map((literal, index) => literal + serializeContent(contents[index])).join(''),
  );
}
