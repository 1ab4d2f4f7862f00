import { samples } from '@dev/samples';
import { expect, test } from './support';

test('the preview keeps its storage across an offline launch', async ({ app, page }) => {
  await app.openSignedIn({ shipments: [samples.national] });
  await app.setOffline(true);
  await app.open();
  await expect(page.getByText(samples.national.number)).toBeVisible();
});

test('the in-memory server signs in with the code that it shows', async ({ app, page, t }) => {
  await app.setControls({ server: 'memory' });
  await app.open();
  await page.getByRole('button', { name: t('signIn.welcome.useEmail') }).click();
  await page.getByRole('textbox').fill('marta@example.com');
  await page.keyboard.press('Enter');
  const toastText = await page.getByRole('status').filter({ hasText: 'Code:' }).innerText();
  await page.getByLabel(t('common.code')).fill(toastText.slice(-6));
  await expect(page).toHaveURL('/profile-setup');
});
