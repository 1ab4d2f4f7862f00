import isEqual from 'lodash/isEqual';
import { getDelivery, getQrUrl, getStatus } from '@/domain/lifecycle';
import { formatCalendarDate, formatDateTime } from '@/domain/time';
import type { Place, PrintableShipment } from '@/domain/types';
import { formatAddress, formatCountry, formatEuros, formatParty, formatPeople } from '../format';
import { html, type Content, type Html } from '../html';
import { renderPage } from '../page';
import { renderQrCode } from '../qr-code';
import { renderCancellation, renderPlate, renderVehicleChanges } from '../sections/history';
import { renderLines } from '../sections/layout';
import { renderCarrier, renderParty } from '../sections/parties';
import { ELECTRONIC_FORM_CLAUSE, PRIVACY_CLAUSE, renderSignature } from '../sections/signatures';
import { renderBand, renderBox, renderCaption, renderDetail, renderStack } from './box';
import { renderCmrGoods } from './goods';
import { CLAUSE_SUMMARIES, CONVENTION_STATEMENT, PHRASES, formatPhrase } from './labels';
import { CMR_CSS } from './styles';

function renderHeader(shipment: PrintableShipment): Html {
  const [status, ...statusTranslations] = PHRASES[getStatus(shipment.events)];
  return html`<header class="row">
      <div class="fill">
        <div class="row">
          <p class="emblem">CMR</p>
          <div>
            <h1>Carta de porte internacional</h1>
            <p class="muted">International consignment note / Lettre de voiture internationale</p>
          </div>
        </div>
        <div class="facts row">
          <div>${renderCaption('number')}<b>${shipment.number}</b></div>
          <div>
            ${renderCaption('status')}
            <div class="row">
              <b>${status} · v${shipment.events.length}</b>
              <p class="status-translations muted">${statusTranslations.join(' / ')}</p>
            </div>
          </div>
        </div>
        <div class="statement">${renderLines(...CONVENTION_STATEMENT)}</div>
      </div>
      ${renderQrCode(getQrUrl(shipment, 'waybill'))}
    </header>
    ${renderCancellation(shipment, formatPhrase('cancelled'))}`;
}

function renderAddress(place: Place): Html {
  return renderLines(formatAddress(place, 'international'));
}

function renderCarrierBox(shipment: PrintableShipment): Html {
  return renderBox(
    16,
    renderCarrier(shipment),
    html`<div class="plates row">
      <div class="fill">${renderCaption('vehicle')} ${renderPlate(shipment, 'vehiclePlate')}</div>
      <div class="fill">${renderCaption('trailer')} ${renderPlate(shipment, 'trailerPlate')}</div>
    </div>`,
    renderDetail('drivers', formatPeople(shipment.drivers)),
    renderDetail('companions', formatPeople(shipment.companions)),
    renderDetail('specialPermit', shipment.specialPermitNumber),
  );
}

function renderPartyBoxes(shipment: PrintableShipment): Html {
  const { cmr, scope, timeZone } = shipment;
  return renderBand(
    renderStack(
      renderBox(1, renderParty(shipment.sender, scope)),
      renderBox(2, renderParty(shipment.recipient, scope)),
      renderBox(
        3,
        renderAddress(shipment.destination),
        renderDetail('expectedDelivery', formatCalendarDate(shipment.expectedDeliveryDate)),
      ),
      renderBox(
        4,
        renderAddress(shipment.origin),
        renderDetail('loading', formatDateTime(shipment.loadingAt, timeZone)),
      ),
      renderBox(5, cmr?.attachedDocuments),
    ),
    renderStack(
      renderCarrierBox(shipment),
      renderBox(17, cmr?.successiveCarriers),
      renderBox(18, shipment.carrierReservations ?? formatPhrase('withoutReservations')),
    ),
  );
}

function formatPaymentTerms(shipment: PrintableShipment): string {
  const { price, recipient } = shipment;
  if (price.kind === 'separateContract') return formatPhrase('separateContract');
  // The contractual shipper can be the recipient.
  const isPaidByRecipient = price.payer !== 'sender' && isEqual(shipment[price.payer], recipient);
  return formatPhrase(isPaidByRecipient ? 'carriageForward' : 'carriagePaid');
}

function renderCharges({ price, cmr }: PrintableShipment): Html {
  return renderLines(
    price.kind === 'amount'
      ? html`<b>${formatEuros(price.amountEur)}</b> · ${formatPhrase(price.payer)}`
      : formatPhrase('separateContract'),
    cmr?.otherCharges,
  );
}

function renderTermsBoxes(shipment: PrintableShipment): Html[] {
  const { cmr, contractualShipper, origin, scope } = shipment;
  const isShipperTheSender = isEqual(contractualShipper, shipment.sender);
  const issuedAt = formatDateTime(shipment.issuedAt, shipment.timeZone);
  return [
    renderBand(
      renderBox(13, cmr?.senderInstructions),
      renderBox(
        19,
        cmr?.specialAgreements,
        !isShipperTheSender &&
          renderDetail('contractualShipper', formatParty(contractualShipper, scope)),
        renderDetail('observations', shipment.observations),
      ),
    ),
    renderBand(renderBox(14, formatPaymentTerms(shipment)), renderBox(20, renderCharges(shipment))),
    renderBand(
      renderBox(21, `${origin.town}, ${formatCountry(origin.countryCode, scope)}, ${issuedAt}`),
      renderBox(15, cmr?.cashOnDelivery),
    ),
  ];
}

function renderReceipt(shipment: PrintableShipment): Content {
  const delivery = getDelivery(shipment);
  if (!delivery) return undefined;
  return renderLines(
    html`${renderCaption('delivery')} ${formatDateTime(delivery.deliveredAt, shipment.timeZone)}`,
    html`<b class="small"
      >${formatPhrase(delivery.hasReservations ? 'withReservations' : 'withoutReservations')}</b
    >`,
    delivery.deliveryNote,
  );
}

export function renderCmrWaybill(shipment: PrintableShipment): string {
  const goods = renderCmrGoods(shipment);
  const changes = renderVehicleChanges(shipment);
  const body = [
    renderHeader(shipment),
    renderPartyBoxes(shipment),
    goods.boxes,
    renderTermsBoxes(shipment),
    renderBand(
      renderBox(22, renderSignature(shipment, 'sender')),
      renderBox(23, renderSignature(shipment, 'driver')),
      renderBox(24, renderSignature(shipment, 'recipient'), renderReceipt(shipment)),
    ),
    changes.length > 0 && html`<div class="band cell">${renderCaption('changes')} ${changes}</div>`,
    html`<div class="clauses muted keep">
      ${renderLines(`${ELECTRONIC_FORM_CLAUSE} ${PRIVACY_CLAUSE}`, ...CLAUSE_SUMMARIES)}
    </div>`,
    goods.continuation,
  ];
  return renderPage(CMR_CSS, html`${body}`);
}
