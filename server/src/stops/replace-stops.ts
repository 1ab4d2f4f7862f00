import type { Pool } from 'pg';
import { runInTransaction } from '../database/pool.ts';
import { insertRows } from '../imports/insert-rows.ts';
import { formatPoint, type Coordinates } from '../postal/coordinates.ts';
import type { Poi, SecurityFeature } from './schemas.ts';
import { findTimeZone } from './time-zones.ts';

export type Stop = Coordinates & {
  id: string;
  kind: Poi['kind'];
  name: string;
  entrance?: Coordinates;
  /** Required for parking. */
  truckAccessible?: boolean;
  securityFeatures?: SecurityFeature[];
  /** In OpenStreetMap's opening_hours syntax. */
  openingHours?: string;
};

type Stops = Iterable<Stop> | AsyncIterable<Stop>;

async function* toStopRows(source: string, stops: Stops) {
  for await (const stop of stops) {
    yield {
      source,
      id: stop.id,
      kind: stop.kind,
      name: stop.name,
      position: formatPoint(stop),
      entrance: stop.entrance && formatPoint(stop.entrance),
      truck_accessible: stop.truckAccessible,
      security_features: stop.securityFeatures ?? [],
      opening_hours: stop.openingHours,
      time_zone: stop.openingHours && findTimeZone(stop),
    };
  }
}

/** Replaces the stops of `source` in one transaction and returns the new row count. */
export async function replaceStops(pool: Pool, source: string, stops: Stops): Promise<number> {
  return runInTransaction(pool, async (client) => {
    await client.query('SELECT pg_advisory_xact_lock(hashtext($1))', [`stops:${source}`]);
    await client.query('DELETE FROM stops WHERE source = $1', [source]);
    const rowCount = await insertRows(client, 'stops', toStopRows(source, stops));
    if (rowCount === 0) throw new Error('The file has no truck parking, restaurant or hotel');
    await client.query('ANALYZE stops');
    return rowCount;
  });
}
