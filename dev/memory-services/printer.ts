import { createHash } from 'node:crypto';
import type { Printer } from '@/services';

export type MemoryPrinter = Printer & {
  printedHtml: string[];
  /** While set, each print rejects with it. */
  error?: Error;
};

/** Returns a blank A4 page whose content stream holds `comment`, so that re-saving keeps it. */
export function createBlankPdf(comment: string): Uint8Array {
  const content = `% ${comment}\n`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << >> /Contents 4 0 R >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Uint8Array.from(Buffer.from(body + crossReferences + trailer));
}

export function createMemoryPrinter(): MemoryPrinter {
  const printer: MemoryPrinter = {
    printedHtml: [],
    async printHtml(html) {
      if (printer.error) throw printer.error;
      printer.printedHtml.push(html);
      return createBlankPdf(createHash('sha256').update(html).digest('hex'));
    },
  };
  return printer;
}
