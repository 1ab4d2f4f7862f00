import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { formatAdrLines } from '@/domain/adr/line';
import { formatNumber } from '@/domain/number-format';
import type { GoodsLine, PrintableShipment } from '@/domain/types';
import { formatGoodsWeight, formatOtherQuantity, formatPackaging, getPluralForm } from '../format';
import { html, type Content, type Html } from '../html';
import { renderExemption } from '../sections/exemption';
import { isTooLongForColumn, renderLines, renderList } from '../sections/layout';
import { renderBand, renderBoxLabel, renderCaption } from './box';
import { FRENCH_PACKAGING_NAMES, formatPhrase } from './labels';

const GOODS_BOX_NUMBERS = [6, 7, 8, 9, 10, 11, 12] as const;
type Cells = Partial<Record<(typeof GOODS_BOX_NUMBERS)[number], Content>>;

/** The room on the first page, in lines of text, and the characters that fit on such a line. */
const FIRST_PAGE_LINE_COUNT = 8;
const LINE_LENGTHS = { marks: 13, description: 28, adr: 110 };
const EXEMPTION_LINE_COUNT = 4;

function estimateLineCount(line: GoodsLine): number {
  const cellLineCount = Math.max(
    2,
    Math.ceil(line.description.length / LINE_LENGTHS.description),
    Math.ceil((line.marks?.length ?? 0) / LINE_LENGTHS.marks),
  );
  const adrLines = formatAdrLines(line, 'international');
  return cellLineCount + sumBy(adrLines, (text) => Math.ceil(text.length / LINE_LENGTHS.adr));
}

function fitsFirstPage({ goods, claimsAdrExemption }: PrintableShipment): boolean {
  const exemptionLineCount = claimsAdrExemption ? EXEMPTION_LINE_COUNT : 0;
  return sumBy(goods, estimateLineCount) + exemptionLineCount <= FIRST_PAGE_LINE_COUNT;
}

function renderRow(cells: Cells, wideLines: Html[] = []): Html {
  return html`<div class="band keep">
    <div class="row">
      ${GOODS_BOX_NUMBERS.map(
        (number) => html`<div class="cell column-${number}">${cells[number]}</div>`,
      )}
    </div>
    ${wideLines.length > 0 && html`<div class="cell wide-lines">${renderLines(...wideLines)}</div>`}
  </div>`;
}

function renderAmount(amount: Content): Html {
  return html`<p class="numeric">${amount}</p>`;
}

function renderWeight(goods: GoodsLine[]): Html {
  const isEstimated = goods.some((line) => line.isWeightEstimated);
  return renderAmount([
    html`<b>${formatGoodsWeight(goods)}</b>`,
    isEstimated && html`<br />${renderCaption('estimated')}`,
  ]);
}

function renderPackaging(line: GoodsLine): Html {
  const frenchName = FRENCH_PACKAGING_NAMES[line.packagingType][getPluralForm(line.packages)];
  const translations = uniq([formatPackaging(line, 'en'), frenchName]).join(' / ');
  return renderLines(
    formatPackaging(line, 'es'),
    html`<span class="muted small">${translations}</span>`,
  );
}

/** The ADR lines, and any text too long for its box, run across the form below the cells. */
function renderGoodsLine(line: GoodsLine): Html {
  const otherQuantity = formatOtherQuantity(line);
  const isVolume = line.otherQuantity?.unit !== 'units';
  const texts = { 6: line.marks, 9: line.description, 10: line.statisticalNumber };
  const getCellText = (number: keyof typeof texts) =>
    isTooLongForColumn(texts[number]) ? `(${number})` : texts[number];
  const longTexts = Object.entries(texts).filter(([, text]) => isTooLongForColumn(text));
  return renderRow(
    {
      6: getCellText(6),
      7: renderAmount(formatNumber(line.packages, 'es')),
      8: renderPackaging(line),
      9: renderLines(html`<b>${getCellText(9)}</b>`, !isVolume && otherQuantity),
      10: getCellText(10),
      11: renderWeight([line]),
      12: isVolume && renderAmount(otherQuantity),
    },
    [
      ...formatAdrLines(line, 'international').map((text) => html`<b>${text}</b>`),
      ...longTexts.map(([number, text]) => html`<b>(${number})</b> ${text}`),
    ],
  );
}

function renderTotal(goods: GoodsLine[]): Html {
  return renderRow({
    7: renderAmount(html`<b>${formatNumber(sumBy(goods, 'packages'), 'es')}</b>`),
    9: html`<b>Total</b>`,
    11: renderWeight(goods),
  });
}

function renderTable(rows: Html[], total: Content): Html {
  const labels = GOODS_BOX_NUMBERS.map((number) => [number, renderBoxLabel(number, html`<br />`)]);
  return renderList(renderRow(Object.fromEntries(labels) as Cells), rows, total);
}

/**
 * Returns boxes 6 to 12. A long list moves to continuation sheets, as on the paper form, so that
 * the first page keeps all 24 boxes with the signatures.
 */
export function renderCmrGoods(shipment: PrintableShipment): {
  boxes: Content;
  continuation?: Html;
} {
  const { goods } = shipment;
  const exemption = renderExemption(shipment);
  const list = [
    renderTable(goods.map(renderGoodsLine), goods.length > 1 && renderTotal(goods)),
    exemption && renderBand(html`<div class="cell">${exemption}</div>`),
  ];
  if (fitsFirstPage(shipment)) return { boxes: list };

  const reference = renderLines(
    html`<b>${formatPhrase('seeContinuation')}</b>`,
    goods.some((line) => line.unNumber) && html`<b>ADR: ${formatPhrase('dangerousGoods')}</b>`,
  );
  return {
    boxes: renderTable(
      [renderBand(html`<div class="cell box">${reference}</div>`)],
      renderTotal(goods),
    ),
    continuation: html`<div class="continuation">
      <h2>CMR ${shipment.number} · ${formatPhrase('continuation')}</h2>
      ${list}
    </div>`,
  };
}
