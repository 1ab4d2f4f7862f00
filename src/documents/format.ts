import { HOME_COUNTRY_CODE, getCountryName } from '@/domain/countries';
import { getStatus } from '@/domain/lifecycle';
import { formatNumber, formatWeight } from '@/domain/number-format';
import { joinParts } from '@/domain/text';
import type { GoodsLine, Person, Place, PrintableShipment } from '@/domain/types';
import { common } from '@/lang/es/common';

const STATUS_NAMES = { issued: 'Emitido', delivered: 'Entregado', cancelled: 'ANULADO' };
const UNIT_SYMBOLS = { l: 'l', m3: 'm³', units: 'uds.' };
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

/** A national document names a country only when it is not Spain, as for a foreign agency. */
export function formatCountry(countryCode: string, scope: PrintableShipment['scope']): string {
  return scope === 'national' && countryCode === HOME_COUNTRY_CODE
    ? ''
    : getCountryName(countryCode, 'es');
}

export function formatAddress(place: Place, scope: PrintableShipment['scope']): string {
  const locality = joinParts([place.postalCode, place.town], ' ');
  return joinParts([place.address, locality, formatCountry(place.countryCode, scope)], ', ');
}

export function formatPerson({ name, idNumber }: Person): string {
  return joinParts([name, idNumber && `(${idNumber})`], ' ');
}

export function formatPackaging({ packagingType, packages }: GoodsLine): string {
  return common.packaging[`${packagingType}_${packages === 1 ? 'one' : 'other'}`];
}

/** An empty, uncleaned line has no quantity (ADR 5.4.1.1.6). */
export function formatLineWeight({ weightKg, adr }: GoodsLine): string {
  return weightKg === undefined || adr?.isEmptyUncleaned ? '' : formatWeight(weightKg, 'es');
}

export function formatOtherQuantity({ otherQuantity, adr }: GoodsLine): string {
  if (!otherQuantity || adr?.isEmptyUncleaned) return '';
  return `${formatNumber(otherQuantity.amount, 'es')}\u00a0${UNIT_SYMBOLS[otherQuantity.unit]}`;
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
