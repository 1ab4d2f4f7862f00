import { createFontFaces } from './fonts';
import type { Html } from './html';

// The width is A4 in Chromium. WebKit lays a page out narrower and then shrinks wider content to
// fit, so a fixed width prints at one scale on both. No text is below Android's minimum of 8px.
// WebKit keeps a block on one page but splits table rows and flex items, so `.keep` goes on blocks.
const BASE_CSS = `
  @page { margin: 0; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-text-size-adjust: none; }
  body { width: 793px; color: #121212; font-family: Inter, sans-serif; line-height: 1.35;
    overflow-wrap: break-word; text-rendering: geometricPrecision; }
  .keep { page-break-inside: avoid; }
  .row { display: flex; }
  .row > * { min-width: 0; }
  .fill { flex: 1; }
  .list { width: 100%; border-collapse: collapse; table-layout: fixed; }
  .muted { color: #545964; }
  .numeric { text-align: right; }
  .alert { color: #bf241b; }
  .qr-code { flex: none; display: block; }
  .signature-image { display: block; fill: none; stroke: #10245c; stroke-width: 4;
    stroke-linecap: round; stroke-linejoin: round; }
  .cancellation { border: 3px solid; padding: 8px 12px; margin: 4px 0 10px; }
  .cancellation h2 { font-size: 24px; }
  .exemption { margin-top: 10px; }
  .exemption .row { padding: 2px 0; border-top: 1px solid #d5d8df; }
  .exemption .numeric { flex: none; width: 200px; }
`;

export function renderPage(css: string, body: Html): string {
  // WebKit embeds a fallback font for the line breaks of the templates' source.
  const markup = body.source.replace(/\n */g, ' ');
  const styles = createFontFaces(markup) + BASE_CSS + css;
  const head = `<meta charset="utf-8"><style>${styles}</style>`;
  return `<!doctype html><html lang="es"><head>${head}</head><body>${markup}</body></html>`;
}
