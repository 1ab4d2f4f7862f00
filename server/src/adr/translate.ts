import { createBundledTable } from '../shared-domain/adr-table/table.ts';
import type { AdrVariant } from './schemas.ts';
import { toNameKey, type SpanishName } from './spanish-names.ts';

/** The values that a variant puts on a document, besides its name. */
export function formatVariantValues(variant: AdrVariant): string {
  return [
    variant.status,
    variant.hazardClass,
    variant.classificationCode,
    variant.packingGroup,
    variant.labels.join('+'),
    variant.tunnelCode,
    variant.transportCategory,
    variant.specialProvision640,
    variant.needsChemicalName ? '274' : '',
  ].join('|');
}

export function groupByUnNumber<Item extends { unNumber: string }>(items: Item[]) {
  return Map.groupBy(items, (item) => item.unNumber);
}

function hasSameName(first: AdrVariant, second: AdrVariant): boolean {
  return first.names.some((name) =>
    second.names.some((otherName) => toNameKey(otherName.en) === toNameKey(name.en)),
  );
}

/** Takes the texts, never the values, from the bundled variants of the same UN number. */
function applyBundledTexts(variants: AdrVariant[], bundledVariants: AdrVariant[]): AdrVariant[] {
  // Several variants can have equal values. Both tables list those in Table A's order.
  const unusedVariants = new Set(bundledVariants);
  return variants.map((variant) => {
    const candidates = [...unusedVariants].filter(
      (bundled) => formatVariantValues(bundled) === formatVariantValues(variant),
    );
    const equalVariant =
      candidates.find((bundled) => hasSameName(bundled, variant)) ?? candidates[0];
    if (equalVariant) unusedVariants.delete(equalVariant);
    const namedVariant =
      equalVariant ?? bundledVariants.find((bundled) => hasSameName(bundled, variant));
    if (!namedVariant) return variant;
    const { names, keywords } = namedVariant;
    return { ...variant, names, keywords, description: (equalVariant ?? variant).description };
  });
}

/** Returns the English name that `spanishName` translates, if exactly one fits. */
function findEnglishName(variants: AdrVariant[], spanishName: SpanishName): string | undefined {
  const englishNames = new Set(variants.flatMap(({ names }) => names.map(({ en }) => en)));
  const matches = [...englishNames].filter(
    (name) => !spanishName.englishName || toNameKey(name) === toNameKey(spanishName.englishName),
  );
  return matches.length === 1 ? matches[0] : undefined;
}

/** Adds the bundled table's texts to imported variants, and then the operator's Spanish names. */
export function translateVariants(
  importedVariants: AdrVariant[],
  spanishNames: SpanishName[],
): { variants: AdrVariant[]; skippedNames: SpanishName[] } {
  const bundledEntries = groupByUnNumber(createBundledTable().variants);
  const entries = groupByUnNumber(importedVariants);
  for (const [unNumber, variants] of entries) {
    entries.set(unNumber, applyBundledTexts(variants, bundledEntries.get(unNumber) ?? []));
  }

  const translations = new Map<string, string>();
  const skippedNames: SpanishName[] = [];
  for (const name of spanishNames) {
    const englishName = findEnglishName(entries.get(name.unNumber) ?? [], name);
    if (englishName === undefined) skippedNames.push(name);
    else translations.set(name.unNumber + englishName, name.spanishName);
  }
  const variants = [...entries.values()].flat().map((variant) => ({
    ...variant,
    names: variant.names.map(({ es, en }) => ({
      es: translations.get(variant.unNumber + en) ?? es,
      en,
    })),
  }));
  return { variants, skippedNames };
}
