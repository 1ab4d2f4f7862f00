import { execFileSync } from 'node:child_process';
import { decodeQrCode, extractPageTexts } from '@dev/printing/inspect-pdf';

/** Returns the text of the QR code in a PNG image, such as `await page.screenshot()`. */
export function decodeQrCodeFromImage(image: Uint8Array): string {
  return execFileSync('zbarimg', ['--quiet', '--raw', 'png:-'], { input: image, stdio: 'pipe' })
    .toString()
    .trim();
}

export function decodeQrCodeFromPdf(pdf: Uint8Array, dotsPerInch = 100): string {
  return decodeQrCode(pdf, dotsPerInch);
}

export function extractPdfText(pdf: Uint8Array): string {
  return extractPageTexts(pdf).join('\n');
}
