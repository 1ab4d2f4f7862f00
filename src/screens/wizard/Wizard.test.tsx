import { act, screen } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';
import { advanceTime, renderApp } from '@dev/testing';
import {
  findStep,
  getField,
  loadStoredDrafts,
  openDraft,
  openNewDraft,
  pressButton,
  typeText,
} from '@dev/testing/wizard';
import { SAVE_DELAY_MS } from './form/use-autosave';

function failWrite() {
  throw new Error('The disk is full');
}

describe('autosave', () => {
  it('acceptance check 6: after a force-close the draft resumes at step 3 with its data', async () => {
    const app = await openNewDraft();
    for (const [index, town] of ['Reus', 'Lleida'].entries()) {
      await typeText('Town', town, index);
      await typeText('Address', 'Nave 3', index);
    }
    await pressButton('Next');
    await pressButton('Next');
    await typeText('Description', 'Avellana en cáscara');
    await advanceTime(SAVE_DELAY_MS);

    await app.relaunch();
    await pressButton(/Reus/);

    await findStep(3);
    expect(getField('Description')).toHaveDisplayValue('Avellana en cáscara');
  });

  it('does not save an untouched new draft', async () => {
    const app = await openNewDraft();
    await advanceTime(2 * SAVE_DELAY_MS);

    await pressButton('Close');

    expect(app.getPathname()).toBe('/');
    expect(await loadStoredDrafts(app)).toEqual([]);
  });

  it('saves 500 ms after the last keystroke', async () => {
    const app = await openNewDraft();
    await typeText('Address', 'Nave');
    await advanceTime(400);
    await typeText('Address', 'Nave 3');
    await advanceTime(400);
    expect(await loadStoredDrafts(app)).toEqual([]);

    await advanceTime(100);

    expect(await loadStoredDrafts(app)).toMatchObject([{ origin: { address: 'Nave 3' } }]);
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it.each([
    ['the step changes', () => pressButton('Next')],
    ['the wizard closes', () => pressButton('Close')],
  ])('saves at once when %s', async (_name, leaveStep) => {
    const app = await openDraft({ draftStep: 1 });
    await typeText('Address', 'Nave 3');

    await leaveStep();

    expect(await loadStoredDrafts(app)).toMatchObject([{ origin: { address: 'Nave 3' } }]);
  });

  it('saves at once when the app leaves the foreground', async () => {
    const addListener = jest.spyOn(AppState, 'addEventListener').mockClear();
    const app = await openNewDraft();
    await typeText('Address', 'Nave 3');

    await act(async () => {
      for (const [type, listener] of addListener.mock.calls)
        if (type === 'change') listener('background');
    });

    expect(await loadStoredDrafts(app)).toMatchObject([{ origin: { address: 'Nave 3' } }]);
  });

  it('shows a failed save, and saves on a retry', async () => {
    const app = await openNewDraft();
    app.services.keyValueStore.beforeWrite = failWrite;
    await typeText('Address', 'Nave 3');
    await advanceTime(SAVE_DELAY_MS);
    expect(screen.getByText('Not saved')).toBeOnTheScreen();

    app.services.keyValueStore.beforeWrite = undefined;
    await pressButton('Try again');

    expect(await loadStoredDrafts(app)).toMatchObject([{ origin: { address: 'Nave 3' } }]);
  });

  it('asks before it closes on a draft that cannot be saved', async () => {
    const app = await openNewDraft();
    app.services.keyValueStore.beforeWrite = failWrite;
    app.services.dialogs.answer = false;
    await typeText('Address', 'Nave 3');

    await pressButton('Close');

    expect(app.services.dialogs.questions).toHaveLength(1);
    expect(getField('Address')).toHaveDisplayValue('Nave 3');
  });
});

describe('navigation', () => {
  it('Back leaves an invalid step and marks it incomplete', async () => {
    await openDraft({ draftStep: 3, contractualShipperRole: '' });

    await pressButton('Back');

    await findStep(2);
    expect(screen.getByText('Incomplete: Cargo')).toBeOnTheScreen();
  });

  it('the Android back button goes one step back', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openDraft({ draftStep: 3 });

    // Android calls the newest listener first.
    await act(
      async () =>
        void addListener.mock.calls.findLast(([, listener]) =>
          listener({ type: 'hardwareBackPress', timeStamp: 0 }),
        ),
    );

    expect(await findStep(2)).toBeOnTheScreen();
  });

  it('explains a draft that no longer exists', async () => {
    await renderApp({ initialUrl: '/wizard/5d1c1f0e-7a44-4d0b-8c10-0000000000ff' });

    expect(await screen.findByText('This shipment cannot be opened')).toBeOnTheScreen();
  });
});
