import { pipeline, type TransformCallback } from 'node:stream';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { SourceFile } from '../imports/open-source.ts';
import type { Tags } from './osm-tags.ts';

export type OsmElement = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number; role: string }[] }
);

function runGuarded(parse: () => void, callback: TransformCallback): void {
  try {
    parse();
  } catch (cause) {
    callback(new Error('The .osm.pbf file is corrupt or truncated', { cause }));
  }
}

/** OSMTransform throws on bad input, which would end the process, instead of failing the stream. */
class GuardedOsmTransform extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback) {
    runGuarded(() => super._transform(chunk, encoding, callback), callback);
  }

  override _flush(callback: TransformCallback) {
    runGuarded(() => super._flush(callback), callback);
  }
}

/** Reads the file once, a block of elements at a time. */
export function readOsmBlocks(
  file: SourceFile,
  withTags: Record<OsmElement['type'], boolean>,
): AsyncIterable<OsmElement[]> {
  const parser = new GuardedOsmTransform({ withTags }, { readableHighWaterMark: 1 });
  // An error destroys the parser, which rejects the iteration.
  return pipeline(file.createStream(), parser, () => undefined);
}
