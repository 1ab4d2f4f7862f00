import type { SourceFile } from '../imports/open-source.ts';
import { parseCoordinates, type Coordinates } from '../postal/coordinates.ts';
import type { Stop } from './replace-stops.ts';
import type { SecurityFeature } from './schemas.ts';
import { TRUCK_HEIGHT_M } from './truck-limits.ts';
import { findElements, findTexts, readXmlElements, type XmlElement } from './xml-elements.ts';

const TRUCK_VEHICLE_TYPES = ['lorry', 'articulatedVehicle', 'heavyGoodsVehicle'];
const COVERED_LAYOUTS = [
  'multiStorey',
  'underground',
  'undergroundAndMultiStorey',
  'automatedParkingGarage',
];

const SECURITY_FEATURES: Record<SecurityFeature, RegExp> = {
  certified: /^securityLevel[1-5]$/,
  guard: /^(securityStaff|externalSecurity|guard24hours|dog|onSite|controlCentreOnSite|patrol)$/,
  cctv: /^cctv$/,
  accessControl: /^(barriers?|accessControl)$/,
  fence: /^fences$/,
  lighting: /^(lighting|floodLight)$/,
};

function getChildren(element: XmlElement, ...names: string[]): XmlElement[] {
  return element.children.filter((child) => names.includes(child.name));
}

function findPosition(element: XmlElement): Coordinates | undefined {
  const [lat] = findTexts(element, 'latitude');
  const [lng] = findTexts(element, 'longitude');
  const position = parseCoordinates(lat, lng);
  if (!position && [lat, lng].some((degrees) => Number(degrees ?? 0) !== 0)) {
    throw new Error(`Line ${element.line}: "${lat}", "${lng}" are not a latitude and a longitude`);
  }
  return position;
}

function findTruckTypes(element: XmlElement, ...path: string[]): string[] {
  return findTexts(element, ...path, 'vehicleType').filter((type) =>
    TRUCK_VEHICLE_TYPES.includes(type),
  );
}

/** True if the element is reserved for other vehicles or for low ones, or prohibits trucks. */
function excludesTrucks(element: XmlElement): boolean {
  const isReservedForOthers = getChildren(element, 'onlyAssignedParking').some(
    (assignment) =>
      (findTexts(assignment, 'vehicleType').length > 0 &&
        findTruckTypes(assignment).length === 0) ||
      findElements(assignment, 'heightCharacteristic').some(
        (limit) =>
          findTexts(limit, 'comparisonOperator')[0]?.startsWith('less') &&
          Number(findTexts(limit, 'vehicleHeight')[0]) < TRUCK_HEIGHT_M,
      ),
  );
  const hasLowLimit = getChildren(element, 'maximumParkingSpaceDimension', 'accessDimension').some(
    (dimension) => Number(findTexts(dimension, 'dimensionHeight')[0]) < TRUCK_HEIGHT_M,
  );
  const prohibitsTrucks = getChildren(element, 'prohibitedParking').some(
    (prohibition) => findTruckTypes(prohibition).length > 0,
  );
  return isReservedForOthers || hasLowLimit || prohibitsTrucks;
}

/** InterUrbanParkingSite is the record type of the EU's truck parking profile. */
function isTruckAccessible(record: XmlElement): boolean {
  const hasTruckSpaces = ['onlyAssignedParking', 'assignedParkingAmongOthers'].some(
    (assignment) => findTruckTypes(record, assignment).length > 0,
  );
  const isForTrucks =
    hasTruckSpaces ||
    findTexts(record, 'parkingUsageScenario').includes('truckParking') ||
    Boolean(record.attributes.type?.endsWith('InterUrbanParkingSite'));
  const isCovered = findTexts(record, 'parkingLayout').some((layout) =>
    COVERED_LAYOUTS.includes(layout),
  );
  return isForTrucks && !isCovered && !excludesTrucks(record);
}

function getSecurityFeatures(record: XmlElement): SecurityFeature[] {
  const values = [
    'parkingSecurity',
    'parkingSupervision',
    'labelSecurityLevel',
    'accessEquipment',
  ].flatMap((name) => findTexts(record, name));
  return (Object.keys(SECURITY_FEATURES) as SecurityFeature[]).filter((feature) =>
    values.some((value) => SECURITY_FEATURES[feature].test(value)),
  );
}

function toStop(record: XmlElement, id: string): Stop | undefined {
  const entrance = findElements(record, 'parkingAccess')
    .filter((access) =>
      findTexts(access, 'accessCategory').some((category) =>
        category.startsWith('vehicleEntrance'),
      ),
    )
    .filter((access) => !excludesTrucks(access))
    .map(findPosition)
    .find(Boolean);
  const position = getChildren(record, 'parkingLocation').map(findPosition)[0] ?? entrance;
  if (!position) return undefined;
  const isAlwaysOpen = getChildren(record, 'openingTimes').some((times) =>
    findTexts(times, 'available24hours').includes('true'),
  );
  return {
    id,
    kind: 'parking',
    name: findTexts(record, 'parkingName', 'value')[0] ?? '',
    ...position,
    entrance,
    truckAccessible: isTruckAccessible(record),
    securityFeatures: getSecurityFeatures(record),
    openingHours: isAlwaysOpen ? '24/7' : undefined,
  };
}

/** Reads a DATEX II v2 parking table. A record without any coordinates is left out. */
export async function* readDatexStops(file: SourceFile, source: string): AsyncGenerator<Stop> {
  let recordCount = 0;
  for await (const record of readXmlElements(file.createStream(), 'parkingRecord')) {
    recordCount += 1;
    // The records' own ids are not unique.
    const stop = toStop(record, `${source}/${recordCount}`);
    if (stop) yield stop;
  }
  if (recordCount === 0)
    throw new Error('Expected a DATEX II v2 parking table, found no parkingRecord');
}
