import { pipeline } from 'node:stream/promises';
import { parse, type Info } from 'csv-parse';
import type { SourceFile } from '../imports/open-source.ts';
import { parseCoordinates, type Coordinates } from './coordinates.ts';
import { formatSpanishPlaceName } from './names.ts';
import { getSpanishProvince } from './provinces.ts';

/** The rows of a GeoNames postal file that share a name and an administrative area. */
export type PostalPlace = {
  name: string;
  province: string;
  municipalityCode?: string;
  /** A Spanish municipality, with the codes of all its places. */
  isMunicipality: boolean;
  postalCodes: Set<string>;
  positions: Coordinates[];
};

type PostalRow = Omit<PostalPlace, 'postalCodes' | 'positions' | 'isMunicipality'> & {
  countryCode: string;
  postalCode: string;
  areaKey: string;
  municipalityName: string;
  position?: Coordinates;
};

/** Up to the longitude. The twelfth column, the accuracy, is not used. */
const MIN_COLUMN_COUNT = 11;
const MAX_COLUMN_COUNT = 12;
const MAX_LINE_LENGTH = 2000;
const FIVE_DIGIT_CODE_COUNTRIES = ['ES', 'FR', 'IT', 'DE'];
/** U+FFFD replaces the bytes that are not valid UTF-8. */
const INVALID_ENCODING_PATTERN = /[\uFFFD\0]/;

function parseRow(fields: string[]): PostalRow {
  if (fields.some((field) => INVALID_ENCODING_PATTERN.test(field))) {
    throw new Error('the text is not UTF-8');
  }
  const [countryCode = '', postalCode = '', name = '', ...rest] = fields;
  const [region = '', , province = '', , municipalityName = '', municipalityCode, lat, lng] = rest;
  if (fields.length < MIN_COLUMN_COUNT || fields.slice(MAX_COLUMN_COUNT).some(Boolean)) {
    throw new Error(`expected ${MAX_COLUMN_COUNT} tab-separated columns, found ${fields.length}`);
  }
  if (!/^[A-Z]{2}$/.test(countryCode)) {
    throw new Error(`expected a country code such as ES in column 1, found "${countryCode}"`);
  }
  const codePattern = FIVE_DIGIT_CODE_COUNTRIES.includes(countryCode) ? /^\d{5}( |$)/ : /\w/;
  if (!codePattern.test(postalCode)) {
    throw new Error(`"${postalCode}" is not a postal code of ${countryCode}`);
  }
  const position = parseCoordinates(lat, lng);
  if (!position && [lat, lng].some((degrees) => Number(degrees) !== 0)) {
    throw new Error(`"${lat}", "${lng}" are not a latitude and a longitude`);
  }
  const isSpain = countryCode === 'ES';
  return {
    countryCode,
    // A Portuguese town determines only the first four digits.
    postalCode: countryCode === 'PT' ? postalCode.slice(0, 4) : postalCode,
    name: isSpain ? formatSpanishPlaceName(name) : name,
    province: isSpain ? getSpanishProvince(municipalityCode || postalCode) : province || region,
    areaKey: [region, province, municipalityName].join('\t'),
    municipalityName: isSpain ? formatSpanishPlaceName(municipalityName) : '',
    municipalityCode: isSpain && municipalityCode ? municipalityCode : undefined,
    position,
  };
}

function addRow(places: Map<string, PostalPlace>, row: PostalRow, isMunicipality: boolean): void {
  const { province, municipalityCode } = row;
  const name = isMunicipality ? row.municipalityName : row.name;
  if (!name) return;
  const key = [isMunicipality, name, row.areaKey].join('\t');
  const place: PostalPlace = places.get(key) ?? {
    name,
    province,
    municipalityCode,
    isMunicipality,
    postalCodes: new Set(),
    positions: [],
  };
  place.postalCodes.add(row.postalCode);
  if (row.position) place.positions.push(row.position);
  places.set(key, place);
}

/** Reads a GeoNames postal file into places by country code. */
export async function readPostalFile(file: SourceFile): Promise<Map<string, PostalPlace[]>> {
  const placesByCountry = new Map<string, Map<string, PostalPlace>>();
  const parser = parse({
    delimiter: '\t',
    record_delimiter: ['\r\n', '\n', '\r'],
    bom: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
    max_record_size: MAX_LINE_LENGTH,
    info: true,
  });
  async function addRecords(records: AsyncIterable<{ record: string[]; info: Info }>) {
    for await (const { record, info } of records) {
      let row: PostalRow;
      try {
        row = parseRow(record.map((field) => field.replace(/\s+/g, ' ').trim().normalize()));
      } catch (cause) {
        throw new Error(`Line ${info.lines} is not a GeoNames postal row`, { cause });
      }
      // "75001 CEDEX 01" and "75350 SP 07" belong to large recipients, not to towns.
      if (row.countryCode === 'FR' && row.postalCode.includes(' ')) continue;
      const places = placesByCountry.get(row.countryCode) ?? new Map<string, PostalPlace>();
      placesByCountry.set(row.countryCode, places);
      addRow(places, row, false);
      addRow(places, row, true);
    }
  }
  await pipeline(file.createStream(), parser, addRecords);
  if (placesByCountry.size === 0) throw new Error('The file has no postal rows');
  return new Map([...placesByCountry].map(([code, places]) => [code, [...places.values()]]));
}
