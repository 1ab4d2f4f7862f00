import type { Pool } from 'pg';
import { runInTransaction } from '../database/pool.ts';
import { BUNDLED_COUNTRY_CODES } from './countries.ts';
import { buildFrenchTowns } from './french-communes.ts';
import { readGazetteer, type Gazetteer } from './gazetteer.ts';
import { getProvince } from './provinces.ts';
import { lockTowns, replaceTowns } from './replace-towns.ts';
import { applySpanishPostalCodes } from './spanish-postal-codes.ts';
import { createTown, type Town } from './town.ts';

const DISTRICT_FEATURE_CODE = 'PPLX';

/** Returns what is known of a country's towns without an import. */
export async function buildBundledTowns(
  gazetteer: Gazetteer,
  countryCode: string,
): Promise<Town[]> {
  const entries = gazetteer.get(countryCode) ?? [];
  if (countryCode === 'FR') return buildFrenchTowns(entries);
  const isSpain = countryCode === 'ES';
  const towns = entries.map((entry) =>
    createTown({
      name: entry.name,
      alternateNames: entry.alternateNames,
      province: getProvince(countryCode, entry),
      // Madrid's district of Salamanca must not outrank the city of that name.
      population: entry.featureCode === DISTRICT_FEATURE_CODE ? 0 : entry.population,
      municipalityCode: isSpain ? entry.adminCodes[2] : undefined,
      lat: entry.lat,
      lng: entry.lng,
      isMinor: entry.featureCode === DISTRICT_FEATURE_CODE,
    }),
  );
  if (isSpain) await applySpanishPostalCodes(towns);
  return towns;
}

/**
 * Stores the bundled towns of each country that has none, and returns the number stored. That
 * takes seconds on a new database, so it is not part of the SQL migrations.
 */
export async function loadBundledTowns(
  pool: Pool,
  countryCodes = BUNDLED_COUNTRY_CODES,
): Promise<number> {
  return runInTransaction(pool, async (client) => {
    await lockTowns(client);
    const { rows } = await client.query<{ code: string }>(
      `SELECT code FROM unnest($1::text[]) AS code
       WHERE (SELECT min(id) FROM towns WHERE country_code = code) IS NULL`,
      [countryCodes],
    );
    if (rows.length === 0) return 0;
    const gazetteer = await readGazetteer(rows.map(({ code }) => code));
    let townCount = 0;
    for (const code of gazetteer.keys()) {
      townCount += await replaceTowns(client, code, await buildBundledTowns(gazetteer, code));
    }
    await client.query('ANALYZE towns, town_names');
    return townCount;
  });
}
