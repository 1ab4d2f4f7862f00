import { isUtf8 } from 'node:buffer';
import type { Queryable } from '../database/pool.ts';
import { openSource, type ProgressListener, type SourceFile } from '../imports/open-source.ts';
import { BUNDLED_EDITION } from '../shared-domain/adr-table/table.ts';
import { isBamFile, parseCompleteBamFile } from './bam-file.ts';
import { getImport, replaceSpanishNames, replaceVariants } from './queries.ts';
import { parseSpanishNames } from './spanish-names.ts';
import { groupByUnNumber, translateVariants } from './translate.ts';

/** BAM's file has about 1.5 MB. */
const MAX_FILE_BYTES = 20_000_000;
const MAX_REPORTED_LINES = 20;

type ImportOptions = { edition?: string; onProgress?: ProgressListener };

async function readText(file: SourceFile): Promise<string> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of file.createStream()) {
    byteCount += chunk.length;
    if (byteCount > MAX_FILE_BYTES) throw new Error(`The file exceeds ${MAX_FILE_BYTES} bytes`);
    chunks.push(chunk);
  }
  const bytes = Buffer.concat(chunks);
  // BAM and Excel write Windows-1252.
  return new TextDecoder(isUtf8(bytes) ? 'utf-8' : 'windows-1252').decode(bytes);
}

/** The file's content does not state its edition, but BAM's name for it does: ADR25_csv.txt. */
function getEdition(fileName: string, statedEdition?: string): string {
  const yearDigits = /ADR[ _-]?(?:20)?(\d\d)(?!\d)/i.exec(fileName)?.[1];
  const edition = statedEdition || (yearDigits && `20${yearDigits}`);
  if (!edition) {
    throw new Error(
      `The name "${fileName}" does not tell the edition. Set ADR_EDITION to its year`,
    );
  }
  if (!/^20\d[13579]$/.test(edition) || edition < BUNDLED_EDITION) {
    throw new Error(`The edition must be an odd year from ${BUNDLED_EDITION} on, not "${edition}"`);
  }
  return edition;
}

async function importSpanishNames(database: Queryable, text: string): Promise<string> {
  const names = parseSpanishNames(text);
  const adrImport = await getImport(database);
  if (!adrImport) throw new Error("Import BAM's ADR file before the Spanish names");
  const { skippedNames } = translateVariants(adrImport.variants, names);
  const skippedLines = skippedNames
    .slice(0, MAX_REPORTED_LINES)
    .map((name) => `\n  line ${name.lineNumber}: ${name.unNumber} ${name.spanishName}`);
  const skipReport =
    `Skipped ${skippedNames.length} whose UN number is not in the table, or whose ` +
    `english_name does not single out one of its names:${skippedLines.join('')}`;
  if (skippedNames.length === names.length) throw new Error(skipReport);

  await replaceSpanishNames(database, names);
  const summary = `Imported ${names.length - skippedNames.length} Spanish names.`;
  return skippedNames.length > 0 ? `${summary} ${skipReport}` : summary;
}

/** Imports BAM's ADR file or a CSV of Spanish names, by its header. Returns a summary. */
export async function importAdrSource(
  database: Queryable,
  source: string,
  options: ImportOptions = {},
): Promise<string> {
  await using file = await openSource(source, options.onProgress);
  const text = await readText(file);
  if (!isBamFile(text)) return await importSpanishNames(database, text);

  const variants = parseCompleteBamFile(text);
  const edition = getEdition(file.fileName, options.edition);
  await replaceVariants(database, edition, variants);
  const unNumberCount = groupByUnNumber(variants).size;
  return `Imported ADR ${edition}: ${unNumberCount} UN numbers, ${variants.length} variants.`;
}
