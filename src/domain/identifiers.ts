import { validate as validateSpanishTaxId } from 'stdnum/lib/cjs/es/nif';
import { cleanText } from './text';

export { isSpanishPlate } from '../../server/src/shared-domain/plates';

/** Upper-cases a plate, and spaces a current Spanish one as it reads on the vehicle. */
export function formatPlate(typedPlate: string): string {
  const plate = cleanText(typedPlate).toUpperCase();
  const spanishParts = /^(R?)(\d{4})([B-DF-HJ-NPR-TV-Z]{3})$/.exec(plate.replace(/[\s.-]/g, ''));
  return spanishParts ? spanishParts.slice(1).join(' ').trim() : plate;
}

export function isValidPlate(typedPlate: string): boolean {
  return /^[\p{L}\d][\p{L}\d .-]{1,14}[\p{L}\d]$/u.test(formatPlate(typedPlate));
}

/** Compacts a Spanish tax ID. Any other country's is kept as typed. */
export function formatTaxId(typedTaxId: string, countryCode: string): string {
  const taxId = cleanText(typedTaxId);
  if (countryCode !== 'ES') return taxId;
  return taxId
    .toUpperCase()
    .replace(/[\s./-]/g, '')
    .replace(/^ES/, '');
}

/** Checks the format and check digit of a Spanish NIF, NIE or CIF. Other countries' pass. */
export function isValidTaxId(typedTaxId: string, countryCode: string): boolean {
  return countryCode !== 'ES' || validateSpanishTaxId(formatTaxId(typedTaxId, countryCode)).isValid;
}
