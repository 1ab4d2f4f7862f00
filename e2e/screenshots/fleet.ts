import { sampleFleet } from '@dev/seed';
import { expect, test } from '../support';

test('profile setup', async ({ app, page, t, capture }) => {
  await app.openSignedIn({ fleet: [] });
  await expect(page.getByText(t('fleet.setup.title'))).toBeVisible();
  await capture('profile-setup', { isFullHeight: true });
  await page.getByLabel(t('fleet.carrier.taxId'), { exact: true }).fill('B12345675');
  await page.getByLabel(t('fleet.vehicle.name')).fill('4');
  await page.getByRole('button', { name: t('fleet.setup.submit') }).click();
  await expect(page.getByText(t('fleet.errors.taxIdInvalid'))).toBeVisible();
  await capture('profile-setup-errors');
  await page.getByRole('button', { name: t('common.country') }).click();
  await capture('country-picker');
});

test('lists and editors', async ({ app, page, t, capture }) => {
  await app.openSignedIn({ path: '/fleet' });
  const closeButton = page.getByRole('button', { name: t('common.close') });
  await expect(page.getByText('7305 MBF')).toBeVisible();
  await capture('list');

  await page.getByRole('button', { name: /Transportes/ }).click();
  await capture('carrier-editor');
  await closeButton.click();

  await page.getByRole('button', { name: /Marta/ }).click();
  await capture('driver-editor');
  await page.getByRole('button', { name: t('fleet.driver.delete') }).click();
  await capture('delete-confirmation');
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: t('common.cancel') })
    .click();
  await closeButton.click();

  await page.getByRole('button', { name: t('fleet.vehicle.add') }).click();
  await page.getByLabel(t('fleet.vehicle.name')).fill('4821-lkm');
  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(page.getByText(t('fleet.errors.duplicatePlate'))).toBeVisible();
  await capture('vehicle-editor-error');

  await page.getByLabel(t('fleet.vehicle.name')).fill('9021 KPT');
  await app.setControls({ isStorageFull: true });
  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(page.getByText(t('common.saveFailed'))).toBeVisible();
  await capture('save-failed');
});

test('empty lists', async ({ app, page, t, capture }) => {
  await app.openSignedIn({
    path: '/fleet',
    fleet: sampleFleet.filter(({ kind }) => kind === 'carrier'),
  });
  await expect(page.getByText(t('fleet.vehicle.empty'))).toBeVisible();
  await capture('empty');
});
