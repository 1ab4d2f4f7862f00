import { getQrUrl } from '@/domain/lifecycle';
import type { DocumentKind, PrintableShipment } from '@/domain/types';
import { formatStatus } from '../format';
import { html, type Content, type Html } from '../html';
import { renderQrCode } from '../qr-code';
import { renderCancellation } from './history';

type HeaderOptions = {
  kind: DocumentKind;
  title: string;
  legalBasis: string;
  date: { label: string; value: string };
  /** Fills the space that is left beside the QR code. */
  extra?: Content;
};

function renderFact(label: string, value: string): Html {
  return html`<div><span class="muted">${label}</span><b>${value}</b></div>`;
}

export function renderHeader(shipment: PrintableShipment, options: HeaderOptions): Html {
  return html`<header class="row">
      <div class="fill">
        <h1>${options.title}</h1>
        <p class="muted small">${options.legalBasis}</p>
        <div class="facts row">
          ${renderFact('Número', shipment.number)}
          ${renderFact(options.date.label, options.date.value)}
          ${renderFact('Estado', formatStatus(shipment))}
        </div>
        ${options.extra}
      </div>
      ${renderQrCode(getQrUrl(shipment, options.kind))}
    </header>
    ${renderCancellation(shipment, 'ANULADO')}`;
}
