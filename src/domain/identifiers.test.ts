import {
  formatPlate,
  formatTaxId,
  isSpanishPlate,
  isValidPlate,
  isValidTaxId,
} from './identifiers';

describe('tax IDs', () => {
  test.each(['M2345678T', 'B12345674', 'Q1234567D', 'X1234567L', 'es b-12.345.674'])(
    'case 2: %s is valid in Spain',
    (taxId) => {
      expect(isValidTaxId(taxId, 'ES')).toBe(true);
    },
  );

  test('case 2: a Spanish tax ID loses its prefix and separators', () => {
    expect(formatTaxId('es b-12.345.674', 'ES')).toBe('B12345674');
  });

  test('case 2: a wrong check digit is refused', () => {
    expect(isValidTaxId('B12345675', 'ES')).toBe(false);
  });

  test('case 3: a foreign tax ID is accepted', () => {
    expect(isValidTaxId('509999999', 'PT')).toBe(true);
  });

  test('case 3: a foreign tax ID is kept as typed', () => {
    expect(formatTaxId('FR 40 303.265.045', 'FR')).toBe('FR 40 303.265.045');
  });
});

describe('plates', () => {
  test.each([
    ['4821-lkm', '4821 LKM'],
    ['r1934bct', 'R 1934 BCT'],
    ['M-1234-ZX', 'M-1234-ZX'],
    ['aa-00-bb', 'AA-00-BB'],
  ])('case 4: %s is accepted as %s', (typedPlate, expectedPlate) => {
    expect(isValidPlate(typedPlate)).toBe(true);
    expect(formatPlate(typedPlate)).toBe(expectedPlate);
  });

  test.each(['', '1', '---', '4821 <LKM>', '12345678901234567890'])(
    '%j is refused',
    (typedPlate) => {
      expect(isValidPlate(typedPlate)).toBe(false);
    },
  );

  test('a French plate is not marked as Spanish', () => {
    expect(isSpanishPlate('AB-123-CD')).toBe(false);
  });
});
