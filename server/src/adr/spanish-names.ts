import { toCompactSearchText } from '../shared-domain/text.ts';
import { createLineError, parseDelimitedRows, parseUnNumberCell } from './delimited-rows.ts';

/** `englishName` says which alternative name is translated. It is empty if the CSV omits it. */
export type SpanishName = {
  lineNumber: number;
  unNumber: string;
  spanishName: string;
  englishName: string;
};

const COLUMN_PATTERNS = {
  unNumber: /^(un(number)?|(no?|numero)?onu)$/,
  spanishName: /^(spanishname|nombre|designacion)$/,
  englishName: /^(englishname|nombreingles)$/,
};
const MAX_NAME_LENGTH = 300;
const MAX_HEADER_LINE_NUMBER = 10;

/** Returns the form in which names are compared: letters and digits, in lowercase. */
export function toNameKey(name: string): string {
  // NFKD turns the º of "Nº ONU" into a letter o.
  return toCompactSearchText(name.normalize('NFKD'));
}

function findColumnIndex(cells: string[], column: keyof typeof COLUMN_PATTERNS): number {
  return cells.findIndex((cell) => COLUMN_PATTERNS[column].test(toNameKey(cell)));
}

function isHeader(cells: string[]): boolean {
  return findColumnIndex(cells, 'unNumber') >= 0 && findColumnIndex(cells, 'spanishName') >= 0;
}

/** Names contain commas, so only the header tells which delimiter the file uses. */
function findHeader(text: string): { delimiter: string; lineNumber: number; cells: string[] } {
  for (const [index, line] of text.split(/\r\n?|\n/, MAX_HEADER_LINE_NUMBER).entries()) {
    for (const delimiter of [',', ';', '\t']) {
      const cells = line.split(delimiter);
      if (isHeader(cells)) return { delimiter, lineNumber: index + 1, cells };
    }
  }
  throw createLineError(
    1,
    "expected the header of BAM's ADR file (S_UNNR…) or of a CSV of Spanish names " +
      '(un_number, spanish_name and optionally english_name)',
  );
}

export function parseSpanishNames(text: string): SpanishName[] {
  const header = findHeader(text);
  const rows = parseDelimitedRows(text, {
    delimiter: header.delimiter,
    from_line: header.lineNumber + 1,
    trim: true,
  });

  const namesByKey = new Map<string, SpanishName>();
  for (const { lineNumber, cells } of rows) {
    if (cells.length < header.cells.length || cells.slice(header.cells.length).some(Boolean)) {
      throw createLineError(
        lineNumber,
        `expected ${header.cells.length} columns, found ${cells.length}. ` +
          'Put a name that contains the delimiter in double quotes',
      );
    }
    const getCell = (column: keyof typeof COLUMN_PATTERNS) =>
      cells[findColumnIndex(header.cells, column)] ?? '';
    const unNumber = parseUnNumberCell(getCell('unNumber'));
    if (!unNumber) throw createLineError(lineNumber, `"${getCell('unNumber')}" is not a UN number`);
    const [spanishName, englishName] = [getCell('spanishName'), getCell('englishName')];
    // A list can be imported while it is only partly translated.
    if (!spanishName) continue;
    if (
      spanishName.length > MAX_NAME_LENGTH ||
      !/^(?=.*\p{L}{3})[^\p{C}\uFFFD]+$/u.test(spanishName)
    ) {
      throw createLineError(
        lineNumber,
        `the Spanish name of ${unNumber} must be words of up to ${MAX_NAME_LENGTH} characters, ` +
          'without control characters',
      );
    }
    const key = unNumber + toNameKey(englishName);
    const earlierName = namesByKey.get(key);
    if (earlierName && earlierName.spanishName !== spanishName) {
      throw createLineError(
        lineNumber,
        `${unNumber} has another name on line ${earlierName.lineNumber}. ` +
          'Give each its english_name',
      );
    }
    namesByKey.set(key, { lineNumber, unNumber, spanishName, englishName });
  }
  if (namesByKey.size === 0) throw createLineError(header.lineNumber, 'no names follow the header');
  return [...namesByKey.values()];
}
