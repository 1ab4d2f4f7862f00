/** Europe, and Morocco, which Spanish hauliers reach by ferry. */
export const BUNDLED_COUNTRY_CODES = `AD AL AT BA BE BG BY CH CY CZ DE DK EE ES FI FR GB GI GR HR HU
  IE IS IT LI LT LU LV MA MC MD ME MK MT NL NO PL PT RO RS RU SE SI SK SM TR UA VA XK`.split(/\s+/);
