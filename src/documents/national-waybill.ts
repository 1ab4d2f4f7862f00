import { getDelivery } from '@/domain/lifecycle';
import { joinParts } from '@/domain/text';
import { formatCalendarDate, formatDate, formatDateTime } from '@/domain/time';
import type { PrintableShipment } from '@/domain/types';
import { formatEuros, formatPayer, formatPeople } from './format';
import { html, type Html } from './html';
import { WAYBILL_CSS } from './national-styles';
import { renderPage } from './page';
import { renderExemption } from './sections/exemption';
import { renderGoods } from './sections/goods';
import { renderHeader } from './sections/header';
import { renderPlate, renderVehicleChanges } from './sections/history';
import {
  renderColumns,
  renderFreeTextColumns,
  renderLines,
  renderSection,
} from './sections/layout';
import { renderCarrier, renderParty, renderPlace } from './sections/parties';
import { ELECTRONIC_FORM_CLAUSE, PRIVACY_CLAUSE, renderSignature } from './sections/signatures';

function renderDetail(label: string, value: string | undefined): Html | undefined {
  return value ? html`<p><span class="muted">${label}:</span> ${value}</p>` : undefined;
}

function renderPrice({ price }: PrintableShipment): Html {
  if (price.kind === 'separateContract') {
    return renderLines('El precio y quién lo paga constan en otro contrato escrito.');
  }
  return html`<p class="lead">${formatEuros(price.amountEur)}</p>
    <p>${formatPayer(price.payer)}</p>`;
}

function renderVehicles(shipment: PrintableShipment): Html {
  const { drivers, companions } = shipment;
  return html`${[
    renderColumns(
      renderSection('Vehículo', renderPlate(shipment, 'vehiclePlate')),
      renderSection('Remolque o semirremolque', renderPlate(shipment, 'trailerPlate')),
    ),
    renderDetail(drivers.length > 1 ? 'Conductores' : 'Conductor', formatPeople(drivers)),
    renderDetail(companions.length > 1 ? 'Acompañantes' : 'Acompañante', formatPeople(companions)),
    renderDetail('Autorización especial de circulación', shipment.specialPermitNumber),
  ]}`;
}

function renderDeliveryNote(shipment: PrintableShipment): Html {
  const delivery = getDelivery(shipment);
  if (!delivery) return html`<p class="muted">Entrega no registrada</p>`;
  return renderLines(
    delivery.hasReservations ? html`<b>Recibida con reservas</b>` : 'Recibida sin reservas',
    `Entrega: ${formatDateTime(delivery.deliveredAt, shipment.timeZone)}`,
    delivery.deliveryNote,
  );
}

function renderRoute(shipment: PrintableShipment): Html {
  const { origin, destination, loadingAt, departureAt, timeZone } = shipment;
  return renderColumns(
    renderSection('Lugar de carga', [
      renderPlace(origin),
      renderDetail(
        'Carga',
        joinParts([
          formatDateTime(loadingAt, timeZone),
          `salida prevista: ${formatDateTime(departureAt, timeZone)}`,
        ]),
      ),
    ]),
    renderSection('Lugar de entrega', [
      renderPlace(destination),
      renderDetail('Fecha prevista de entrega', formatCalendarDate(shipment.expectedDeliveryDate)),
    ]),
  );
}

function renderSignatures(shipment: PrintableShipment): Html {
  return html`<div class="keep">
    ${renderColumns(
      renderSection('Firma del cargador o remitente', renderSignature(shipment, 'sender')),
      renderSection('Firma del transportista', renderSignature(shipment, 'driver')),
      renderSection('Firma del destinatario', renderSignature(shipment, 'recipient')),
    )}
    <section class="clauses muted">${ELECTRONIC_FORM_CLAUSE} ${PRIVACY_CLAUSE}</section>
  </div>`;
}

export function renderNationalWaybill(shipment: PrintableShipment): string {
  const { scope, origin, issuedAt, timeZone } = shipment;
  const changes = renderVehicleChanges(shipment);
  const hasDangerousGoods = shipment.goods.some((line) => line.unNumber);
  const body = [
    renderHeader(shipment, {
      kind: 'waybill',
      title: 'Carta de porte',
      legalBasis: joinParts([
        'Ley 15/2009, del contrato de transporte terrestre de mercancías',
        hasDangerousGoods && 'ADR 5.4.1 · RD 97/2014',
      ]),
      date: {
        label: 'Lugar y fecha de emisión',
        value: `${origin.town}, ${formatDate(issuedAt, timeZone)}`,
      },
      extra: renderVehicles(shipment),
    }),
    renderColumns(
      renderSection('Cargador contractual', renderParty(shipment.contractualShipper, scope)),
      renderSection('Transportista efectivo', renderCarrier(shipment)),
    ),
    renderColumns(
      renderSection('Remitente (expedidor)', renderParty(shipment.sender, scope)),
      renderSection('Destinatario', renderParty(shipment.recipient, scope)),
    ),
    renderRoute(shipment),
    renderGoods(shipment),
    renderExemption(shipment),
    shipment.observations && renderSection('Observaciones', shipment.observations),
    renderFreeTextColumns(
      [shipment.carrierReservations, getDelivery(shipment)?.deliveryNote],
      renderSection('Precio del transporte', renderPrice(shipment)),
      renderSection(
        'Reservas del transportista',
        shipment.carrierReservations ?? 'Sin reservas en la carga',
      ),
      renderSection('Reservas del destinatario', renderDeliveryNote(shipment)),
    ),
    changes.length > 0 && renderSection('Modificaciones', changes),
    renderSignatures(shipment),
  ];
  return renderPage(WAYBILL_CSS, html`${body}`);
}
