import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import type { OsmElement } from '../src/stops/osm-elements.ts';

const MEMBER_TYPES = ['node', 'way', 'relation'];
const UNITS_PER_DEGREE = 1e7;

function encodeMessage(writeFields: (writer: PbfWriter) => void): Buffer {
  const writer = new PbfWriter();
  writeFields(writer);
  return Buffer.from(writer.finish());
}

function encodeBlob(type: 'OSMHeader' | 'OSMData', content: Buffer): Buffer {
  const blob = encodeMessage((writer) => writer.writeBytesField(3, deflateSync(content)));
  const header = encodeMessage((writer) => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function toDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

/** Field numbers are those of OpenStreetMap's osmformat.proto. */
function encodeElement(element: OsmElement, getStringIndex: (text?: string) => number): Buffer {
  return encodeMessage((writer) => {
    if (element.type === 'node') writer.writeSVarintField(1, element.id);
    else writer.writeVarintField(1, element.id);
    writer.writePackedVarint(2, Object.keys(element.tags ?? {}).map(getStringIndex));
    writer.writePackedVarint(3, Object.values(element.tags ?? {}).map(getStringIndex));
    if (element.type === 'node') {
      writer.writeSVarintField(8, Math.round(element.lat * UNITS_PER_DEGREE));
      writer.writeSVarintField(9, Math.round(element.lon * UNITS_PER_DEGREE));
    } else if (element.type === 'way') {
      writer.writePackedSVarint(8, toDeltas(element.refs));
    } else {
      writer.writePackedVarint(
        8,
        element.members.map(({ role }) => getStringIndex(role)),
      );
      writer.writePackedSVarint(9, toDeltas(element.members.map(({ ref }) => ref)));
      writer.writePackedVarint(
        10,
        element.members.map(({ type }) => MEMBER_TYPES.indexOf(type)),
      );
    }
  });
}

export function encodeOsmBlock(elements: readonly OsmElement[]): Buffer {
  const stringIndexes = new Map([['', 0]]);
  function getStringIndex(text = ''): number {
    const index = stringIndexes.get(text) ?? stringIndexes.size;
    stringIndexes.set(text, index);
    return index;
  }
  const group = encodeMessage((writer) => {
    for (const element of elements) {
      const fieldNumber = { node: 1, way: 3, relation: 4 }[element.type];
      writer.writeBytesField(fieldNumber, encodeElement(element, getStringIndex));
    }
  });
  const stringTable = encodeMessage((writer) => {
    for (const text of stringIndexes.keys()) writer.writeStringField(1, text);
  });
  const block = encodeMessage((writer) => {
    writer.writeBytesField(1, stringTable);
    writer.writeBytesField(2, group);
  });
  return encodeBlob('OSMData', block);
}

/** Returns an .osm.pbf file. More blocks can be appended to it. */
export function createOsmFile(elements: readonly OsmElement[]): Buffer {
  const header = encodeMessage((writer) => writer.writeStringField(4, 'OsmSchema-V0.6'));
  return Buffer.concat([encodeBlob('OSMHeader', header), encodeOsmBlock(elements)]);
}

export function createDatexPoint(lat: number | string, lng: number | string): string {
  return `<pointByCoordinates><pointCoordinates>
    <latitude>${lat}</latitude><longitude>${lng}</longitude>
  </pointCoordinates></pointByCoordinates>`;
}

export function createDatexRecord(name: string, content = '', type = 'InterUrbanParkingSite') {
  return `<parkingRecord xsi:type="${type}" id="same-id">
    <parkingName><values><value lang="es">${name}</value></values></parkingName>
    <parkingLocation>${createDatexPoint(41.5, 0.5)}</parkingLocation>
    ${content}
  </parkingRecord>`;
}

export function createDatexFile(...records: string[]): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<d2LogicalModel xmlns="http://datex2.eu/schema/2/2_0" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance">
  <payloadPublication><genericPublicationExtension><parkingTablePublication><parkingTable>
    ${records.join('\n')}
  </parkingTable></parkingTablePublication></genericPublicationExtension></payloadPublication>
</d2LogicalModel>`;
}
