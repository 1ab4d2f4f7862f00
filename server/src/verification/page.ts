import { formatWeight } from '../shared-domain/number-format.ts';
import { isSpanishPlate } from '../shared-domain/plates.ts';
import type { Language } from '../schemas.ts';
import type { PublicSummary } from '../shipments/public-summary.ts';
import { html, type Html } from './html.ts';
import { icons, renderLayout } from './layout.ts';
import { pageText, type PageText } from './text.ts';

export type LookupFailure = 'notFound' | 'expired';

function renderField(label: string, value: Html | string, className = ''): Html {
  return html`<div>
    <dt>${label}</dt>
    <dd class="${className}">${value}</dd>
  </div>`;
}

function renderParty({ name, taxId }: PublicSummary['carrier']): Html {
  return html`${name}<br /><small>${taxId}</small>`;
}

function renderRoute({ origin, destination }: PublicSummary, text: PageText): Html {
  const isDomestic = origin.countryCode === 'ES' && destination.countryCode === 'ES';
  const [originName, destinationName] = [origin, destination].map(({ town, countryCode }) =>
    isDomestic ? town : `${town} (${countryCode})`,
  );
  // One character outside Latin-1 would make V8 build and encode the page as a two-byte string.
  const arrow = html`<span role="img" aria-label="${text.routeSeparator}">&rarr;</span>`;
  return html`${originName} ${arrow} ${destinationName}`;
}

function renderPlate(plate: string, className: string): Html {
  const countrySign = isSpanishPlate(plate) ? 'E' : '';
  const band = html`<span class="band" aria-hidden="true">${countrySign}</span>`;
  return html`<span class="chip ${className}">${band}${plate}</span>`;
}

function renderPlates({ vehiclePlate, trailerPlate }: PublicSummary['plates'], text: PageText) {
  const vehicleChip = renderPlate(vehiclePlate, 'plate');
  if (!trailerPlate) return renderField(text.vehicle, vehicleChip, 'chips');
  const chips = html`${vehicleChip} ${renderPlate(trailerPlate, 'plate trailer')}`;
  return renderField(text.vehicleAndTrailer, chips, 'chips');
}

function renderCancellation({ replacedByNumber }: PublicSummary, text: PageText): Html {
  const replacement = replacedByNumber && `${text.replacedBy} ${replacedByNumber}.`;
  return html`<p class="card error">${text.cancelledNotice} ${replacement}</p>`;
}

function renderVersion(version: PublicSummary['versions'][number], index: number, text: PageText) {
  const replacedPlates = version.replacedPlates.join(' · ');
  return html`<li>
    <span>${index + 1} · ${text[version.type]}</span>
    <small>${version.time}</small>
    ${
      replacedPlates &&
      html`<p>
        <small>${text.noLongerValid} <s>${replacedPlates}</s></small>
      </p>`
    }
  </li>`;
}

function renderLoad(summary: PublicSummary, language: Language): Html {
  const text = pageText[language];
  const { totalWeightKg, unNumbers, observations } = summary;
  const weight = formatWeight(totalWeightKg, language);
  const unPanels = unNumbers.map((number) => html`<span class="chip">UN ${number.slice(2)}</span>`);
  return html`<dl class="card">
    ${renderField(text.loadingTime, summary.loadingTime)}
    ${totalWeightKg > 0 && renderField(text.weight, weight)}
    ${unPanels.length > 0 && renderField(text.dangerousGoods, html`${unPanels}`, 'chips')}
    ${observations && renderField(text.observations, observations, 'prose')}
  </dl>`;
}

export function renderDocumentPage(summary: PublicSummary, token: string, language: Language) {
  const text = pageText[language];
  const { number, status, versions } = summary;
  const isCancelled = status === 'cancelled';
  return renderLayout({
    language,
    tone: isCancelled ? 'error' : 'success',
    icon: isCancelled ? icons.cross : icons.check,
    title: isCancelled ? text.cancelledTitle : text.registeredTitle,
    subtitle: `${number} · ${text[status]} · ${text.version} ${versions.length}`,
    footnote: text.footer,
    content: html`${isCancelled && renderCancellation(summary, text)}
      <dl class="card">
        ${renderField(text.carrier, renderParty(summary.carrier))}
        ${renderField(text.contractualShipper, renderParty(summary.contractualShipper))}
        ${renderField(text.route, renderRoute(summary, text))} ${renderPlates(summary.plates, text)}
      </dl>
      <h2>${text.versions}</h2>
      <ol class="card" reversed>
        ${versions.map((version, index) => renderVersion(version, index, text)).reverse()}
      </ol>
      <a class="button" href="/deca/${token}">${icons.download}${text.download}</a>
      <h2>${text.load}</h2>
      ${renderLoad(summary, language)}`,
  });
}

export function renderFailurePage(failure: LookupFailure, language: Language): string {
  const text = pageText[language];
  const { title, subtitle, explanation, advice } = text[failure];
  const isExpired = failure === 'expired';
  return renderLayout({
    language,
    tone: isExpired ? 'secondary' : 'warning',
    icon: isExpired ? icons.clock : icons.upload,
    title,
    subtitle,
    content: html`<div class="card">
        <p>${explanation}</p>
        <p class="secondary">${advice}</p>
      </div>
      ${!isExpired && html`<a class="button" href="?lang=${language}">${icons.retry}${text.retry}</a>`}`,
  });
}
