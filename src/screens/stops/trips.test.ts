import { samples } from '@dev/samples';
import type { TownCandidate } from '@/domain/draft/postal-code';
import { findCurrentTrip, findTownForPlace } from './trips';

const { dangerousGoods, international, delivered, vehicleChanged } = samples;

describe('findCurrentTrip', () => {
  const shipments = [international, dangerousGoods, delivered, vehicleChanged];

  test.each([
    ['the trip that leaves nearest to now', '2027-01-10T08:41:00Z', dangerousGoods],
    ['the later trip once it is nearer', '2027-01-10T11:00:00Z', international],
    ['a trip still under way on its second day', '2027-01-11T08:00:00Z', international],
    ['the next trip when none runs today', '2027-01-09T08:00:00Z', dangerousGoods],
    ['nothing when every trip is past', '2027-01-12T08:00:00Z', undefined],
  ])('returns %s', (_, now, expected) => {
    expect(findCurrentTrip(shipments, new Date(now), 'Europe/Madrid')).toBe(expected);
  });
});

describe('findTownForPlace', () => {
  function createMieres(province: string, postalCode: string): TownCandidate {
    const fields = { town: 'Mieres', countryCode: 'ES', otherPostalCodes: [], lat: 0, lng: 0 };
    return { ...fields, province, postalCode, isExactMatch: true };
  }
  const candidates = [createMieres('Asturias', '33600'), createMieres('Girona', '')];

  test.each([
    ['33600', 'Asturias'],
    ['33611', 'Asturias'],
    ['17830', 'Girona'],
    ['', 'Asturias'],
  ])('the postal code "%s" means the town in %s', (postalCode, province) => {
    expect(findTownForPlace({ postalCode }, candidates)?.province).toBe(province);
  });

  test('a completed prefix is not taken for the town', () => {
    const completion = { ...createMieres('Asturias', '33600'), isExactMatch: false };

    expect(findTownForPlace({ postalCode: '' }, [completion])).toBeUndefined();
  });
});
