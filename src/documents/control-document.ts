import { formatDate } from '@/domain/time';
import type { PrintableShipment } from '@/domain/types';
import { html } from './html';
import { CONTROL_CSS } from './national-styles';
import { renderPage } from './page';
import { getPublicContent } from './public-content';
import { renderGoods } from './sections/goods';
import { renderHeader } from './sections/header';
import { renderChanges, renderPlate } from './sections/history';
import { renderColumns, renderFreeTextColumns, renderSection } from './sections/layout';
import { renderCarrier, renderParty, renderPlace } from './sections/parties';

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
    renderFreeTextColumns(
      [shipment.observations],
      renderSection(
        'Autorización especial de circulación',
        shipment.specialPermitNumber ?? 'No procede',
      ),
      renderSection('Observaciones', shipment.observations ?? 'Sin observaciones'),
    ),
    changes.length > 0 && renderSection('Modificaciones', changes),
  ];
  return renderPage(CONTROL_CSS, html`${body}`);
}
