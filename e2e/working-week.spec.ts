import { randomUUID } from 'node:crypto';
import { hoursToMilliseconds } from 'date-fns';
import { expect, test } from './support';
import { changeVehicle, chooseAction, recordDelivery, swipeRow } from './support/shipment-actions';
import { getWizard } from './support/wizard';

const DAY_COUNT = 5;

test('a haulier’s working week', async ({ app, page, t }) => {
  test.slow();
  const { getField, getButton, goNext, waitForStep, drawAs } = getWizard(page, t);
  let issuedCount = 0;

  const startDay = (dayIndex: number) =>
    page.clock.setSystemTime(Date.now() - hoursToMilliseconds(24) * (DAY_COUNT - 1 - dayIndex));
  const closeShipment = () => getButton(t('common.close')).last().click();

  /** Signs from the footer, which is in view whatever the summary's height. */
  async function signAndIssue(senderName?: string) {
    await waitForStep(4);
    await getButton(t('signature.sign')).click();
    if (senderName) await getField(t('signature.signerName')).fill(senderName);
    for (const role of ['sender', 'driver'] as const) {
      await drawAs(role);
      await getButton(t('signature.accept')).click();
    }
    await getButton(t('wizard.issue')).click();
    await page.waitForURL('**/shipment/*');
    issuedCount += 1;
  }

  async function repeatLoad(route: RegExp) {
    await swipeRow(page.getByRole('button', { name: route }).first());
    await getButton(t('shipments.actions.duplicate')).click();
    await getField(t('wizard.goods.weight')).fill('23950');
    await signAndIssue();
    await closeShipment();
  }

  async function fillPlace(index: number, town: string, address: string) {
    await getField(t('postal.town')).nth(index).fill(town);
    await getField(t('postal.address')).nth(index).fill(address);
  }

  async function skipPassengers() {
    await goNext();
    await waitForStep(2);
    await goNext();
    await waitForStep(3);
  }

  async function fillSender(name: string) {
    await getField(t('wizard.cargo.sender')).fill(name);
    await getField(`${t('wizard.cargo.sender')}: ${t('wizard.cargo.taxId')}`).fill('Q1234567D');
  }

  async function choosePackaging(name: string) {
    await page.getByRole('button', { name: t('wizard.goods.packaging') }).click();
    await page.getByRole('radio', { name, exact: true }).click();
  }

  await startDay(0);
  const account = await app.createAccount();
  await account.api.POST('/billing/receipts', { body: { store: 'fake', data: randomUUID() } });
  await app.openAccount(account);

  await test.step('Monday: a new customer, then a repeat', async () => {
    await getButton(t('shipments.newShipment')).click();
    await waitForStep(1);
    await fillPlace(0, 'Onda', 'Carretera de Ribesalbes, km 2');
    await fillPlace(1, 'Getafe', 'Calle Fundidores 21');
    await skipPassengers();
    await fillSender('Cerámicas Almela SA');
    await getField(t('wizard.cargo.recipient')).fill('Materiales Cerro Alto SL');
    await page.getByRole('radio', { name: t('wizard.cargo.sender') }).click();
    await getField(t('wizard.goods.description')).fill('Baldosa cerámica');
    await getField(t('wizard.goods.packages')).fill('22');
    await choosePackaging('Pallet');
    await getField(t('wizard.goods.weight')).fill('24100');
    await goNext();
    await signAndIssue('Jordi Vila');
    await closeShipment();
    await repeatLoad(/Onda.*Getafe/);
  });

  await test.step('Tuesday: a tanker, and its empty return', async () => {
    await startDay(1);
    await getButton(t('shipments.newShipment')).click();
    await fillPlace(0, 'Tarragona', 'Polígono Entrevías, calle 4');
    await fillPlace(1, 'Zaragoza', 'Calle Bari 12');
    await skipPassengers();
    await fillSender('Petrolis Camp SA');
    await getField(t('wizard.cargo.recipient')).fill('Gasóleos del Ebro SL');
    await page.getByRole('radio', { name: t('wizard.cargo.sender') }).click();
    await getField(t('wizard.goods.description')).fill('Gasolina 95');
    await choosePackaging('Tank');
    await getField(t('wizard.goods.weight')).fill('23680');
    await getField(t('dangerousGoods.unNumber')).fill('1203');
    await getField(t('dangerousGoods.fields.fillingDegree')).fill('92');
    await goNext();
    await signAndIssue('Andreu Solé');
    await recordDelivery(page, t);

    await getButton(t('shipments.actions.duplicate')).click();
    await getButton(t('wizard.summary.returnTrip')).click();
    await page.getByRole('switch', { name: t('dangerousGoods.fields.isEmptyUncleaned') }).click();
    await expect(page.getByText(/VACÍO, SIN LIMPIAR/)).toBeVisible();
    await signAndIssue();
    await closeShipment();
  });

  await test.step('Wednesday: France, with a tractor swap', async () => {
    await startDay(2);
    await getButton(t('shipments.newShipment')).click();
    await page.getByRole('radio', { name: t('wizard.route.international') }).click();
    await getField(t('postal.town')).first().fill('Ond');
    await page
      .getByRole('button', { name: /Cerámicas Almela/ })
      .last()
      .click();
    await page
      .getByRole('button', { name: t('common.country') })
      .last()
      .click();
    await page.getByRole('radio', { name: 'France' }).click();
    await fillPlace(1, 'Perpignan', '12 avenue de Bruxelles');
    await skipPassengers();
    await getField(t('wizard.cargo.recipient')).fill('Carrelages du Sud SARL');
    await page.getByRole('radio', { name: t('wizard.cargo.sender') }).click();
    await getField(t('wizard.goods.description')).click();
    await page.getByRole('button', { name: /Baldosa cerámica/ }).click();
    await goNext();
    await signAndIssue();
    await changeVehicle(page, t);
    await closeShipment();
  });

  await test.step('Thursday: a correction, then no signal', async () => {
    await startDay(3);
    await page.getByRole('button', { name: /Perpignan/ }).click();
    await chooseAction(page, t, t('shipments.actions.correct'));
    await expect(page.getByText(t('wizard.correction.loadingMovedTitle'))).toBeVisible();
    await getField(t('wizard.goods.weight')).fill('22900');
    await signAndIssue();
    await closeShipment();

    await app.setOffline(true);
    await repeatLoad(/Tarragona.*Zaragoza/);
    await expect(page.getByText(t('shipments.syncState.local')).first()).toBeVisible();
  });

  await test.step('Friday: everything uploads', async () => {
    await startDay(4);
    await app.setOffline(false);
    await expect.poll(async () => (await account.api.GET('/me')).data?.freeUsed).toBe(issuedCount);
  });
});
