import { EXEMPTION_POINT_LIMIT, getExemptionPoints } from '@/domain/adr/exemption';
import { formatNumber, formatWeight } from '@/domain/number-format';
import { joinParts } from '@/domain/text';
import type { PrintableShipment } from '@/domain/types';
import { formatQuantity } from '../format';
import { html, type Content, type Html } from '../html';

const LABELS = {
  national: {
    title: 'Transporte acogido a la exención ADR 1.1.3.6',
    category: 'Categoría de transporte',
    quantity: 'Cantidad',
    points: 'Puntos',
  },
  international: {
    title: 'Exención ADR 1.1.3.6 / ADR 1.1.3.6 exemption / Exemption ADR 1.1.3.6',
    category: 'Categoría de transporte / Transport category / Catégorie de transport',
    quantity: 'Cantidad / Quantity / Quantité',
    points: 'Puntos / Points',
  },
};

function renderRow(label: Content, quantity: Content, points: Content): Html {
  return html`<div class="row">
    <p class="fill">${label}</p>
    <p class="numeric">${quantity}</p>
    <p class="numeric">${points}</p>
  </div>`;
}

/** Law 4.9. A load that does not qualify prints no claim. */
export function renderExemption(shipment: PrintableShipment): Html | undefined {
  if (!shipment.claimsAdrExemption) return undefined;
  const { categories, totalPoints, isExempt } = getExemptionPoints(shipment.goods);
  if (!isExempt || categories.length === 0) return undefined;

  const labels = LABELS[shipment.scope];
  const rows = categories.map(({ category, kilograms, litres, points }) => {
    const quantity = joinParts(
      [
        kilograms > 0 && formatWeight(kilograms, 'es'),
        litres > 0 && formatQuantity({ amount: litres, unit: 'l' }),
      ],
      ' + ',
    );
    return renderRow(`Categoría ${category}`, quantity || '—', formatNumber(points, 'es'));
  });
  const totalLabel = `Total (máx. ${formatNumber(EXEMPTION_POINT_LIMIT, 'es')})`;
  return html`<div class="exemption keep">
    <p><b>${labels.title}</b></p>
    <div class="muted small">${renderRow(labels.category, labels.quantity, labels.points)}</div>
    ${rows} <b>${renderRow(totalLabel, '', formatNumber(totalPoints, 'es'))}</b>
  </div>`;
}
