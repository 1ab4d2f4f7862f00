import type { IssuedShipment } from '@/domain/types';
import { createTestRenderer } from '@dev/printing/test-renderer';
import { samples } from '@dev/samples';
import { appendLaterEvents, createGoodsLines } from '@dev/samples/variants';
import { BOX_LABELS } from './labels';

const { renderPdfs, close } = createTestRenderer();
afterAll(close);

async function renderCmr(shipment: IssuedShipment) {
  return (await renderPdfs(shipment)).waybill;
}

const BOX_HEADINGS = Object.entries(BOX_LABELS).map(
  ([number, [spanish]]) => `${number} ${spanish}`,
);

/** Returns the text from the heading of box `number` to the next heading. */
function getBoxText(text: string, number: number): string {
  const startIndex = text.indexOf(BOX_HEADINGS[number - 1]!);
  const laterIndexes = BOX_HEADINGS.map((heading) => text.indexOf(heading)).filter(
    (index) => index > startIndex,
  );
  return text.slice(startIndex, Math.min(...laterIndexes));
}

const { international } = samples;

const completeShipment: IssuedShipment = {
  ...appendLaterEvents(international, samples.delivered),
  contractualShipper: samples.vehicleChanged.contractualShipper,
  carrierReservations: 'Tres cajas abiertas',
  price: { kind: 'amount', amountEur: 1250.5, payer: 'recipient' },
  cmr: {
    ...international.cmr!,
    cashOnDelivery: '3.000 €',
    successiveCarriers: 'Transports Canigou SARL',
    otherCharges: 'Peajes: 42 €',
  },
};

test('law 3: all 24 boxes are labelled in Spanish, English and French', async () => {
  const { text } = await renderCmr(international);
  expect(BOX_HEADINGS).toHaveLength(24);
  for (const [number, labels] of Object.entries(BOX_LABELS)) {
    expect(text.replaceAll(' / ', ' ')).toContain(`${number} ${labels.join(' ')}`);
  }
});

test('law 3: the statement of art. 6.1.k is printed in the three languages', async () => {
  const { text } = await renderCmr(international);
  expect(text).toContain('queda sometido, no obstante toda cláusula contraria, al Convenio');
  expect(text).toContain(
    'is subject, notwithstanding any clause to the contrary, to the Convention',
  );
  expect(text).toContain('est soumis, nonobstant toute clause contraire, à la Convention');
});

test.each([
  [
    1,
    'Fruites del Segrià SCCL NIF F25104373 Polígon El Segre, parcel·la 32, 25191 Lleida, España (ES)',
  ],
  [2, 'Primeurs du Roussillon SAS Id. fiscal FR32123456789'],
  [3, '66000 Perpignan, Francia (FR)'],
  [4, 'Lleida, España (ES) Carga / Loading / Chargement 10/01/2027 11:45'],
  [5, 'Albarán 27/0110 y factura F-27-0034'],
  [13, 'sin trámites aduaneros'],
  [14, 'Porte debido / Carriage forward / Non franco'],
  [15, '3.000 €'],
  [16, 'Transportes Ibáñez Roca SL'],
  [16, '4821 LKM Remolque / Trailer / Remorque R 1934 BCT'],
  [17, 'Transports Canigou SARL'],
  [18, 'Tres cajas abiertas'],
  [19, 'Intercambio de 26 europalés'],
  [19, 'Donneur d’ordre Cargas Pirineo Agencia SL, NIF B50912641'],
  [20, '1.250,50 € · Consignatario / Consignee / Destinataire Peajes: 42 €'],
  [21, 'Lleida, España (ES), 10/01/2027 11:41'],
  [22, 'Núria Farré Firmado el'],
  [23, 'Marta Ibáñez Roca Firmado el'],
  [24, 'Lucía Serrano Firmado el'],
  [24, 'Avec réserves Un palé con el retractilado roto'],
])('law 3: box %i holds "%s"', async (number, expectedText) => {
  expect(getBoxText((await renderCmr(completeShipment)).text, number)).toContain(expectedText);
});

test('law 3: boxes 6 to 12 describe each line and total the load', async () => {
  const { text } = await renderCmr(international);
  expect(text).toContain(
    'FS-0110-A 18 palés pallets / palettes Manzana Golden 08081080 14.400 kg 38,5 m³',
  );
  expect(text).toContain('26 Total 21.050 kg');
});

test('law 3: carriage that the sender pays is marked as paid', async () => {
  expect(getBoxText((await renderCmr(international)).text, 14)).toContain('Porte pagado');
});

test('law 3: carriage that the recipient hired and pays is marked as forward', async () => {
  const { text } = await renderCmr({
    ...international,
    contractualShipper: international.recipient,
    price: { kind: 'amount', amountEur: 780, payer: 'contractualShipper' },
  });
  expect(getBoxText(text, 14)).toContain('Porte debido');
});

test('a delivered CMR with every box filled fits one page', async () => {
  expect((await renderCmr(completeShipment)).pageTexts).toHaveLength(1);
});

test('a CMR without the optional fields prints dashes in their boxes', async () => {
  const { text } = await renderCmr({
    ...international,
    cmr: undefined,
    price: { kind: 'separateContract' },
  });
  for (const number of [5, 13, 15, 17, 19]) expect(getBoxText(text, number)).toMatch(/— $/);
  expect(getBoxText(text, 20)).toContain('Selon contrat séparé');
});

test('with 40 lines the first page keeps all 24 boxes and refers to the continuation sheets', async () => {
  const { pageTexts } = await renderCmr({ ...international, goods: createGoodsLines(40) });
  for (const heading of BOX_HEADINGS) expect(pageTexts[0]).toContain(heading);
  expect(pageTexts[0]).toContain('Voir la feuille annexe 80 Total 4.000 kg');
  expect(pageTexts[1]).toMatch(/^CMR 2027-0008 · Hoja de continuación/);
});

test('the CMR is not called a certified e-CMR', async () => {
  expect((await renderCmr(international)).text).not.toMatch(/e-?CMR|certifi/i);
});
