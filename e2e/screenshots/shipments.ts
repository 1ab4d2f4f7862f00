import { samples } from '@dev/samples';
import { createIssuedShipments } from '@dev/seed';
import { createSampleDraft } from '@dev/sample-draft';
import { expect, test } from '../support';
import { failUploads } from '../support/fail-uploads';
import { changeVehicle, swipeRow } from '../support/shipment-actions';

const history = [
  samples.dangerousGoods,
  createSampleDraft({ draftStep: 3 }, samples.international),
  samples.delivered,
  samples.cancelled,
  samples.vehicleChanged,
];

test('empty', async ({ app, page, t, capture }) => {
  await app.openSignedIn();
  await expect(page.getByText(t('shipments.list.emptyTitle'))).toBeVisible();
  await capture('empty');
});

test('loading', async ({ app, page, t, capture }) => {
  const account = await app.createAccount();
  await app.openAccount(account);
  await expect(page.getByText(t('shipments.list.emptyTitle'))).toBeVisible();
  // The history is loaded from the list of stored keys, which now never arrives.
  await page.addInitScript(() => {
    IDBObjectStore.prototype.getAllKeys = () => ({}) as IDBRequest<IDBValidKey[]>;
  });
  await app.open();
  await expect(page.getByRole('heading', { name: t('shipments.title') })).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('loading');
});

test('list, filters and search', async ({ app, page, t, capture }) => {
  await app.openSignedIn({ shipments: history });
  const row = page.getByRole('button', { name: /Tarragona/ });
  await expect(row).toBeVisible();
  await capture('list');
  for (const status of ['draft', 'issued', 'delivered', 'cancelled'] as const) {
    await page.getByRole('radio', { name: t(`shipments.list.filters.${status}`) }).click();
    await capture(`filter-${status}`);
  }
  await page.getByRole('searchbox').fill('Vigo');
  await expect(page.getByText(t('shipments.list.noMatchTitle'))).toBeVisible();
  await capture('no-match');
});

test('swipe to duplicate', async ({ app, page, t, capture }) => {
  await app.openSignedIn({ shipments: [samples.dangerousGoods, samples.delivered] });
  await swipeRow(page.getByRole('button', { name: /Tarragona/ }));
  const duplicateButton = page.getByRole('button', { name: t('shipments.actions.duplicate') });
  await expect(duplicateButton).toBeVisible();
  await capture('swipe-to-duplicate');
  await duplicateButton.click();
  await expect(page).toHaveURL(/wizard/);
});

test('sync states', async ({ app, page, t, capture }) => {
  await app.openSignedIn({ shipments: [samples.national, samples.delivered] });
  await page.getByRole('button', { name: /2027-0001/ }).click();
  await app.setOffline(true);
  await changeVehicle(page, t);
  await page.getByRole('button', { name: t('common.close') }).click();
  await expect(page.getByText(t('shipments.syncState.local'), { exact: true })).toBeVisible();
  await capture('offline');

  await app.setControls({
    isOffline: false,
    fault: { type: 'delay', delayMs: 10_000 },
    faultRoute: 'PUT /shipments/{id}',
  });
  await expect(page.getByText(t('shipments.syncState.uploading'), { exact: true })).toBeVisible();
  await capture('uploading');

  await failUploads(app, t);
  await capture('upload-failed');
});

test('upload refused', async ({ app, page, t, capture }) => {
  await app.openSignedIn({ shipments: [samples.national] });
  await app.setControls({
    fault: { type: 'refuse', status: 422 },
    faultRoute: 'PUT /shipments/{id}',
  });
  await page.getByRole('button', { name: /2027-0001/ }).click();
  await changeVehicle(page, t);
  await page.getByRole('button', { name: t('common.close') }).click();
  await expect(page.getByText(t('shipments.sync.refused'))).toBeVisible();
  await capture('refused');
});

test('two free shipments left', async ({ app, page, t, capture }) => {
  await app.openSignedIn({ shipments: createIssuedShipments(8) });
  await expect(page.getByText(t('shipments.quota.remaining', { count: 2 }))).toBeVisible();
  await capture('quota-notice');
});

test('paid plan', async ({ app, page, capture }) => {
  const account = await app.createAccount({ shipments: history });
  await account.api.POST('/billing/receipts', { body: { store: 'fake', data: account.email } });
  await app.openAccount(account);
  await expect(page.getByText(/2027-0007/)).toBeVisible();
  await capture('paid-plan');
});

test('restoring on a new phone', async ({ app, page, t, capture }) => {
  await app.setControls({ fault: { type: 'delay', delayMs: 12_000 }, faultRoute: 'GET /changes' });
  await app.openSignedIn({ shipments: history, isRestored: false });
  await expect(page.getByText(t('shipments.list.restoring'))).toBeVisible();
  await capture('restoring');
  await app.setOffline(true);
  await app.open();
  await expect(page.getByText(t('shipments.list.restoreOfflineTitle'))).toBeVisible();
  await capture('restoring-offline');
});

test('phone storage full', async ({ app, page, t, capture }) => {
  await app.openSignedIn({
    shipments: [createSampleDraft({ draftStep: 3 }, samples.international)],
  });
  await swipeRow(page.getByRole('button', { name: /Lleida/ }));
  await capture('swipe-to-delete');
  await app.setControls({ isStorageFull: true });
  await page.getByRole('button', { name: t('common.delete') }).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: t('common.delete') })
    .click();
  await expect(page.getByText(t('shipments.storage.fullTitle'))).toBeVisible();
  await capture('storage-full');
});

test('error boundary', async ({ app, page, t, capture }) => {
  await app.openSignedIn({ shipments: [samples.national] });
  const row = page.getByRole('button', { name: /2027-0001/ });
  // The shipment's screen reads the time zone while it renders.
  await row.evaluate((element: HTMLElement) => {
    Intl.DateTimeFormat.prototype.resolvedOptions = () => {
      throw new Error('Injected render failure');
    };
    element.click();
  });
  await expect(page.getByText(t('common.crash.title'))).toBeVisible();
  await capture('error-boundary');
});

test('unknown route', async ({ app, page, t, capture }) => {
  await app.openSignedIn({ path: '/unknown' });
  await expect(page.getByText(t('common.notFound.title'))).toBeVisible();
  await capture('unknown-route');
});
