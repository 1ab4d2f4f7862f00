import { REQUIRED_COLUMNS } from '../src/adr/bam-file.ts';

export type BamCells = Record<string, string>;

const COLUMNS = [...REQUIRED_COLUMNS, 'S_NAME'];

const DEFAULT_CELLS: BamCells = {
  S_UNNR: '1262',
  S_NAME: 'GEFÄHRLICHER STOFF',
  S_NAME_E: 'OCTANES',
  S_KLASSE: '3',
  S_KLASSIFIZIERUNGSCODE: 'F1',
  S_VP_GRUPPE: 'II',
  S_KENN1: '3',
  S_BEFOERDERUNGSKATEGORIE: '2',
  S_TUNNEL_CODE: 'D/E',
  N_VERBOT: '1',
};

/** Returns a file in BAM's format. Each row is a flammable liquid unless it says otherwise. */
export function createBamText(rows: BamCells[]): string {
  const lines = rows.map((row) => COLUMNS.map((column) => row[column] ?? DEFAULT_CELLS[column]));
  return [COLUMNS, ...lines].map((cells) => `${cells.join('\t')}\n`).join('');
}

/** Returns a file with an invented row for each of UN 1200 to UN 3560 that `rows` lacks. */
export function createCompleteBamText(rows: BamCells[] = []): string {
  const unNumbers = Array.from({ length: 2361 }, (_, index) => String(1200 + index));
  return createBamText(
    unNumbers.flatMap((S_UNNR) => {
      const ownRows = rows.filter((row) => row.S_UNNR === S_UNNR);
      return ownRows.length > 0 ? ownRows : [{ S_UNNR, S_NAME_E: `SUBSTANCE ${S_UNNR}` }];
    }),
  );
}
