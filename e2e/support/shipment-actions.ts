import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { DocumentKind } from '@/domain/types';
import { drawSignature } from './gestures';

const SWIPE_STEP_COUNT = 12;
const SWIPE_STEP_LENGTH = 12;

/** Swipes a list row to the left, which reveals its action. A mouse drag would end in a click. */
export async function swipeRow(row: Locator): Promise<void> {
  await row.hover({ position: { x: 200, y: 20 } });
  const box = await row.boundingBox();
  if (!box) throw new Error('The row has no bounding box');
  const devTools = await row.page().context().newCDPSession(row.page());
  for (let index = 0; index <= SWIPE_STEP_COUNT; index += 1) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: box.x + 200 - index * SWIPE_STEP_LENGTH, y: box.y + 20 }],
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Chooses `name` in the actions sheet of the open shipment. */
export async function chooseAction(page: Page, t: TFunction, name: string): Promise<void> {
  await page.getByRole('button', { name: t('shipments.actions.more') }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Changes the vehicle of the open shipment from the sample fleet's first to its second. */
export async function changeVehicle(page: Page, t: TFunction): Promise<void> {
  await chooseAction(page, t, t('shipments.actions.changeVehicle'));
  await page.getByRole('button', { name: /4821 LKM/ }).click();
  await page.getByRole('radio', { name: /7305 MBF/ }).click();
  await page.getByRole('radio', { name: t('shipments.vehicleChange.reasons.breakdown') }).click();
  await page.getByRole('button', { name: t('shipments.vehicleChange.submit') }).click();
  await expect(
    page.getByRole('listitem', { name: t('shipments.events.vehicleChanged') }),
  ).toBeVisible();
}

export async function signAsRecipient(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('button', { name: t('signature.signAs.recipient') }).click();
  await page.getByLabel(t('signature.signerName')).fill('Nuria Calvet');
  await page.waitForFunction(() => window.innerWidth > window.innerHeight);
  await drawSignature(page.getByLabel(t('signature.canvas')));
  await page.getByRole('button', { name: t('signature.accept') }).click();
}

/** Records the delivery of the open shipment. */
export async function recordDelivery(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('button', { name: t('shipments.actions.deliver') }).click();
  await signAsRecipient(page, t);
  await page.getByRole('button', { name: t('shipments.delivery.submit') }).click();
  await expect(page.getByRole('button', { name: t('shipments.actions.duplicate') })).toBeVisible();
}

/** Cancels the open shipment. */
export async function cancelShipment(page: Page, t: TFunction): Promise<void> {
  await chooseAction(page, t, t('shipments.actions.cancel'));
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: t('shipments.actions.cancel') })
    .click();
  await expect(page.getByRole('listitem', { name: t('shipments.events.cancelled') })).toBeVisible();
}

/** Shares a PDF of the open national shipment and returns its bytes. */
export async function sharePdf(page: Page, t: TFunction, kind: DocumentKind): Promise<Uint8Array> {
  await page.getByRole('button', { name: t('shipments.actions.share') }).click();
  const download = page.waitForEvent('download');
  await page
    .getByRole('button', { name: new RegExp(`^${t(`shipments.documents.${kind}`)}`) })
    .click();
  return new Uint8Array(await readFile(await (await download).path()));
}
