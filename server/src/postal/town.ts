import type { Coordinates } from './coordinates.ts';
import { getSearchKeys } from './names.ts';

export type Town = Coordinates & {
  name: string;
  /** Names as current as `name`, such as that in the other official language. */
  otherNames: string[];
  /** Older and foreign names. */
  alternateNames: string[];
  province: string;
  population: number;
  /** The main code comes first. */
  postalCodes: string[];
  /** INE's code, in Spain. */
  municipalityCode?: string;
  /** A district or hamlet. */
  isMinor: boolean;
  isPositionEstimated: boolean;
};

export function createTown(
  fields: Pick<Town, 'name' | 'province' | 'lat' | 'lng'> & Partial<Town>,
): Town {
  return {
    otherNames: [],
    alternateNames: [],
    population: 0,
    postalCodes: [],
    isMinor: false,
    isPositionEstimated: false,
    ...fields,
  };
}

/** Returns the towns under each search key of each of their names. */
export function indexTownsByKey(towns: readonly Town[]): Map<string, Town[]> {
  const townsByKey = new Map<string, Town[]>();
  for (const town of towns) addTownToIndex(townsByKey, town);
  return townsByKey;
}

export function addTownToIndex(townsByKey: Map<string, Town[]>, town: Town): void {
  const names = [town.name, ...town.otherNames, ...town.alternateNames];
  for (const key of new Set(names.flatMap(getSearchKeys))) {
    townsByKey.set(key, [...(townsByKey.get(key) ?? []), town]);
  }
}

export function findTownsByNames(townsByKey: Map<string, Town[]>, names: string[]): Town[] {
  return names.flatMap(getSearchKeys).flatMap((key) => townsByKey.get(key) ?? []);
}
