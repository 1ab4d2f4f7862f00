import {
  createLineError,
  parseDelimitedRows,
  parseUnNumberCell,
  type DelimitedRow,
} from './delimited-rows.ts';
import type { AdrVariant } from './schemas.ts';

const LABEL_COLUMNS = ['S_KENN1', 'S_KENN2', 'S_KENN3', 'S_KENN4'];
const PROVISION_COLUMNS = [...'123456789'].map((digit) => `S_SV${digit}`).concat('SV_10', 'SV_11');

export const REQUIRED_COLUMNS = [
  'S_UNNR',
  'S_KLASSE',
  'S_KLASSIFIZIERUNGSCODE',
  'S_VP_GRUPPE',
  ...LABEL_COLUMNS,
  ...PROVISION_COLUMNS,
  'S_BEFOERDERUNGSKATEGORIE',
  'S_TUNNEL_CODE',
  'S_VORSILBE_E',
  'S_NAME_E',
  'S_SPEZIFIKATION_E',
  'N_VERBOT',
];

/** The file has one row per name. Rows that differ only in these columns are one variant. */
const NAME_COLUMN_PATTERN = /^(N_LFDNR|S_(VORSILBE|NAME|SPEZIFIKATION|BEMERKUNG).*)$/;

const STATUSES = { '0': 'prohibited', '1': 'regulated', '2': 'notSubject' } as const;
const CLASS_PATTERN = /^([123789]|4\.[123]|[56]\.[12])$/;
const CLASSIFICATION_CODE_PATTERN = /^(1\.[1-6][A-S]|\d?[A-Z]{1,3}\d{0,2}|)$/;
const LABEL_PATTERN = /^\(?(1(\.[456])?|[24]\.[123]|[389]|[56]\.[12]|7[XE]|9A)\)?$/;
/** "keine" is "none", and "siehe" refers to a section instead of naming a label. */
const NO_LABEL_PATTERN = /^(keine|siehe .*|)$/;
const TUNNEL_CODE_PATTERN = /^\(?([BCDE]|B\/[DE]|C\/[DE]|D\/E|B1000C|C5000D|-|)\)?$/;

/** ADR 2025 has 2,347 UN numbers and ends at UN 3560. A new edition appends numbers. */
const MIN_UN_NUMBER_COUNT = 2300;
const MIN_LAST_UN_NUMBER = 'UN3560';

type BamRow = { lineNumber: number; variantKey: string; variant: AdrVariant };

function parseRow(header: string[], { lineNumber, cells }: DelimitedRow): BamRow {
  if (cells.length !== header.length) {
    throw createLineError(
      lineNumber,
      `expected ${header.length} columns, found ${cells.length}. The file is truncated or damaged`,
    );
  }
  const getCell = (column: string) => cells[header.indexOf(column)] ?? '';
  function rejectCell(column: string): never {
    throw createLineError(lineNumber, `${column} has the invalid value "${getCell(column)}"`);
  }
  const getMatchingCell = (column: string, pattern: RegExp) =>
    pattern.test(getCell(column)) ? getCell(column) : rejectCell(column);
  const getListedCell = <Value extends string>(column: string, values: readonly Value[]) =>
    values.find((value) => value === getCell(column)) ?? rejectCell(column);

  const provisions = PROVISION_COLUMNS.map(getCell);
  const variant: AdrVariant = {
    unNumber: parseUnNumberCell(getCell('S_UNNR')) ?? rejectCell('S_UNNR'),
    names: [{ es: '', en: getCell('S_VORSILBE_E') + getCell('S_NAME_E') }],
    description: { es: '', en: getCell('S_SPEZIFIKATION_E') },
    keywords: '',
    status: STATUSES[getListedCell('N_VERBOT', ['0', '1', '2'])],
    hazardClass: getMatchingCell('S_KLASSE', CLASS_PATTERN),
    classificationCode: getMatchingCell('S_KLASSIFIZIERUNGSCODE', CLASSIFICATION_CODE_PATTERN),
    packingGroup: getListedCell('S_VP_GRUPPE', ['', 'I', 'II', 'III']),
    labels: LABEL_COLUMNS.filter((column) => !NO_LABEL_PATTERN.test(getCell(column))).map(
      (column) => getMatchingCell(column, LABEL_PATTERN),
    ),
    tunnelCode: getMatchingCell('S_TUNNEL_CODE', TUNNEL_CODE_PATTERN).replace(/[()]/g, ''),
    transportCategory: getMatchingCell('S_BEFOERDERUNGSKATEGORIE', /^[0-4-]?$/),
    specialProvision640: provisions.find((code) => /^640[A-Z]$/.test(code))?.slice(3) ?? '',
    needsChemicalName: provisions.includes('274') || provisions.includes('318'),
  };
  const variantKey = cells.filter((_, index) => !NAME_COLUMN_PATTERN.test(header[index] ?? ''));
  return { lineNumber, variantKey: variantKey.join('\t'), variant };
}

function getDistinctTexts(texts: string[]): string[] {
  return [...new Set(texts.filter(Boolean))];
}

/** A row without an English name is a German or French synonym of another row. */
function mergeNameRows(rows: BamRow[]): AdrVariant[] {
  const variants = rows.map((row) => row.variant);
  const names = getDistinctTexts(variants.flatMap(({ names }) => names.map(({ en }) => en)));
  const descriptions = getDistinctTexts(variants.map(({ description }) => description.en));
  return variants.slice(0, 1).map((variant) => ({
    ...variant,
    names: (names.length > 0 ? names : ['']).map((en) => ({ es: '', en })),
    description: { es: '', en: descriptions.join(' / ') },
  }));
}

/** A label in brackets applies to some products only, so the user chooses with or without it. */
function splitConditionalLabels(variant: AdrVariant): AdrVariant[] {
  const fixedLabels = variant.labels.filter((label) => !label.startsWith('('));
  if (fixedLabels.length === variant.labels.length) return [variant];
  return [
    { ...variant, labels: fixedLabels },
    { ...variant, labels: variant.labels.map((label) => label.replace(/[()]/g, '')) },
  ];
}

export function isBamFile(text: string): boolean {
  return /^.*\bS_UNNR\b/.test(text.trimStart());
}

/** Parses the ADR export of BAM's Datenbank GEFAHRGUT. It keeps no German text. */
export function parseBamFile(text: string): { variants: AdrVariant[]; lastLineNumber: number } {
  const [headerRow, ...dataRows] = parseDelimitedRows(text, { delimiter: '\t', quote: false });
  const header = headerRow?.cells ?? [];
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !header.includes(column));
  if (missingColumns.length > 0) {
    throw createLineError(
      headerRow?.lineNumber ?? 1,
      `expected BAM's tab-separated ADR header, which has ${missingColumns.join(', ')}`,
    );
  }
  const rows = dataRows.map((row) => parseRow(header, row));
  const variants = [...Map.groupBy(rows, (row) => row.variantKey).values()]
    .flatMap(mergeNameRows)
    .flatMap(splitConditionalLabels);
  return { variants, lastLineNumber: rows.at(-1)?.lineNumber ?? 1 };
}

/** Also refuses a file that was cut between two rows, which `parseBamFile` cannot tell. */
export function parseCompleteBamFile(text: string): AdrVariant[] {
  const { variants, lastLineNumber } = parseBamFile(text);
  const unNumbers = new Set(variants.map((variant) => variant.unNumber));
  const lastUnNumber = [...unNumbers].sort().at(-1) ?? 'the header';
  if (unNumbers.size < MIN_UN_NUMBER_COUNT || lastUnNumber < MIN_LAST_UN_NUMBER) {
    throw createLineError(
      lastLineNumber,
      `the file is truncated: it ends at ${lastUnNumber} with ${unNumbers.size} UN numbers. ` +
        `Table A reaches ${MIN_LAST_UN_NUMBER} and has over ${MIN_UN_NUMBER_COUNT}`,
    );
  }
  return variants;
}
