import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { readPdfInfo } from '@dev/printing/inspect-pdf';
import { createSampleDraft } from '@dev/sample-draft';
import { samples } from '@dev/samples';
import {
  decodeQrCodeFromImage,
  decodeQrCodeFromPdf,
  expect,
  extractPdfText,
  test,
} from './support';
import {
  cancelShipment,
  changeVehicle,
  chooseAction,
  recordDelivery,
  sharePdf,
} from './support/shipment-actions';
import { getWizard } from './support/wizard';

async function downloadPdf(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  expect(response.headers.get('content-type')).toBe('application/pdf');
  return new Uint8Array(await response.arrayBuffer());
}

function pollVerification(url: string) {
  return expect.poll(async () =>
    (await fetch(url, { headers: { accept: 'application/json' } })).json(),
  );
}

async function scanScreen(page: Page): Promise<string> {
  return decodeQrCodeFromImage(await page.getByRole('img', { name: /^QR code/ }).screenshot());
}

const openRow = (page: Page) => page.getByRole('button', { name: /Onda/ }).click();

async function scanBothCodes(page: Page) {
  const downloadUrl = await scanScreen(page);
  await page.getByRole('radio', { name: 'Verification page' }).click();
  return { downloadUrl, verificationUrl: await scanScreen(page) };
}

/** Signs twice on the pad and issues the draft that is open at step 4. */
async function signAndIssue(page: Page, t: TFunction): Promise<void> {
  const wizard = getWizard(page, t);
  await wizard.getButton(t('signature.signAs.sender')).click();
  for (const role of ['sender', 'driver'] as const) {
    await wizard.drawAs(role);
    await wizard.getField(t('signature.signerName')).fill('Jordi Vila');
    await wizard.getButton(t('signature.accept')).click();
  }
  await wizard.getButton('Issue').click();
}

test('the link and the page follow a change of vehicle and the delivery', async ({
  app,
  page,
  t,
}) => {
  await app.openSignedIn({ shipments: [samples.national], hasRealPdfs: true });
  await openRow(page);
  const { downloadUrl, verificationUrl } = await scanBothCodes(page);

  async function checkVersion(version: number, status: string, expectedText: string) {
    await pollVerification(verificationUrl).toEqual({ number: '2027-0001', status, version });
    const pdf = await downloadPdf(downloadUrl);
    expect(extractPdfText(pdf)).toContain(expectedText);
    return readPdfInfo(pdf);
  }

  const issued = await checkVersion(1, 'issued', '4821 LKM');
  await changeVehicle(page, t);
  const changed = await checkVersion(2, 'issued', 'no válida');
  await recordDelivery(page, t);
  const delivered = await checkVersion(3, 'delivered', 'Entregado');

  expect([changed.CreationDate, delivered.CreationDate]).toEqual([
    issued.CreationDate,
    issued.CreationDate,
  ]);
  expect(Date.parse(`${changed.ModDate}`)).toBeGreaterThan(Date.parse(`${issued.ModDate}`));
  expect(Date.parse(`${delivered.ModDate}`)).toBeGreaterThan(Date.parse(`${changed.ModDate}`));
});

test('acceptance check 7: an offline issue is saved, and synced when signal returns', async ({
  app,
  page,
  t,
}) => {
  await app.openSignedIn({ shipments: [createSampleDraft()] });
  await app.setOffline(true);
  await openRow(page);
  await signAndIssue(page, t);

  await expect(page.getByRole('alert').last()).toContainText(
    'Saved on this phone; will upload when signal returns',
  );
  const downloadUrl = await scanScreen(page);
  const pdfOnPhone = await sharePdf(page, t, 'control');
  expect(decodeQrCodeFromPdf(pdfOnPhone)).toBe(downloadUrl);
  expect((await fetch(downloadUrl)).status).toBe(404);
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('On this phone', { exact: true })).toBeVisible();

  await app.setOffline(false);
  await expect(page.getByText('Uploaded', { exact: true })).toBeVisible({ timeout: 60_000 });
  expect(await downloadPdf(downloadUrl)).toEqual(pdfOnPhone);
});

test('acceptance check 9: after delivery the waybill shows three signatures', async ({
  app,
  page,
  t,
}) => {
  await app.openSignedIn({ shipments: [samples.national] });
  await openRow(page);
  await recordDelivery(page, t);

  await expect(page.getByRole('listitem', { name: /^Delivered, Today/ })).toBeVisible();
  const text = extractPdfText(await sharePdf(page, t, 'waybill'));
  for (const signerName of ['Jordi Vila', 'Marta Ibáñez Roca', 'Nuria Calvet'])
    expect(text).toContain(signerName);
  expect(text.match(/Firmado/g)).toHaveLength(3);
});

test('acceptance check 11: the scanned code opens the page with number and status', async ({
  app,
  page,
}) => {
  await app.openSignedIn({ shipments: [samples.delivered] });
  await openRow(page);
  await page.goto((await scanBothCodes(page)).verificationUrl);
  await expect(page.getByText(/2027-0006 · Delivered/)).toBeVisible();
});

test('a cancelled link serves only the PDF marked ANULADO', async ({ app, page, t }) => {
  await app.openSignedIn({ shipments: [samples.national] });
  await openRow(page);
  const { downloadUrl, verificationUrl } = await scanBothCodes(page);
  await cancelShipment(page, t);
  await pollVerification(verificationUrl).toMatchObject({ status: 'cancelled' });
  expect(extractPdfText(await downloadPdf(downloadUrl))).toContain('ANULADO');
});

test('a correction cancels the original only once the new one is issued', async ({
  app,
  page,
  t,
}) => {
  await app.openSignedIn({ shipments: [{ ...samples.national, number: '2026-0412' }] });
  await openRow(page);
  const { verificationUrl } = await scanBothCodes(page);
  await chooseAction(page, t, t('shipments.actions.correct'));
  await getWizard(page, t).waitForStep(4);
  await pollVerification(verificationUrl).toMatchObject({ status: 'issued' });
  await signAndIssue(page, t);
  await pollVerification(verificationUrl).toMatchObject({ status: 'cancelled' });
});

test('case 9: a screenshot of the QR code decodes in the dark theme', async ({
  app,
  page,
  stack,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  const { shipments } = await app.openSignedIn({ shipments: [samples.national] });
  await page.getByRole('button', { name: 'Show for inspection' }).click();
  await expect(page.getByText('Ready for inspection')).toBeVisible();
  expect(decodeQrCodeFromImage(await page.screenshot())).toBe(
    `${stack.apiUrl}/deca/${shipments[0]?.verifyToken}`,
  );
});
