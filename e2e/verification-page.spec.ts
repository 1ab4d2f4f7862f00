import AxeBuilder from '@axe-core/playwright';
import { samples } from '@dev/samples';
import { getQrUrl } from '@/domain/lifecycle';
import type { IssuedShipment } from '@/domain/types';
import { expect, test, type App } from './support';
import { VARIANTS } from './support/variants';
import { createVerificationUrls } from './verification-states';

async function openVerificationPage(app: App, source: IssuedShipment) {
  const [shipment] = (await app.createAccount({ shipments: [source] })).shipments;
  if (!shipment) throw new Error('createAccount returned no shipment');
  await app.page.goto(getQrUrl(shipment, 'waybill'));
}

for (const variantName of ['light-es', 'dark-en', 'narrow'] as const) {
  test.describe(variantName, () => {
    test.use({ variant: VARIANTS[variantName] });

    test('every state passes axe, has no script and fits the screen', async ({
      app,
      stack,
      page,
      variant,
    }) => {
      for (const { state, url } of await createVerificationUrls(app, stack)) {
        await page.goto(url);
        await expect(page.locator('html')).toHaveAttribute('lang', variant.language);
        await expect(page.locator('script')).toHaveCount(0);
        const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
        expect(pageWidth, state).toBe(variant.viewport.width);
        expect((await new AxeBuilder({ page }).analyze()).violations, state).toEqual([]);
      }
    });
  });
}

test('the security policy lets the style and the font load', async ({ app, page }) => {
  await openVerificationPage(app, samples.national);
  const fontStatuses = await page.evaluate(async () => {
    const statuses: string[] = [];
    (await document.fonts.ready).forEach((font) => statuses.push(font.status));
    return statuses;
  });
  expect(fontStatuses).toEqual(['loaded']);
});

test('case 5: a name and a long observation show complete and literal', async ({ app, page }) => {
  const name = 'Pérez & Hijos <Norte> SL';
  const observations = 'Descargar por el muelle <b>3</b> & avisar antes. '.repeat(13).slice(0, 600);
  const contractualShipper = { ...samples.national.contractualShipper, name };
  await openVerificationPage(app, { ...samples.national, contractualShipper, observations });
  await expect(page.getByText(name)).toBeVisible();
  await expect(page.getByText(observations, { exact: true })).toBeVisible();
});

test('the button downloads the control document', async ({ app, page }) => {
  await openVerificationPage(app, samples.national);
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Control document (PDF)' }).click();
  expect((await download).suggestedFilename()).toBe(`DeCA ${samples.national.number}.pdf`);
});

test('a link switches the language', async ({ app, page }) => {
  await openVerificationPage(app, samples.cancelled);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Cancelled document');
  await page.getByRole('link', { name: 'Español' }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Documento anulado');
});
