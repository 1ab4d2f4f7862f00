import { getCentroid, getDistanceKm } from './coordinates.ts';
import { getSearchKeys } from './names.ts';
import type { PostalPlace } from './postal-file.ts';
import {
  addTownToIndex,
  createTown,
  findTownsByNames,
  indexTownsByKey,
  type Town,
} from './town.ts';

/** The postal files' coordinates are sometimes 10 km off. */
const MAX_POSITION_ERROR_KM = 20;

function findTownInMunicipality(namesakes: Town[], place: PostalPlace): Town | undefined {
  return namesakes
    .filter((town) => town.municipalityCode === place.municipalityCode)
    .sort((first, second) => second.population - first.population)[0];
}

function findNearbyTown(namesakes: Town[], place: PostalPlace): Town | undefined {
  const position = getCentroid(place.positions);
  return namesakes
    .filter((town) => getDistanceKm(town, position) <= MAX_POSITION_ERROR_KM)
    .sort((first, second) => getDistanceKm(first, position) - getDistanceKm(second, position))[0];
}

/**
 * Both sources file some Spanish towns under a neighbouring municipality (El Ejido under Almería).
 * A town without a namesake in its own municipality moves to that of one in its province.
 */
function alignMunicipalityCodes(towns: readonly Town[], places: readonly PostalPlace[]): void {
  const placesByKey = Map.groupBy(
    places.flatMap((place) => getSearchKeys(place.name).map((key) => ({ key, place }))),
    ({ key }) => key,
  );
  for (const town of towns) {
    const namesakes = [town.name, ...town.otherNames]
      .flatMap(getSearchKeys)
      .flatMap((key) => placesByKey.get(key) ?? [])
      .map(({ place }) => place)
      .filter((place) => place.municipalityCode && place.province === town.province);
    const namesake =
      namesakes.find((place) => place.isMunicipality) ??
      namesakes.find((place) => place.municipalityCode === town.municipalityCode) ??
      namesakes[0];
    if (namesake) town.municipalityCode = namesake.municipalityCode;
  }
}

/**
 * Adds the places' codes to `towns`, after the codes that they have, and appends the places that
 * are not among them. A new place without coordinates is left out.
 */
export function mergePostalPlaces(towns: Town[], places: readonly PostalPlace[]): void {
  alignMunicipalityCodes(towns, places);
  const townsByKey = indexTownsByKey(towns);
  // Municipalities come last, so that a town's own code precedes those of its hamlets.
  const orderedPlaces = places.toSorted(
    (first, second) => Number(first.isMunicipality) - Number(second.isMunicipality),
  );
  for (const place of orderedPlaces) {
    const { name, province, municipalityCode } = place;
    const findTown = municipalityCode ? findTownInMunicipality : findNearbyTown;
    let town = findTown(findTownsByNames(townsByKey, [name]), place);
    if (!town) {
      if (place.positions.length === 0) continue;
      const position = getCentroid(place.positions);
      town = createTown({
        name,
        province,
        municipalityCode,
        ...position,
        isMinor: true,
        isPositionEstimated: true,
      });
      towns.push(town);
      addTownToIndex(townsByKey, town);
    }
    town.postalCodes = [...new Set([...town.postalCodes, ...[...place.postalCodes].sort()])];
    town.alternateNames.push(name);
    // The gazetteer has only the two-letter codes of Italy's provinces.
    if (town.province.length <= 2) town.province = province;
    if (place.isMunicipality) town.isMinor = false;
  }
}
