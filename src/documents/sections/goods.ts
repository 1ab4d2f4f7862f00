import { formatAdrLines } from '@/domain/adr/line';
import { formatNumber } from '@/domain/number-format';
import { joinParts } from '@/domain/text';
import type { GoodsLine, PrintableShipment } from '@/domain/types';
import { formatGoodsWeight, formatOtherQuantity, formatPackaging } from '../format';
import { html, type Content, type Html } from '../html';
import { renderLines, renderList } from './layout';

type Cells = { index: Content; nature: Content; packages: Content; weight: Content };

function renderRow(cells: Cells): Html {
  return html`<div class="goods-row keep">
    <div class="row">
      ${cells.index !== false && html`<div class="index muted">${cells.index}</div>`}
      <div class="fill">${cells.nature}</div>
      <div class="packages">${cells.packages}</div>
      <div class="weight numeric">${cells.weight}</div>
    </div>
  </div>`;
}

function renderLabel(label: string): Html {
  return html`<span class="muted small">${label}</span>`;
}

function getCells(line: GoodsLine, scope: PrintableShipment['scope']): Omit<Cells, 'index'> {
  return {
    nature: renderLines(
      html`<b>${line.description}</b>`,
      ...formatAdrLines(line, scope),
      line.marks && html`<span class="muted">Marcas:</span> ${line.marks}`,
    ),
    packages: joinParts([formatNumber(line.packages, 'es'), formatPackaging(line, 'es')], ' '),
    weight: renderLines(
      html`<b>${formatGoodsWeight([line])}</b>`,
      line.isWeightEstimated && renderLabel('peso estimado'),
      formatOtherQuantity(line),
    ),
  };
}

export function renderGoods({ goods, scope }: PrintableShipment): Html {
  const isNumbered = goods.length > 1;
  const head = renderRow({
    index: isNumbered && renderLabel('N.º'),
    nature: renderLabel('Naturaleza'),
    packages: renderLabel('Bultos y embalaje'),
    weight: renderLabel('Peso bruto'),
  });
  const rows = goods.map((line, index) =>
    renderRow({ index: isNumbered && index + 1, ...getCells(line, scope) }),
  );
  const isEstimated = goods.some((line) => line.isWeightEstimated);
  const total = html`<div class="goods-total lead">
    <div class="row">
      <p class="fill">${isEstimated ? 'Peso total estimado' : 'Peso total'}</p>
      <p>${formatGoodsWeight(goods)}</p>
    </div>
  </div>`;
  return html`<section>
    <h2 class="heading">Mercancía</h2>
    ${renderList(head, rows, total)}
  </section>`;
}
