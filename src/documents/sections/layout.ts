import { html, type Content, type Html } from '../html';

export function renderSection(heading: string, content: Content): Html {
  return html`<section class="keep">
    <h2 class="heading">${heading}</h2>
    ${content}
  </section>`;
}

export function renderColumns(...sections: Html[]): Html {
  return html`<div class="columns keep"><div class="row">${sections}</div></div>`;
}

/** Prints each line that is not empty as a paragraph. */
export function renderLines(...lines: Content[]): Html {
  return html`${lines.filter(Boolean).map((line) => html`<p>${line}</p>`)}`;
}

/**
 * Chromium repeats `head` on every page that the rows reach; WebKit prints it once. The rows are
 * blocks in one cell, because WebKit splits table rows across pages.
 */
export function renderList(head: Html, rows: Content): Html {
  return html`<table class="list">
    <thead>
      <tr>
        <td>${head}</td>
      </tr>
    </thead>
    <tbody>
      <tr>
        <td>${rows}</td>
      </tr>
    </tbody>
  </table>`;
}
