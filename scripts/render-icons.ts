import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromiumExecutable } from '@dev/printing';
import { ROOT_DIRECTORY } from '@dev/stack/paths';
import { fixedColors } from '@/theme';

const SIZE = 1024;
const { paper, print, unPanel } = fixedColors;

type Icon = { letterColor: string; lineColor: string; scale: number; backgroundColor?: string };

// Android masks an adaptive icon, and a splash image, to a circle of 61% of the width.
const ICONS: Record<string, Icon> = {
  icon: { letterColor: paper, lineColor: unPanel, scale: 1, backgroundColor: print },
  'adaptive-foreground': { letterColor: paper, lineColor: unPanel, scale: 0.66 },
  'adaptive-monochrome': { letterColor: paper, lineColor: paper, scale: 0.66 },
  'splash-light': { letterColor: print, lineColor: unPanel, scale: 0.66 },
  'splash-dark': { letterColor: paper, lineColor: unPanel, scale: 0.66 },
};

/** The letter A as a road that runs to the horizon, with its centre line. */
function createSvg({ letterColor, lineColor, scale, backgroundColor = 'none' }: Icon): string {
  return `<svg viewBox="-512 -512 ${SIZE} ${SIZE}" style="position: fixed; inset: 0">
    <rect x="-512" y="-512" width="${SIZE}" height="${SIZE}" fill="${backgroundColor}" />
    <g transform="scale(${scale})" stroke-linejoin="round">
      <path fill="${letterColor}" stroke="${letterColor}" stroke-width="28"
        d="M-52-296H52L312 272H190L0-190-190 272H-312Z" />
      <path fill="${lineColor}" stroke="${lineColor}" stroke-width="16"
        d="M-8-8H8L14 72H-14ZM-19 136H19L31 278H-31Z" />
    </g>
  </svg>`;
}

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: findChromiumExecutable() });
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, icon] of Object.entries(ICONS)) {
    await page.setContent(createSvg(icon));
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'assets/icons', `${name}.png`),
      omitBackground: !icon.backgroundColor,
    });
  }
  await browser.close();
}

void renderIcons();
