import { createEmail, expect, test } from '../support';

test('welcome, e-mail and code', async ({ app, page, t, capture }) => {
  await app.open();
  const useEmailButton = page.getByRole('button', { name: t('signIn.welcome.useEmail') });
  await expect(useEmailButton).toBeVisible();
  await capture('welcome');

  await useEmailButton.click();
  const emailInput = page.getByRole('textbox', { name: t('signIn.email.label') });
  await emailInput.fill('marta@example');
  await emailInput.press('Enter');
  await expect(page.getByText(t('signIn.errors.invalidEmail'))).toBeVisible();
  await capture('invalid-address');

  await app.setOffline(true);
  await emailInput.fill(createEmail());
  await emailInput.press('Enter');
  await expect(page.getByText(t('signIn.errors.unreachable'))).toBeVisible();
  await capture('server-unreachable');

  await app.setControls({ isOffline: false, fault: { type: 'delay', delayMs: 4000 } });
  await emailInput.press('Enter');
  await capture('sending');
  await app.setControls({ fault: null });

  const codeInput = page.getByLabel(t('common.code'));
  await codeInput.fill('482');
  await capture('code');
  await codeInput.fill('482915');
  await expect(page.getByText(t('signIn.errors.invalidCode'))).toBeVisible();
  await capture('wrong-code');

  await app.setControls({ fault: { type: 'refuse', status: 429 } });
  await codeInput.fill('482916');
  await expect(page.getByText(t('signIn.errors.tooManyAttempts'))).toBeVisible();
  await capture('too-many-attempts');
});

test('passkey refused', async ({ app, page, t, capture }) => {
  await app.open();
  await app.setControls({ fault: { type: 'refuse', status: 400 } });
  await page.getByRole('button', { name: t('signIn.welcome.usePasskey') }).click();
  await expect(page.getByText(t('signIn.errors.passkeyRefused'))).toBeVisible();
  await capture('passkey-refused');
});

test('signed out with uploads waiting', async ({ app, page, t, capture }) => {
  await app.openSignedIn({ path: '/fleet' });
  await page.getByRole('button', { name: t('fleet.vehicle.add') }).click();
  await page.getByLabel(t('fleet.vehicle.name')).fill('9021 KPT');
  await app.setOffline(true);
  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(page.getByText('9021 KPT')).toBeVisible();
  await app.setControls({ isOffline: false, fault: { type: 'refuse', status: 401 } });
  await expect(page.getByText(t('signIn.expired.title'))).toBeVisible();
  await capture('session-expired');
});
