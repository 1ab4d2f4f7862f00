import type { GazetteerEntry } from './gazetteer.ts';

/** In the order of INE's province codes, with which municipality and postal codes start. */
const SPANISH_PROVINCES = `Álava, Albacete, Alicante, Almería, Ávila, Badajoz, Illes Balears,
  Barcelona, Burgos, Cáceres, Cádiz, Castellón, Ciudad Real, Córdoba, A Coruña, Cuenca, Girona,
  Granada, Guadalajara, Gipuzkoa, Huelva, Huesca, Jaén, León, Lleida, La Rioja, Lugo, Madrid,
  Málaga, Murcia, Navarra, Ourense, Asturias, Palencia, Las Palmas, Pontevedra, Salamanca,
  Santa Cruz de Tenerife, Cantabria, Segovia, Sevilla, Soria, Tarragona, Teruel, Toledo, Valencia,
  Valladolid, Bizkaia, Zamora, Zaragoza, Ceuta, Melilla`.split(/,\s+/);

/** By GeoNames' first-level code. */
const PORTUGUESE_DISTRICTS: Record<string, string> = {
  '02': 'Aveiro',
  '03': 'Beja',
  '04': 'Braga',
  '05': 'Bragança',
  '06': 'Castelo Branco',
  '07': 'Coimbra',
  '08': 'Évora',
  '09': 'Faro',
  '10': 'Madeira',
  '11': 'Guarda',
  '13': 'Leiria',
  '14': 'Lisboa',
  '16': 'Portalegre',
  '17': 'Porto',
  '18': 'Santarém',
  '19': 'Setúbal',
  '20': 'Viana do Castelo',
  '21': 'Vila Real',
  '22': 'Viseu',
  '23': 'Açores',
};

/** In the order of GeoNames' first-level codes. */
const GERMAN_STATES = `Baden-Württemberg, Bayern, Bremen, Hamburg, Hessen, Niedersachsen,
  Nordrhein-Westfalen, Rheinland-Pfalz, Saarland, Schleswig-Holstein, Brandenburg,
  Mecklenburg-Vorpommern, Sachsen, Sachsen-Anhalt, Thüringen, Berlin`.split(/,\s+/);

export function getSpanishProvince(municipalityOrPostalCode: string): string {
  return SPANISH_PROVINCES[Number(municipalityOrPostalCode.slice(0, 2)) - 1] ?? '';
}

/** The gazetteer has codes and no names. Other countries get their provinces from an import. */
export function getProvince(countryCode: string, { adminCodes }: GazetteerEntry): string {
  const [regionCode = '', provinceCode = '', municipalityCode = ''] = adminCodes;
  switch (countryCode) {
    case 'ES':
      return getSpanishProvince(municipalityCode);
    case 'PT':
      return PORTUGUESE_DISTRICTS[regionCode] ?? '';
    case 'DE':
      return GERMAN_STATES[Number(regionCode) - 1] ?? '';
    case 'IT':
      return provinceCode;
    default:
      return '';
  }
}
