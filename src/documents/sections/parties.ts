import { getCountryName } from '@/domain/countries';
import { joinParts } from '@/domain/text';
import type { Party, Place, PrintableShipment } from '@/domain/types';
import { formatAddress, formatCountry, formatTaxId } from '../format';
import { html, type Html } from '../html';
import { renderLines } from './layout';

function renderEntry(lead: string, ...details: string[]): Html {
  return html`<p class="lead">${lead}</p>
    ${renderLines(...details)}`;
}

export function renderParty(party: Party, scope: PrintableShipment['scope']): Html {
  return renderEntry(
    party.name,
    formatTaxId(party.taxId, party.address.countryCode),
    formatAddress(party.address, scope),
  );
}

export function renderCarrier({ carrier, scope }: PrintableShipment): Html {
  return renderEntry(
    carrier.name,
    joinParts([
      formatTaxId(carrier.taxId, carrier.countryCode),
      carrier.licenceNumber && `Autorización ${carrier.licenceNumber}`,
    ]),
    joinParts([carrier.address, formatCountry(carrier.countryCode, scope)], ', '),
  );
}

export function renderPlace({ town, address, postalCode, countryCode }: Place): Html {
  return renderEntry(
    town,
    joinParts([address, postalCode, getCountryName(countryCode, 'es')], ', '),
  );
}
