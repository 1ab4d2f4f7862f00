import type { Pool } from 'pg';
import { runInTransaction } from '../database/pool.ts';
import { openSource, type ProgressListener } from '../imports/open-source.ts';
import { buildBundledTowns } from './bundled-towns.ts';
import { readGazetteer } from './gazetteer.ts';
import { mergePostalPlaces } from './merge-postal-places.ts';
import { readPostalFile } from './postal-file.ts';
import { lockTowns, replaceTowns } from './replace-towns.ts';

type ImportOptions = {
  /** The directory from which a country code's `XX.zip` is downloaded. */
  downloadBaseUrl: string;
  onProgress?: ProgressListener;
};

/**
 * Rebuilds each country in a GeoNames postal file from its bundled towns and the file's rows.
 * `source` is a path, a URL or a country code. Returns the town count by country code.
 */
export async function importPostal(
  pool: Pool,
  source: string,
  { downloadBaseUrl, onProgress }: ImportOptions,
): Promise<Record<string, number>> {
  const location = /^[A-Z]{2}$/i.test(source)
    ? `${downloadBaseUrl.replace(/\/$/, '')}/${source.toUpperCase()}.zip`
    : source;
  await using file = await openSource(location, onProgress);
  const placesByCountry = await readPostalFile(file);
  const gazetteer = await readGazetteer([...placesByCountry.keys()]);
  return await runInTransaction(pool, async (client) => {
    await lockTowns(client);
    const townCounts: Record<string, number> = {};
    for (const [countryCode, places] of placesByCountry) {
      onProgress?.(`Storing ${countryCode}`);
      const towns = await buildBundledTowns(gazetteer, countryCode);
      mergePostalPlaces(towns, places);
      townCounts[countryCode] = await replaceTowns(client, countryCode, towns);
    }
    await client.query('ANALYZE towns, town_names');
    return townCounts;
  });
}
