import { fireEvent, screen } from '@testing-library/react-native';
import { createSampleDraft } from '@dev/sample-draft';
import { samples } from '@dev/samples';
import { createIssuedShipments } from '@dev/seed';
import { advanceTime, renderApp } from '@dev/testing';
import { pressButton } from '@dev/testing/wizard';

const shipments = [samples.cancelled, samples.dangerousGoods, samples.delivered];

const listNumbers = () =>
  screen.queryAllByText(/^2027-\d{4}/).map((text) => String(text.props.children).slice(0, 9));

async function runSwipeAction(rowName: RegExp) {
  await fireEvent(await screen.findByRole('button', { name: rowName }), 'accessibilityAction');
  await advanceTime(0);
}

test('acceptance check 1: a new account shows "No shipments yet" and "New shipment"', async () => {
  await renderApp();
  expect(await screen.findByText('No shipments yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New shipment' })).toBeOnTheScreen();
});

test('rows are listed newest first under their days', async () => {
  await renderApp({ shipments });
  await screen.findByText('Today');
  const texts = screen.getAllByText(/^(Today|Yesterday|2027-)/).map((text) => text.props.children);
  expect(texts).toEqual([
    'Today',
    '2027-0007 · 3 of 10 used',
    'Yesterday',
    '2027-0006 · 2 of 10 used',
    '2027-0005 · 1 of 10 used',
  ]);
});

test('a paid plan shows no quota counter', async () => {
  await renderApp({ shipments, profile: { plan: 'paid' } });
  await screen.findByText('2027-0007');
  expect(screen.queryByText(/of 10 used/)).toBeNull();
});

test('a notice appears when two free shipments are left', async () => {
  await renderApp({ shipments: createIssuedShipments(8) });
  expect(await screen.findByText('2 free shipments left')).toBeOnTheScreen();
});

test('a status filter hides the other rows', async () => {
  await renderApp({ shipments });
  await fireEvent.press(await screen.findByRole('radio', { name: 'Delivered' }));
  expect(listNumbers()).toEqual(['2027-0006']);
});

test.each(['zaragoza', 'GASOLEOS', '4821lkm', '0007'])(
  'searching for %s finds the tanker',
  async (query) => {
    await renderApp({ shipments });
    await fireEvent.changeText(await screen.findByRole('searchbox'), query);
    await advanceTime(0);
    expect(listNumbers()).toEqual(['2027-0007']);
  },
);

test('the swipe action of a draft deletes it', async () => {
  await renderApp({ shipments: [createSampleDraft()] });
  await runSwipeAction(/Onda/);
  expect(await screen.findByText('No shipments yet')).toBeOnTheScreen();
});

test('the swipe action of an issued shipment duplicates it', async () => {
  await renderApp({ shipments: [samples.delivered] });
  await runSwipeAction(/Onda/);
  expect(await screen.findByText('Step 4 of 4')).toBeOnTheScreen();
});

test('one tap opens the inspection screen at full brightness', async () => {
  const app = await renderApp({ shipments });
  await pressButton('Show for inspection');
  await screen.findByText('Ready for inspection');
  expect(app.services.display.isFullBrightness).toBe(true);
});

test('closing the inspection screen restores the brightness', async () => {
  const app = await renderApp({ shipments });
  await pressButton('Show for inspection');
  await pressButton('Close');
  expect(app.services.display.isFullBrightness).toBe(false);
});
