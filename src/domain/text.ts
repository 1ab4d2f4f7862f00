import { toSearchText } from '../../server/src/shared-domain/text';

export { toSearchText };

/** Composes accents, drops control and zero-width characters, and collapses spaces. */
export function cleanText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[^\S\n]/g, ' ')
    .replace(/(?!\n)[\p{Cc}\p{Cf}\p{Cs}]/gu, '')
    .replace(/ {2,}/g, ' ')
    .trim();
}

/** Returns a predicate on search texts that requires every word of `query`, in any order. */
export function createSearchMatcher(query: string): (searchText: string) => boolean {
  const words = toSearchText(query).split(' ');
  return (searchText) => words.every((word) => searchText.includes(word));
}

/** Joins the parts that are not empty. */
export function joinParts(
  parts: readonly (string | undefined | false)[],
  separator = ' · ',
): string {
  return parts.filter(Boolean).join(separator);
}
