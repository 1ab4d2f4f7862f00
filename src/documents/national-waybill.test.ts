import type { IssuedShipment } from '@/domain/types';
import { decodeQrCode } from '@dev/printing/inspect-pdf';
import { createTestRenderer } from '@dev/printing/test-renderer';
import { samples } from '@dev/samples';
import { appendLaterEvents } from '@dev/samples/variants';

const { renderPdfs, close } = createTestRenderer();
afterAll(close);

async function renderWaybill(shipment: IssuedShipment) {
  return (await renderPdfs(shipment)).waybill;
}

const { national, delivered, vehicleChanged } = samples;

const unattendedLoading: IssuedShipment = {
  ...national,
  price: { kind: 'separateContract' },
  carrierReservations: 'Dos palés mojados',
  companions: [{ name: 'Óscar Peña', idNumber: '' }],
  signatures: national.signatures.map((signature) =>
    signature.role === 'sender'
      ? { ...signature, onBehalfOfReason: 'Muelle sin personal' }
      : signature,
  ),
};

test('law 2.1: shipper, carrier, sender and recipient are identified', async () => {
  const { text } = await renderWaybill(vehicleChanged);
  expect(text).toContain(
    'CARGADOR CONTRACTUAL Cargas Pirineo Agencia SL NIF B50912641 Avenida Diagonal Plaza 14, 50197 Zaragoza',
  );
  expect(text).toMatch(
    /EFECTIVO Transportes Ibáñez Roca SL NIF B12345674 .* Camí Vell 18, 43204 Reus/,
  );
  expect(text).toMatch(/\(EXPEDIDOR\) Harinas del Isuela SA .* Alcubierre 9, 22006 Huesca/);
  expect(text).toMatch(/DESTINATARIO Panificadora Mudéjar SL .* Berlín 14, 44195 Teruel/);
});

test('law 2.2: issue, loading and delivery have their places and dates', async () => {
  const { text } = await renderWaybill(national);
  expect(text).toContain('Lugar y fecha de emisión Onda, 10/01/2027');
  expect(text).toMatch(/LUGAR DE CARGA Onda .* Carga: 10\/01\/2027 09:45/);
  expect(text).toMatch(/LUGAR DE ENTREGA Getafe .* Fecha prevista de entrega: 11\/01\/2027/);
});

test('law 2.3: goods have their nature, marks, packages, packaging and mass', async () => {
  expect((await renderWaybill(national)).text).toContain(
    'Baldosa cerámica Marcas: ALM-2291 22 palés 24.100 kg',
  );
});

test('law 2.4: the price and its payer are printed', async () => {
  expect((await renderWaybill(vehicleChanged)).text).toContain(
    '485,50 € Paga el cargador contractual',
  );
});

test('law 2.4: a price in a separate written contract is said to be there', async () => {
  expect((await renderWaybill(unattendedLoading)).text).toContain(
    'constan en otro contrato escrito',
  );
});

test('law 2.5: shipper and carrier sign with their names and the time', async () => {
  const { text } = await renderWaybill(national);
  expect(text).toContain('REMITENTE Jordi Vila Firmado el 10/01/2027 09:38');
  expect(text).toContain('TRANSPORTISTA Marta Ibáñez Roca Firmado el 10/01/2027 09:40');
});

test("law 2.5: a signature on someone's behalf says for whom and why", async () => {
  expect((await renderWaybill(unattendedLoading)).text).toContain(
    'Jordi Vila Por cuenta de Cerámicas Almela SA. Motivo: Muelle sin personal',
  );
});

test("law 2.6: the carrier's reservations are printed, with room for the recipient's", async () => {
  expect((await renderWaybill(unattendedLoading)).text).toContain(
    'RESERVAS DEL TRANSPORTISTA Dos palés mojados RESERVAS DEL DESTINATARIO',
  );
});

test("law 2.6: the recipient's reservations are printed after the delivery", async () => {
  expect((await renderWaybill(delivered)).text).toContain(
    'Recibida con reservas Entrega: 09/01/2027 13:50 Un palé con el retractilado roto',
  );
});

test('law 2.7: the parties agree to the electronic form and to how it is changed and confirmed', async () => {
  expect((await renderWaybill(national)).text).toMatch(
    /acuerdan emitir esta carta de porte en forma electrónica.*Cada cambio genera una versión nueva.*La entrega se confirma/,
  );
});

test('law 2.7: a later version keeps the earlier entries', async () => {
  const { text } = await renderWaybill(appendLaterEvents(vehicleChanged, delivered));
  expect(text).toContain('Entregado · v3');
  expect(text).toContain(
    'v2 · 08/01/2027 11:20 · Cambio de vehículo. Vehículo: 4821 LKM (no válida)',
  );
});

test("law 2.8: the signers' copy repeats the privacy notice", async () => {
  expect((await renderWaybill(national)).text).toMatch(/Protección de datos: .* AEPD/);
});

test('acceptance check 9: the waybill of a delivered shipment shows three signatures', async () => {
  const { text } = await renderWaybill(delivered);
  expect(text.match(/Firmado el/g)).toHaveLength(3);
  expect(text).toContain('FIRMA DEL DESTINATARIO Lucía Serrano');
});

test('drivers and companions are listed', async () => {
  expect((await renderWaybill(unattendedLoading)).text).toContain(
    'Conductor: Marta Ibáñez Roca (12345678Z) Acompañante: Óscar Peña CARGADOR',
  );
});

test('the signatures are not called advanced or qualified', async () => {
  expect((await renderWaybill(delivered)).text).not.toMatch(/avanzad|cualificad/i);
});

test('the QR code opens the verification page', async () => {
  expect(decodeQrCode((await renderWaybill(national)).bytes, 50)).toBe(
    `https://arriero.example/verify/${national.verifyToken}`,
  );
});
