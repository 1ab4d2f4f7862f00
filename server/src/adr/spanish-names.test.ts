import { expect, test } from 'vitest';
import { parseSpanishNames } from './spanish-names.ts';

test.each([
  ['commas', 'un_number,spanish_name\n0004,"PICRATO AMÓNICO, SECO"\n'],
  ['semicolons and CRLF', 'Nº ONU;Designación\r\nUN 0004;PICRATO AMÓNICO, SECO\r\n;\r\n'],
  ['an untranslated row and a soft hyphen', 'onu;nombre\n0005;\n0004;PI\u00adCRATO AMÓNICO, SECO'],
  ['tabs and a shortened number', 'Nombre\tONU\n PICRATO  AMÓNICO, SECO\t4'],
  ['a title and another column', 'Tabla A\n\nonu;clase;nombre\n0004;1;PICRATO AMO\u0301NICO, SECO'],
])('a CSV with %s is read', (_title, text) => {
  expect(parseSpanishNames(text)).toMatchObject([
    { unNumber: 'UN0004', spanishName: 'PICRATO AMÓNICO, SECO', englishName: '' },
  ]);
});

test.each([
  ['ES\t43006\tTarragona', /^Line 1: expected the header/],
  ['onu,nombre\n', /^Line 1: no names/],
  ['onu,nombre\n1993,LÍQUIDO INFLAMABLE, N.E.P.', /^Line 2: expected 2 columns, found 3/],
  ['onu,nombre\n1262,OCTANOS\n12034,OTRO', /^Line 3: "12034" is not a UN number/],
  ['onu,nombre\n1262,#N/A', /^Line 2: the Spanish name of UN1262/],
  ['onu,nombre\n1262,OCTANOS\n1262,OTRO', /^Line 3: UN1262 has another name on line 2/],
  ['onu,nombre\n1262,"OCTA', /line 2/],
])('%j is refused with %s', (text, expectedMessage) => {
  expect(() => parseSpanishNames(text)).toThrow(expectedMessage);
});
