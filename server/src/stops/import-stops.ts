import type { Pool } from 'pg';
import { openSource, type ProgressListener, type SourceFile } from '../imports/open-source.ts';
import { readDatexStops } from './read-datex-stops.ts';
import { readOsmStops } from './read-osm-stops.ts';
import { replaceStops } from './replace-stops.ts';

const NAMED_SOURCE_PATTERN = /^([\w-]+)=(.+)$/;
const SIGNATURE_LENGTH = 64;

async function detectFormat(file: SourceFile): Promise<'osm' | 'datex'> {
  for await (const chunk of file.createStream()) {
    const signature: string = chunk.toString('latin1', 0, SIGNATURE_LENGTH);
    if (signature.includes('OSMHeader')) return 'osm';
    // A byte order mark can precede the first tag.
    if (/^\W*</.test(signature)) return 'datex';
    break;
  }
  throw new Error('Expected an OpenStreetMap .osm.pbf file or a DATEX II v2 XML file');
}

/** Geofabrik's "spain-latest.osm.pbf" and "spain-260101.osm.pbf" are both the source "spain". */
function getSourceName(fileName: string): string {
  return fileName.toLowerCase().replace(/(-latest|-\d{6})?(\.osm)?\.(pbf|xml)$/, '');
}

/** Imports `path`, `URL` or `name=path-or-URL`, replacing the stops of the source of that name. */
export async function importStops(
  pool: Pool,
  argument: string,
  onProgress?: ProgressListener,
): Promise<{ sourceName: string; stopCount: number }> {
  const [, explicitName, location = argument] = NAMED_SOURCE_PATTERN.exec(argument) ?? [];
  await using file = await openSource(location, onProgress);
  const sourceName = explicitName ?? getSourceName(file.fileName);
  const stops =
    (await detectFormat(file)) === 'osm' ? readOsmStops(file) : readDatexStops(file, sourceName);
  return { sourceName, stopCount: await replaceStops(pool, sourceName, stops) };
}
