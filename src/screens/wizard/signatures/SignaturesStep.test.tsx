import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSignedDraft } from '@dev/sample-draft';
import { samples } from '@dev/samples';
import { createDangerousLine } from '@dev/samples/variants';
import { sampleFleet } from '@dev/seed';
import { advanceTime, renderApp, type RenderAppOptions } from '@dev/testing';
import {
  fillField,
  findStep,
  getField,
  listIssued,
  loadStoredDrafts,
  openCopy,
  openDraft,
  pressButton,
  signAsBoth,
  waitForDetail,
} from '@dev/testing/wizard';

const { national, delivered } = samples;
const openSignedDraft = (options?: RenderAppOptions) => openDraft(createSignedDraft(), options);
const countSignatures = () => screen.queryAllByText(/^Signed \d/).length;

describe('duplicate', () => {
  it('acceptance check 10: Duplicate on a delivered shipment opens step 4, dated today and unsigned', async () => {
    await renderApp({
      shipments: [delivered],
      now: '2027-02-03T06:00:00Z',
      initialUrl: `/shipment/${delivered.id}`,
    });

    await pressButton('Duplicate');

    await findStep(4);
    expect(screen.getByText(new RegExp(`^${delivered.sender.name} · Today`))).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign as sender' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign as driver' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Issue' })).toBeNull();
  });

  it('issues with the quantities corrected in place and the signers’ names prefilled', async () => {
    const app = await openCopy('duplicateOf');
    await fillField('Packages', '21');
    await fillField('Weight (kg)', '23 950');
    await signAsBoth();

    await pressButton('Issue');

    await waitForDetail(app);
    expect(
      await app.getAccount().loadShipment(app.getPathname().split('/')[2] ?? ''),
    ).toMatchObject({
      goods: [{ packages: 21, weightKg: 23950 }],
      signatures: [
        { role: 'sender', signerName: 'Jordi Vila' },
        { role: 'driver', signerName: 'Marta Ibáñez Roca' },
      ],
    });
  });

  it('offers the return trip', async () => {
    const app = await openCopy('duplicateOf');

    await pressButton('Return trip');
    await advanceTime(500);

    expect(await loadStoredDrafts(app)).toMatchObject([{ origin: { town: 'Getafe' } }]);
  });

  it('names the step that needs attention, and returns to the summary once it is fixed', async () => {
    await openCopy('duplicateOf', {
      fleet: sampleFleet.filter(({ id }) => id !== national.vehicleId),
    });
    expect(screen.getByText('Step 2, Passengers, needs attention')).toBeOnTheScreen();
    await pressButton('Sign as sender');
    expect(screen.queryByLabelText('Signing area')).toBeNull();

    await pressButton('Review Passengers');
    await pressButton(/Choose a vehicle/);
    await fireEvent.press(screen.getByRole('radio', { name: /7305 MBF/ }));
    await pressButton('Done');

    await findStep(4);
    expect(screen.queryByText(/needs attention/)).toBeNull();
  });

  it('law 4.10: names the cargo step when the table prohibits the copied goods', async () => {
    const goods = [createDangerousLine({ unNumber: 'UN2186' })];

    await openCopy('duplicateOf', { shipments: [{ ...national, goods }] });

    expect(screen.getByText('Step 3, Cargo, needs attention')).toBeOnTheScreen();
    expect(screen.getByText(/ADR prohibits/)).toBeOnTheScreen();
  });

  it('marks a tank as empty and uncleaned in place', async () => {
    await openCopy('duplicateOf', {
      shipments: [{ ...national, goods: [createDangerousLine({})] }],
    });

    await fireEvent.press(screen.getByRole('switch', { name: 'Empty, uncleaned' }));

    expect(screen.getByText(/VACÍO, SIN LIMPIAR/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Weight (kg)')).toBeNull();
  });
});

describe('a change after signing', () => {
  it('asks first and then clears the signatures', async () => {
    const app = await openSignedDraft();

    await fillField('Weight (kg)', '100');

    expect(app.services.dialogs.questions).toHaveLength(1);
    expect(screen.getByText('Signatures cleared')).toBeOnTheScreen();
    expect(countSignatures()).toBe(0);
    expect(getField('Weight (kg)')).toHaveDisplayValue('100');
  });

  it('is dropped if the user keeps the signatures', async () => {
    const app = await openSignedDraft();
    app.services.dialogs.answer = false;

    await fillField('Weight (kg)', '100');

    expect(countSignatures()).toBe(2);
    expect(getField('Weight (kg)')).toHaveDisplayValue('24,100');
  });

  it('does not include going back through the steps', async () => {
    const app = await openSignedDraft();

    await pressButton('Back');
    await pressButton('Next');

    expect(app.services.dialogs.questions).toEqual([]);
    expect(countSignatures()).toBe(2);
  });

  it('includes an edit of the vehicle while the wizard is open', async () => {
    const app = await openSignedDraft();

    await act(() =>
      app
        .getAccount()
        .saveFleetRecord({ kind: 'vehicle', id: national.vehicleId, plate: '0001 BBB' }),
    );

    expect(screen.getByText(/changed in Fleet after signing/)).toBeOnTheScreen();
    expect(countSignatures()).toBe(0);
  });

  it('does not include saving the vehicle unchanged', async () => {
    const fleet = sampleFleet.map((record) => ({
      ...record,
      updatedAt: '2027-01-10T08:40:30.000Z',
    }));

    await openSignedDraft({ fleet });

    expect(countSignatures()).toBe(2);
  });

  it('includes an edit of the vehicle that is older than the signatures but synced later', async () => {
    const fleet = sampleFleet.map((record) =>
      record.id === national.vehicleId ? { ...record, plate: '0001 BBB' } : record,
    );

    await openSignedDraft({ fleet });

    expect(screen.getByText(/changed in Fleet after signing/)).toBeOnTheScreen();
  });

  it('does not include the passing of midnight', async () => {
    const app = await openDraft(
      {
        signatures: national.signatures,
        loadingAt: '2027-01-11T05:00:00.000Z',
        departureAt: '2027-01-11T05:30:00.000Z',
      },
      { now: '2027-01-11T04:30:00Z' },
    );

    await pressButton('Issue');

    await waitForDetail(app);
    expect(listIssued(app)).toHaveLength(1);
  });
});

describe('Issue', () => {
  it('case 8: a double tap makes one document with one number', async () => {
    const app = await openSignedDraft();
    const issueButton = screen.getByRole('button', { name: 'Issue' });

    await fireEvent.press(issueButton);
    await fireEvent.press(issueButton);

    await waitForDetail(app);
    expect(listIssued(app)).toMatchObject([{ number: '2027-0001' }]);
    expect(await loadStoredDrafts(app)).toEqual([]);
  });

  it('case 12: sends a draft that was left open overnight back to the date', async () => {
    const app = await openSignedDraft();
    app.services.clock.setNow('2027-01-10T23:30:00Z');

    await pressButton('Issue');

    await findStep(1);
    expect(screen.getByText('Choose today or a later date')).toBeOnTheScreen();
  });

  it('says why a print failed, keeps the draft and uses no number', async () => {
    const app = await openSignedDraft();
    app.services.printer.error = new Error('Printing failed');
    await pressButton('Issue');
    expect(await screen.findByText(/could not make the PDF/)).toBeOnTheScreen();
    expect(await loadStoredDrafts(app)).toMatchObject([{ signatures: national.signatures }]);

    app.services.printer.error = undefined;
    await pressButton('Issue');

    await waitForDetail(app);
    expect(listIssued(app)).toMatchObject([{ number: '2027-0001' }]);
  });

  it('opens the paywall past the quota, with the signed draft saved', async () => {
    const app = await openCopy('duplicateOf', { profile: { freeUsed: 10 } });
    await signAsBoth();

    await pressButton('Issue');

    await waitFor(() => expect(app.getPathname()).toBe('/paywall'));
    expect((await loadStoredDrafts(app))[0]?.signatures).toHaveLength(2);
    expect(listIssued(app)).toHaveLength(1);
  });
});
