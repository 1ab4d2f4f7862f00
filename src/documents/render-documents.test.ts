import type { IssuedShipment } from '@/domain/types';
import {
  decodeQrCode,
  listFontNames,
  listWordBoxes,
  rasterizeFirstPage,
  readPdfInfo,
} from '@dev/printing/inspect-pdf';
import { createTestRenderer } from '@dev/printing/test-renderer';
import { samples } from '@dev/samples';
import { appendLaterEvents, createGoodsLines } from '@dev/samples/variants';
import { renderDocuments } from './render-documents';

const { renderPdfs, close } = createTestRenderer();
afterAll(close);

async function renderBoth(shipment: IssuedShipment) {
  return Object.values(await renderPdfs(shipment));
}

function removeSpaces(text: string): string {
  return text.replaceAll(' ', '');
}

/** Counts the dark pixels in the four modules around a QR code in the top right corner. */
function countQuietZonePixels(pdf: Uint8Array, moduleCount: number): number {
  const image = rasterizeFirstPage(pdf, 288);
  const [header, widthText] = /^P6\s(\d+) \d+\s255\s/.exec(image.toString('latin1', 0, 30))!;
  const width = Number(widthText);
  const isDark = (x: number, y: number) => image[header.length + 3 * (y * width + x) + 1]! < 200;

  // The code starts at the top margin, and each end of its first row is a seven-module bar.
  const top = 36 * 4;
  const skipLeftwards = (startX: number, isSkippedDark: boolean) => {
    let x = startX;
    while (isDark(x, top + 4) === isSkippedDark) x--;
    return x;
  };
  const right = skipLeftwards(width - 1, false);
  const estimatedModuleSize = (right - skipLeftwards(right, true)) / 7;
  const left = skipLeftwards(Math.round(right - estimatedModuleSize * (moduleCount - 3)), true);
  const moduleSize = (right - left) / moduleCount;
  const halfSize = (right - left) / 2;

  let darkPixelCount = 0;
  for (let y = 0; y < width / 2; y++) {
    for (let x = Math.floor(width / 2); x < width; x++) {
      const offset = Math.max(Math.abs(x - right + halfSize), Math.abs(y - top - halfSize));
      const distanceInModules = (offset - halfSize) / moduleSize;
      if (distanceInModules > 0.2 && distanceInModules < 3.8 && isDark(x, y)) darkPixelCount++;
    }
  }
  return darkPixelCount;
}

const LAYOUTS = Object.entries({ national: samples.national, CMR: samples.international });

describe.each(Object.entries(samples))('the %s sample', (_name, shipment) => {
  test('makes two one-page A4 PDFs of at most 100 KB', async () => {
    for (const { bytes } of await renderBoth(shipment)) {
      expect(readPdfInfo(bytes)).toMatchObject({
        Pages: '1',
        'Page size': '595.28 x 841.89 pts (A4)',
      });
      expect(bytes.length).toBeLessThanOrEqual(100_000);
    }
  });

  test('prints its number, status and version', async () => {
    const status = { issued: 'Emitido', delivered: 'Entregado', cancelled: 'ANULADO' }[
      shipment.status
    ];
    for (const { text } of await renderBoth(shipment)) {
      expect(text).toContain(`${shipment.number} · ${status} · v${shipment.events.length}`);
      expect(text.includes('ANULADO')).toBe(shipment.status === 'cancelled');
      expect(text).not.toMatch(/undefined|NaN|false|\[object/);
    }
  });

  test('has QR codes that decode at 50 dpi', async () => {
    const { control, waybill } = await renderPdfs(shipment);
    expect(decodeQrCode(control.bytes, 50)).toBe(
      `${shipment.publicUrl}/deca/${shipment.verifyToken}`,
    );
    expect(decodeQrCode(waybill.bytes, 50)).toBe(
      `${shipment.publicUrl}/verify/${shipment.verifyToken}`,
    );
  });
});

describe.each(LAYOUTS)('the %s layout', (_name, sample) => {
  const withParty = (party: Partial<IssuedShipment['sender']>): IssuedShipment => ({
    ...sample,
    contractualShipper: { ...sample.sender, ...party },
    sender: { ...sample.sender, ...party },
  });

  test('case 3: a foreign party is printed as typed, with no dangling separator', async () => {
    const address = {
      address: 'Rua do Outeiro 5',
      postalCode: '4470-177',
      town: 'Maia',
      countryCode: 'PT',
    };
    const shipment = {
      ...withParty({ name: 'Transportes Ribeirinho Lda', taxId: '509999999', address }),
      carrier: { ...sample.carrier, licenceNumber: '' },
      recipient: { ...sample.recipient, taxId: '', address: { ...address, postalCode: '' } },
      destination: { ...sample.destination, postalCode: '' },
    };
    for (const { text } of await renderBoth(shipment)) {
      expect(text).toContain(
        'Transportes Ribeirinho Lda Id. fiscal 509999999 Rua do Outeiro 5, 4470-177 Maia, Portugal',
      );
      expect(text).not.toMatch(/undefined|, ,|B12345674 ·|fiscal Rua/);
    }
  });

  test('case 5: markup characters and a 600-character observation are complete and literal', async () => {
    const name = 'Pérez & Hijos <Norte> SL';
    const observations = 'Aviso "urgente": <b>frágil</b> &amp; $& más. '
      .repeat(14)
      .slice(0, 600)
      .trim();
    for (const { text } of await renderBoth({ ...withParty({ name }), observations })) {
      expect(text).toContain(name);
      expect(removeSpaces(text)).toContain(removeSpaces(observations));
    }
  });

  test('case 6: names in other alphabets are embedded and extracted in NFC', async () => {
    const names = ['Ștefan Țîrlea', 'Łucja Wiśniewska', 'Иван Петров', 'Γιώργος', 'Mun\u0303oz'];
    for (const { text, bytes } of await renderBoth(withParty({ name: names.join(', ') }))) {
      for (const name of names) expect(text).toContain(name.normalize('NFC'));
      expect(new Set(listFontNames(bytes))).toEqual(
        new Set(['Inter-Bold', 'Inter-Regular', 'Helvetica']),
      );
    }
  });

  test('case 7: with a 60-character host the QR code decodes at 50 dpi and its quiet zone is blank', async () => {
    const QR_MODULE_COUNT = 41;
    const publicUrl = 'https://documentos-de-transporte.cooperativa-de-camioneros01.example';
    const { control, waybill } = await renderPdfs(
      appendLaterEvents({ ...sample, publicUrl }, samples.vehicleChanged, samples.cancelled),
    );
    expect(decodeQrCode(control.bytes, 50)).toBe(`${publicUrl}/deca/${sample.verifyToken}`);
    expect(decodeQrCode(waybill.bytes, 50)).toBe(`${publicUrl}/verify/${sample.verifyToken}`);
    expect(countQuietZonePixels(control.bytes, QR_MODULE_COUNT)).toBe(0);
    expect(countQuietZonePixels(waybill.bytes, QR_MODULE_COUNT)).toBe(0);
  });

  test.each([40, 200])(
    'case 8: %i lines continue on identified A4 pages, none blank, with no row split',
    async (lineCount) => {
      const pdfs = await renderBoth({ ...sample, goods: createGoodsLines(lineCount) });
      for (const { bytes, pageTexts } of pdfs) {
        expect(readPdfInfo(bytes)['Page size']).toContain('(A4)');
        const lineNumbers = pageTexts.flatMap((pageText, index) => {
          expect(pageText).toContain(`${sample.number} · Emitido · v1`);
          expect(pageText).toContain(`Página ${index + 1} de ${pageTexts.length}`);
          expect(pageText).toMatch(/kg|Firmado|OBSERVACIONES/);
          const firstCells = [...pageText.matchAll(/A(\d+)A/g)].map(([, number]) => Number(number));
          const lastCells = [...pageText.matchAll(/9\.(\d{3}) unidades/g)].map(([, number]) =>
            Number(number),
          );
          expect(lastCells).toEqual(firstCells);
          return firstCells;
        });
        expect(lineNumbers).toEqual(Array.from({ length: lineCount }, (_, index) => index + 1));
      }
    },
  );

  test('a cancelled document says ANULADO on every page and names its replacement', async () => {
    const cancellation = { ...samples.cancelled.events[1]!, replacedByNumber: '2027-0042' };
    const shipment = {
      ...sample,
      goods: createGoodsLines(40),
      events: [...sample.events, cancellation],
    };
    for (const { pageTexts } of await renderBoth(shipment)) {
      expect(pageTexts.length).toBeGreaterThan(1);
      expect(pageTexts[0]).toContain(
        'No ampara ningún transporte. Lo sustituye el documento 2027-0042.',
      );
      for (const pageText of pageTexts)
        expect(pageText).toMatch(/ANULADO · (DOCUMENTO )?SIN VALIDEZ/);
    }
  });

  test('2,000-character texts and unbroken names are complete and stay inside the margins', async () => {
    const shipment = {
      ...withParty({ name: 'Ж'.repeat(400) }),
      observations: 'Щщщ '.repeat(500),
      goods: [{ ...sample.goods[0]!, description: 'Ю'.repeat(2000) }],
    };
    for (const { text, bytes } of await renderBoth(shipment)) {
      expect(text.match(/Ж/g)!.length % 400).toBe(0);
      expect(text.match(/Щщщ/g)).toHaveLength(500);
      expect(text.match(/Ю/g)).toHaveLength(2000);
      expect(listWordBoxes(bytes).filter(({ left, right }) => left < 35 || right > 560)).toEqual(
        [],
      );
    }
  });
});

test('a printer failure rejects with its error', async () => {
  const printer = { printHtml: () => Promise.reject(new Error('The web view crashed')) };
  await expect(renderDocuments(samples.national, printer)).rejects.toThrow('The web view crashed');
});
