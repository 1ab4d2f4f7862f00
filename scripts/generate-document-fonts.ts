import { copyFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import range from 'lodash/range';
import subsetFont from 'subset-font';

const PACKAGE_DIRECTORY = path.dirname(require.resolve('@expo-google-fonts/inter/package.json'));
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/fonts/documents');

const FACES = [
  { weight: 400, file: '400Regular/Inter_400Regular.ttf' },
  { weight: 700, file: '700Bold/Inter_700Bold.ttf' },
];

/** Inclusive code point ranges, in hex. Each subset is embedded only when a document uses it. */
const SUBSETS = {
  latin: ['0020-007E', '00A0-00FF', '0152-0153', '2010-2026', '20AC-20AC', '2122-2122'],
  latinExtended: ['0100-0151', '0154-024F', '0259-0259', '02B9-02BC', '1E9E-1EF9'],
  cyrillic: ['0400-04FF', '2116-2116'],
  greek: ['0384-03CE'],
};

// Substitutions are dropped: they replace hyphens and brackets with glyphs that have no Unicode
// value, and the text of a PDF must be extractable. @types/subset-font lacks both extra options.
const SUBSET_OPTIONS = { targetFormat: 'woff2', keepFeatures: ['kern'], noHinting: true } as const;

function listCharacters(ranges: string[]): string {
  const codePoints = ranges.flatMap((hexRange) => {
    const [first = 0, last = 0] = hexRange.split('-').map((hex) => parseInt(hex, 16));
    return range(first, last + 1);
  });
  return String.fromCodePoint(...codePoints);
}

async function generateFonts() {
  const subsets = [];
  for (const [name, ranges] of Object.entries(SUBSETS)) {
    const faces = [];
    for (const { weight, file } of FACES) {
      const font = await readFile(path.join(PACKAGE_DIRECTORY, file));
      const woff2 = await subsetFont(font, listCharacters(ranges), SUBSET_OPTIONS);
      console.log(`${name} ${weight}: ${woff2.length} bytes`);
      faces.push({ weight, woff2Base64: woff2.toString('base64') });
    }
    subsets.push({ name, ranges, faces });
  }
  await writeFile(
    path.join(OUTPUT_DIRECTORY, 'inter.generated.json'),
    `${JSON.stringify(subsets, null, 2)}\n`,
  );
  await copyFile(
    path.join(PACKAGE_DIRECTORY, 'LICENSE_FONT'),
    path.join(OUTPUT_DIRECTORY, 'LICENSE.txt'),
  );
}

void generateFonts();
