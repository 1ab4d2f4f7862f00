import { Client } from 'pg';

export function getDatabaseUrl(): string {
  const { DATABASE_URL: databaseUrl } = process.env;
  if (databaseUrl && /^postgres(ql)?:\/\//.test(databaseUrl)) return databaseUrl;
  throw new Error(
    'Set DATABASE_URL to a PostgreSQL URL, for example postgres://user:password@localhost:5432/arriero',
  );
}

export async function runStatement(databaseUrl: string, statement: string, values?: unknown[]) {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
}
