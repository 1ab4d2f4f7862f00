import { globSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import escape from 'lodash/escape';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import { ROOT_DIRECTORY, SCREENSHOT_DIRECTORY } from '@dev/stack/paths';
import { runCommand } from '@dev/stack/run-command';
import { VARIANTS } from '../e2e/support/variants';

const VARIANT_NAMES = Object.keys(VARIANTS);
const FEATURE_NAMES = globSync('e2e/screenshots/*.ts', { cwd: ROOT_DIRECTORY }).map(
  (filePath) => path.parse(filePath).name,
);

function renderScreen(screenPath: string, imagePaths: string[]): string {
  const images = imagePaths.map(
    (imagePath) =>
      `<a href="${escape(imagePath)}"><img src="${escape(imagePath)}" alt="${escape(imagePath)}" loading="lazy"></a>`,
  );
  return `<h2>${escape(screenPath)}</h2><section>${images.join('')}</section>`;
}

function writeGallery(): string {
  mkdirSync(SCREENSHOT_DIRECTORY, { recursive: true });
  const imagePaths = globSync('*/*.png', { cwd: SCREENSHOT_DIRECTORY }).sort();
  const screens = groupBy(imagePaths, (imagePath) => imagePath.split('.')[0]);
  const galleryPath = path.join(SCREENSHOT_DIRECTORY, 'index.html');
  writeFileSync(
    galleryPath,
    `<!doctype html><meta charset="utf-8"><title>Arriero screens</title>
<style>
  body { margin: 32px; background: #d9dbe1; font-family: system-ui }
  section { display: flex; align-items: start; gap: 16px; overflow-x: auto }
  img { zoom: 0.35; border-radius: 64px }
</style>
<h1>Arriero screens</h1>
${Object.entries(screens)
  .map((entry) => renderScreen(...entry))
  .join('\n')}`,
  );
  return galleryPath;
}

/** Features and variants come first. Options from the first `-` on go to Playwright. */
function takeScreenshots(commandArguments: string[]): number {
  const optionIndex = commandArguments.findIndex((argument) => argument.startsWith('-'));
  const playwrightOptions = optionIndex < 0 ? [] : commandArguments.slice(optionIndex);
  const filters = commandArguments.slice(0, commandArguments.length - playwrightOptions.length);
  const [variants, features] = partition(filters, (filter) => VARIANT_NAMES.includes(filter));
  const unknownFeature = features.find((feature) => !FEATURE_NAMES.includes(feature));
  if (unknownFeature) {
    console.error(
      `"${unknownFeature}" is neither a feature (${FEATURE_NAMES.join(', ')}) nor a variant (${VARIANT_NAMES.join(', ')})`,
    );
    return 2;
  }

  if (commandArguments.length === 0) rmSync(SCREENSHOT_DIRECTORY, { recursive: true, force: true });
  const exitCode = runCommand('playwright', [
    'test',
    ...features.map((feature) => `e2e/screenshots/${feature}.ts`),
    ...(variants.length > 0 ? variants : VARIANT_NAMES).map((name) => `--project=${name}`),
    ...playwrightOptions,
  ]);
  console.log(`Gallery: ${writeGallery()}`);
  return exitCode;
}

process.exitCode = takeScreenshots(process.argv.slice(2));
