import { joinParts } from '@/domain/text';
import { formatCalendarDate, formatDate, formatDateTime } from '@/domain/time';
import type { PrintableShipment } from '@/domain/types';
import { formatEuros, formatPayer, formatPerson } from './format';
import { html, type Html } from './html';
import { WAYBILL_CSS } from './national-styles';
import { renderPage } from './page';
import { renderExemption } from './sections/exemption';
import { renderGoods } from './sections/goods';
import { renderHeader } from './sections/header';
import { renderChanges, renderPlate } from './sections/history';
import { renderColumns, renderLines, renderSection } from './sections/layout';
import { renderCarrier, renderParty, renderPlace } from './sections/parties';
import {
  ELECTRONIC_FORM_CLAUSE,
  PRIVACY_CLAUSE,
  renderDeliveryNote,
  renderSignature,
} from './sections/signatures';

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

function renderCrew({ drivers, companions, specialPermitNumber }: PrintableShipment): Html {
  return html`${[
    renderDetail(
      drivers.length > 1 ? 'Conductores' : 'Conductor',
      drivers.map(formatPerson).join(', '),
    ),
    renderDetail(
      companions.length > 1 ? 'Acompañantes' : 'Acompañante',
      companions.map(formatPerson).join(', '),
    ),
    renderDetail('Autorización especial de circulación', specialPermitNumber),
  ]}`;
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
    <div class="columns signatures">
      <div class="row">
        ${renderSection('Firma del cargador o remitente', renderSignature(shipment, 'sender'))}
        ${renderSection('Firma del transportista', renderSignature(shipment, 'driver'))}
        ${renderSection('Firma del destinatario', renderSignature(shipment, 'recipient'))}
      </div>
    </div>
    <section class="clauses muted">${renderLines(ELECTRONIC_FORM_CLAUSE, PRIVACY_CLAUSE)}</section>
  </div>`;
}

export function renderNationalWaybill(shipment: PrintableShipment): string {
  const { scope, origin, issuedAt, timeZone } = shipment;
  const changes = renderChanges(shipment);
  const hasDangerousGoods = shipment.goods.some((line) => line.unNumber);
  const body = [
    renderHeader(shipment, {
      kind: 'waybill',
      title: 'Carta de porte',
      legalBasis: joinParts([
        'Ley 15/2009, del contrato de transporte terrestre de mercancías',
        hasDangerousGoods && 'ADR 5.4.1 · RD 97/2014',
      ]),
      date: { label: 'Fecha de emisión', value: formatDate(issuedAt, timeZone) },
      extra: renderSection('Emisión y tripulación', [
        renderDetail(
          'Lugar y fecha de emisión',
          `${origin.town}, ${formatDateTime(issuedAt, timeZone)}`,
        ),
        renderCrew(shipment),
      ]),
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
    renderColumns(
      renderSection('Matrícula del vehículo', renderPlate(shipment, 'vehiclePlate')),
      renderSection(
        'Matrícula del remolque o semirremolque',
        renderPlate(shipment, 'trailerPlate'),
      ),
    ),
    renderGoods(shipment),
    renderExemption(shipment),
    renderColumns(
      renderSection('Precio del transporte', renderPrice(shipment)),
      renderSection('Observaciones', shipment.observations ?? 'Sin observaciones'),
    ),
    renderColumns(
      renderSection(
        'Reservas del transportista en la carga',
        shipment.carrierReservations ?? 'Sin reservas',
      ),
      renderSection(
        'Reservas del destinatario en la entrega',
        renderDeliveryNote(shipment) ?? html`<p class="muted">Entrega no registrada</p>`,
      ),
    ),
    changes.length > 0 && renderSection('Modificaciones', changes),
    renderSignatures(shipment),
  ];
  return renderPage(WAYBILL_CSS, html`${body}`);
}
