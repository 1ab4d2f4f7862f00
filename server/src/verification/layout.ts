import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Language } from '../schemas.ts';
import { html, type Html } from './html.ts';

// Inline, so that the page shows after one request on a weak signal.
const css = readFileSync(new URL('page.css', import.meta.url), 'utf8').replace(/\n */g, ' ');
const styleElement: Html = { markup: `<style>${css}</style>` };

export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${hash('sha256', css, 'base64')}'`,
  "font-src 'self'",
  'img-src data:',
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

function renderIcon(path: string): Html {
  return html`<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${path}" /></svg>`;
}

export const icons = {
  check: renderIcon('M5.5 13l4 4.2 9-10.4'),
  cross: renderIcon('M7 7l10 10M17 7L7 17'),
  upload: renderIcon(
    'M8 17a4 4 0 01-1-7.9 5.2 5.2 0 0110 0A4 4 0 0116 17M12 19v-8m-2.5 2.3L12 11l2.5 2.3',
  ),
  clock: renderIcon('M12 5.5V12l4.5 3'),
  download: renderIcon('M12 3v12m-4-4l4 4 4-4M7 7H4v14h16V7h-3'),
  retry: renderIcon('M20 12a8 8 0 11-2.6-5.9M18 2v5h-5'),
};

const languageLinks = {
  es: html`<a href="?lang=en" lang="en" hreflang="en">English</a>`,
  en: html`<a href="?lang=es" lang="es" hreflang="es">Español</a>`,
};

type Page = {
  language: Language;
  tone: 'success' | 'error' | 'warning' | 'secondary';
  icon: Html;
  title: string;
  subtitle: string;
  content: Html;
  footnote?: string;
};

export function renderLayout(page: Page): string {
  return html`<!doctype html>
    <html lang="${page.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <meta name="format-detection" content="telephone=no" />
        <link rel="icon" href="data:," />
        <title>${page.title} · Arriero</title>
        ${styleElement}
      </head>
      <body>
        <header class="${page.tone}">
          ${page.icon}
          <h1>${page.title}</h1>
          <p>${page.subtitle}</p>
        </header>
        <main>${page.content}</main>
        <footer>
          ${page.footnote && html`<p>${page.footnote}</p>`} ${languageLinks[page.language]}
        </footer>
      </body>
    </html>`.markup;
}
