import { screen } from '@testing-library/react-native';
import { samples } from '@dev/samples';
import {
  listIssued,
  openCopy,
  openDraft,
  pressButton,
  signAsBoth,
  waitForDetail,
} from '@dev/testing/wizard';

const { national, delivered, cancelled } = samples;

describe('correction', () => {
  it('says that the loading date moved on a later day', async () => {
    await openCopy('corrects', { now: '2027-01-11T07:00:00Z' });

    expect(await screen.findByText(/It was 10\/01\/2027/)).toBeOnTheScreen();
  });

  it.each([delivered, cancelled])('says that the original is already $status', async (original) => {
    await openDraft({ correctsShipmentId: original.id }, { shipments: [original] });

    expect(
      await screen.findByText(`Shipment ${original.number} is already ${original.status}`),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/stays valid/)).toBeNull();
  });

  it('cancels the replacement of an original that was already corrected', async () => {
    const events = cancelled.events.map((event) =>
      event.type === 'cancelled' ? { ...event, replacedByNumber: national.number } : event,
    );
    const app = await openDraft(
      { correctsShipmentId: cancelled.id, signatures: national.signatures },
      { shipments: [{ ...cancelled, events }, national] },
    );
    expect(await screen.findByText(/already corrected, so this one replaces/)).toBeOnTheScreen();

    await pressButton('Issue');

    await waitForDetail(app);
    expect(listIssued(app).filter(({ status }) => status === 'issued')).toHaveLength(1);
  });

  it('cancels the original only once it is issued', async () => {
    const app = await openCopy('corrects');
    await signAsBoth();
    expect(await app.getAccount().loadShipment(national.id)).toMatchObject({ status: 'issued' });

    await pressButton('Issue');

    await waitForDetail(app);
    expect(await app.getAccount().loadShipment(national.id)).toMatchObject({ status: 'cancelled' });
  });
});
