import { readFile } from 'node:fs/promises';
import { samples } from '@dev/samples';
import { decodeQrCodeFromPdf, expect, extractPdfText, test } from './support';
import { getWizard } from './support/wizard';

test('a new user issues a shipment, and its QR code downloads the same PDF', async ({
  app,
  page,
  t,
}) => {
  const { getField, getButton, goNext, waitForStep, drawAs } = getWizard(page, t);
  await app.open();
  await app.signInWithCode();

  await test.step('profile setup', async () => {
    await getField(t('fleet.carrier.name')).fill('Transportes Ibáñez Roca SL');
    await getField(t('fleet.carrier.taxId')).fill('es b-12.345.674');
    await getField(t('fleet.carrier.address')).fill('Camí Vell 18, 43204 Reus');
    await getField(t('fleet.vehicle.name')).fill('4821-lkm');
    await getField(t('fleet.trailer.name')).fill('r1934bct');
    await getField(t('fleet.driver.name')).fill('Marta Ibáñez Roca');
    await getButton(t('fleet.setup.submit')).click();
    await getButton(t('shipments.newShipment')).click();
  });

  await test.step('route and passengers', async () => {
    await getField(t('postal.town')).first().fill('Tarragona');
    await expect(getField(t('postal.postalCode')).first()).toHaveValue('43001');
    await getField(t('postal.address')).first().fill('Polígono Entrevías, calle 4');
    await getField(t('postal.town')).last().fill('Zarag');
    await page.getByRole('button', { name: /Zaragoza · 50001/ }).click();
    await getField(t('postal.address')).last().fill('Calle Bari 12');
    await goNext();
    await waitForStep(2);
    await goNext();
  });

  await test.step('cargo', async () => {
    await getField(t('wizard.cargo.sender')).fill('Pérez & Hijos <Norte> SL');
    await getField(`${t('wizard.cargo.sender')}: ${t('wizard.cargo.taxId')}`).fill('Q1234567D');
    await getField(t('wizard.cargo.recipient')).fill('Materiales del Ebro SL');
    await page.getByRole('radio', { name: t('wizard.cargo.sender') }).click();
    await getField(t('wizard.goods.description')).fill('Avellana en cáscara');
    await getField(t('wizard.goods.packages')).fill('22');
    await page.getByRole('button', { name: t('wizard.goods.packaging') }).click();
    await page.getByRole('radio', { name: 'Pallet' }).click();
    await getField(t('wizard.goods.weight')).fill('24 500 kg');
    await goNext();
  });

  await test.step('sign and issue', async () => {
    await getButton(t('signature.signAs.sender')).click();
    await getField(t('signature.signerName')).fill('Jordi Vila');
    for (const role of ['sender', 'driver'] as const) {
      await drawAs(role);
      await getButton(t('signature.accept')).click();
    }
    await getButton(t('wizard.issue')).click();
    await page.waitForURL('**/shipment/*');
  });

  const download = page.waitForEvent('download');
  await getButton(t('shipments.actions.share')).click();
  await page.getByRole('button', { name: t('shipments.share.controlHint') }).click();
  const pdf = await readFile(await (await download).path());
  const text = extractPdfText(pdf);
  for (const value of [
    'Pérez & Hijos <Norte> SL',
    'B12345674',
    '4821 LKM',
    'R 1934 BCT',
    '24.500',
  ]) {
    expect(text).toContain(value);
  }

  const url = decodeQrCodeFromPdf(pdf, 50);
  expect(url).toMatch(/\/deca\/[\w-]{22}$/);
  await expect.poll(async () => (await fetch(url)).status).toBe(200);
  const response = await fetch(url);
  expect(response.headers.get('Content-Type')).toBe('application/pdf');
  expect(Buffer.from(await response.arrayBuffer()).equals(pdf)).toBe(true);
});

test('a repeat with a new weight takes at most 7 taps from the list, plus the two signatures', async ({
  app,
  page,
  t,
}) => {
  const { getField, getButton, drawAs } = getWizard(page, t);
  const { shipments } = await app.openSignedIn({ shipments: [samples.delivered] });
  const row = page.getByRole('button', { name: samples.delivered.number });
  await row.waitFor();
  let touchCount = 0;
  await page.exposeFunction('countTouch', () => (touchCount += 1));
  await page.evaluate('addEventListener("pointerdown", () => countTouch(), true)');

  await row.click();
  await getButton(t('shipments.actions.duplicate')).last().click();
  await getField(t('wizard.goods.weight')).click();
  await getField(t('wizard.goods.weight')).fill('23950');
  await getButton(t('signature.signAs.sender')).click();
  for (const role of ['sender', 'driver'] as const) {
    await drawAs(role);
    await getButton(t('signature.accept')).click();
  }
  await getButton(t('wizard.issue')).click();

  await page.waitForURL(
    ({ pathname }) =>
      pathname.startsWith('/shipment/') && !pathname.endsWith(`${shipments[0]?.id}`),
  );
  const signatureStrokeCount = 2;
  expect(touchCount - signatureStrokeCount).toBeLessThanOrEqual(7);
});
