import type { PrintableShipment } from '@/domain/types';
import { samples } from '@dev/samples';
import { getPublicContent } from './public-content';

const MARK = '[dato personal omitido]';

const shipment: PrintableShipment = {
  ...samples.national,
  companions: [
    { name: 'María de la O Peña', idNumber: '' },
    { name: 'Santiago', idNumber: '' },
  ],
};

test.each([
  ['Llamar a Marta Ibáñez Roca.', `Llamar a ${MARK}.`],
  ['marta ibanez y JORDI  VILA', `${MARK} y ${MARK}`],
  ['Marta Iba\u0301n\u0303ez', MARK],
  ['DNI 12345678Z o 12.345.678-z', `DNI ${MARK} o ${MARK}`],
  ['Viaja María de la O Peña', `Viaja ${MARK}`],
])('"%s" becomes "%s"', (observations, expectedText) => {
  expect(getPublicContent({ ...shipment, observations }).observations).toBe(expectedText);
});

test.each([
  'Parada en Santa Marta de Tormes',
  'Factura a Transportes Ibáñez Roca SL',
  'Descarga en María de Huerva',
  'Jordi Vilanova abre el almacén',
  'Pedido 912345678Z',
  'Preguntar por Santiago',
])('"%s" is left as it is', (observations) => {
  expect(getPublicContent({ ...shipment, observations }).observations).toBe(observations);
});

test("a self-employed carrier's own name and tax ID are left in the text", () => {
  const carrier = { ...shipment.carrier, name: 'Marta Ibáñez Roca', taxId: '12345678Z' };
  const observations = 'Factura a Marta Ibáñez, 12345678Z';
  expect(getPublicContent({ ...shipment, carrier, observations }).observations).toBe(observations);
});
