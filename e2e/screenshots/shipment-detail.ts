import { createSampleDraft } from '@dev/sample-draft';
import { samples } from '@dev/samples';
import { expect, test } from '../support';
import { failUploads } from '../support/fail-uploads';
import {
  cancelShipment,
  changeVehicle,
  chooseAction,
  recordDelivery,
  signAsRecipient,
} from '../support/shipment-actions';

test('issued', async ({ app, page, t, capture }) => {
  await app.openSignedIn({ shipments: [samples.dangerousGoods], hasRealPdfs: true });
  await page.getByRole('button', { name: t('shipments.actions.inspect') }).click();
  await expect(page.getByText(t('shipments.inspection.ready'))).toBeVisible();
  await capture('inspection');
  await page.getByRole('button', { name: t('shipments.documents.waybillPdf') }).click();
  await expect(page.getByRole('img', { name: /PDF 1/ })).toBeVisible();
  await capture('pdf');

  await app.open();
  await page.getByRole('button', { name: /Tarragona/ }).click();
  await capture('issued');
  await page.getByRole('radio', { name: t('shipments.tabs.documents'), exact: true }).click();
  await expect(page.getByRole('img', { name: /PDF 1/ })).toBeVisible();
  await capture('documents', { isFullHeight: true });
  await page.getByRole('radio', { name: t('shipments.tabs.details') }).click();
  await capture('details', { isFullHeight: true });
  await page.getByRole('button', { name: t('shipments.actions.share') }).click();
  await capture('share');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .click();
  await page.getByRole('button', { name: t('shipments.actions.more') }).click();
  await capture('actions');
  await page.getByRole('button', { name: t('shipments.actions.cancel') }).click();
  await capture('cancel-confirmation');
});

test('delivered, with a PDF that is not on this phone', async ({ app, page, t, capture }) => {
  await app.openSignedIn({ shipments: [samples.delivered] });
  await page.getByRole('button', { name: /Onda/ }).click();
  await capture('delivered');
  await app.setControls({ fault: { type: 'delay', delayMs: 10_000 } });
  await page.getByRole('radio', { name: t('shipments.tabs.documents'), exact: true }).click();
  await expect(page.getByText(t('shipments.documents.loading'))).toBeVisible();
  await capture('pdf-loading');
  await app.setControls({ fault: null, isOffline: true });
  await page.getByRole('radio', { name: t('shipments.documents.waybill') }).click();
  await expect(page.getByText(t('shipments.documents.unavailableTitle'))).toBeVisible();
  await capture('pdf-not-on-phone');
});

test('cancelled', async ({ app, page, t, capture }) => {
  await app.openSignedIn({ shipments: [samples.cancelled] });
  await page.getByRole('button', { name: /Huesca/ }).click();
  await capture('cancelled');
  await chooseAction(page, t, t('shipments.actions.inspect'));
  await capture('inspection-cancelled');
});

test('delivery', async ({ app, page, t, capture }) => {
  await app.openSignedIn({ shipments: [samples.dangerousGoods] });
  await page.getByRole('button', { name: /Tarragona/ }).click();
  await page.getByRole('button', { name: t('shipments.actions.deliver') }).click();
  await capture('delivery');
  await page.getByRole('switch', { name: t('shipments.delivery.hasReservations') }).click();
  await page.getByRole('button', { name: t('shipments.delivery.submit') }).click();
  await capture('delivery-errors');
  await page.getByRole('textbox').fill('Falta el precinto del compartimento 2');
  await signAsRecipient(page, t);
  await capture('delivery-with-reservations');
});

test('change of vehicle', async ({ app, page, t, capture }) => {
  await app.openSignedIn({ shipments: [samples.national] });
  await page.getByRole('button', { name: /Onda/ }).click();
  await chooseAction(page, t, t('shipments.actions.changeVehicle'));
  await capture('vehicle-change');
  await page.getByRole('button', { name: t('shipments.vehicleChange.submit') }).click();
  await capture('vehicle-change-errors', { isFullHeight: true });
  await page.getByRole('button', { name: /R 1934 BCT/ }).click();
  await capture('trailer-picker');
});

test('issued with no signal', async ({ app, page, t, capture }) => {
  const draft = createSampleDraft({ signatures: samples.national.signatures });
  const account = await app.createAccount({ shipments: [draft] });
  await app.openAccount(account, { path: `/wizard/${account.shipments[0]?.id}` });
  await app.setOffline(true);
  await page.getByRole('button', { name: t('wizard.issue'), exact: true }).click();
  await expect(page.getByText(t('shipments.events.waitingForSignal'))).toBeVisible();
  await capture('never-uploaded');
  await chooseAction(page, t, t('shipments.actions.inspect'));
  await expect(page.getByText(t('shipments.inspection.notUploadedTitle'))).toBeVisible();
  await capture('inspection-never-uploaded');
});

test('not on this phone', async ({ app, page, t, capture }) => {
  await app.openSignedIn({ path: `/shipment/${samples.national.id}` });
  await expect(page.getByText(t('shipments.missing.title'))).toBeVisible();
  await capture('missing');
});

test('waiting for signal, then failed', async ({ app, page, t, capture }) => {
  await app.openSignedIn({ shipments: [samples.national] });
  await page.getByRole('button', { name: /Onda/ }).click();
  await app.setOffline(true);
  await changeVehicle(page, t);
  await capture('waiting-for-signal');
  await chooseAction(page, t, t('shipments.actions.inspect'));
  await capture('inspection-not-uploaded');
  await page
    .getByRole('button', { name: t('common.close') })
    .last()
    .click();

  await failUploads(app, t);
  await capture('upload-failed');
});

test('conflict with another phone', async ({ app, page, createApp, t, capture }) => {
  const account = await app.openSignedIn({ shipments: [samples.national] });
  await page.getByRole('button', { name: /Onda/ }).click();
  await app.setOffline(true);
  await recordDelivery(page, t);

  const office = await createApp();
  await office.openAccount(account);
  await office.page.getByRole('button', { name: /Onda/ }).click();
  await cancelShipment(office.page, t);
  await expect(
    office.page.getByRole('listitem', {
      name: `${t('shipments.events.uploaded')}, ${t('common.done')}`,
    }),
  ).toBeVisible();

  await app.setOffline(false);
  await expect(page.getByRole('button', { name: t('shipments.sync.dismiss') })).toBeVisible();
  await page.getByRole('radio', { name: t('shipments.tabs.details') }).click();
  await capture('conflict');
});
