import { formatNumber } from '../number-format';
import { joinParts } from '../text';
import type { GoodsLine, IssuedShipment, Language } from '../types';
import { formatUnNumber } from './un-number';

/** The fields of a goods line that describe its dangerous goods. An ordinary line has none. */
export type AdrValues = Pick<
  GoodsLine,
  'unNumber' | 'hazardClass' | 'packingGroup' | 'technicalName' | 'adr'
>;

type PrintableLine = AdrValues & { packagingType: GoodsLine['packagingType'] | null };
type AdrDetails = NonNullable<GoodsLine['adr']>;

/** The wording of ADR 5.4.1.1.3, .6, .16 and .18. It does not follow the app's language. */
const PHRASES = {
  es: {
    waste: 'RESIDUO',
    emptyUncleaned: 'VACÍO, SIN LIMPIAR',
    environmentallyHazardous: 'PELIGROSO PARA EL MEDIO AMBIENTE',
    specialProvision: 'Disposición especial',
    fillingDegree: 'Grado de llenado',
  },
  en: {
    waste: 'WASTE',
    emptyUncleaned: 'EMPTY, UNCLEANED',
    environmentallyHazardous: 'ENVIRONMENTALLY HAZARDOUS',
    specialProvision: 'Special provision',
    fillingDegree: 'Degree of filling',
  },
};

/** The names of UN 3077 and UN 3082 already state the hazard. */
export function isEnvironmentalEntry(unNumber: string): boolean {
  return unNumber === 'UN3077' || unNumber === 'UN3082';
}

/** ADR 5.4.1.1.1 (c). */
function formatLabels(hazardClass: string, { labels, classificationCode }: AdrDetails): string {
  const labelNumbers = labels.map((label) => (label === '9A' ? '9' : label));
  let primary = labelNumbers[0] ?? hazardClass;
  let subsidiaries = labelNumbers.slice(1);
  if (hazardClass === '1' || hazardClass === '7') {
    primary = hazardClass === '1' ? classificationCode : '7';
    subsidiaries = labelNumbers.filter((label) => !label.startsWith(hazardClass));
  }
  return subsidiaries.length > 0 ? `${primary} (${subsidiaries.join(', ')})` : primary;
}

function formatLine(line: PrintableLine, language: Language): string | undefined {
  const { unNumber, hazardClass, adr } = line;
  const name = language === 'es' ? line.technicalName : adr?.englishName;
  if (!unNumber || !hazardClass || !adr || !name) return undefined;

  const phrases = PHRASES[language];
  const isTank = line.packagingType === 'tank';
  const identification = joinParts(
    [
      formatUnNumber(unNumber),
      adr.isWaste && !name.toUpperCase().includes(phrases.waste) && phrases.waste,
      name,
      adr.chemicalName && `(${adr.chemicalName})`,
    ],
    ' ',
  );
  return joinParts(
    [
      identification,
      formatLabels(hazardClass, adr),
      line.packingGroup,
      adr.tunnelCode && `(${adr.tunnelCode})`,
      adr.isEmptyUncleaned && phrases.emptyUncleaned,
      adr.isEnvironmentallyHazardous &&
        !isEnvironmentalEntry(unNumber) &&
        phrases.environmentallyHazardous,
      isTank &&
        adr.specialProvision640 &&
        `${phrases.specialProvision} 640${adr.specialProvision640}`,
      isTank &&
        !adr.isEmptyUncleaned &&
        adr.fillingDegreePercent !== undefined &&
        `${phrases.fillingDegree} ${formatNumber(adr.fillingDegreePercent, language)} %`,
      language === 'es' && adr.furtherEntries,
    ],
    ', ',
  );
}

/** Returns the Spanish line of ADR 5.4.1.1, which is the same in both scopes. */
export function formatAdrLine(line: PrintableLine): string | undefined {
  return formatLine(line, 'es');
}

/** Returns the line that international documents add. It omits the untranslated further entries. */
export function formatEnglishAdrLine(line: PrintableLine): string | undefined {
  return formatLine(line, 'en');
}

/** Returns every line that a document of `scope` prints: none for ordinary goods. */
export function formatAdrLines(line: PrintableLine, scope: IssuedShipment['scope']): string[] {
  const lines = [formatAdrLine(line), scope === 'international' && formatEnglishAdrLine(line)];
  return lines.filter((text) => typeof text === 'string');
}
