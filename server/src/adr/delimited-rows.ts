import { parse, type Options } from 'csv-parse/sync';

export type DelimitedRow = { lineNumber: number; cells: string[] };

export function createLineError(lineNumber: number, cause: string): Error {
  return new Error(`Line ${lineNumber}: ${cause}`);
}

/** Text pasted from a PDF brings line breaks, soft hyphens and zero-width spaces. */
function cleanCell(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the rows that are not blank. */
export function parseDelimitedRows(text: string, options: Options): DelimitedRow[] {
  const rows: DelimitedRow[] = [];
  parse(text, {
    ...options,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    on_record(record, { lines }) {
      const cells = record.map(cleanCell);
      if (cells.some(Boolean)) rows.push({ lineNumber: lines, cells });
      return null;
    },
  });
  return rows;
}

/** Returns `UN0336` for `0336`, `UN 0336` or `336`, to which a spreadsheet shortens it. */
export function parseUnNumberCell(cell: string): string | undefined {
  const digits = /^(?:UN|ONU)? ?(\d{1,4})$/i.exec(cell)?.[1];
  return digits && `UN${digits.padStart(4, '0')}`;
}
