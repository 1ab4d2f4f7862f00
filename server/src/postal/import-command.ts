import { runImportCommand } from '../imports/run-import-command.ts';
import { importPostal } from './import-postal.ts';

const downloadBaseUrl =
  process.env.GEONAMES_POSTAL_URL || 'https://download.geonames.org/export/zip';

await runImportCommand({
  usage: 'npm run import:postal -- <path | URL | country code>...',
  async importSource(pool, source, onProgress) {
    const townCounts = await importPostal(pool, source, { downloadBaseUrl, onProgress });
    const counts = Object.entries(townCounts).map(([code, count]) => `${count} towns in ${code}`);
    return `Imported ${source}: ${counts.join(', ')}`;
  },
});
