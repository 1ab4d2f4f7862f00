import { samples } from '@dev/samples';
import { createIssuedShipments } from '@dev/seed';
import { createEmail, expect, test } from '../support';
import { addVirtualAuthenticator } from '../support/passkeys';

const FULL = { isFullHeight: true };

test('tab and help pages', async ({ app, page, t, variant, capture }) => {
  const email = `${variant.hasLongNames ? 'administracion.transportes.' : ''}${createEmail()}`;
  await app.openSignedIn({ email, path: '/settings', shipments: createIssuedShipments(7) });
  await page.getByText(email).waitFor();
  await capture('tab', FULL);

  for (const [name, title] of [
    ['about', t('settings.about.title')],
    ['faq', t('legal.faq.title')],
    ['terms', t('legal.terms.title')],
    ['privacy', t('legal.privacy.title')],
  ] as const) {
    await page.getByRole('button', { name: title }).click();
    await page.getByRole('heading', { name: title }).waitFor();
    if (name === 'faq')
      await page.getByRole('button', { expanded: false, name: /\?/ }).first().click();
    await capture(name, FULL);
    const isModal = name === 'terms' || name === 'privacy';
    await page
      .getByRole('button', { name: t(isModal ? 'common.close' : 'common.back'), exact: true })
      .click();
  }

  await page.getByRole('button', { name: t('settings.theme.title') }).click();
  await capture('theme');
});

test('passkeys', async ({ app, page, t, capture }) => {
  await app.openSignedIn({ path: '/account/passkeys' });
  // After the navigation, at which a second DevTools session would reset the safe area.
  await addVirtualAuthenticator(page);
  await page.getByText(t('settings.passkeys.emptyTitle')).waitFor();
  await capture('passkeys-empty');

  const addButton = page.getByRole('button', { name: t('settings.passkeys.add') });
  await addButton.click();
  await page.getByText(t('settings.passkeys.addedToast')).waitFor();
  await capture('passkeys');
  await addButton.click();
  await page.getByText(t('settings.passkeys.refused')).waitFor();
  await capture('passkeys-refused');
});

test('passkeys offline', async ({ app, page, t, capture }) => {
  await app.openSignedIn({ path: '/settings' });
  await app.setOffline(true);
  await page.getByRole('button', { name: t('settings.passkeys.title') }).click();
  await page.getByText(t('common.unreachable')).waitFor();
  await capture('passkeys-offline');
});

test('export', async ({ app, page, t, capture }) => {
  await app.openSignedIn({ path: '/account/export', shipments: [samples.national] });
  const exportButton = page.getByRole('button', { name: t('settings.export.submit'), exact: true });
  await expect(exportButton).toBeEnabled();
  await capture('export');

  await app.setControls({ fault: { type: 'delay', delayMs: 60_000 } });
  await exportButton.click();
  await capture('export-progress');
  await page.getByRole('button', { name: t('common.cancel') }).click();

  await app.setOffline(true);
  await exportButton.click();
  await page.getByText(t('settings.export.failed')).waitFor();
  await capture('export-failed');
});

test('delete account', async ({ app, page, t, capture }) => {
  await app.openSignedIn({ path: '/account/delete' });
  await page.getByText(t('settings.deleteAccount.message')).waitFor();
  await capture('delete');
  await page.getByRole('button', { name: t('settings.deleteAccount.sendCode') }).click();
  await page.getByLabel(t('common.code')).fill('482915');
  await page.getByRole('button', { name: t('settings.deleteAccount.submit') }).click();
  await page.getByText(t('signIn.errors.invalidCode')).waitFor();
  await capture('delete-wrong-code');
});

test('uploads waiting', async ({ app, page, t, capture }) => {
  const account = await app.createAccount();
  await account.api.POST('/billing/receipts', { body: { store: 'fake', data: account.email } });
  await app.openAccount(account, { path: '/wizard/new' });
  await app.setOffline(true);
  await page.getByRole('textbox').first().fill('Tarragona');
  await page.getByRole('button', { name: t('common.close'), exact: true }).click();

  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await page
    .getByRole('button', { name: t('settings.signOut.title') })
    .first()
    .click();
  await page.getByText(t('settings.pendingUploads', { count: 1 })).waitFor();
  await capture('sign-out-uploads-waiting');

  await page.getByRole('button', { name: t('common.cancel') }).click();
  await page.getByRole('button', { name: t('settings.deleteAccount.title') }).click();
  await capture('delete-warnings', FULL);
});
