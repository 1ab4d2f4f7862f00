import { randomBytes, randomUUID } from 'node:crypto';
import { countDaysBetween, getCalendarDate } from '@/domain/time';
import type { IssuedShipment, Shipment } from '@/domain/types';
import { SAMPLE_NOW } from '../sample-time';
import { samples } from '../samples';

const DAY_MS = 86_400_000;
const DATE_PATTERN = /^\d{4}-\d\d-\d\d(?=T|$)/;

const LONG_NAME_SUFFIXES: Record<string, string> = {
  name: ' y Sucesores del Bajo Maestrazgo y la Ribera Alta',
  fullName: ' de la Concepción Fernández-Villaverde',
  signerName: ' de la Concepción Fernández-Villaverde',
  town: ' de los Caballeros del Arzobispo',
  description: ' de primera calidad, en formato rectificado para exportación',
};

function mapStrings<Value>(value: Value, mapString: (key: string, text: string) => string): Value {
  return JSON.parse(JSON.stringify(value), (key, child: unknown) =>
    typeof child === 'string' ? mapString(key, child) : child,
  );
}

/** Moves each date in `value` by the days from SAMPLE_NOW to today, so that no sample expires. */
export function shiftDatesToToday<Value>(value: Value, now = new Date()): Value {
  const dayCount = countDaysBetween(
    getCalendarDate(SAMPLE_NOW, 'UTC'),
    getCalendarDate(now, 'UTC'),
  );
  return mapStrings(value, (_key, text) =>
    text.replace(DATE_PATTERN, (date) =>
      getCalendarDate(new Date(Date.parse(date) + dayCount * DAY_MS), 'UTC'),
    ),
  );
}

/** Appends to each name, so that a locator for the short name still matches. */
export function lengthenNames<Value>(value: Value): Value {
  return mapStrings(value, (key, text) => text && text + (LONG_NAME_SUFFIXES[key] ?? ''));
}

/** Ids and tokens are unique across the accounts of a server. */
export function copyWithNewIds<Value extends Shipment>(shipment: Value): Value {
  const id = randomUUID();
  if (shipment.status === 'draft') return { ...shipment, id };
  const verifyToken = randomBytes(16).toString('base64url');
  return { ...shipment, id, draftId: randomUUID(), verifyToken };
}

/** Returns `count` issued shipments with consecutive numbers, for example to use up the quota. */
export function createIssuedShipments(count: number): IssuedShipment[] {
  return Array.from({ length: count }, (_, index) => ({
    ...copyWithNewIds(samples.national),
    number: `2027-${String(index + 1).padStart(4, '0')}`,
  }));
}
