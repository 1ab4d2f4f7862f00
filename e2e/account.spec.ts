import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createSampleDraft } from '@dev/sample-draft';
import { samples } from '@dev/samples';
import { createIssuedShipments } from '@dev/seed';
import { expect, test } from './support';
import { addVirtualAuthenticator } from './support/passkeys';

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).click();
}

async function confirmDialog(page: Page, name: string) {
  await page.getByRole('alertdialog').getByRole('button', { name }).click();
}

test('a passkey signs in until it is removed', async ({ app, page }) => {
  async function signOutAndUsePasskey() {
    await app.open('/settings');
    await pressButton(page, /Sign out$/);
    await confirmDialog(page, 'Sign out');
    await pressButton(page, 'Sign in with a passkey');
  }

  await addVirtualAuthenticator(page);
  await app.openSignedIn({ path: '/account/passkeys', shipments: [samples.national] });
  await pressButton(page, 'Add a passkey');
  await expect(page.getByText('Not used yet')).toBeVisible();

  await signOutAndUsePasskey();
  await expect(page.getByText('2027-0001')).toBeVisible();

  await app.open('/account/passkeys');
  await expect(page.getByText(/^Last used/)).toBeVisible();
  await pressButton(page, /Remove the passkey/);
  await confirmDialog(page, 'Remove');
  await expect(page.getByText('No passkeys yet')).toBeVisible();

  await signOutAndUsePasskey();
  await expect(page.getByText('That passkey did not work')).toBeVisible();
});

test('acceptance check 8: the eleventh shipment is issued only after a purchase', async ({
  app,
  page,
}) => {
  const draft = createSampleDraft({ signatures: samples.national.signatures });
  const account = await app.createAccount({ shipments: [draft, ...createIssuedShipments(10)] });
  const getProfile = async () => (await account.api.GET('/me')).data;
  await app.openAccount(account, { path: `/wizard/${account.shipments[0]?.id}` });

  await pressButton(page, /^Issue$/);
  await app.setControls({ billingOutcome: 'refuse' });
  await pressButton(page, 'Subscribe');
  await expect(page.getByText('The store refused the payment')).toBeVisible();
  expect(await getProfile()).toMatchObject({ plan: 'free', freeUsed: 10 });

  await app.setControls({ billingOutcome: 'succeed' });
  await pressButton(page, 'Subscribe');
  await pressButton(page, /^Issue$/);
  await expect.poll(getProfile).toMatchObject({ plan: 'paid', freeUsed: 11 });
});

test('the export is a ZIP file with the PDFs and the spreadsheet', async ({ app, page }) => {
  await app.openSignedIn({ path: '/account/export', shipments: [samples.national] });
  await page.getByRole('radio', { name: 'Everything' }).click();
  const download = page.waitForEvent('download');
  await pressButton(page, /^Export$/);
  const archive = await readFile(await (await download).path(), 'latin1');
  expect(archive).toMatch(/^PK/);
  for (const text of ['shipments.csv', '2027-0001', '%PDF-']) expect(archive).toContain(text);
});

test('signing out the other phones ends their sessions', async ({ app, page }) => {
  const { api, email } = await app.createAccount();
  await app.open();
  await app.signInWithCode(email);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, 'Sign out of all other phones');
  await confirmDialog(page, 'Sign out');
  await expect(page.getByText('All other phones are signed out')).toBeVisible();
  expect((await api.GET('/me')).response.status).toBe(401);
});

test('a deleted account starts empty, and its documents stay public', async ({
  app,
  page,
  stack,
}) => {
  const { email, shipments } = await app.openSignedIn({
    path: '/account/delete',
    shipments: [samples.national],
  });
  await pressButton(page, 'Send me a code');
  await page.getByLabel('Six-digit code').fill(await stack.inbox.readCode(email));
  await pressButton(page, 'Delete for good');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();

  await app.signInWithCode(email);
  await expect(page).toHaveURL(/profile-setup/);
  const response = await fetch(`${stack.apiUrl}/deca/${shipments[0]?.verifyToken}`);
  expect(response.headers.get('content-type')).toBe('application/pdf');
});
