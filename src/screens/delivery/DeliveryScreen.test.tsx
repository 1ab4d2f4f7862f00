import { act, screen } from '@testing-library/react-native';
import { samples } from '@dev/samples';
import { createTestPhone } from '@dev/sync-testing/phone';
import { advanceTime, renderApp, type TestApp } from '@dev/testing';
import { fillField, pressButton, signOnPad } from '@dev/testing/wizard';

const { id } = samples.national;
const DELIVERY_PATH = `/shipment/${id}/delivery`;
const delivery = { type: 'delivered', signature: { signerName: 'Nuria Calvet' } };

async function openForm() {
  const app = await renderApp({ shipments: [samples.national], initialUrl: `/shipment/${id}` });
  await pressButton('Record delivery');
  return app;
}

async function signAsRecipient() {
  await pressButton('Sign as recipient');
  await fillField('Name of the signer', 'Nuria Calvet');
  await signOnPad();
}

async function cancelOnOtherPhone(app: TestApp) {
  const { token } = app.server.createAccount();
  const office = await createTestPhone({ fetch: app.server.fetch, token, seed: 'office' });
  await office.account.appendEvent(id, { type: 'cancelled' });
  await office.syncNow();
  await office.account.stopSync();
  await act(() => app.getAccount().syncNow());
}

test('a delivery confirmed after a cancellation is kept and reported', async () => {
  const app = await openForm();
  await cancelOnOtherPhone(app);
  await signAsRecipient();
  await pressButton('Confirm delivery');
  expect(await screen.findByText('Another phone changed this shipment first')).toBeOnTheScreen();
  await advanceTime(0);
  expect(app.serverAccount.shipments.get(id)).toMatchObject({ rejectedEvents: [delivery] });
});

test('a signature survives a force-close, until the delivery is confirmed', async () => {
  const app = await openForm();
  await signAsRecipient();
  await app.relaunch(DELIVERY_PATH);
  await pressButton('Confirm delivery');
  expect(await app.getAccount().loadShipment(id)).toMatchObject({ events: [{}, delivery] });
  expect(await app.getAccount().loadSignedDelivery(id)).toBeUndefined();
});

test('a signature survives an expired session', async () => {
  const app = await openForm();
  await signAsRecipient();
  app.server.revokeTokens(app.serverAccount);
  await advanceTime(60_000);
  expect(app.getPathname()).toBe('/sign-in');
  expect(await app.getAccount().loadSignedDelivery(id)).toHaveProperty(
    'signature.signerName',
    'Nuria Calvet',
  );
});

test.each(['Back', 'Change what was signed?'])(
  '"%s" discards the stored signature',
  async (label) => {
    const app = await openForm();
    await signAsRecipient();
    await pressButton(label);
    expect(await app.getAccount().loadSignedDelivery(id)).toBeUndefined();
  },
);
