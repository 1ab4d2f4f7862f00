import { createChosenLine, createTypedLine } from '@dev/adr-fixtures';
import type { DraftGoodsLine } from '../types';
import { toAdrValues } from './draft';
import { formatAdrLine, formatAdrLines } from './line';

const toPrintableLine = (line: DraftGoodsLine) => ({
  ...toAdrValues(line, 'es'),
  packagingType: line.packagingType,
});
const formatChosenLine = (...parameters: Parameters<typeof createChosenLine>) =>
  formatAdrLine(toPrintableLine(createChosenLine(...parameters)));

test.each([
  ['1203', 'UN 1203 GASOLINA, 3, II, (D/E)'],
  ['1098', 'UN 1098 ALCOHOL ALÍLICO, 6.1 (3), I, (C/D)'],
  ['1005', 'UN 1005 AMONIACO ANHIDRO, 2.3 (8), (C/D)'],
  ['3480', 'UN 3480 BATERÍAS DE IÓN LITIO, 9, (E)'],
  ['0336', 'UN 0336 ARTIFICIOS DE PIROTECNIA, 1.4G, (E)'],
])('law 4.1: typing %s gives "%s"', (text, expectedLine) => {
  expect(formatAdrLine(toPrintableLine(createTypedLine(text)))).toBe(expectedLine);
});

test('law 4.1: the chemical name follows the name, and no tunnel restriction prints (-)', () => {
  expect(formatChosenLine('UN3082', { adr: { chemicalName: 'cipermetrina' } })).toBe(
    'UN 3082 SUSTANCIA LÍQUIDA PELIGROSA PARA EL MEDIO AMBIENTE, N.E.P. (cipermetrina), 9, III, (-)',
  );
});

test.each([
  ['several subsidiary labels share brackets', 'UN1017', {}, ', 2.3 (5.1, 8), (C/D)'],
  ['class 7 prints 7', 'UN2915', {}, ', 7, (E)'],
  ['class 7 omits the fissile label', 'UN2915', { labels: ['7X', '7E', '8'] }, ', 7 (8), (E)'],
  ['class 1 keeps other labels', 'UN0081', { labels: ['1', '6.1'] }, ', 1.1D (6.1), (B1000C)'],
  ['an entry without labels prints its class', 'UN2211', {}, ', 9, III, (D/E)'],
  ['an entry without a tunnel code prints none', 'UN1845', {}, 'SÓLIDO, 9'],
])('law 4.2: %s', (_title, unNumber, adr, expectedEnd) => {
  expect(formatChosenLine(unNumber, { adr })?.slice(-expectedEnd.length)).toBe(expectedEnd);
});

test('law 4.6: only an international document adds the English line', () => {
  const line = toPrintableLine(createChosenLine('UN1230', { adr: { isWaste: true } }));
  const spanishLine = 'UN 1230 RESIDUO METANOL, 3 (6.1), II, (D/E)';
  expect(formatAdrLines(line, 'national')).toEqual([spanishLine]);
  expect(formatAdrLines(line, 'international')).toEqual([
    spanishLine,
    'UN 1230 WASTE METHANOL, 3 (6.1), II, (D/E)',
  ]);
});

test.each([
  ['isWaste', 'UN 1203 RESIDUO GASOLINA, 3, II, (D/E)'],
  [
    'isEnvironmentallyHazardous',
    'UN 1203 GASOLINA, 3, II, (D/E), PELIGROSO PARA EL MEDIO AMBIENTE',
  ],
  ['isEmptyUncleaned', 'UN 1203 GASOLINA, 3, II, (D/E), VACÍO, SIN LIMPIAR'],
])('law 4.7: %s gives "%s"', (flag, expectedLine) => {
  expect(formatChosenLine('UN1203', { adr: { [flag]: true } })).toBe(expectedLine);
});

test.each(['UN3077', 'UN3082'])('law 4.7: %s omits the environmental phrase', (unNumber) => {
  expect(formatChosenLine(unNumber, { adr: { isEnvironmentallyHazardous: true } })).toMatch(
    /, 9, III, \(-\)$/,
  );
});

test('law 4.7: a name that says waste does not repeat it', () => {
  expect(formatChosenLine('UN3291', { adr: { isWaste: true } })).toMatch(/^UN 3291 RESIDUOS CLÍN/);
});

test.each([
  [0, 'K'],
  [1, 'L'],
  [2, 'M'],
])('law 4.8: diesel variant %i in a tank adds 640%s and the filling degree', (index, letter) => {
  const adr = { fillingDegreePercent: '94,5' };
  expect(formatChosenLine('UN1202', { variantIndex: index, packagingType: 'tank', adr })).toBe(
    `UN 1202 GASÓLEO, 3, III, (D/E), Disposición especial 640${letter}, Grado de llenado 94,5 %`,
  );
});

test('law 4.8: packages print neither provision 640 nor a filling degree', () => {
  expect(formatChosenLine('UN1202', { adr: { fillingDegreePercent: '95' } })).toBe(
    'UN 1202 GASÓLEO, 3, III, (D/E)',
  );
});

test('law 4.8: further entries follow the line', () => {
  expect(formatChosenLine('UN0336', { adr: { furtherEntries: 'Masa neta\n12 kg ' } })).toBe(
    'UN 0336 ARTIFICIOS DE PIROTECNIA, 1.4G, (E), Masa neta 12 kg',
  );
});

test('brackets typed around the chemical name are not doubled', () => {
  expect(formatChosenLine('UN1993', { adr: { chemicalName: ' (tolueno) ' } })).toContain(
    'N.E.P. (tolueno), 3',
  );
});

test('ordinary goods have no line', () => {
  expect(formatAdrLines(toPrintableLine(createTypedLine('')), 'international')).toEqual([]);
});
