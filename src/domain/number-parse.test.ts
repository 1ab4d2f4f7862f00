import * as fc from 'fast-check';
import { formatNumberInput, getNumberValue, parseNumber } from './number-parse';

describe('parseNumber', () => {
  it.each([
    ['850,5', 850.5, '850,5'],
    ['850.5', 850.5, '850,5'],
    ['24.500', 24500, '24.500'],
    ['24 500', 24500, '24.500'],
    ['1.250,75', 1250.75, '1.250,75'],
    ['24500 kg', 24500, '24.500'],
    ['0,500', 0.5, '0,5'],
  ])('case 1: reads %s in Spanish as %d and shows it as %s', (text, value, formattedText) => {
    expect(parseNumber(text, 'es')).toEqual({ status: 'valid', value });
    expect(formatNumberInput(value, 'es')).toBe(formattedText);
  });

  it.each([
    ['24,500', 'es'],
    ['24.500', 'en'],
  ] as const)('case 1: reports %s as ambiguous in %s', (text, language) => {
    expect(parseNumber(text, language)).toEqual({
      status: 'ambiguous',
      groupedValue: 24500,
      decimalValue: 24.5,
    });
  });

  it.each([
    ['0', 'notPositive'],
    ['-3', 'notPositive'],
    ['12,34,5', 'malformed'],
    ['1.250.75', 'malformed'],
    ['24 t', 'malformed'],
    ['1e5', 'malformed'],
    [',', 'malformed'],
    ['kg', 'malformed'],
    ['0,0004', 'malformed'],
    ['1000000001', 'tooLarge'],
    ['  ', 'empty'],
  ])('case 1: refuses "%s" as %s', (text, status) => {
    expect(parseNumber(text, 'es')).toEqual({ status });
  });

  it.each([
    ['1.250,50 €', 1250.5],
    ['€ 480', 480],
    ['32.000 litros', 32000],
    ['24\u00a0500 Kg.', 24500],
    ["850'5", 850.5],
    ['1,250.75', 1250.75],
    ['1234,500', 1234.5],
    [',5', 0.5],
    ['12,', 12],
  ])('reads %s as %d', (text, value) => {
    expect(getNumberValue(text, 'es')).toBe(value);
  });

  it('reads back every value that formatNumberInput writes', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.integer({ min: 1, max: 1e6 }), fc.integer({ min: 1, max: 1e12 })),
        fc.constantFrom('es', 'en'),
        (thousandths, language) => {
          const value = thousandths / 1000;
          expect(getNumberValue(formatNumberInput(value, language), language)).toBe(value);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
