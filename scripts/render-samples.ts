import { globSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { renderDocuments } from '@/documents/render-documents';
import type { IssuedShipment } from '@/domain/types';
import type { Printer } from '@/services';
import { createChromiumPrinter } from '@dev/printing';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/samples');

/** npm runs scripts in the package root, and INIT_CWD is the directory that the user was in. */
function listInputPaths(): string[] {
  const argumentPaths = process.argv.slice(2);
  return argumentPaths.length > 0
    ? argumentPaths.map((inputPath) => path.resolve(process.env.INIT_CWD ?? '', inputPath))
    : globSync(path.join(ROOT_DIRECTORY, 'dev/samples/*.json')).sort();
}

async function renderSample(inputPath: string, printer: Printer) {
  const shipment = JSON.parse(await readFile(inputPath, 'utf8')) as IssuedShipment;
  const pdfs = await renderDocuments(shipment, printer);
  for (const [kind, bytes] of Object.entries(pdfs)) {
    const outputPath = path.join(OUTPUT_DIRECTORY, `${path.parse(inputPath).name}-${kind}.pdf`);
    await writeFile(outputPath, bytes);
    console.log(
      `${path.relative(ROOT_DIRECTORY, outputPath)} (${Math.ceil(bytes.length / 1000)} KB)`,
    );
  }
}

async function renderSamples() {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const printer = createChromiumPrinter();
  for (const inputPath of listInputPaths()) {
    await renderSample(inputPath, printer).catch((error: unknown) => {
      console.error(`Cannot render ${inputPath} as an issued shipment: ${String(error)}`);
      process.exitCode = 1;
    });
  }
  await printer.close();
}

void renderSamples();
