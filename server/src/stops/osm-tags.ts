import type { Stop } from './replace-stops.ts';
import type { SecurityFeature } from './schemas.ts';
import { LIGHT_TRUCK_WEIGHT_T, TRUCK_HEIGHT_M } from './truck-limits.ts';

export type Tags = Partial<Record<string, string>>;
export type StopDetails = Omit<Stop, 'id' | 'lat' | 'lng' | 'entrance'>;

const METRES_PER_INCH = 0.0254;
const MAX_TAG_LENGTH = 255;
const PERMITTED_VALUES = ['yes', 'designated', 'only', 'customers', 'permissive', 'destination'];
const CLOSED_ACCESS_VALUES = ['no', 'private', 'permit', 'delivery', 'employees'];
const COVERED_PARKING_TYPES = [
  'underground',
  'multi-storey',
  'rooftop',
  'garage_boxes',
  'carports',
];

function isOneOf(value: string | undefined, values: readonly string[]): boolean {
  return values.includes(value ?? '');
}

function isAffirmative(value: string | undefined): boolean {
  return value !== undefined && !isOneOf(value, ['no', 'none', '0']);
}

/** Parses "3,5 m", 12'6" and "3500 kg" into metres or tonnes. Returns NaN for "none" and the like. */
function parseLimit(value = ''): number {
  const [, feet, inches = 0] = /^(\d+)'\s*(\d+)?/.exec(value) ?? [];
  if (feet) return (Number(feet) * 12 + Number(inches)) * METRES_PER_INCH;
  return Number.parseFloat(value.replace(',', '.')) / (/kg$/i.test(value) ? 1000 : 1);
}

/** True if the tags of a site, or of one of its entrances, keep trucks out. */
export function excludesTrucks(tags: Tags): boolean {
  const truckAccess = tags.hgv ?? tags['access:hgv'] ?? tags.motor_vehicle ?? tags.access;
  return (
    isOneOf(truckAccess, CLOSED_ACCESS_VALUES) ||
    isOneOf(tags['capacity:hgv'], ['0', 'no']) ||
    isOneOf(tags.parking, COVERED_PARKING_TYPES) ||
    tags.location === 'underground' ||
    tags.maxheight === 'below_default' ||
    parseLimit(tags.maxheight) < TRUCK_HEIGHT_M ||
    parseLimit(tags['maxheight:physical']) < TRUCK_HEIGHT_M ||
    parseLimit(tags.maxweight) <= LIGHT_TRUCK_WEIGHT_T
  );
}

function isTruckParking(tags: Tags): boolean {
  const hasTruckTag =
    isOneOf(tags.hgv ?? tags['access:hgv'], PERMITTED_VALUES) ||
    isAffirmative(tags['capacity:hgv']);
  const isForTrucks =
    isOneOf(tags.highway, ['services', 'rest_area']) || (tags.amenity === 'parking' && hasTruckTag);
  return isForTrucks && !excludesTrucks(tags);
}

function getSecurityFeatures(tags: Tags): SecurityFeature[] {
  const features: [SecurityFeature, boolean][] = [
    ['guard', isAffirmative(tags.supervised)],
    ['cctv', isAffirmative(tags.surveillance)],
    ['fence', isAffirmative(tags.fenced) || isOneOf(tags.barrier, ['fence', 'wall'])],
    ['lighting', isAffirmative(tags.lit)],
  ];
  return features.filter(([, isPresent]) => isPresent).map(([feature]) => feature);
}

function getKind(tags: Tags): Stop['kind'] | undefined {
  if (isTruckParking(tags)) return 'parking';
  if (isOneOf(tags.tourism, ['hotel', 'motel', 'guest_house'])) return 'hotel';
  return tags.amenity === 'restaurant' ? 'restaurant' : undefined;
}

/** Returns undefined for anything that is not a stop, car parks included. */
export function getStopDetails(tags: Tags): StopDetails | undefined {
  const kind = getKind(tags);
  if (!kind) return undefined;
  const isParking = kind === 'parking';
  return {
    kind,
    name: (tags.name ?? tags.brand ?? tags.operator ?? '').slice(0, MAX_TAG_LENGTH).toWellFormed(),
    truckAccessible: isParking || undefined,
    securityFeatures: isParking ? getSecurityFeatures(tags) : [],
    openingHours: tags.opening_hours?.slice(0, MAX_TAG_LENGTH).toWellFormed() || undefined,
  };
}

/** Ranks a node on a site's outline as its vehicle entrance. 0 means that it is not one. */
export function getEntranceRank(tags: Tags): number {
  if (isOneOf(tags.entrance, ['exit', 'emergency'])) return 0;
  if (tags.amenity === 'parking_entrance') return 3;
  if (
    isOneOf(tags.barrier, ['gate', 'lift_gate', 'sliding_gate', 'entrance', 'height_restrictor'])
  ) {
    return 2;
  }
  return isAffirmative(tags.entrance) ? 1 : 0;
}
