import { samples } from '@dev/samples';
import { createSchedule, moveLoading } from './schedule';

const timeZone = 'Europe/Madrid';

describe('schedule', () => {
  it('starts today also in the last minutes of the day', () => {
    expect(createSchedule({ now: new Date('2027-01-10T22:58:00Z'), timeZone })).toEqual({
      loadingAt: '2027-01-10T22:55:00.000Z',
      departureAt: '2027-01-10T23:25:00.000Z',
      expectedDeliveryDate: '2027-01-11',
    });
  });

  it('moves the departure and the delivery with the loading', () => {
    expect(moveLoading(samples.national, new Date('2027-01-12T05:00:00Z'), timeZone)).toEqual({
      loadingAt: '2027-01-12T05:00:00.000Z',
      departureAt: '2027-01-12T05:30:00.000Z',
      expectedDeliveryDate: '2027-01-13',
    });
  });
});
