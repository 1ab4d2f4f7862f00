import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { createBundledTable } from '../shared-domain/adr-table/table.ts';
import { parseCompleteBamFile } from './bam-file.ts';
import type { AdrVariant } from './schemas.ts';
import { toNameKey } from './spanish-names.ts';
import { formatVariantValues, groupByUnNumber } from './translate.ts';

const referencePath = join(process.env.REFERENCE_DATA_DIRECTORY ?? '', 'adr/ADR25_csv.txt');
const referenceVariants = parseCompleteBamFile(
  new TextDecoder('windows-1252').decode(readFileSync(referencePath)),
);
const referenceEntries = groupByUnNumber(referenceVariants);
const bundledEntries = groupByUnNumber(createBundledTable().variants);

/** Reference names that the bundled table words otherwise. Lowercase text is not part of a name. */
const EQUIVALENT_NAMES: Record<string, string[]> = {
  // English synonyms of one Spanish name, which would be a choice without a difference.
  GASOLINE: [],
  PETROL: [],
  GUNPOWDER: [],
  'ETHANOL AND MOTOR SPIRIT MIXTURE': [],
  'ETHANOL AND PETROL MIXTURE': [],
  'AGENT, BLASTING, TYPE B': [],
  'AGENT, BLASTING, TYPE E': [],
  'SUBSTANCES, EVI, N.O.S.': [],

  'Hay, Straw or Bhusa': ['HAY', 'STRAW'],
  'Carbon dioxide, solid (Dry ice)': ['CARBON DIOXIDE, SOLID'],
  'SOLIDS or mixtures of solids (such as preparations and wastes) CONTAINING FLAMMABLE LIQUID, N.O.S.':
    ['SOLIDS CONTAINING FLAMMABLE LIQUID, N.O.S.'],
  'HYDROGEN PEROXIDE AND PEROXYACETIC ACID MIXTURE with acid(s), water and not more than 5 % peroxyacetic acid, STABILIZED':
    ['HYDROGEN PEROXIDE AND PEROXYACETIC ACID MIXTURE, STABILIZED'],
};

/** Lists the UN numbers for which `getValues` differs between the two tables. */
function findDisagreements(getValues: (variants: AdrVariant[]) => string[]) {
  return [...bundledEntries]
    .map(([unNumber, variants]) => ({
      unNumber,
      bundled: getValues(variants).sort().join('; '),
      reference: getValues(referenceEntries.get(unNumber) ?? [])
        .sort()
        .join('; '),
    }))
    .filter(({ bundled, reference }) => bundled !== reference);
}

describe('the bundled ADR table against the reference file', () => {
  test('has every variant of each of its UN numbers, with the same values', () => {
    expect(findDisagreements((variants) => variants.map(formatVariantValues))).toEqual([]);
  });

  test('has the same English names in each variant', () => {
    const getNames = (variants: AdrVariant[]) =>
      variants.flatMap((variant) =>
        variant.names
          .flatMap(({ en }) => EQUIVALENT_NAMES[en] ?? [en])
          .map((name) => `${formatVariantValues(variant)} ${toNameKey(name)}`),
      );
    expect(findDisagreements(getNames)).toEqual([]);
  });

  test('has every prohibited entry', () => {
    const missingVariants = referenceVariants.filter(
      ({ status, unNumber }) => status === 'prohibited' && !bundledEntries.has(unNumber),
    );
    expect(missingVariants).toEqual([]);
  });
});
