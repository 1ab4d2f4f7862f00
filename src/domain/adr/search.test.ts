import { createImportedTable } from '@dev/adr-fixtures';
import { createSearchItems, searchEntries } from './search';

const searchItems = createSearchItems(createImportedTable().variants);
const searchTable = (query: string) => searchEntries(searchItems, query);
const findUnNumbers = (query: string) => searchTable(query).map(({ unNumber }) => unNumber);

test.each([
  ['gasóleo', 'UN1202'],
  ['GASOLEO', 'UN1202'],
  ['gasoil', 'UN1202'],
  ['diésel', 'UN1202'],
  ['gasolina', 'UN1203'],
  ['petrol', 'UN1203'],
  ['lejía', 'UN1791'],
  ['sosa', 'UN1823'],
  ['pinturas', 'UN1263'],
  ['sulfurico acido', 'UN1830'],
  ['baterías de litio', 'UN3090'],
  ['octanes', 'UN1262'],
  ['onu1203', 'UN1203'],
])('"%s" finds %s first', (query, unNumber) => {
  expect(findUnNumbers(query)[0]).toBe(unNumber);
});

test('"butano" offers pure butane and the mixture sold in cylinders', () => {
  expect(findUnNumbers('butano').slice(0, 2)).toEqual(['UN1011', 'UN1965']);
});

test('a result holds only the variants that have its name', () => {
  const [result] = searchTable('etanol');
  expect(result?.variants.map(({ packingGroup }) => packingGroup)).toEqual(['II']);
});

test.each(['', ' ', 'de', '(.*', 'naranjas'])('%j finds nothing', (query) => {
  expect(findUnNumbers(query)).toEqual([]);
});
