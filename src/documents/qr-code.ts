import { create } from 'qrcode';
import { html, type Html } from './html';

/** 1.26 mm on paper, or 2.5 pixels at 50 dpi. A longer URL makes a larger code, not a finer one. */
const MODULE_SIZE_PX = 5.4;
const MAX_SIZE_PX = 290;
const QUIET_ZONE_MODULE_COUNT = 4;

/** Draws the code for the top right corner, where the page margins are its quiet zone. */
export function renderQrCode(url: string): Html {
  const { size, data } = create(url, { errorCorrectionLevel: 'M' }).modules;
  let pathData = '';
  for (let row = 0; row < size; row++) {
    const rowBits = data.subarray(row * size, (row + 1) * size).join('');
    for (const { index: column, 0: run } of rowBits.matchAll(/1+/g)) {
      pathData += `M${column} ${row}h${run.length}v1h-${run.length}z`;
    }
  }

  const boxSize = size + QUIET_ZONE_MODULE_COUNT;
  const sizePx = Math.round(Math.min(boxSize * MODULE_SIZE_PX, MAX_SIZE_PX));
  const viewBox = `${-QUIET_ZONE_MODULE_COUNT} 0 ${boxSize} ${boxSize}`;
  return html`<svg class="qr-code" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">
    <path d="${pathData}" />
  </svg>`;
}
