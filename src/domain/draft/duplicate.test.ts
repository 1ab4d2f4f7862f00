import { randomUUID } from 'node:crypto';
import { createSampleDraft, sampleContext } from '@dev/sample-draft';
import { samples } from '@dev/samples';
import type { IssuedShipment } from '../types';
import { toShipmentContent } from './content';
import { createCorrection, duplicateShipment, toReturnTrip } from './duplicate';

const getContextAt = (now: string) => ({ ...sampleContext, now: new Date(now) });
const duplicateAt = (shipment: IssuedShipment, now: string) =>
  duplicateShipment(shipment, getContextAt(now), randomUUID);

const markedGoods = samples.national.goods.map((line) => ({ ...line, marks: 'Lote 7' }));

describe('duplicateShipment', () => {
  it('moves the loading to today, and the departure and delivery by as many days', () => {
    expect(duplicateAt(samples.national, '2027-01-25T05:00:00Z')).toMatchObject({
      loadingAt: '2027-01-25T08:45:00.000Z',
      departureAt: '2027-01-25T09:15:00.000Z',
      expectedDeliveryDate: '2027-01-26',
    });
  });

  it('keeps the time of day across the change to summer time', () => {
    expect(duplicateAt(samples.national, '2027-04-05T05:00:00Z').loadingAt).toBe(
      '2027-04-05T07:45:00.000Z',
    );
  });

  it('loads now when the time of day has passed', () => {
    expect(duplicateAt(samples.national, '2027-01-25T15:02:00Z')).toMatchObject({
      loadingAt: '2027-01-25T15:00:00.000Z',
      departureAt: '2027-01-25T15:30:00.000Z',
      expectedDeliveryDate: '2027-01-26',
    });
  });

  it('does not carry over what belongs to one trip', () => {
    const { cmr } = createSampleDraft({}, samples.international);
    const shipment = {
      ...samples.international,
      goods: markedGoods,
      carrierReservations: 'Dos palés mojados',
      cmr: { ...cmr, attachedDocuments: 'Factura 81', cashOnDelivery: '900 €' },
      correctsShipmentId: samples.national.id,
    };

    const draft = duplicateShipment(shipment, sampleContext, randomUUID);

    expect(draft).toMatchObject({
      signatures: [],
      goods: [{ marks: '' }],
      carrierReservations: '',
      cmr: { attachedDocuments: '', cashOnDelivery: '' },
    });
    expect(draft.correctsShipmentId).toBeUndefined();
  });

  it('writes numbers in the app’s language', () => {
    const context = { ...sampleContext, language: 'es' as const };

    expect(duplicateShipment(samples.national, context, randomUUID).goods[0]?.weightKg).toBe(
      '24.100',
    );
  });
});

describe('createCorrection', () => {
  it('names the original and keeps its marks and reservations', () => {
    const shipment = {
      ...samples.national,
      goods: markedGoods,
      carrierReservations: 'Dos palés mojados',
    };

    expect(createCorrection(shipment, sampleContext, randomUUID)).toMatchObject({
      correctsShipmentId: shipment.id,
      goods: [{ marks: 'Lote 7' }],
      carrierReservations: 'Dos palés mojados',
      signatures: [],
    });
  });

  it('keeps a loading date that is still ahead', () => {
    const draft = createCorrection(
      samples.national,
      getContextAt('2027-01-08T10:00:00Z'),
      randomUUID,
    );

    expect(draft.loadingAt).toBe(samples.national.loadingAt);
  });

  it.each([
    ['keeps a delivery date that is still valid', '2027-01-11'],
    ['moves a delivery date that has passed to today', '2027-01-13'],
  ])('on a later day, loads now and %s', (_name, date) => {
    const now = `${date}T07:00:00.000Z`;

    expect(createCorrection(samples.national, getContextAt(now), randomUUID)).toMatchObject({
      loadingAt: now,
      departureAt: now,
      expectedDeliveryDate: date,
    });
  });

  it('uses the vehicle that took over on the road', () => {
    const draft = createCorrection(samples.vehicleChanged, sampleContext, randomUUID);

    expect(draft.vehicleId).not.toBe(samples.vehicleChanged.vehicleId);
  });
});

describe('toReturnTrip', () => {
  it('drops the instructions of the former sender', () => {
    const draft = createSampleDraft({}, samples.international);
    const cmr = { ...draft.cmr, senderInstructions: 'Despacho en La Jonquera' };

    expect(toReturnTrip({ ...draft, cmr }).cmr.senderInstructions).toBe('');
  });

  it('swaps the ends of the route, and the same company still hires the carrier', () => {
    const { origin, destination, sender, recipient, contractualShipper } = samples.national;

    expect(toShipmentContent(toReturnTrip(createSampleDraft()), sampleContext)).toMatchObject({
      origin: destination,
      destination: origin,
      sender: recipient,
      recipient: sender,
      contractualShipper,
    });
  });
});
