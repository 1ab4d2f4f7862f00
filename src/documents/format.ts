import { formatLocalAddress } from '@/domain/address';
import { HOME_COUNTRY_CODE, getCountryName } from '@/domain/countries';
import { getStatus, getTotalWeightKg } from '@/domain/lifecycle';
import { formatNumber, formatWeight } from '@/domain/number-format';
import { joinParts } from '@/domain/text';
import type { GoodsLine, Language, Party, Person, Place, PrintableShipment } from '@/domain/types';
import { common as english } from '@/lang/en/common';
import { common as spanish } from '@/lang/es/common';

type Scope = PrintableShipment['scope'];

const PACKAGING_NAMES = { es: spanish.packaging, en: english.packaging };
const STATUS_NAMES = { issued: 'Emitido', delivered: 'Entregado', cancelled: 'ANULADO' };
// The symbol "l" looks like "I" in Inter.
const UNIT_NAMES = {
  l: { one: 'litro', other: 'litros' },
  m3: { one: 'm³', other: 'm³' },
  units: { one: 'unidad', other: 'unidades' },
};
const PAYER_NAMES = {
  contractualShipper: 'el cargador contractual',
  sender: 'el remitente',
  recipient: 'el destinatario',
};

export function formatStatus({ events }: PrintableShipment): string {
  return `${STATUS_NAMES[getStatus(events)]} · v${events.length}`;
}

export function formatTaxId(taxId: string, countryCode: string): string {
  return taxId && `${countryCode === HOME_COUNTRY_CODE ? 'NIF' : 'Id. fiscal'} ${taxId}`;
}

/** A national document leaves out Spain. An international one adds the code, for foreign readers. */
export function formatCountry(countryCode: string, scope: Scope): string {
  const name = getCountryName(countryCode, 'es');
  if (scope === 'international') return `${name} (${countryCode})`;
  return countryCode === HOME_COUNTRY_CODE ? '' : name;
}

export function formatAddress(place: Place, scope: Scope): string {
  return joinParts([formatLocalAddress(place), formatCountry(place.countryCode, scope)], ', ');
}

export function formatParty({ name, taxId, address }: Party, scope: Scope): string {
  return joinParts(
    [name, formatTaxId(taxId, address.countryCode), formatAddress(address, scope)],
    ', ',
  );
}

export function formatPeople(people: Person[]): string {
  return people
    .map(({ name, idNumber }) => joinParts([name, idNumber && `(${idNumber})`], ' '))
    .join(', ');
}

export function getPluralForm(count: number): 'one' | 'other' {
  return count === 1 ? 'one' : 'other';
}

export function formatPackaging(
  { packagingType, packages }: GoodsLine,
  language: Language,
): string {
  return PACKAGING_NAMES[language][`${packagingType}_${getPluralForm(packages)}`];
}

/** An empty, uncleaned line has no quantity (ADR 5.4.1.1.6), so it adds nothing. */
export function formatGoodsWeight(goods: GoodsLine[]): string {
  const weightKg = getTotalWeightKg(goods.filter((line) => !line.adr?.isEmptyUncleaned));
  return weightKg > 0 ? formatWeight(weightKg, 'es') : '—';
}

export function formatQuantity({ amount, unit }: NonNullable<GoodsLine['otherQuantity']>): string {
  return `${formatNumber(amount, 'es')} ${UNIT_NAMES[unit][getPluralForm(amount)]}`;
}

export function formatOtherQuantity({ otherQuantity, adr }: GoodsLine): string {
  return !otherQuantity || adr?.isEmptyUncleaned ? '' : formatQuantity(otherQuantity);
}

export function formatEuros(amountEur: number): string {
  return `${formatNumber(amountEur, 'es', 2)}\u00a0€`;
}

export function formatPayer(payer: keyof typeof PAYER_NAMES): string {
  return `Paga ${PAYER_NAMES[payer]}`;
}

export function endSentence(text: string): string {
  return /[.!?…]$/.test(text) ? text : `${text}.`;
}
