import { writeFile } from 'node:fs/promises';
import { buildApp } from '../src/app.ts';
import { createPool } from '../src/database/pool.ts';
import { testConfig } from '../test/config.ts';

const app = await buildApp({ config: testConfig, pool: createPool(testConfig.databaseUrl) });
await app.ready();
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(app.swagger(), null, 2)}\n`,
);
await app.close();
