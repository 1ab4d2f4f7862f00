import type { IssuedShipment, ShipmentEvent } from '@/domain/types';
import { countImages, decodeQrCode, readPdfInfo } from '@dev/printing/inspect-pdf';
import { createTestRenderer } from '@dev/printing/test-renderer';
import { samples } from '@dev/samples';
import { appendLaterEvents, createDangerousLine } from '@dev/samples/variants';

const { renderPdfs, close } = createTestRenderer();
afterAll(close);

async function renderControl(shipment: IssuedShipment) {
  return (await renderPdfs(shipment)).control;
}

const { national, vehicleChanged, delivered } = samples;
const firstVersion = { ...vehicleChanged, events: vehicleChanged.events.slice(0, 1) };
const vehicleChange = vehicleChanged.events[1] as Extract<
  ShipmentEvent,
  { type: 'vehicleChanged' }
>;

const specialTransport: IssuedShipment = {
  ...national,
  trailerPlate: undefined,
  specialPermitNumber: 'ACC-2027/00412',
  loadingAt: '2027-01-10T23:30:00.000Z',
  goods: national.goods.map((line) => ({
    ...line,
    isWeightEstimated: true,
    otherQuantity: { amount: 31.5, unit: 'm3' },
  })),
};

test('law 1.1: the contractual shipper has a name, tax ID and address, and need not be the sender', async () => {
  expect((await renderControl(firstVersion)).text).toContain(
    'Cargas Pirineo Agencia SL NIF B50912641 Avenida Diagonal Plaza 14, 50197 Zaragoza',
  );
});

test('law 1.2: the actual carrier has a name and tax ID', async () => {
  expect((await renderControl(national)).text).toContain(
    'Transportes Ibáñez Roca SL NIF B12345674',
  );
});

test('law 1.3: the two parties are labelled separately', async () => {
  const { text } = await renderControl(national);
  expect(text).toMatch(/Cargador contractual Cerámicas Almela SA/i);
  expect(text).toMatch(/Transportista efectivo Transportes Ibáñez Roca SL/i);
});

test('law 1.4: origin, destination and date are printed', async () => {
  const { text } = await renderControl(national);
  expect(text).toContain('ORIGEN Onda Polígono El Colomer, nave 7, 12200, España');
  expect(text).toContain('DESTINO Getafe Calle Fundidores 21, 28906, España');
  expect(text).toContain('Fecha del transporte 10/01/2027');
});

test("law 1.4: the date is that of the shipment's time zone", async () => {
  expect((await renderControl(specialTransport)).text).toContain('Fecha del transporte 11/01/2027');
});

test('law 1.5: each line has its nature and weight, and they are totalled', async () => {
  expect((await renderControl(firstVersion)).text).toContain(
    '1 Harina de trigo 720 sacos 18.000 kg 2 Sémola de trigo duro 5 big bags 5.000 kg Peso total 23.000 kg',
  );
});

test('law 1.5: an estimated weight says so and has its other measure', async () => {
  expect((await renderControl(specialTransport)).text).toContain(
    '24.100 kg peso estimado 31,5 m³ Peso total estimado',
  );
});

test('law 1.6: the special permit is printed, or said not to apply', async () => {
  expect((await renderControl(specialTransport)).text).toContain('CIRCULACIÓN ACC-2027/00412');
  expect((await renderControl(national)).text).toContain('CIRCULACIÓN No procede');
});

test('law 1.7: both plates are printed', async () => {
  expect((await renderControl(national)).text).toMatch(
    /VEHÍCULO 4821 LKM .*SEMIRREMOLQUE R 1934 BCT/,
  );
});

test('law 1.7: a vehicle without a trailer says so', async () => {
  expect((await renderControl(specialTransport)).text).toContain('SEMIRREMOLQUE Sin remolque');
});

test('law 1.7: dropping and adding a trailer are recorded in order', async () => {
  const events = [
    { ...vehicleChange, vehiclePlate: '4821 LKM', trailerPlate: undefined, reason: 'Pinchazo.' },
    { ...vehicleChange, vehiclePlate: '4821 LKM', trailerPlate: 'R 5555 BDD', reason: 'Relevo' },
  ];
  const { text } = await renderControl({ ...national, events: [...national.events, ...events] });
  expect(text).toContain('SEMIRREMOLQUE R 5555 BDD R 1934 BCT · no válida');
  expect(text).toMatch(
    /v2 .* R 1934 BCT \(no válida\) se retira\. Motivo: Pinchazo\. v3 .* se añade R 5555 BDD\./,
  );
  expect(text).not.toContain('4821 LKM · no válida');
});

test('law 1.8: observations are printed', async () => {
  expect((await renderControl(firstVersion)).text).toContain(
    'OBSERVACIONES Descarga por el muelle 2, de 8:00 a 15:00.',
  );
});

test('law 1.9: the file is under 5 MB and holds text, not images', async () => {
  const { bytes, text } = await renderControl(national);
  expect(bytes.length).toBeLessThan(5_000_000);
  expect(countImages(bytes)).toBe(0);
  expect(text).toContain('Documento electrónico de control administrativo (DeCA)');
});

test.each(['control', 'waybill'] as const)(
  'law 1.10: a later version of the %s PDF keeps CreationDate and advances ModDate',
  async (kind) => {
    expect(readPdfInfo((await renderPdfs(firstVersion))[kind].bytes)).toMatchObject({
      CreationDate: '2027-01-08T07:41:00Z',
      ModDate: '2027-01-08T07:41:00Z',
    });
    expect(readPdfInfo((await renderPdfs(vehicleChanged))[kind].bytes)).toMatchObject({
      CreationDate: '2027-01-08T07:41:00Z',
      ModDate: '2027-01-08T10:20:00Z',
    });
  },
);

test('law 1.10: ModDate advances when an event is dated before the previous version', async () => {
  const { bytes } = await renderControl(appendLaterEvents(national, vehicleChanged));
  expect(readPdfInfo(bytes).ModDate).toBe('2027-01-10T08:41:01Z');
});

test("law 1.11: the QR code holds the document's own https download URL", async () => {
  expect(decodeQrCode((await renderControl(national)).bytes, 50)).toBe(
    `https://arriero.example/deca/${national.verifyToken}`,
  );
});

test('law 1.14: a change of vehicle keeps the URL', async () => {
  const [before, after] = await Promise.all([
    renderControl(firstVersion),
    renderControl(vehicleChanged),
  ]);
  expect(decodeQrCode(after.bytes, 50)).toBe(decodeQrCode(before.bytes, 50));
});

test('law 1.14: a change of vehicle adds the new plate and the reason, and invalidates the old plate', async () => {
  const { text } = await renderControl(vehicleChanged);
  expect(text).toContain('VEHÍCULO 7305 MBF 4821 LKM · no válida desde el 08/01/2027 11:20');
  expect(text).toContain(
    '4821 LKM (no válida) se sustituye por 7305 MBF. Motivo: Avería de la tractora.',
  );
});

test('law 1.17: there is no signature', async () => {
  expect((await renderControl(delivered)).text).not.toMatch(/firma/i);
});

test('law 1.18: there is no price, no driver, companion or signer, and no delivery note', async () => {
  const companions = [{ name: 'Óscar Peña', idNumber: 'X1234567L' }];
  const { text, bytes } = await renderControl({ ...delivered, companions });
  expect(text).toContain('Mercancía entregada el 09/01/2027 13:50');
  expect(text + JSON.stringify(Object.values(readPdfInfo(bytes)))).not.toMatch(
    /€|640,|Marta|12345678Z|Óscar|X1234567L|Jordi|Lucía|retractilado/,
  );
});

test('law 1.18: names and IDs in free texts reach only the waybill', async () => {
  const { control, waybill } = await renderPdfs({
    ...national,
    observations: 'Conduce MARTA IBAÑEZ, DNI 12.345.678-Z',
    goods: [createDangerousLine({ adr: { furtherEntries: 'Responsable: Ana Gil' } })],
    events: [...national.events, { ...vehicleChange, reason: 'Baja de Marta Ibáñez Roca' }],
  });
  expect(control.text).toContain('Motivo: Baja de [dato personal omitido].');
  expect(control.text).not.toMatch(/Marta|345\.678|Ana Gil/i);
  expect(waybill.text).toMatch(
    /Ana Gil.*MARTA IBAÑEZ, DNI 12\.345\.678-Z.*Baja de Marta Ibáñez Roca/,
  );
});

test("law 1.18: a self-employed carrier's name and tax ID are printed in full", async () => {
  const carrier = { ...national.carrier, name: 'Marta Ibáñez Roca', taxId: '12345678Z' };
  expect((await renderControl({ ...national, carrier })).text).toContain(
    'Marta Ibáñez Roca NIF 12345678Z',
  );
});
