import { createSampleDraft } from '@dev/sample-draft';
import { samples } from '@dev/samples';
import { sampleFleet } from '@dev/seed';
import type { DraftShipment } from '@/domain/types';
import { expect, test, type App } from '../support';
import { getWizard } from '../support/wizard';

const FULL = { isFullHeight: true };
const { signatures } = samples.national;

async function openDraft(app: App, draft: DraftShipment) {
  const account = await app.createAccount({ shipments: [draft] });
  await app.openAccount(account, { path: `/wizard/${account.shipments[0]?.id}` });
}

test('route', async ({ app, page, t, capture }) => {
  const { getField, getButton, goNext, waitForStep } = getWizard(page, t);
  await app.openSignedIn({ shipments: [samples.dangerousGoods], path: '/wizard/new' });
  await waitForStep(1);
  await capture('route-empty');
  await goNext();
  await capture('route-errors', FULL);

  await app.open('/wizard/new');
  await getField(t('postal.town')).first().fill('Tarragona');
  await expect(getField(t('postal.postalCode')).first()).not.toBeEmpty();
  await getField(t('postal.address')).first().fill('Polígono Francolí, nave 4');
  await getField(t('postal.town')).last().fill('Zara');
  await page.getByRole('button', { name: /^Zarautz/ }).waitFor();
  await capture('route-town-suggestions', FULL);

  await getField(t('postal.town')).last().fill('Mieres');
  await page.getByText('Girona').waitFor();
  await capture('route-shared-name', FULL);

  await getField(t('postal.town')).last().fill('Villaperdida');
  await page.getByText(t('postal.miss')).waitFor();
  await capture('route-postal-miss');

  await page.getByRole('button', { name: t('wizard.route.loading') }).click();
  await page.getByRole('dialog').locator('input').fill('2026-03-02T08:00');
  await getButton(t('common.done')).click();
  await page.getByText(t('wizard.errors.loadingInPast')).waitFor();
  await capture('route-past-date', FULL);
});

test('international', async ({ app, page, t, capture }) => {
  const { goNext, waitForStep } = getWizard(page, t);
  await openDraft(app, createSampleDraft({ draftStep: 1 }, samples.international));
  await waitForStep(1);
  await capture('route-international', FULL);
  await goNext();
  await waitForStep(2);
  await capture('passengers');
  await page.getByRole('button', { name: t('wizard.passengers.addCompanion') }).click();
  await page.keyboard.type('Andreu Ibáñez');
  await page.getByRole('button', { name: t('wizard.passengers.permit') }).click();
  await capture('passengers-companion', FULL);
  await goNext();
  await waitForStep(3);
  await capture('cargo-international', FULL);
});

test('no fleet', async ({ app, page, t, capture }) => {
  const draft = createSampleDraft({ draftStep: 2, vehicleId: '', trailerId: '', driverIds: [] });
  const fleet = sampleFleet.filter(({ kind }) => kind === 'carrier');
  const account = await app.createAccount({ fleet, shipments: [draft] });
  await app.openAccount(account, { path: `/wizard/${account.shipments[0]?.id}` });
  await getWizard(page, t).waitForStep(2);
  await capture('passengers-no-fleet');
  await getWizard(page, t).goNext();
  await capture('passengers-errors');
});

test('cargo', async ({ app, page, t, capture, variant }) => {
  const { getField, getButton, goNext, waitForStep } = getWizard(page, t);
  await app.openSignedIn({ shipments: [samples.dangerousGoods], path: '/wizard/new' });
  for (const [index, town] of ['Reus', 'Lleida'].entries()) {
    await getField(t('postal.town')).nth(index).fill(town);
    await getField(t('postal.address')).nth(index).fill('Polígono Sur, nave 3');
  }
  await goNext();
  await waitForStep(2);
  await goNext();
  await waitForStep(3);
  await capture('cargo-empty', FULL);

  await getField(t('wizard.cargo.sender')).click();
  await capture('cargo-party-suggestions');
  await page.getByRole('button', { name: samples.dangerousGoods.sender.name }).first().click();
  await getField(t('wizard.goods.weight')).fill(variant.language === 'es' ? '24,500' : '24.500');
  await getField(t('wizard.goods.weight')).press('Tab');
  await getButton(t('common.back')).click();
  await waitForStep(2);
  await capture('step-incomplete');
  await goNext();
  await page.getByRole('button', { name: '24500 kg' }).waitFor();
  await capture('cargo-ambiguous-weight', FULL);
  await page.getByRole('button', { name: '24500 kg' }).click();
  await goNext();
  await capture('cargo-errors', FULL);

  await openDraft(app, createSampleDraft({ draftStep: 3 }, samples.dangerousGoods));
  await waitForStep(3);
  await capture('cargo', FULL);
});

test('signing', async ({ app, page, t, capture }) => {
  const { getField, getButton, canvas, drawAs, waitForStep } = getWizard(page, t);
  const account = await app.createAccount({ shipments: [samples.dangerousGoods] });
  await app.openAccount(account, { path: `/wizard/new?duplicateOf=${account.shipments[0]?.id}` });
  await waitForStep(4);
  await capture('duplicate', FULL);

  await getButton(t('signature.signAs.sender')).click();
  await canvas.waitFor();
  await capture('pad-empty');
  await drawAs('sender');
  await capture('pad-drawn');
  await getButton(t('common.close')).last().click();
  await page.getByRole('alertdialog').waitFor();
  await capture('pad-confirm-discard');
  await getButton(t('common.discard.cancel')).click();
  await page.getByRole('checkbox').click();
  await getButton(t('signature.accept')).click();
  await capture('pad-name-missing');
  await getField(t('signature.signerName')).fill('Marta Ibáñez Roca');
  await getField(t('signature.onBehalf.reason')).fill(t('signature.onBehalf.placeholder'));
  await capture('pad-on-behalf');
  await page.getByRole('button', { name: t('signature.privacy.summary') }).click();
  await capture('pad-privacy');
  await getButton(t('common.back')).last().click();
  await getButton(t('signature.accept')).click();
  await page.getByRole('heading', { name: t('signature.titles.driver') }).waitFor();
  await getButton(t('common.close')).last().click();
  await canvas.waitFor({ state: 'detached' });
  await capture('signatures', FULL);

  await getField(t('wizard.goods.weight')).fill('22000');
  await page.getByRole('alertdialog').waitFor();
  await capture('signatures-confirm-clear');
  await getButton(t('wizard.clearSignatures.confirm')).click();
  await capture('signatures-cleared', FULL);
});

test('needs attention', async ({ app, page, t, capture }) => {
  await openDraft(app, createSampleDraft({ vehicleId: '5d1c1f0e-7a44-4d0b-8c10-0000000000ff' }));
  await page.getByText(t('wizard.errors.vehicleDeleted')).waitFor();
  await capture('duplicate-needs-attention');
  await app.open('/wizard/5d1c1f0e-7a44-4d0b-8c10-0000000000ff');
  await page.getByText(t('wizard.notFound.title')).waitFor();
  await capture('not-found');
});

test('correction', async ({ app, page, t, capture }) => {
  const original = { ...samples.national, loadingAt: '2027-01-09T17:00:00.000Z' };
  const account = await app.createAccount({ shipments: [original] });
  await app.openAccount(account, { path: `/wizard/new?corrects=${account.shipments[0]?.id}` });
  await page.getByText(t('wizard.correction.loadingMovedTitle')).waitFor();
  await capture('correction-later-day', FULL);
});

test('issuing', async ({ app, page, t, capture }) => {
  const { getButton, waitForStep } = getWizard(page, t);
  await openDraft(app, createSampleDraft({ signatures }));
  await waitForStep(4);
  await capture('signatures-ready');

  const printFailure = Promise.withResolvers<void>();
  await page.route('**/print', (route) => printFailure.promise.then(() => route.abort()));
  await getButton(t('wizard.issue')).click();
  await getButton(t('wizard.issuing')).waitFor();
  await capture('issuing');
  printFailure.resolve();
  await page.getByText(t('wizard.issueFailed.title')).waitFor();
  await capture('issue-failed');

  await app.setControls({ isStorageFull: true });
  await getButton(t('common.back')).click();
  await page.getByText(t('wizard.saveStatus.failed')).waitFor();
  await capture('save-failed');
});
