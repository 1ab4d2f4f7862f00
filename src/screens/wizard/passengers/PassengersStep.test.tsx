import { fireEvent, screen } from '@testing-library/react-native';
import { sampleFleet } from '@dev/seed';
import {
  fillField,
  findStep,
  loadStoredDrafts,
  openDraft,
  openNewDraft,
  pressButton,
} from '@dev/testing/wizard';

describe('passengers step', () => {
  it('acceptance check 2: a new shipment shows the default vehicle, trailer and driver', async () => {
    await openNewDraft();
    for (const index of [0, 1]) {
      await fillField('Town', 'Reus', index);
      await fillField('Address', 'Nave 3', index);
    }

    await pressButton('Next');

    await findStep(2);
    expect(screen.getByText('4821 LKM')).toBeOnTheScreen();
    expect(screen.getByText('R 1934 BCT')).toBeOnTheScreen();
    expect(screen.getByText('Marta Ibáñez Roca')).toBeOnTheScreen();
  });

  it('case 4: adds a first vehicle in place, with its plate upper-cased', async () => {
    const fleet = sampleFleet.filter(({ kind }) => kind !== 'vehicle');
    await openDraft({ draftStep: 2, vehicleId: '' }, { fleet });

    await pressButton(/Add vehicle/);
    await fillField('Vehicle plate', '4821-lkm');
    await pressButton('Save');

    expect(await screen.findByText('4821 LKM')).toBeOnTheScreen();
  });

  it('needs "No trailer" to be chosen', async () => {
    await openDraft({ draftStep: 2, trailerId: '' });
    await pressButton('Next');
    expect(screen.getByText('Choose a trailer, or “No trailer”')).toBeOnTheScreen();

    await pressButton(/Choose a trailer/);
    await fireEvent.press(screen.getByRole('radio', { name: 'No trailer' }));
    await pressButton('Next');

    expect(await findStep(3)).toBeOnTheScreen();
  });

  it('keeps an accompanying person', async () => {
    const app = await openDraft({ draftStep: 2 });

    await pressButton(/Add an accompanying person/);
    await fillField('Accompanying person', 'Andreu Ibáñez');
    await pressButton('Next');

    expect(await loadStoredDrafts(app)).toMatchObject([
      { companions: [{ name: 'Andreu Ibáñez' }] },
    ]);
  });
});
