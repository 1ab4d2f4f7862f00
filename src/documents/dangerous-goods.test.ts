import type { IssuedShipment } from '@/domain/types';
import { createTestRenderer } from '@dev/printing/test-renderer';
import { samples } from '@dev/samples';
import { createDangerousLine } from '@dev/samples/variants';

const { renderPdfs, close } = createTestRenderer();
afterAll(close);

const { dangerousGoods: tanker, international } = samples;

const wasteSolvent = createDangerousLine({
  description: 'Disolvente usado',
  packages: 2,
  packagingType: 'drum',
  weightKg: 170,
  otherQuantity: { amount: 200, unit: 'l' },
  unNumber: 'UN1993',
  technicalName: 'LÍQUIDO INFLAMABLE, N.E.P.',
  adr: { chemicalName: 'tolueno', isWaste: true, isEnvironmentallyHazardous: true },
});
const ammonia = createDangerousLine({
  packagingType: 'cylinder',
  weightKg: 15,
  otherQuantity: undefined,
  unNumber: 'UN1005',
  technicalName: 'AMONIACO ANHIDRO',
  hazardClass: '2',
  packingGroup: undefined,
  adr: {
    classificationCode: '2TC',
    labels: ['2.3', '8'],
    tunnelCode: 'C/D',
    transportCategory: '1',
  },
});
const diesel = createDangerousLine({
  unNumber: 'UN1202',
  technicalName: 'GASÓLEO',
  packingGroup: 'III',
  adr: { specialProvision640: 'L', fillingDegreePercent: 92, furtherEntries: 'Compartimento 2' },
});

const packages: IssuedShipment = {
  ...tanker,
  goods: [wasteSolvent, ammonia],
  claimsAdrExemption: true,
};

async function renderWaybillText(shipment: IssuedShipment) {
  return (await renderPdfs(shipment)).waybill.text;
}

test.each(['control', 'waybill'] as const)(
  'law 4.1: the %s PDF prints the line in order',
  async (kind) => {
    expect((await renderPdfs(tanker))[kind].text).toContain('UN 1203 GASOLINA, 3, II, (D/E)');
  },
);

test('law 4.2: subsidiary labels are printed in brackets', async () => {
  expect(await renderWaybillText(packages)).toContain('UN 1005 AMONIACO ANHIDRO, 2.3 (8), (C/D)');
});

test('law 4.3: the chemical name follows the proper shipping name', async () => {
  expect(await renderWaybillText(packages)).toContain('N.E.P. (tolueno), 3, II');
});

test('law 4.5: the packages and the quantity in litres are printed', async () => {
  expect(await renderWaybillText(packages)).toContain('2 bidones 170 kg 200 litros');
});

test('law 4.6: only an international document adds the English line', async () => {
  expect(await renderWaybillText({ ...international, goods: tanker.goods })).toContain(
    'UN 1203 GASOLINA, 3, II, (D/E), Grado de llenado 92 % UN 1203 MOTOR SPIRIT, 3, II, (D/E)',
  );
  expect(await renderWaybillText(tanker)).not.toContain('MOTOR SPIRIT');
});

test('law 4.7: waste and environmental hazard are stated', async () => {
  expect(await renderWaybillText(packages)).toMatch(
    /UN 1993 RESIDUO LÍQUIDO .* \(D\/E\), PELIGROSO PARA EL MEDIO AMBIENTE/,
  );
});

test('law 4.7: an empty, uncleaned tank has no quantity', async () => {
  const goods = [createDangerousLine({ weightKg: undefined, adr: { isEmptyUncleaned: true } })];
  const text = await renderWaybillText({ ...tanker, goods });
  expect(text).toContain('VACÍO, SIN LIMPIAR');
  expect(text).not.toMatch(/\d kg|litros/);
});

test('law 4.8: a tank prints provision 640, the filling degree and the further entries', async () => {
  expect(await renderWaybillText({ ...tanker, goods: [diesel] })).toContain(
    'Disposición especial 640L, Grado de llenado 92 %, Compartimento 2',
  );
});

test.each([
  ['national waybill', packages],
  ['CMR', { ...packages, scope: 'international' as const }],
])('law 4.9: the %s gives quantity and points per transport category', async (_name, shipment) => {
  expect(await renderWaybillText(shipment)).toMatch(
    /ADR 1\.1\.3\.6 .* Categoría 1 15 kg 300 Categoría 2 200 litros 600 Total \(máx\. 1\.000\) 900/,
  );
});

test('law 4.9: the exemption is not printed unless it is claimed', async () => {
  expect(await renderWaybillText({ ...packages, claimsAdrExemption: false })).not.toContain(
    '1.1.3.6',
  );
});

test('law 4.9: the exemption is not printed for a load that does not qualify', async () => {
  expect(await renderWaybillText({ ...tanker, claimsAdrExemption: true })).not.toContain('1.1.3.6');
});

test('a waybill without dangerous goods does not mention ADR', async () => {
  expect(await renderWaybillText(samples.national)).not.toContain('ADR');
});
