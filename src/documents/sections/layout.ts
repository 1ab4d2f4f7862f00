import { html, type Content, type Html } from '../html';

const MAX_COLUMN_TEXT_LENGTH = 160;

export function isTooLongForColumn(text = ''): boolean {
  return text.length > MAX_COLUMN_TEXT_LENGTH;
}

export function renderSection(heading: string, content: Content): Html {
  return html`<section class="keep">
    <h2 class="heading">${heading}</h2>
    ${content}
  </section>`;
}

export function renderColumns(...sections: Html[]): Html {
  return html`<div class="columns keep"><div class="row">${sections}</div></div>`;
}

/** Gives each section the full width instead when one of `freeTexts` is long. */
export function renderFreeTextColumns(
  freeTexts: (string | undefined)[],
  ...sections: Html[]
): Content {
  return freeTexts.some(isTooLongForColumn) ? sections : renderColumns(...sections);
}

/** Prints each line that is not empty as a paragraph. */
export function renderLines(...lines: Content[]): Html {
  return html`${lines.filter(Boolean).map((line) => html`<p>${line}</p>`)}`;
}

/**
 * Chromium repeats `head` on every page that the rows reach; WebKit prints it once. The rows are
 * blocks in one cell, because WebKit splits table rows across pages. `total` stays with the last.
 */
export function renderList(head: Html, rows: Html[], total: Content): Html {
  return html`<table class="list">
    <thead>
      <tr>
        <td>${head}</td>
      </tr>
    </thead>
    <tbody>
      <tr>
        <td>
          ${rows.slice(0, -1)}
          <div class="keep">${[rows.at(-1), total]}</div>
        </td>
      </tr>
    </tbody>
  </table>`;
}
