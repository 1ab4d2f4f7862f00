import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSampleDraft } from '@dev/sample-draft';
import { samples } from '@dev/samples';
import { advanceTime, renderApp, type RenderAppOptions, type TestApp } from '@dev/testing';

const drafts = [1, 2].map(() => createSampleDraft({ signatures: samples.national.signatures }));

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

function openSignedDraft(freeUsed: number) {
  return renderApp({
    shipments: drafts,
    profile: { freeUsed },
    initialUrl: `/wizard/${drafts[0]?.id}`,
  });
}

async function reachPaywall() {
  const app = await openSignedDraft(10);
  await pressButton('Issue');
  await screen.findByText('Keep issuing, with no limit');
  return app;
}

function openPaywall(options: RenderAppOptions = {}) {
  return renderApp({ initialUrl: '/paywall', profile: { freeUsed: 10 }, ...options });
}

function countIssuedShipments(app: TestApp): number {
  return app
    .getAccount()
    .store.getState()
    .summaries.filter(({ status }) => status !== 'draft').length;
}

async function issueDraft(app: TestApp) {
  await pressButton('Issue');
  await waitFor(() => expect(app.getPathname()).toMatch(/^\/shipment\//));
}

describe('the quota', () => {
  test('acceptance check 8: with 10 used, Issue opens the Paywall and creates no document', async () => {
    const app = await reachPaywall();
    expect(screen.getByText('10 of 10 used')).toBeOnTheScreen();
    expect(screen.getByText(/Your draft is saved/)).toBeOnTheScreen();
    expect(countIssuedShipments(app)).toBe(0);
    expect(app.services.printer.printedHtml).toEqual([]);
  });

  test('the tenth shipment is free', async () => {
    const app = await openSignedDraft(9);
    await issueDraft(app);
    expect(countIssuedShipments(app)).toBe(1);
  });

  test('offline, one grace issue is allowed, and it is counted after sync', async () => {
    const app = await openSignedDraft(10);
    await app.setOffline(true);
    await issueDraft(app);

    await app.relaunch(`/wizard/${drafts[1]?.id}`);
    await pressButton('Issue');
    await waitFor(() => expect(app.getPathname()).toBe('/paywall'));

    await app.setOffline(false);
    await advanceTime(5000);
    expect(app.serverAccount.listIssuedShipments()).toHaveLength(1);
    expect(app.serverAccount.profile.freeUsed).toBe(11);
    expect(app.getAccount().store.getState().usedCount).toBe(11);
  });
});

describe('buying', () => {
  test('a purchase returns to the draft, which can then be issued', async () => {
    const app = await reachPaywall();
    await pressButton('Subscribe');
    await waitFor(() => expect(app.getPathname()).toBe(`/wizard/${drafts[0]?.id}`));
    await issueDraft(app);
    expect(app.serverAccount.profile.plan).toBe('paid');
  });

  test.each([
    ['refuse', 'The store refused the payment'],
    ['unreachable', 'We could not reach the store'],
  ] as const)('outcome "%s" shows the error and creates no document', async (outcome, title) => {
    const app = await reachPaywall();
    app.services.billing.outcome = outcome;
    await pressButton('Subscribe');
    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(countIssuedShipments(app)).toBe(0);
  });

  test("closing the store's sheet shows no error", async () => {
    const app = await openPaywall();
    const purchase = jest
      .spyOn(app.services.billing, 'purchase')
      .mockResolvedValue({ status: 'cancelled' });
    await pressButton('Subscribe');
    await advanceTime(100);
    expect(purchase).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(/store refused|could not/)).toBeNull();
    expect(app.getPathname()).toBe('/paywall');
  });

  test('a receipt that did not reach the server is recorded by Restore', async () => {
    const app = await openPaywall();
    app.faults.setFault('POST /billing/receipts', { type: 'dropRequest' }, 1);
    await pressButton('Subscribe');
    await screen.findByText(/Do not pay again/);
    await pressButton('Restore purchase');
    expect(await screen.findByText('Purchase restored')).toBeOnTheScreen();
  });

  test.each([
    [409, 'receipt_in_use', 'That purchase belongs to another account'],
    [422, 'receipt_expired', 'That subscription has ended'],
    [422, 'invalid_receipt', 'We could not validate the purchase'],
  ])("the server's %i %s is explained", async (status, code, title) => {
    const app = await openPaywall();
    app.faults.setFault('POST /billing/receipts', { type: 'refuse', status, code });
    await pressButton('Subscribe');
    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test('Restore says when the store has no purchase', async () => {
    await openPaywall();
    await pressButton('Restore purchase');
    expect(await screen.findByText('No purchase to restore')).toBeOnTheScreen();
  });

  test('a renewal that only the store knows of is recorded without a tap', async () => {
    const app = await openPaywall({ beforeLaunch: ({ services }) => services.billing.purchase() });
    await screen.findByText('Purchase restored');
    expect(app.serverAccount.profile.plan).toBe('paid');
  });

  test('a paid account sees its end date and no offer', async () => {
    await openPaywall({ profile: { plan: 'paid', planExpiresAt: '2027-02-10T08:41:00.000Z' } });
    expect(await screen.findByText('Paid until 10/02/2027')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });
});

describe('without a store', () => {
  const options: RenderAppOptions = {
    profile: { freeUsed: 10, supportEmail: 'help@arriero.example' },
    beforeLaunch: ({ services }) =>
      jest.spyOn(services.billing, 'getPlan').mockResolvedValue('unavailable'),
  };

  test("the operator's address is shown and opens a message", async () => {
    const app = await openPaywall(options);
    await screen.findByText(/Write to help@arriero.example/);
    await pressButton('Write to us');
    expect(app.services.links.openedUrls).toEqual([
      'mailto:help@arriero.example?subject=Arriero%20plan%20for%20marta%40example.com',
    ]);
  });

  test('"Check my plan" finds the plan once the operator has set it', async () => {
    const app = await openPaywall(options);
    await pressButton('Check my plan');
    await screen.findByText('Your plan is not active yet');
    app.serverAccount.profile.plan = 'paid';
    await pressButton('Check my plan');
    expect(await screen.findByText('Your plan is active')).toBeOnTheScreen();
  });
});
