import type { Queryable } from '../database/pool.ts';
import { formatBoundingBox, getDistanceKm, type Coordinates } from './coordinates.ts';
import { getFallbackSearchKeys, hasArticle, toSearchKey } from './names.ts';
import type { TownCandidate } from './schemas.ts';

const MAX_NAME_LENGTH = 100;
/** The length of the prefix in the index town_names_prefix. */
const MIN_PREFIX_LENGTH = 2;
const MAX_COMPLETION_COUNT = 8;
const MAX_NAMESAKE_COUNT = 40;
/** A large town has many names with one prefix, so more names than towns are read. */
const MAX_COMPLETED_NAME_COUNT = 48;
const MAX_POSTAL_CODE_COUNT = 200;
/** A secondary name makes a query ambiguous unless another match is this many times larger. */
const DOMINANT_POPULATION_RATIO = 2;
const NEAREST_TOWN_RADIUS_KM = 30;
const URBAN_POPULATION_PER_KM2 = 10_000;

type TownRow = Coordinates & {
  town: string;
  province: string;
  countryCode: string;
  postalCodes: string[];
  population: number;
};
type MatchRow = TownRow & { isWholeName: boolean; isPrimary: boolean };

const TOWN_COLUMNS = `province, towns.country_code AS "countryCode", towns.population,
  postal_codes[1:${MAX_POSTAL_CODE_COUNT}] AS "postalCodes", position[1] AS lat, position[0] AS lng`;

function toCandidate(row: TownRow, isExactMatch: boolean): TownCandidate {
  const { town, province, countryCode, lat, lng } = row;
  const [postalCode = '', ...otherPostalCodes] = row.postalCodes;
  return { town, province, countryCode, postalCode, otherPostalCodes, lat, lng, isExactMatch };
}

/** Returns the towns with a name whose key is in `keys` or starts with `prefix`. */
async function findMatches(
  database: Queryable,
  countryCode: string,
  keys: string[],
  prefix: string,
): Promise<MatchRow[]> {
  const { rows } = await database.query<MatchRow>(
    `WITH names AS (
       (SELECT *, true AS is_whole FROM town_names WHERE country_code = $1 AND search_key = ANY($2)
        ORDER BY is_primary DESC, population DESC LIMIT ${MAX_NAMESAKE_COUNT})
       UNION ALL
       (SELECT *, false FROM town_names
        WHERE country_code = $1 AND length($3) >= ${MIN_PREFIX_LENGTH}
          AND left(search_key, ${MIN_PREFIX_LENGTH}) = left($3, ${MIN_PREFIX_LENGTH})
          AND search_key > $3 AND search_key < $3 || chr(1114111)
        ORDER BY population DESC LIMIT ${MAX_COMPLETED_NAME_COUNT})
     ), best_names AS (
       SELECT DISTINCT ON (town_id) * FROM names
       ORDER BY town_id, is_whole DESC, is_primary DESC, search_key
     )
     SELECT display_name AS town, is_whole AS "isWholeName", is_primary AS "isPrimary", ${TOWN_COLUMNS}
     FROM best_names JOIN towns ON towns.country_code = $1 AND id = town_id
     ORDER BY is_whole OR is_primary DESC, towns.population DESC, is_primary DESC, province, id`,
    [countryCode, keys, prefix],
  );
  return rows;
}

function rankMatches(query: string, matches: MatchRow[]): TownCandidate[] {
  const namesakes = matches.filter((match) => match.isWholeName);
  const topPopulation = namesakes[0]?.population ?? 0;
  const exactMatches = namesakes.filter(
    (match) =>
      // "Granada" is a secondary name of La Granada.
      (match.isPrimary && hasArticle(match.town) === hasArticle(query)) ||
      match.population * DOMINANT_POPULATION_RATIO >= topPopulation,
  );
  const completions = matches.filter((match) => !match.isWholeName).slice(0, MAX_COMPLETION_COUNT);
  const otherMatches = matches.filter(
    (match) => completions.includes(match) || (match.isWholeName && !exactMatches.includes(match)),
  );
  return [
    ...exactMatches.map((match) => toCandidate(match, true)),
    ...otherMatches.map((match) => toCandidate(match, false)),
  ];
}

export async function searchTowns(
  database: Queryable,
  countryCode: string,
  query: string,
): Promise<TownCandidate[]> {
  if (query.length > MAX_NAME_LENGTH) return [];
  const key = toSearchKey(query);
  const matches = await findMatches(database, countryCode, [key], key);
  const fallbackKeys = matches.length === 0 ? getFallbackSearchKeys(query) : [];
  const [fallbackPrefix] = fallbackKeys;
  return rankMatches(
    query,
    fallbackPrefix
      ? await findMatches(database, countryCode, fallbackKeys, fallbackPrefix)
      : matches,
  );
}

/** Measures to each town's estimated edge, so that a city's outskirts resolve to the city. */
export async function findNearestTown(
  database: Queryable,
  position: Coordinates,
): Promise<TownCandidate | undefined> {
  const { rows } = await database.query<TownRow>(
    `SELECT name AS town, ${TOWN_COLUMNS} FROM towns WHERE is_locatable AND position <@ $1::box`,
    [formatBoundingBox(position, NEAREST_TOWN_RADIUS_KM)],
  );
  const getEdgeDistanceKm = (row: TownRow) =>
    getDistanceKm(position, row) - Math.sqrt(row.population / URBAN_POPULATION_PER_KM2 / Math.PI);
  const [nearest] = rows.sort(
    (first, second) => getEdgeDistanceKm(first) - getEdgeDistanceKm(second),
  );
  return nearest && toCandidate(nearest, true);
}
