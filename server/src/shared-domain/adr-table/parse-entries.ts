type BilingualText = { es: string; en: string };
type EntryHeading = { unNumber: string; names: BilingualText[]; keywords: string };

const UNREGULATED_STATUSES = ['prohibited', 'notSubject'] as const;
const PACKING_GROUPS = ['', 'I', 'II', 'III'] as const;

function parseBilingualText(text = ''): BilingualText {
  const [es = '', en = ''] = text.split(' = ');
  return { es, en };
}

function parseVariant(heading: EntryHeading, line: string) {
  const [columnText = '', description] = line.split(' | ');
  const columns = columnText.split(/ +/).map((column) => (column === '_' ? '' : column));
  const [hazardClass = '', classificationCode = '', ...rest] = columns;
  const status = UNREGULATED_STATUSES.find((value) => value === rest[0]) ?? ('regulated' as const);
  const [group = '', labels = '', tunnelCode = '', transportCategory = '', ...provisions] =
    status === 'regulated' ? rest : [];
  const packingGroup = PACKING_GROUPS.find((value) => value === group);
  if (packingGroup === undefined) {
    throw new Error(`${heading.unNumber} has an invalid packing group: "${line}"`);
  }
  return {
    ...heading,
    description: parseBilingualText(description),
    status,
    hazardClass,
    classificationCode,
    packingGroup,
    labels: labels ? labels.split('+') : [],
    tunnelCode,
    transportCategory,
    specialProvision640: provisions.find((code) => code.startsWith('640'))?.slice(3) ?? '',
    needsChemicalName: provisions.includes('274') || provisions.includes('318'),
  };
}

/**
 * Parses entries in this format, where `_` is a blank column and [brackets] are optional:
 *
 *     UN1202 SPANISH NAME = ENGLISH NAME
 *       [or ALTERNATIVE SPANISH NAME = ALTERNATIVE ENGLISH NAME]
 *       [keywords for search]
 *       class code group label+label tunnel category [274] [640L] [| descripción = description]
 *
 * The last line repeats for each variant. `prohibited` or `notSubject` can follow its code.
 */
export function parseEntries(text: string) {
  const variants: ReturnType<typeof parseVariant>[] = [];
  let heading: EntryHeading = { unNumber: '', names: [], keywords: '' };
  for (const line of text.trim().split(/\s*\n\s*/)) {
    const firstWord = line.slice(0, line.indexOf(' '));
    const value = line.slice(firstWord.length + 1);
    if (firstWord.startsWith('UN')) {
      heading = { unNumber: firstWord, names: [parseBilingualText(value)], keywords: '' };
    } else if (firstWord === 'or') heading.names.push(parseBilingualText(value));
    else if (firstWord === 'keywords') heading.keywords = value;
    else variants.push(parseVariant(heading, line));
  }
  return variants;
}
