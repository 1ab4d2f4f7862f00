import { fireEvent, screen } from '@testing-library/react-native';
import { samples } from '@dev/samples';
import { advanceTime, pickDate, type RenderAppOptions } from '@dev/testing';
import {
  fillField,
  findStep,
  getField,
  openDraft,
  openNewDraft,
  pressButton,
  typeText,
} from '@dev/testing/wizard';
import type { TownCandidate } from '@/domain/draft/postal-code';
import { LOOKUP_DELAY_MS } from '../fields/use-town-lookup';

const createTown = (town: string, province: string, postalCode: string, lat: number) => ({
  town,
  province,
  postalCode,
  lat,
  lng: -1,
  countryCode: 'ES',
  otherPostalCodes: [] as string[],
});
const TOWNS = [
  { ...createTown('Zaragoza', 'Zaragoza', '50001', 41.6), otherPostalCodes: ['50197'] },
  createTown('Reus', 'Tarragona', '43201', 41.1),
  createTown('Mieres', 'Asturias', '33600', 43.2),
  createTown('Mieres', 'Girona', '17830', 42.1),
];
const SLOW_ANSWER_MS = 3000;

const withTowns: RenderAppOptions = {
  beforeLaunch({ server }) {
    server.stubRoute('GET /postal', async ({ query }) => {
      const name = query.get('town') ?? '';
      if (name === 'Zaragoza') await new Promise((resolve) => setTimeout(resolve, SLOW_ANSWER_MS));
      const candidates: TownCandidate[] = TOWNS.filter(({ town }) => town.startsWith(name)).map(
        (town) => ({ ...town, isExactMatch: town.town === name }),
      );
      return { candidates };
    });
    server.stubRoute('GET /postal/nearest', () => ({
      candidate: { ...TOWNS[1], isExactMatch: true },
    }));
  },
};

async function typeTown(town: string) {
  await typeText('Town', town);
  await advanceTime(LOOKUP_DELAY_MS);
  await advanceTime(50);
}

describe('route step', () => {
  it('acceptance check 5: yesterday’s date shows an error and Next stays disabled', async () => {
    await openDraft({ draftStep: 1 });

    await pressButton(/^Loading/);
    await pickDate('2027-01-09T09:00:00Z');

    expect(screen.getByText('Choose today or a later date')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it('case 12: a draft for today, reopened tomorrow, is sent back to the date', async () => {
    await openDraft({ draftStep: 3 }, { now: '2027-01-11T07:00:00Z' });

    await findStep(1);
    expect(screen.getByText('Choose today or a later date')).toBeOnTheScreen();
  });

  it('Next shows the errors, and is enabled again once they are fixed', async () => {
    await openNewDraft();
    await pressButton('Next');
    expect(screen.getAllByText('Enter the town')).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();

    for (const index of [0, 1]) {
      await fillField('Town', 'Reus', index);
      await fillField('Address', 'Nave 3', index);
    }
    await pressButton('Next');

    expect(await findStep(2)).toBeOnTheScreen();
  });

  it('stays international while the countries differ', async () => {
    const app = await openDraft({
      draftStep: 1,
      scope: 'international',
      destination: samples.international.destination,
    });

    await fireEvent.press(screen.getByRole('radio', { name: 'National' }));

    expect(screen.getByRole('radio', { name: 'International' })).toBeChecked();
    expect(app.services.dialogs.toasts).toEqual(['A trip between two countries is international']);
  });

  it('becomes national when the destination returns to the origin’s country', async () => {
    const { destination } = samples.international;
    await openDraft(
      { draftStep: 1, scope: 'international', destination },
      { shipments: [samples.national] },
    );

    await typeText('Town', 'geta', 1);
    await pressButton(/Getafe · 28906/);

    expect(screen.getByRole('radio', { name: 'National' })).toBeChecked();
  });

  it('stays international, with no error, until the other country is chosen', async () => {
    await openNewDraft();
    await fireEvent.press(screen.getByRole('radio', { name: 'International' }));

    await typeText('Town', 'Reus');

    expect(screen.getByRole('radio', { name: 'International' })).toBeChecked();
    expect(screen.queryByText(/same country/)).toBeNull();
  });

  it('fills a place from an earlier shipment', async () => {
    await openNewDraft({ shipments: [samples.national] });

    await typeText('Town', 'geta', 1);
    await pressButton(/Getafe · 28906/);

    expect(getField('Address', 1)).toHaveDisplayValue('Calle Fundidores 21');
  });
});

describe('postal code', () => {
  it('fills in from an unambiguous town, and goes when the town changes', async () => {
    await openNewDraft(withTowns);

    await typeTown('Reus');
    expect(getField('Postal code')).toHaveDisplayValue('43201');

    await typeTown('Villaperdida');
    expect(getField('Postal code')).toHaveDisplayValue('');
    expect(screen.getByText(/No postal code found/)).toBeOnTheScreen();
  });

  it('offers the provinces of a shared name, also after the user moves on', async () => {
    await openNewDraft(withTowns);
    await typeTown('Mieres');
    await typeText('Address', 'Nave 3');
    expect(getField('Postal code')).toHaveDisplayValue('');

    await pressButton(/Girona/);

    expect(getField('Postal code')).toHaveDisplayValue('17830');
  });

  it('says that a town has several codes and offers the others', async () => {
    await openNewDraft(withTowns);
    await typeTown('Zaragoza');
    await advanceTime(SLOW_ANSWER_MS);

    await pressButton(/Zaragoza has several postal codes/);
    await fireEvent.press(screen.getByRole('radio', { name: '50197' }));

    expect(getField('Postal code')).toHaveDisplayValue('50197');
  });

  it('never overwrites a code that the user typed', async () => {
    await openNewDraft(withTowns);
    await fillField('Postal code', '43206');

    await typeTown('Reus');

    expect(getField('Postal code')).toHaveDisplayValue('43206');
  });

  it('stays empty after the user clears it', async () => {
    await openNewDraft(withTowns);
    await typeTown('Reus');

    await typeText('Postal code', '');
    await advanceTime(1000);

    expect(getField('Postal code')).toHaveDisplayValue('');
  });

  it('ignores a slow answer for an earlier town', async () => {
    await openNewDraft(withTowns);
    await typeTown('Zaragoza');
    await typeTown('Villaperdida');

    await advanceTime(SLOW_ANSWER_MS);

    expect(getField('Postal code')).toHaveDisplayValue('');
  });

  it('says so with no signal', async () => {
    const app = await openNewDraft(withTowns);
    await app.setOffline(true);

    await typeTown('Reus');

    expect(await screen.findByText(/cannot be looked up now/)).toBeOnTheScreen();
  });

  it('fills the origin from the phone’s position', async () => {
    await openNewDraft(withTowns);

    await pressButton(/Use the town I am in/);

    expect(await screen.findByDisplayValue('Reus')).toBeOnTheScreen();
    expect(getField('Postal code')).toHaveDisplayValue('43201');
  });

  it('explains a denied location', async () => {
    const app = await openNewDraft(withTowns);
    app.services.location.result = 'denied';

    await pressButton(/Use the town I am in/);

    expect(await screen.findByText(/Location is off for Arriero/)).toBeOnTheScreen();
  });
});
