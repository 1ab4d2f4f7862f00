import type { Queryable } from '../database/pool.ts';
import { insertRows } from '../imports/insert-rows.ts';
import { formatPoint } from './coordinates.ts';
import { getSearchKeys } from './names.ts';
import type { Town } from './town.ts';

// Elsewhere a town's name can be the English one (Lisbon), so a match is shown as it is spelled.
const COUNTRIES_WITH_OFFICIAL_NAMES = ['ES', 'FR'];

function* toNameRows(countryCode: string, towns: readonly Town[]) {
  const hasOfficialNames = COUNTRIES_WITH_OFFICIAL_NAMES.includes(countryCode);
  for (const [townId, town] of towns.entries()) {
    const currentNames = [town.name, ...town.otherNames];
    const seenKeys = new Set<string>();
    for (const name of [...currentNames, ...town.alternateNames]) {
      for (const key of getSearchKeys(name)) {
        if (seenKeys.has(key)) continue;
        seenKeys.add(key);
        yield {
          country_code: countryCode,
          search_key: key,
          town_id: townId,
          display_name: hasOfficialNames ? town.name : name,
          is_primary: !town.isMinor && currentNames.includes(name),
          population: town.population,
        };
      }
    }
  }
}

/** Makes other writers wait until the transaction ends. Searches go on. */
export async function lockTowns(transaction: Queryable): Promise<void> {
  await transaction.query('LOCK TABLE towns IN SHARE ROW EXCLUSIVE MODE');
}

/** Returns the number of towns stored. */
export async function replaceTowns(
  transaction: Queryable,
  countryCode: string,
  towns: readonly Town[],
): Promise<number> {
  await transaction.query('DELETE FROM town_names WHERE country_code = $1', [countryCode]);
  await transaction.query('DELETE FROM towns WHERE country_code = $1', [countryCode]);
  await insertRows(transaction, 'town_names', toNameRows(countryCode, towns));
  const townRows = towns.map((town, id) => ({
    country_code: countryCode,
    id,
    name: town.name,
    province: town.province,
    population: town.population,
    position: formatPoint(town),
    is_locatable: !town.isMinor && !town.isPositionEstimated,
    postal_codes: town.postalCodes,
  }));
  return insertRows(transaction, 'towns', townRows);
}
