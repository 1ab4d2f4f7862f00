import { find, setCache } from 'geo-tz/all';
import { LRUCache } from 'lru-cache';
import type { Coordinates } from '../postal/coordinates.ts';

// By default geo-tz keeps every boundary tile that it has read.
setCache({ store: new LRUCache<string, object>({ max: 500 }) });

export function findTimeZone({ lat, lng }: Coordinates): string {
  return find(lat, lng)[0] ?? 'UTC';
}
