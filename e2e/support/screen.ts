import type { Page } from '@playwright/test';
import type { Variant } from './variants';

/** Gives `page` a phone's safe area, and lets the app rotate it. */
export async function emulateScreen(page: Page, { viewport, insets }: Variant): Promise<void> {
  const devTools = await page.context().newCDPSession(page);

  async function rotateViewport(orientation: 'portrait' | 'landscape') {
    const isPortrait = orientation === 'portrait';
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: isPortrait
        ? { ...insets, left: 0, right: 0 }
        : { top: 0, bottom: Math.min(insets.bottom, 21), left: insets.top, right: insets.top },
    });
    await page.setViewportSize(
      isPortrait ? viewport : { width: viewport.height, height: viewport.width },
    );
  }

  await rotateViewport('portrait');
  await page.exposeFunction('rotateViewport', rotateViewport);
}
