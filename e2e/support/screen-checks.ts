import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import * as english from '@/lang/en';
import { sizes } from '@/theme';

const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-roles',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
];

async function findAxeViolations(page: Page): Promise<string[]> {
  // The legacy mode opens no second page, which halves the time.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withRules(AXE_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, any }) => `${id}: ${any[0]?.message ?? ''} ${html.slice(-160)}`),
  );
}

/** Runs in the page. */
function findSmallControls(minSize: number): string[] {
  const roles = ['button', 'link', 'radio', 'checkbox', 'switch', 'tab'];
  const selector = ['button', 'a', 'input', 'textarea', ...roles.map((role) => `[role=${role}]`)];
  return [...document.querySelectorAll<HTMLElement>(selector.join())]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .flatMap((control) => {
      // WCAG exempts a link within a sentence.
      if (getComputedStyle(control).display === 'inline') return [];
      // A tap anywhere on a TextField focuses its input.
      const field = control.matches('input, textarea') && control.closest('[tabindex="-1"]');
      const { width, height } = (field || control).getBoundingClientRect();
      if (Math.round(Math.min(width, height)) >= minSize) return [];
      const name = control.ariaLabel ?? control.innerText;
      return `small control: "${name}" is ${Math.round(width)} × ${Math.round(height)}`;
    });
}

/**
 * Runs in the page. A word must fit on one line, and text may pass the screen's edge only where it
 * scrolls or ends in an ellipsis.
 */
function findOverflowingText(): string[] {
  const problems: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const { parentElement, textContent } = walker.currentNode;
    if (!textContent?.trim() || !parentElement?.checkVisibility()) continue;

    for (const { 0: word, index } of textContent.matchAll(/(?<!\S)\p{L}{2,}(?=[.,:]?(\s|$))/gu)) {
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + word.length);
      const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lineTops.size > 1) problems.push(`broken word: "${word}" in "${textContent}"`);
    }

    range.selectNodeContents(walker.currentNode);
    const { left, right } = range.getBoundingClientRect();
    if (left >= -1 && right <= window.innerWidth + 1) continue;

    let isIntended = false;
    for (let view: Element | null = parentElement; view; view = view.parentElement) {
      const { overflowX, textOverflow, transform } = getComputedStyle(view);
      // A swiped row and a map marker are moved by a transform.
      const isShifted = new DOMMatrix(transform).e !== 0;
      isIntended ||= overflowX === 'auto' || textOverflow === 'ellipsis' || isShifted;
    }
    if (!isIntended) problems.push(`overflowing text: "${textContent}"`);
  }
  return problems;
}

const UNTRANSLATED_PATTERN = new RegExp(
  String.raw`\b(${Object.keys(english).join('|')})(\.\w+)+|\{\{\w+\}\}`,
  'g',
);

async function findTranslationKeys(page: Page): Promise<string[]> {
  const text = await page.evaluate(() => {
    const labels = [...document.querySelectorAll('[aria-label]')].map(({ ariaLabel }) => ariaLabel);
    return [document.body.innerText, ...labels].join('\n');
  });
  return (text.match(UNTRANSLATED_PATTERN) ?? []).map((key) => `untranslated: ${key}`);
}

/** Returns one line for each accessibility or layout defect of what `page` shows. */
export async function findScreenProblems(page: Page): Promise<string[]> {
  return [
    ...(await page.evaluate(findSmallControls, sizes.touchTarget)),
    ...(await page.evaluate(findOverflowingText)),
    ...(await findTranslationKeys(page)),
    ...(await findAxeViolations(page)),
  ];
}
