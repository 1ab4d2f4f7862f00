import type { Page } from '@playwright/test';
import { createCargoDraft, createChosenLine, createImportedTable } from '@dev/adr-fixtures';
import { samples } from '@dev/samples';
import { expect, test as baseTest } from '../support';

type OpenCargoStep = (...parameters: Parameters<typeof createCargoDraft>) => Promise<void>;

const test = baseTest.extend<{ openCargoStep: OpenCargoStep }>({
  openCargoStep: ({ app, page, t }, use) =>
    use(async (...parameters) => {
      const account = await app.createAccount({ shipments: [createCargoDraft(...parameters)] });
      await app.openAccount(account, { path: `/wizard/${account.shipments[0]?.id}` });
      await expect(page.getByRole('textbox', { name: t('dangerousGoods.unNumber') })).toBeVisible();
    }),
});

const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).last().click();

const FULL_HEIGHT = { isFullHeight: true };

test('typed numbers', async ({ page, t, capture, openCargoStep }) => {
  await openCargoStep();
  const unNumberField = page.getByRole('textbox', { name: t('dangerousGoods.unNumber') });
  const states = { found: '1203', explosive: '0336', prohibited: '2186', 'not-subject': '1910' };
  for (const [name, text] of Object.entries(states)) {
    await unNumberField.fill(text);
    await capture(name, FULL_HEIGHT);
  }

  await unNumberField.fill('9999');
  await capture('unknown', FULL_HEIGHT);
  await pressButton(page, t('common.next'));
  await expect(page.getByText(t('dangerousGoods.errors.hazardClassRequired'))).toBeVisible();
  await capture('unknown-errors', FULL_HEIGHT);
  await pressButton(page, t('dangerousGoods.fields.labels'));
  await page.getByRole('checkbox').nth(7).click();
  await capture('labels');
});

test('choices', async ({ page, t, capture, openCargoStep }) => {
  await openCargoStep();
  const unNumberField = page.getByRole('textbox', { name: t('dangerousGoods.unNumber') });
  await unNumberField.fill('1993');
  await capture('variants');
  await pressButton(page, t('common.close'));
  await capture('variant-pending', FULL_HEIGHT);
  await unNumberField.fill('1950');
  await capture('variants-by-label');
  await pressButton(page, t('common.close'));
  await unNumberField.fill('1202');
  await pressButton(page, '640L');
  await capture('names');
});

test('search', async ({ page, t, capture, openCargoStep }) => {
  await openCargoStep();
  await pressButton(page, t('dangerousGoods.searchByName'));
  await capture('search-empty');
  await page.getByRole('searchbox').fill('butano');
  await capture('search-results');
  await page.getByRole('searchbox').fill('naranjas');
  await capture('search-no-match');
});

test('international tank', async ({ capture, openCargoStep }) => {
  const adr = { chemicalName: 'metanol', fillingDegreePercent: '95', isWaste: true };
  const line = createChosenLine('UN1992', {
    variantIndex: 1,
    packagingType: 'tank',
    packages: '1',
    adr,
  });
  await openCargoStep([line], {
    scope: 'international',
    destination: samples.international.destination,
  });
  await capture('international-tank', FULL_HEIGHT);
});

test('exemption', async ({ page, t, capture, openCargoStep }) => {
  const line = createChosenLine('UN1202', { otherQuantity: { amount: '800', unit: 'l' } });
  await openCargoStep([line], { claimsAdrExemption: true });
  await capture('exemption', FULL_HEIGHT);
  await page.getByRole('textbox', { name: t('wizard.goods.otherQuantity') }).fill('1200');
  await capture('exemption-over-limit', FULL_HEIGHT);
});

test('imported table', async ({ page, t, capture, openCargoStep }) => {
  await page.route('**/api/adr', (route) => route.fulfill({ json: createImportedTable('2027') }));
  await openCargoStep([createChosenLine('UN1203', { adr: { tunnelCode: 'E' } })]);
  await expect(page.getByText(/ADR 2027/)).toBeVisible();
  await capture('differs-from-table', FULL_HEIGHT);
  await page.getByRole('textbox', { name: t('dangerousGoods.unNumber') }).fill('1262');
  await capture('spanish-name-missing', FULL_HEIGHT);
});
