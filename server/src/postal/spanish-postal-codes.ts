import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { parseCoordinates } from './coordinates.ts';
import { getSpanishProvince } from './provinces.ts';
import { createTown, findTownsByNames, indexTownsByKey, type Town } from './town.ts';

/** `lat`, `lng` and `population` are empty unless the gazetteer lacks the town. */
type TableRow = Record<
  'name' | 'postalCodes' | 'otherNames' | 'lat' | 'lng' | 'population',
  string
>;

/** Expands "28001-28003" into its three codes, and "28001" into itself. */
function expandCodeRange(range: string): string[] {
  const [first = 0, last = first] = range.split('-').map(Number);
  return Array.from({ length: last - first + 1 }, (_, index) =>
    String(first + index).padStart(5, '0'),
  );
}

function appendTown(towns: Town[], row: TableRow): Town {
  const position = parseCoordinates(row.lat, row.lng);
  if (!position) throw new Error(`spanish-postal-codes.csv: "${row.name}" needs lat and lng`);
  const province = getSpanishProvince(row.postalCodes);
  const town = createTown({
    name: row.name,
    province,
    population: Number(row.population),
    ...position,
  });
  towns.push(town);
  return town;
}

/** Gives the towns in the bundled table their name and codes. */
export async function applySpanishPostalCodes(towns: Town[]): Promise<void> {
  const table = await readFile(join(import.meta.dirname, 'data/spanish-postal-codes.csv'));
  const townsByKey = indexTownsByKey(towns);
  for (const row of parse<TableRow>(table, { columns: true })) {
    const otherNames = row.otherNames.split('|').filter(Boolean);
    const [knownTown] = findTownsByNames(townsByKey, [row.name, ...otherNames])
      .filter(({ municipalityCode }) => municipalityCode?.startsWith(row.postalCodes.slice(0, 2)))
      .sort((first, second) => second.population - first.population);
    const town = knownTown ?? appendTown(towns, row);
    town.otherNames = [town.name, ...otherNames];
    town.name = row.name;
    town.postalCodes = row.postalCodes.split(' ').flatMap(expandCodeRange);
  }
}
