import { getDelivery } from '@/domain/lifecycle';
import { formatDateTime } from '@/domain/time';
import type { PrintableShipment, Signature } from '@/domain/types';
import { html, type Html } from '../html';
import { renderLines } from './layout';

/** Law 2.7. */
export const ELECTRONIC_FORM_CLAUSE =
  'Al firmar, las partes acuerdan emitir esta carta de porte en forma electrónica, en PDF y con la ' +
  'firma trazada en la pantalla del transportista. Cada cambio genera una versión nueva, numerada ' +
  'y fechada, y las anteriores se conservan. La entrega se confirma con la firma del destinatario. ' +
  'El código QR muestra el estado y la versión vigentes.';

/** Law 2.8. The signature screen shows the notice before signing; this is the signers' copy. */
export const PRIVACY_CLAUSE =
  'Protección de datos: el transportista trata los nombres y las firmas para acreditar el contrato ' +
  'y cumplir la ley. Los derechos de acceso, rectificación y supresión se ejercen en su dirección; ' +
  'cabe reclamar ante la AEPD.';

function getSignature(shipment: PrintableShipment, role: Signature['role']) {
  return role === 'recipient'
    ? getDelivery(shipment)?.signature
    : shipment.signatures.find((signature) => signature.role === role);
}

/** Prints the drawing, the signer and the time, or an empty area until `role` has signed. */
export function renderSignature(shipment: PrintableShipment, role: Signature['role']): Html {
  const signature = getSignature(shipment, role);
  if (!signature) return html`<div class="signature-area"></div>`;

  const { sender, carrier, recipient, timeZone } = shipment;
  const party = { sender, driver: carrier, recipient }[role];
  const { svgPath, signerName, signedAt, onBehalfOfReason } = signature;
  return html`<svg class="signature-area signature-image" width="210" viewBox="0 0 600 200">
      <path d="${svgPath}" />
    </svg>
    ${renderLines(
      html`<b>${signerName}</b>`,
      onBehalfOfReason && `Por cuenta de ${party.name}. Motivo: ${onBehalfOfReason}`,
      html`<span class="muted small">Firmado el ${formatDateTime(signedAt, timeZone)}</span>`,
    )}`;
}
