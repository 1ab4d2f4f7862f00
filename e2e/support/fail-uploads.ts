import { expect } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { App } from './app';

/** Makes the server fail each upload until the app offers a retry. */
export async function failUploads(app: App, t: TFunction): Promise<void> {
  await app.setControls({
    fault: { type: 'refuse', status: 500 },
    faultRoute: 'PUT /shipments/{id}',
  });
  const retryButton = app.page.getByRole('button', { name: t('shipments.sync.retry') });
  // Each reconnection is an attempt that skips the backoff.
  await expect(async () => {
    await app.setOffline(true);
    await app.setOffline(false);
    await expect(retryButton).toBeVisible({ timeout: 1000 });
  }).toPass();
}
