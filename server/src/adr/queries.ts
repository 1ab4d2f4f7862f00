import type { Queryable } from '../database/pool.ts';
import type { AdrVariant } from './schemas.ts';
import type { SpanishName } from './spanish-names.ts';

type AdrImport = { edition: string; variants: AdrVariant[]; spanishNames: SpanishName[] };

/** Returns a value that changes with each import, or undefined before the first. */
export async function getImportRevision(database: Queryable): Promise<string | undefined> {
  const { rows } = await database.query<{ revision: string }>('SELECT revision FROM adr_imports');
  return rows[0]?.revision;
}

export async function getImport(database: Queryable): Promise<AdrImport | undefined> {
  const { rows } = await database.query<AdrImport>(
    'SELECT edition, variants, spanish_names AS "spanishNames" FROM adr_imports',
  );
  return rows[0];
}

export async function replaceVariants(
  database: Queryable,
  edition: string,
  variants: AdrVariant[],
): Promise<void> {
  await database.query(
    `INSERT INTO adr_imports (edition, variants) VALUES ($1, $2)
     ON CONFLICT (is_only_row) DO UPDATE
     SET revision = DEFAULT, edition = excluded.edition, variants = excluded.variants`,
    [edition, JSON.stringify(variants)],
  );
}

export async function replaceSpanishNames(
  database: Queryable,
  names: SpanishName[],
): Promise<void> {
  await database.query('UPDATE adr_imports SET revision = DEFAULT, spanish_names = $1', [
    JSON.stringify(names),
  ]);
}
