import { html, type Content, type Html } from '../html';
import { BOX_LABELS, formatPhrase, type BoxNumber, type PHRASES } from './labels';

export function renderBoxLabel(number: BoxNumber, separator: Content = ' / '): Html {
  const [spanish, english, french] = BOX_LABELS[number];
  const translations = html`<span class="muted">${[separator, english, separator, french]}</span>`;
  return html`<h2 class="label">
    <b class="box-number">${number}</b> <b>${spanish}</b>${translations}
  </h2>`;
}

/** An empty box gets a dash, so that nothing can be written into a printed copy unnoticed. */
export function renderBox(number: BoxNumber, ...contents: Content[]): Html {
  return html`<div class="cell box">
    ${renderBoxLabel(number)} ${contents.some(Boolean) ? contents : '—'}
  </div>`;
}

/** A full-width strip of the form, kept on one page. */
export function renderBand(...cells: Html[]): Html {
  return html`<div class="band keep"><div class="row">${cells}</div></div>`;
}

export function renderStack(...boxes: Html[]): Html {
  return html`<div class="stack">${boxes}</div>`;
}

export function renderCaption(phrase: keyof typeof PHRASES): Html {
  return html`<span class="muted small">${formatPhrase(phrase)}</span>`;
}

export function renderDetail(phrase: keyof typeof PHRASES, value?: string): Html | undefined {
  return value ? html`<p>${renderCaption(phrase)} ${value}</p>` : undefined;
}
