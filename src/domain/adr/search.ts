import sortBy from 'lodash/sortBy';
import { toSearchText } from '../text';
import type { AdrVariant, BilingualText } from './table';
import { parseUnNumber } from './un-number';

/** One name of one UN number, with the variants that have that name. */
export type AdrSearchResult = { unNumber: string; name: BilingualText; variants: AdrVariant[] };

/** Both texts start and end with a space, so that a word's edges can be matched. */
export type SearchItem = { result: AdrSearchResult; nameText: string; fullText: string };

const MAX_RESULT_COUNT = 50;
const IGNORED_WORDS = new Set(['de', 'del', 'la', 'el', 'en', 'para', 'of', 'un', 'onu']);

function includesAll(text: string, parts: string[]): boolean {
  return parts.every((part) => text.includes(part));
}

/** `variants` must hold every variant of each of its UN numbers. */
export function createSearchItems(variants: AdrVariant[]): SearchItem[] {
  const items = new Map<string, SearchItem>();
  for (const variant of variants) {
    for (const name of variant.names) {
      const { unNumber, keywords } = variant;
      const item = items.get(unNumber + name.en);
      if (item) {
        item.result.variants.push(variant);
        continue;
      }
      const nameText = ` ${toSearchText(name.es)} | ${toSearchText(name.en)} `;
      items.set(unNumber + name.en, {
        result: { unNumber, name, variants: [variant] },
        nameText,
        fullText: `${nameText}${toSearchText(keywords)} ${unNumber.slice(2)} `,
      });
    }
  }
  return [...items.values()];
}

/** Searches by name, keyword or number. It ignores accents, case and word order. */
export function searchEntries(items: SearchItem[], query: string): AdrSearchResult[] {
  const words = toSearchText(parseUnNumber(query)?.slice(2) ?? query)
    .split(' ')
    .filter((word) => word && !IGNORED_WORDS.has(word));
  if (words.length === 0) return [];
  const stems = words.map((word) => word.replace(/^(.{4,}?)e?s$/, '$1'));
  const wholeName = ` ${words.join(' ')} |`;
  const wholeWords = words.map((word) => ` ${word} `);
  const wordStarts = stems.map((stem) => ` ${stem}`);

  function getRank({ nameText, fullText }: SearchItem): number {
    if (!includesAll(fullText, wordStarts)) return 4;
    if (nameText.startsWith(wholeName)) return 0;
    if (includesAll(nameText, wholeWords)) return 1;
    return includesAll(fullText, wholeWords) ? 2 : 3;
  }
  const matches = items.filter(({ fullText }) => includesAll(fullText, stems));
  // Common goods, which have a Spanish name, come first among equal matches.
  return sortBy(matches, getRank, ({ result }) => result.name.es === '')
    .slice(0, MAX_RESULT_COUNT)
    .map((item) => item.result);
}
