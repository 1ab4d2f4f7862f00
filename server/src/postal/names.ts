import { toSearchText } from '../shared-domain/text.ts';

const ARTICLE = "(?:el|la|los|las|els|les|le|es|sa|ses|o|a|os|as|il|[ls]['’´`]?)";
const TRAILING_ARTICLE_PATTERN = new RegExp(`^(.+?)\\s*[,(]\\s*(${ARTICLE})\\)?\\s*$`, 'i');
const LEADING_ARTICLE_PATTERN = new RegExp(`^${ARTICLE} `);
const CONNECTOR_PATTERN = /(?<= )(?:De|Del|La|Las|Los|El|Y|I|En|Da|Do|D')(?= |(?<='))/g;

const ABBREVIATIONS: [pattern: RegExp, expansions: string[]][] = [
  [/\bst\b/i, ['saint', 'sant', 'sankt']],
  [/\bste\b/i, ['sainte']],
  [/\bsta\b/i, ['santa']],
  [/\bsto\b/i, ['santo']],
  [/\bs\./i, ['san ', 'sant ', 'sao ']],
];

/** Turns "Ejido, El" and "Ejido (El)" into "El Ejido". */
function moveArticleToFront(name: string): string {
  if (!/[,(]/.test(name)) return name;
  const [, noun, article] = TRAILING_ARTICLE_PATTERN.exec(name) ?? [];
  if (!noun || !article) return name;
  return /\p{L}$/u.test(article) ? `${article} ${noun}` : `${article}${noun}`;
}

function removeParentheses(name: string): string {
  return name.replace(/\([^()]*\)/g, ' ').trim();
}

function toPlainWords(name: string): string {
  return toSearchText(moveArticleToFront(name));
}

export function hasArticle(name: string): boolean {
  return LEADING_ARTICLE_PATTERN.test(toPlainWords(name));
}

/** Returns the form in which names are compared: without case, accents, spacing or article. */
export function toSearchKey(name: string): string {
  return toPlainWords(name).replace(LEADING_ARTICLE_PATTERN, '').replaceAll(' ', '');
}

/** Returns the keys of a name, of its form without parentheses, and of each bilingual half. */
export function getSearchKeys(name: string): string[] {
  if (!/[/(]/.test(name)) return [toSearchKey(name)].filter(Boolean);
  const bareName = removeParentheses(name);
  return [...new Set([name, bareName, ...bareName.split('/')].map(toSearchKey))].filter(Boolean);
}

/** Returns the keys to try when a query such as "St Etienne" or "Getafe, Madrid" finds nothing. */
export function getFallbackSearchKeys(query: string): string[] {
  const expandedQueries = ABBREVIATIONS.flatMap(([pattern, expansions]) =>
    expansions.map((expansion) => query.replace(pattern, expansion)),
  );
  const [beforeComma = ''] = query.split(',');
  const withoutPostalCode = query.replace(/\d+/g, '');
  const keys = new Set([beforeComma, withoutPostalCode, ...expandedQueries].flatMap(getSearchKeys));
  keys.delete(toSearchKey(query));
  return [...keys];
}

/** Turns GeoNames' "Hospitalet De Llobregat, L' (Casco)" into "L'Hospitalet de Llobregat". */
export function formatSpanishPlaceName(name: string): string {
  const bareName = removeParentheses(moveArticleToFront(name)) || name;
  return bareName
    .split('/')
    .map((part) =>
      moveArticleToFront(part.trim()).replace(CONNECTOR_PATTERN, (word) => word.toLowerCase()),
    )
    .join('/');
}
