import { cleanText, createSearchMatcher, toSearchText } from './text';

describe('cleanText', () => {
  test('case 6: composes a combining tilde', () => {
    expect(cleanText('Mun\u0303oz')).toBe('Mu\u00f1oz');
  });

  test('removes the invisible characters and extra spaces of pasted text', () => {
    expect(cleanText('\ufeff Pérez\u00a0\u200b e\tHijos\u0000 ')).toBe('Pérez e Hijos');
  });

  test('keeps line breaks', () => {
    expect(cleanText('Muelle 4\nLlamar antes')).toBe('Muelle 4\nLlamar antes');
  });
});

describe('createSearchMatcher', () => {
  const searchText = toSearchText('A Coruña Gasóleos del Ebro SL');

  test('ignores accents, case and word order', () => {
    expect(createSearchMatcher('GASOLEOS coruña')(searchText)).toBe(true);
  });

  test('requires every word', () => {
    expect(createSearchMatcher('coruña vigo')(searchText)).toBe(false);
  });
});
