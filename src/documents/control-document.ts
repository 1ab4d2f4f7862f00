import { formatDate } from '@/domain/time';
import type { PrintableShipment } from '@/domain/types';
import { html, type Content } from './html';
import { CONTROL_CSS } from './national-styles';
import { renderPage } from './page';
import { getPublicContent } from './public-content';
import { renderGoods } from './sections/goods';
import { renderHeader } from './sections/header';
import { renderChanges, renderPlate } from './sections/history';
import { renderColumns, renderSection } from './sections/layout';
import { renderCarrier, renderParty, renderPlace } from './sections/parties';

const MAX_HALF_WIDTH_TEXT_LENGTH = 160;

function renderRemarks({
  specialPermitNumber = 'No procede',
  observations = 'Sin observaciones',
}: PrintableShipment): Content {
  const sections = [
    renderSection('Autorización especial de circulación', specialPermitNumber),
    renderSection('Observaciones', observations),
  ];
  return observations.length > MAX_HALF_WIDTH_TEXT_LENGTH ? sections : renderColumns(...sections);
}

export function renderControlDocument(privateShipment: PrintableShipment): string {
  const shipment = getPublicContent(privateShipment);
  const changes = renderChanges(shipment);
  const body = [
    renderHeader(shipment, {
      kind: 'control',
      title: 'Documento electrónico de control administrativo (DeCA)',
      legalBasis: 'Orden FOM/2861/2012 · Resolución de 5 de junio de 2026',
      date: {
        label: 'Fecha del transporte',
        value: formatDate(shipment.loadingAt, shipment.timeZone),
      },
    }),
    renderColumns(
      renderSection(
        'Cargador contractual',
        renderParty(shipment.contractualShipper, shipment.scope),
      ),
      renderSection('Transportista efectivo', renderCarrier(shipment)),
    ),
    renderColumns(
      renderSection('Origen', renderPlace(shipment.origin)),
      renderSection('Destino', renderPlace(shipment.destination)),
    ),
    renderColumns(
      renderSection('Matrícula del vehículo', renderPlate(shipment, 'vehiclePlate')),
      renderSection(
        'Matrícula del remolque o semirremolque',
        renderPlate(shipment, 'trailerPlate'),
      ),
    ),
    renderGoods(shipment),
    renderRemarks(shipment),
    changes.length > 0 && renderSection('Modificaciones', changes),
  ];
  return renderPage(CONTROL_CSS, html`${body}`);
}
