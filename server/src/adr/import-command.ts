import { runImportCommand } from '../imports/run-import-command.ts';
import { importAdrSource } from './import-adr.ts';

await runImportCommand({
  usage: '[ADR_EDITION=<year>] npm run import:adr -- <BAM file> [<CSV of Spanish names>]',
  importSource: (pool, source, onProgress) =>
    importAdrSource(pool, source, { edition: process.env.ADR_EDITION, onProgress }),
});
