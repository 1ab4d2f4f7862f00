import { execFileSync } from 'node:child_process';

function runTool(command: string, options: string[], input: Uint8Array): Buffer {
  return execFileSync(command, options, { input, maxBuffer: 100_000_000, stdio: 'pipe' });
}

/** Returns each page's text in the order of the HTML, with whitespace collapsed. */
export function extractPageTexts(pdf: Uint8Array): string[] {
  const text = runTool('pdftotext', ['-raw', '-', '-'], pdf).toString();
  return text
    .split('\f')
    .slice(0, -1)
    .map((pageText) => pageText.replace(/\s+/g, ' ').trim());
}

/** Returns the fields of pdfinfo, such as `Pages`, `Page size` and `ModDate`. */
export function readPdfInfo(pdf: Uint8Array): Record<string, string> {
  const output = runTool('pdfinfo', ['-isodates', '-'], pdf).toString();
  return Object.fromEntries(
    [...output.matchAll(/^([^:]+): +(.*)$/gm)].map(([, name = '', value = '']) => [name, value]),
  );
}

/** Returns the rows of a table that a Poppler tool prints, without its two header lines. */
function readTableRows(command: string, options: string[], pdf: Uint8Array): string[] {
  return runTool(command, options, pdf).toString().trim().split('\n').slice(2);
}

export function countImages(pdf: Uint8Array): number {
  return readTableRows('pdfimages', ['-list', '-'], pdf).length;
}

export function listFontNames(pdf: Uint8Array): string[] {
  return readTableRows('pdffonts', ['-'], pdf).map((row) => row.replace(/^[A-Z]{6}\+| .*/g, ''));
}

/** Returns the horizontal extent of every word, in points from the left edge of its page. */
export function listWordBoxes(pdf: Uint8Array): { left: number; right: number }[] {
  const output = runTool('pdftotext', ['-bbox', '-', '-'], pdf).toString();
  return [...output.matchAll(/xMin="(.+?)".*?xMax="(.+?)"/g)].map(([, left, right]) => ({
    left: Number(left),
    right: Number(right),
  }));
}

/** Returns the first page as a binary PPM image. */
export function rasterizeFirstPage(pdf: Uint8Array, dotsPerInch: number): Buffer {
  return runTool('pdftoppm', ['-singlefile', '-r', String(dotsPerInch), '-'], pdf);
}

export function decodeQrCode(pdf: Uint8Array, dotsPerInch: number): string {
  const options = ['--quiet', '--raw', '-Sdisable', '-Sqrcode.enable', 'ppm:-'];
  return runTool('zbarimg', options, rasterizeFirstPage(pdf, dotsPerInch)).toString().trim();
}
