import { runImportCommand } from '../imports/run-import-command.ts';
import { importStops } from './import-stops.ts';

await runImportCommand({
  usage: 'npm run import:stops -- [name=]<path | URL>...',
  async importSource(pool, source, onProgress) {
    const { sourceName, stopCount } = await importStops(pool, source, onProgress);
    return `Imported ${stopCount} stops as the source "${sourceName}"`;
  },
});
