import type { SourceFile } from '../imports/open-source.ts';
import { getCentroid, type Coordinates } from '../postal/coordinates.ts';
import { readOsmBlocks, type OsmElement } from './osm-elements.ts';
import { excludesTrucks, getEntranceRank, getStopDetails, type StopDetails } from './osm-tags.ts';
import type { Stop } from './replace-stops.ts';

/** A stop mapped as a way or a multipolygon, whose position is that of its nodes. */
type Area = { id: string; details: StopDetails; wayIds: number[]; nodeIds: number[] };
type OutlineNode = Coordinates & { entranceRank: number; excludesTrucks: boolean };

function toArea(element: OsmElement): Area | undefined {
  const details = element.tags && getStopDetails(element.tags);
  if (!details || element.type === 'node') return undefined;
  const id = `${element.type}/${element.id}`;
  if (element.type === 'way') return { id, details, wayIds: [], nodeIds: element.refs };
  const outlines = element.members.filter(({ type, role }) => type === 'way' && role !== 'inner');
  return { id, details, wayIds: outlines.map(({ ref }) => ref), nodeIds: [] };
}

async function readAreas(file: SourceFile): Promise<Area[]> {
  const areas: Area[] = [];
  for await (const block of readOsmBlocks(file, { node: false, way: true, relation: true })) {
    for (const element of block) {
      const area = toArea(element);
      if (area) areas.push(area);
    }
  }
  return areas;
}

/** Adds the nodes of their member ways to the multipolygons, which follow the ways in the file. */
async function readMemberWays(file: SourceFile, areas: readonly Area[]): Promise<void> {
  const nodeIdsByWayId = new Map<number, number[]>(
    areas.flatMap(({ wayIds }) => wayIds.map((wayId) => [wayId, []])),
  );
  if (nodeIdsByWayId.size === 0) return;
  for await (const block of readOsmBlocks(file, { node: false, way: false, relation: false })) {
    for (const element of block) {
      if (element.type === 'way' && nodeIdsByWayId.has(element.id)) {
        nodeIdsByWayId.set(element.id, element.refs);
      }
    }
  }
  for (const area of areas.filter(({ wayIds }) => wayIds.length > 0)) {
    area.nodeIds = area.wayIds.flatMap((wayId) => nodeIdsByWayId.get(wayId) ?? []);
  }
}

/** Any node of a parking's outline can be its entrance. Two corners locate a building. */
function selectNodeIds({ details, nodeIds }: Area): number[] {
  if (details.kind === 'parking') return [...new Set(nodeIds)];
  return nodeIds.filter((_, index) => index === 0 || index === nodeIds.length >> 1);
}

function locateArea({ id, details }: Area, nodes: OutlineNode[]): Stop | undefined {
  // An extract can cut an area at its border.
  if (nodes.length === 0) return undefined;
  const stop = { id, ...details, ...getCentroid(nodes) };
  if (details.kind !== 'parking') return stop;
  const entrances = nodes
    .filter((node) => node.entranceRank > 0)
    .sort((first, second) => second.entranceRank - first.entranceRank);
  const entrance = entrances.find((node) => !node.excludesTrucks);
  if (entrances.length > 0 && !entrance) return undefined;
  return { ...stop, entrance: entrance && { lat: entrance.lat, lng: entrance.lng } };
}

/**
 * Reads the stops of an .osm.pbf file in up to three passes. Memory holds only the stops mapped as
 * areas and their nodes, never the file's other elements.
 */
export async function* readOsmStops(file: SourceFile): AsyncGenerator<Stop> {
  const areas = await readAreas(file);
  await readMemberWays(file, areas);
  const outlineNodes = new Map<number, OutlineNode | undefined>();
  for (const area of areas) {
    area.nodeIds = selectNodeIds(area);
    for (const nodeId of area.nodeIds) outlineNodes.set(nodeId, undefined);
  }

  for await (const block of readOsmBlocks(file, { node: true, way: false, relation: false })) {
    for (const element of block) {
      if (element.type !== 'node') continue;
      const { id, lat, lon: lng, tags } = element;
      if (outlineNodes.has(id)) {
        const entranceRank = getEntranceRank(tags ?? {});
        outlineNodes.set(id, {
          lat,
          lng,
          entranceRank,
          excludesTrucks: excludesTrucks(tags ?? {}),
        });
      }
      const details = tags && getStopDetails(tags);
      if (details) yield { id: `node/${id}`, lat, lng, ...details };
    }
  }

  for (const area of areas) {
    const nodes = area.nodeIds.flatMap((nodeId) => outlineNodes.get(nodeId) ?? []);
    const stop = locateArea(area, nodes);
    if (stop) yield stop;
  }
}
