import { createSampleDraft } from '@dev/sample-draft';
import { samples } from '@dev/samples';
import { createIssuedShipments } from '@dev/seed';
import { test } from '../support';

test('purchase', async ({ app, page, t, capture }) => {
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const draft = createSampleDraft({ signatures: samples.national.signatures });
  const account = await app.createAccount({ shipments: [draft, ...createIssuedShipments(10)] });
  await app.openAccount(account, { path: `/wizard/${account.shipments[0]?.id}` });
  await pressButton(t('wizard.issue'));
  await page.getByText(t('paywall.draftSaved')).waitFor();
  await capture('offer');

  await app.setControls({ billingOutcome: 'refuse' });
  await pressButton(t('paywall.subscribe'));
  await page.getByText(t('paywall.failures.refused.title')).waitFor();
  await capture('store-error');

  await app.setControls({
    billingOutcome: 'succeed',
    faultRoute: 'POST /billing/receipts',
    fault: { type: 'delay', delayMs: 60_000 },
  });
  await pressButton(t('paywall.subscribe'));
  await capture('purchasing');
  await page.getByText(t('paywall.failures.notRecorded.title')).waitFor();
  await capture('not-recorded');

  await app.setControls({ fault: null });
  await pressButton(t('paywall.restore'));
  await page.getByText(t('paywall.active.restoredTitle')).waitFor();
  await capture('restored');
});

test('store unavailable', async ({ app, page, t, capture }) => {
  await app.setControls({ billingOutcome: 'unavailable' });
  await app.openSignedIn({ shipments: createIssuedShipments(10), path: '/paywall' });
  await page.getByText(t('paywall.unavailable.title')).waitFor();
  await capture('store-unavailable');
});
